import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import type { LabeledAction } from './Banner';
import { Button } from './Button';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction | undefined;
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row canWrap isSpread style={styles.header}>
      <AppText isControl role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" isSmall {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, rowGap: 0 },
  title: { paddingVertical: SPACING.md },
});
