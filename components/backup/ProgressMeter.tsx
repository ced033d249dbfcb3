import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stack';

interface ProgressMeterProps {
  label: string;
  percent: number;
}

export function ProgressMeter({
  label,
  percent,
}: ProgressMeterProps): ReactElement {
  return (
    <Column gap="sm">
      <ProgressBar label={label} fraction={percent / 100} />
      <AppText
        variant="captionStrong"
        color="textSecondary"
        isCentered
        aria-hidden
      >
        {`${percent}%`}
      </AppText>
    </Column>
  );
}
