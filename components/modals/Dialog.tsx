import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { createStyleHook } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/colors';
import { RADIUS, SHADOWS, SPACING } from '@/theme/layout';

import { Backdrop } from './Backdrop';

export interface DialogHeading {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string | undefined;
}

interface DialogProps extends DialogHeading {
  onDismiss: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

/** A centred dialog. Show it with `useOverlay`. */
export function Dialog({
  icon,
  tone = 'primary',
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <Backdrop alignment="center" onDismiss={onDismiss}>
      <View role="dialog" style={[styles.dialog, { marginBottom }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            <IconDisc icon={icon} tone={tone} size={56} />
            <AppText
              role="heading"
              variant="section"
              isCentered
              style={styles.title}
            >
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary" isCentered style={styles.message}>
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </Backdrop>
  );
}

const useStyles = createStyleHook(colors => ({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: {
    gap: SPACING.sm,
    padding: 20,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  title: { alignSelf: 'stretch', marginTop: SPACING.xs },
  message: { alignSelf: 'stretch' },
}));
