import { useNavigation } from '@react-navigation/native';

import type { LabeledAction } from '@/components/ui/Banner';
import { useFormatter, useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { addDays, toLocalDate } from '@/domain/dates';
import { isOverdue } from '@/domain/repeats';
import { abbreviateText } from '@/domain/text';
import type { TaskCompletion } from '@/services/task.service';
import type { CalendarDate, Instant, Task } from '@/types/records';

import { useAction } from './useAction';
import { useActionSheet } from './useActionSheet';
import { useDatePicker } from './useDatePicker';
import { useMarkSown } from './useMarkSown';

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
  const { context, tasks, taskQueries } = useServices();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { showToast } = useToast();
  const runAction = useAction();
  const showActionSheet = useActionSheet();
  const { pickDate } = useDatePicker();
  const markSown = useMarkSown();

  function createAction(
    label: string,
    action: () => Promise<unknown>
  ): LabeledAction {
    return { label, onPress: () => runAction(action) };
  }

  async function announceCompletion(completion: TaskCompletion): Promise<void> {
    const { task, nextTask } = completion;
    const batch = (await taskQueries.getTaskDetail(task.id))?.batch;
    const actions: LabeledAction[] = [];
    if (nextTask && isOverdue(nextTask, context.getToday())) {
      actions.push(
        createAction('Skip missed', () =>
          tasks.skipMissedOccurrences(nextTask.id)
        )
      );
    }
    if (batch?.sowDate === null && batch.status !== 'done') {
      actions.push(createAction('Sown today', () => markSown(batch)));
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
