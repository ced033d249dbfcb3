import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Column } from './Stack';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <Column gap="sm" style={styles.block}>
        <AppText role="heading" variant="value" isControl isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children ? (
        <Column gap="sm" style={styles.block}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  block: { width: '100%', maxWidth: 340 },
});
