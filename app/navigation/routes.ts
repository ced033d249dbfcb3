import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { ObservationFormValues } from '@/domain/schemas/observation-form';
import type { CalendarDate, StarterOffset } from '@/types/records';

export type TabParamList = {
  Today: undefined;
  Batches: undefined;
  Tasks: undefined;
  Seasons: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BatchDetail: { batchId: string };
  /** `batchId` edits a batch; `sourceBatchId` prefills a new one from it. */
  BatchEditor: { batchId?: string; sourceBatchId?: string } | undefined;
  ObservationEditor: {
    batchId: string;
    observationId?: string | null;
    draftValues?: ObservationFormValues;
  };
  BulkObservation: undefined;
  PhotoViewer: { batchId: string; observationId: string };
  /** `taskId` edits a task; the other params prefill a new one. */
  TaskEditor:
    { taskId?: string; batchId?: string; dueDate?: CalendarDate } | undefined;
  SeasonDetail: { seasonId: string };
  Settings: undefined;
  StarterOffsets: undefined;
  StarterOffsetEditor: { starterOffset: StarterOffset } | undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  Help: undefined;
  Legal: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
