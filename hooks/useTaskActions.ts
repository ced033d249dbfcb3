import { useNavigation } from '@react-navigation/native';

import type { LabeledAction } from '@/components/ui/Banner';
import { useFormatter, useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { addDays, toLocalDate } from '@/domain/dates';
import { isOverdue } from '@/domain/task-list';
import { abbreviateText } from '@/domain/text';
import type { TaskCompletion } from '@/services/task.service';
import type { Batch, CalendarDate, Instant, Task } from '@/types/records';

import { useAction } from './useAction';
import { useActionSheet } from './useActionSheet';
import { useConfirmation } from './useConfirmation';
import { useDatePicker } from './useDatePicker';

/** `label` counts from today; `laterLabel` from the due date of a future task. */
const POSTPONE_OPTIONS = [
  {
    days: 1,
    icon: 'sunny-outline',
    label: 'Tomorrow',
    laterLabel: 'A day later',
  },
  {
    days: 3,
    icon: 'arrow-redo-outline',
    label: 'In 3 days',
    laterLabel: '3 days later',
  },
  {
    days: 7,
    icon: 'play-forward-outline',
    label: 'In a week',
    laterLabel: 'A week later',
  },
] as const;

interface TaskActions {
  completeTask: (task: Task) => Promise<void>;
  reopenTask: (task: Task) => Promise<void>;
  showPostponeOptions: (task: Task) => void;
  announceCompletion: (completion: TaskCompletion) => Promise<void>;
  announcePostponement: (task: Task, previousDueAt: Instant) => void;
}

export function useTaskActions(): TaskActions {
  const { context, batches, tasks, taskQueries } = useServices();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { showToast } = useToast();
  const runAction = useAction();
  const showActionSheet = useActionSheet();
  const { pickDate } = useDatePicker();
  const requestConfirmation = useConfirmation();

  function createAction(
    label: string,
    action: () => Promise<unknown>
  ): LabeledAction {
    return { label, onPress: () => runAction(action) };
  }

  // A dialog, because the next tick would replace a toast and leave the batch planned.
  function confirmSowing({ variety }: Batch): Promise<boolean> {
    return requestConfirmation({
      icon: 'arrow-down',
      title: `Did you sow ${variety}?`,
      message: 'Its window and transplant date count from the day you sow it.',
      confirmLabel: 'Sown today',
      cancelLabel: 'Not yet',
    });
  }

  async function announceCompletion(completion: TaskCompletion): Promise<void> {
    const { task, nextTask } = completion;
    const batch = (await taskQueries.getTaskDetail(task.id))?.batch;
    if (
      batch?.sowDate === null &&
      batch.status !== 'done' &&
      (await confirmSowing(batch))
    ) {
      await batches.markSownToday(batch.id);
      showToast({ message: `${batch.variety} sown today` });
      return;
    }
    const actions: LabeledAction[] = [];
    if (nextTask && isOverdue(nextTask, context.getToday())) {
      actions.push(
        createAction('Skip missed', () =>
          tasks.skipMissedOccurrences(nextTask.id)
        )
      );
    }
    if (batch && task.type === 'observation') {
      actions.push({
        label: 'Log observation',
        onPress: () =>
          navigation.navigate('ObservationEditor', { batchId: batch.id }),
      });
    }
    actions.push(createAction('Undo', () => tasks.undoCompletion(completion)));
    const nextText = nextTask
      ? `. Next: ${formatter.formatRelativeDate(toLocalDate(nextTask.dueAt))}`
      : '';
    showToast({
      message: `Done: ${abbreviateText(task.title, 40)}${nextText}`,
      actions,
    });
  }

  function announcePostponement(task: Task, previousDueAt: Instant): void {
    showToast({
      message: `Moved to ${formatter.formatFullDate(toLocalDate(task.dueAt))}`,
      actions: [
        createAction('Undo', () =>
          tasks.updateTask(task.id, { dueAt: previousDueAt })
        ),
      ],
    });
  }

  async function postponeTask(
    task: Task,
    date: CalendarDate | null
  ): Promise<void> {
    if (date)
      announcePostponement(await tasks.postponeTask(task.id, date), task.dueAt);
  }

  function showPostponeOptions(task: Task): void {
    const dueDate = toLocalDate(task.dueAt);
    const isFuture = dueDate > context.getToday();
    const baseDate = isFuture ? dueDate : context.getToday();
    showActionSheet(`Postpone “${task.title}”`, [
      ...POSTPONE_OPTIONS.map(({ days, icon, label, laterLabel }) => ({
        icon,
        label: isFuture ? laterLabel : label,
        detail: formatter.formatFullDate(addDays(baseDate, days)),
        onPress: () => postponeTask(task, addDays(baseDate, days)),
      })),
      {
        icon: 'calendar-outline',
        label: 'Choose a date',
        onPress: async () =>
          postponeTask(
            task,
            await pickDate('Postpone until', addDays(baseDate, 1))
          ),
      },
    ]);
  }

  return {
    async completeTask(task) {
      const completion = await tasks.completeTask(task.id);
      if (completion) await announceCompletion(completion);
    },
    async reopenTask(task) {
      await tasks.reopenTask(task.id);
      showToast({ message: `Reopened: ${task.title}` });
    },
    showPostponeOptions,
    announceCompletion,
    announcePostponement,
  };
}
