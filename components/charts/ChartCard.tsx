import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';

interface ChartCardProps {
  title: string;
  headline?: string | undefined;
  children: ReactNode;
}

export function ChartCard({
  title,
  headline,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card>
      <Row canWrap isSpread>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {headline && (
          <AppText variant="caption" color="textSecondary">
            {headline}
          </AppText>
        )}
      </Row>
      {children}
    </Card>
  );
}
