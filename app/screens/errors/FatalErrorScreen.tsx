import {
  useEffect,
  useTransition,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { createStyleHook, ThemeProvider } from '@/contexts/ThemeContext';
import type { Platform } from '@/types/platform';

interface FatalErrorScreenProps {
  platform: Platform;
  title: string;
  message: string;
  onRetry: () => Promise<void>;
}

/** Needs neither the services nor the navigators, since it stands in for both. */
export function FatalErrorScreen({
  platform,
  title,
  message,
  onRetry,
}: FatalErrorScreenProps): ReactElement {
  const [isRetrying, startRetry] = useTransition();
  useEffect(() => platform.hideSplashScreen(), [platform]);
  return (
    <ThemeProvider appearance="system">
      <Page>
        <EmptyState
          illustration={
            <IconDisc icon="warning-outline" tone="danger" size={88} />
          }
          title={title}
          message={message}
        >
          <Button
            label="Retry"
            icon="refresh"
            isBusy={isRetrying}
            onPress={() => startRetry(onRetry)}
          />
        </EmptyState>
      </Page>
    </ThemeProvider>
  );
}

function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView style={useStyles().page}>
      <ScrollBody>{children}</ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
