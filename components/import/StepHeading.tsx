import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';

interface StepHeadingProps {
  stepNumber: 1 | 2 | 3;
  title: string;
  detail: string;
}

export function StepHeading({
  stepNumber,
  title,
  detail,
}: StepHeadingProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText
        variant="overline"
        color="textSecondary"
      >{`Step ${stepNumber} of 3`}</AppText>
      <AppText role="heading" variant="value">
        {title}
      </AppText>
      <AppText color="textSecondary">{detail}</AppText>
    </Column>
  );
}
