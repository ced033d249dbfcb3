import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Stack';
import type { Tone } from '@/theme/colors';

interface FormSectionProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  children: ReactNode;
}

export function FormSection({
  icon,
  title,
  tone = 'primary',
  children,
}: FormSectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row>
        <IconDisc icon={icon} tone={tone} size={30} />
        <AppText isControl role="heading" variant="section">
          {title}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}
