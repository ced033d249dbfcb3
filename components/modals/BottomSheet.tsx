import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { createStyleHook } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

import { Backdrop } from './Backdrop';

interface BottomSheetProps {
  title: string;
  /** Fills the screen, as a virtualised list needs. */
  isFullHeight?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet at the bottom of the screen. Show it with `useOverlay`. */
export function BottomSheet({
  title,
  isFullHeight,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  return (
    <Backdrop alignment="flex-end" onDismiss={onDismiss}>
      <View
        role="dialog"
        style={[
          styles.sheet,
          isFullHeight ? styles.fullHeight : { paddingBottom },
        ]}
      >
        <Row isSpread style={styles.header}>
          <AppText isControl role="heading" variant="section" numberOfLines={2}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Cancel"
            color="textSecondary"
            onPress={onDismiss}
          />
        </Row>
        {children}
      </View>
    </Backdrop>
  );
}

const useStyles = createStyleHook(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
}));
