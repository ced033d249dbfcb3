import type { ReactElement } from 'react';

import { ProgressMeter } from '@/components/backup/ProgressMeter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ScrollBody } from '@/components/ui/ScrollBody';

interface ProgressStepProps {
  icon: IconName;
  title: string;
  message: string;
  percent: number;
  canCancel: boolean;
  onCancel: () => void;
}

export function ProgressStep({
  icon,
  title,
  message,
  percent,
  canCancel,
  onCancel,
}: ProgressStepProps): ReactElement {
  return (
    <>
      <ScrollBody>
        <EmptyState
          illustration={<IconDisc icon={icon} size={88} />}
          title={title}
          message={message}
        >
          <ProgressMeter label={title} percent={percent} />
        </EmptyState>
      </ScrollBody>
      <Footer>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={!canCancel}
          onPress={onCancel}
        />
      </Footer>
    </>
  );
}
