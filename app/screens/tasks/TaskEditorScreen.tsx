import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormSection } from '@/components/forms/FormSection';
import { SaveFooter } from '@/components/forms/SaveFooter';
import { REMINDER_WARNINGS } from '@/components/tasks/ReminderBanner';
import { TaskDetailFields } from '@/components/tasks/TaskDetailFields';
import { TaskScheduleFields } from '@/components/tasks/TaskScheduleFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useFormatter, useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { pickChangedFields } from '@/domain/collections';
import { toInstant } from '@/domain/dates';
import {
  taskFormSchema,
  toTaskFormValues,
  type TaskInput,
} from '@/domain/schemas/task-form';
import { useAction } from '@/hooks/useAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { EditorExit } from '@/hooks/useEditor';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useInitialQuery } from '@/hooks/useQuery';
import { useTaskActions } from '@/hooks/useTaskActions';
import type { Services } from '@/services/open-services';
import type { Batch, Task } from '@/types/records';

interface InitialTask {
  /** `null` for a new task. */
  task: Task | null;
  input: TaskInput;
  batch: Batch | null;
  isReadOnly: boolean;
}

/** `null` when `params.taskId` has been deleted. */
async function loadInitialTask(
  { context, settings, taskQueries, batchQueries }: Services,
  params: ScreenProps<'TaskEditor'>['route']['params']
): Promise<InitialTask | null> {
  if (params?.taskId) {
    const detail = await taskQueries.getTaskDetail(params.taskId);
    return detail && { ...detail, input: detail.task };
  }
  const batchId = params?.batchId ?? null;
  const dueAt = toInstant(
    params?.dueDate ?? context.getToday(),
    await settings.getReminderDefaultTime()
  );
  return {
    task: null,
    input: {
      title: '',
      type: 'care',
      batchId,
      dueAt,
      repeatEveryDays: null,
      reminderOn: false,
    },
    batch: batchId ? await batchQueries.getBatch(batchId) : null,
    isReadOnly: false,
  };
}

export function TaskEditorScreen({
  route: { params },
}: ScreenProps<'TaskEditor'>): ReactElement {
  const query = useInitialQuery(services => loadInitialTask(services, params));
  return (
    <Screen title={params?.taskId ? 'Edit task' : 'New task'} isEditor>
      <QueryContent query={query}>
        {initial => {
          if (!initial) return <MissingRecord recordName="task" />;
          if (!initial.isReadOnly) return <TaskForm {...initial} />;
          return (
            <ScrollBody>
              <Banner
                icon="lock-closed"
                message={`“${initial.input.title}” is in an archived season and can’t be changed.`}
              />
            </ScrollBody>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

function TaskForm({
  task,
  input: initialInput,
  batch,
}: InitialTask): ReactElement {
  const { tasks, reminders } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const runAction = useAction();
  const { reopenTask } = useTaskActions();
  const { showToast } = useToast();

  // Other fields may have changed meanwhile, through a notification.
  function updateTask({ id }: Task, input: TaskInput): Promise<Task> {
    return tasks.updateTask(id, pickChangedFields(initialInput, input));
  }

  async function saveTask(input: TaskInput): Promise<EditorExit> {
    const savedTask = await (task
      ? updateTask(task, input)
      : tasks.createTask(input));
    const status = await reminders.getStatus();
    if (
      !savedTask.reminderOn ||
      savedTask.completedAt ||
      status === 'granted'
    ) {
      showToast({
        message: `Task saved for ${formatter.formatDateTime(savedTask.dueAt)}`,
      });
      return 'goBack';
    }
    const { message, actionLabel } = REMINDER_WARNINGS[status];
    showToast({
      message: `Task saved. ${message}`,
      isError: true,
      actions: [
        {
          label: actionLabel,
          onPress: () => runAction(() => reminders.enableReminders()),
        },
      ],
    });
    return 'goBack';
  }

  async function deleteTask({
    id,
    title,
    repeatEveryDays,
    completedAt,
  }: Task): Promise<EditorExit> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: `Delete “${title}”?`,
      message:
        repeatEveryDays && !completedAt
          ? 'It won’t repeat any more.'
          : 'It can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return 'stay';
    await tasks.deleteTask(id);
    return 'goBack';
  }

  const editor = useEditorForm({
    schema: taskFormSchema,
    defaultValues: toTaskFormValues(initialInput),
    onSave: saveTask,
  });

  function saveAndReopen(completedTask: Task): void {
    void editor.form.handleSubmit(input =>
      editor.runEditorAction(async () => {
        await reopenTask(await updateTask(completedTask, input));
        return 'goBack';
      })
    )();
  }

  return (
    <FormProvider {...editor.form}>
      <ScrollBody gap="xl">
        {task?.completedAt && (
          <Banner
            icon="checkmark-circle"
            tone="success"
            message={`Done · ${formatter.formatDateTime(task.completedAt)}`}
            action={{ label: 'Reopen', onPress: () => saveAndReopen(task) }}
          />
        )}
        <FormSection icon="checkbox" title="What">
          <TaskDetailFields initialBatch={batch} />
        </FormSection>
        <FormSection icon="alarm" title="When" tone="germination">
          <TaskScheduleFields isCompleted={Boolean(task?.completedAt)} />
        </FormSection>
        {task && (
          <Button
            label="Delete task"
            icon="trash-outline"
            variant="dangerTint"
            onPress={() => editor.runEditorAction(() => deleteTask(task))}
          />
        )}
      </ScrollBody>
      <SaveFooter
        label="Save task"
        editor={editor}
        onSave={editor.submitForm}
      />
    </FormProvider>
  );
}
