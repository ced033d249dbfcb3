import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Stack';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

interface BackupFileHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function BackupFileHeading({
  icon,
  tone,
  title,
  detail,
}: BackupFileHeadingProps): ReactElement {
  return (
    <Column gap="md" aria-live="polite" style={styles.heading}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="value" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {detail}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: SPACING.sm },
  text: { alignSelf: 'stretch' },
});
