import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { toLocalDate } from '@/domain/dates';
import { isOverdue } from '@/domain/repeats';
import { describeRepeat, type TaskListItem } from '@/domain/task-list';
import { joinDetails } from '@/domain/text';
import { useTaskActions } from '@/hooks/useTaskActions';
import { SPACING } from '@/theme/layout';

import { TaskCheckbox } from './TaskCheckbox';

interface TaskRowProps {
  item: TaskListItem;
  /** Without it only the time is shown, unless the task is overdue. */
  showsDate?: boolean;
  isReadOnly?: boolean;
  onPress: () => void;
}

export function TaskRow({
  item: { task, batch },
  showsDate = false,
  isReadOnly = false,
  onPress,
}: TaskRowProps): ReactElement {
  const formatter = useFormatter();
  const { showPostponeOptions } = useTaskActions();
  const isLate = isOverdue(task, useToday());
  const isCompleted = task.completedAt !== null;
  const details = joinDetails(
    batch?.variety,
    describeRepeat(task.repeatEveryDays)
  );

  function describeDueTime(): string {
    if (isLate) return formatter.formatRelativeDate(toLocalDate(task.dueAt));
    return showsDate
      ? formatter.formatDateTime(task.dueAt)
      : formatter.formatTime(task.dueAt);
  }
  const dueText = describeDueTime();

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
    <View style={styles.row}>
      <TaskCheckbox key={task.id} task={task} />
      <Touchable
        label={[task.title, isLate && 'overdue', dueText, details]
          .filter(Boolean)
          .join(', ')}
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
      {!isCompleted && (
        <IconButton
          icon="time-outline"
          label={`Postpone ${task.title}`}
          color="textSecondary"
          onPress={() => showPostponeOptions(task)}
        />
      )}
    </View>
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
