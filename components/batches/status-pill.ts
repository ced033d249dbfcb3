import type { PillProps } from '@/components/ui/Pill';
import type { BatchStatus } from '@/types/records';

export const STATUS_PILLS: Record<BatchStatus, PillProps> = {
  planned: { label: 'Planned', tone: 'neutral' },
  sown: { label: 'Sown', tone: 'primary' },
  germinating: { label: 'Germinating', tone: 'germination' },
  ready: { label: 'Ready', tone: 'success' },
  done: { label: 'Done', tone: 'neutral' },
};

export const NO_SPROUTS_PILL: PillProps = {
  label: 'No sprouts past window',
  tone: 'danger',
};
