import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { toLocalDate } from '@/domain/dates';
import { isOverdue } from '@/domain/task-list';
import { describeRepeat, type TaskListItem } from '@/domain/task-list';
import { joinLabelParts, joinDetails } from '@/domain/text';
import { useAction } from '@/hooks/useAction';
import { useTaskActions } from '@/hooks/useTaskActions';
import { SPACING } from '@/theme/layout';

import { TaskCheckbox } from './TaskCheckbox';

/** The row stays this long after a tick, so that a double tap cannot reach the row below it. */
const EXIT_DURATION_MS = 300;
const EXIT_ANIMATION = {
  animationName: { to: { opacity: 0.2 } },
  animationDuration: EXIT_DURATION_MS,
  animationTimingFunction: 'ease-in',
} as const;

interface TaskRowProps {
  item: TaskListItem;
  /** Without it only the time is shown, unless the task is overdue. */
  hasDate?: boolean;
  isReadOnly?: boolean;
  onPress: () => void;
}

export function TaskRow({
  item: { task, batch },
  hasDate = false,
  isReadOnly = false,
  onPress,
}: TaskRowProps): ReactElement {
  const formatter = useFormatter();
  const runAction = useAction();
  const isMotionReduced = useReducedMotion();
  const { completeTask, reopenTask, showPostponeOptions } = useTaskActions();
  // An id rather than a flag, because the list recycles this row.
  const [completingTaskId, setCompletingTaskId] = useState<string | null>(null);
  const isCompleting = completingTaskId === task.id;
  const isLate = isOverdue(task, useToday());
  const isCompleted = task.completedAt !== null;
  const hasReminder = task.reminderOn && !isCompleted;
  const details = joinDetails(
    batch?.variety,
    describeRepeat(task.repeatEveryDays)
  );

  function describeDueTime(): string {
    if (isLate) return formatter.formatRelativeDate(toLocalDate(task.dueAt));
    return hasDate
      ? formatter.formatDateTime(task.dueAt)
      : formatter.formatTime(task.dueAt);
  }
  const dueText = describeDueTime();

  async function toggleTask(): Promise<void> {
    if (isCompleting) return;
    if (isCompleted) return reopenTask(task);
    setCompletingTaskId(task.id);
    await new Promise(resolve => setTimeout(resolve, EXIT_DURATION_MS));
    await completeTask(task).finally(() => setCompletingTaskId(null));
  }

  if (isReadOnly) {
    return (
      <ListRow
        leading={<IconDisc icon="remove" tone="neutral" size={26} />}
        title={task.title}
        detail={joinDetails(dueText, details)}
      />
    );
  }
  return (
    <Animated.View
      style={[styles.row, isCompleting && !isMotionReduced && EXIT_ANIMATION]}
    >
      <TaskCheckbox
        label={task.title}
        isChecked={isCompleting || isCompleted}
        isAnimated={isCompleting}
        onPress={() => runAction(toggleTask)}
      />
      <Touchable
        label={joinLabelParts([
          task.title,
          isLate && 'overdue',
          dueText,
          details,
          hasReminder && 'reminder on',
        ])}
        onPress={onPress}
        style={styles.text}
      >
        <AppText
          variant="bodyStrong"
          color={isCompleted ? 'textSecondary' : 'text'}
          style={isCompleted && styles.completedTitle}
        >
          {task.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {isLate ? (
            <AppText variant="captionStrong" color="dangerText">
              {dueText}
            </AppText>
          ) : (
            dueText
          )}
          {details && ` · ${details}`}
        </AppText>
      </Touchable>
      {hasReminder && (
        <Icon name="notifications" size={14} color="textSecondary" />
      )}
      {!isCompleted && (
        <IconButton
          icon="time-outline"
          label={`Postpone ${task.title}`}
          color="textSecondary"
          onPress={() => showPostponeOptions(task)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 3,
    paddingRight: 2,
  },
  text: {
    flex: 1,
    minHeight: 58,
    justifyContent: 'center',
    paddingLeft: 1,
    paddingVertical: SPACING.sm,
  },
  completedTitle: { textDecorationLine: 'line-through' },
});
