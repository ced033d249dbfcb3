import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useTaskActions } from '@/hooks/useTaskActions';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import type { Task } from '@/types/records';

/** The row stays this long after a tick, so that a double tap cannot reach the row below it. */
const TICK_DURATION_MS = 300;
const CIRCLE_SIZE = 26;

/** Completes or reopens `task`. Give it the task's id as `key`, because it holds state. */
export function TaskCheckbox({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const runAction = useAction();
  const { completeTask, reopenTask } = useTaskActions();
  const [isTicking, setIsTicking] = useState(false);
  const isChecked = isTicking || task.completedAt !== null;

  async function toggleTask(): Promise<void> {
    if (isTicking) return;
    if (isChecked) return reopenTask(task);
    setIsTicking(true);
    await new Promise(resolve => setTimeout(resolve, TICK_DURATION_MS));
    await completeTask(task).finally(() => setIsTicking(false));
  }

  return (
    <Touchable
      role="checkbox"
      label={task.title}
      aria-checked={isChecked}
      onPress={() => runAction(toggleTask)}
      style={styles.touchArea}
    >
      {isChecked ? (
        <Animated.View
          {...(isTicking && { entering: ZoomIn.duration(150) })}
          style={[styles.circle, styles.checked]}
        >
          <Icon name="checkmark" size={16} color="onHero" />
        </Animated.View>
      ) : (
        <View style={styles.circle} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.leafDark, backgroundColor: colors.leafDark },
}));
