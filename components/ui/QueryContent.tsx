import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from '@/contexts/ThemeContext';
import type { Query } from '@/hooks/useQuery';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';
import { ScrollBody } from './ScrollBody';

/** Most loads end sooner, and a spinner that flashes looks slower than none. */
const SPINNER_DELAY_MS = 250;

interface QueryContentProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state or `children`. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactElement {
  const colors = useColors();
  if (query.hasError) {
    return (
      <ScrollBody>
        <EmptyState
          illustration={
            <IconDisc icon="alert-circle-outline" tone="danger" size={72} />
          }
          title="Couldn’t load this"
          message="Your records haven’t been changed."
        >
          <Button label="Try again" icon="refresh" onPress={query.retry} />
        </EmptyState>
      </ScrollBody>
    );
  }
  if (query.data === undefined) {
    return (
      <Animated.View
        entering={FadeIn.delay(SPINNER_DELAY_MS)}
        style={styles.loading}
      >
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading"
          size="large"
          color={colors.primary}
        />
      </Animated.View>
    );
  }
  return <>{children(query.data)}</>;
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
