import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ReminderResponse } from '@/types/notifications';

import { useAction } from './useAction';
import { useTaskActions } from './useTaskActions';

/** Handles taps on a notification and on its Done and Tomorrow buttons. */
export function useReminderResponses(): void {
  const { context, tasks } = useServices();
  const navigation = useNavigation();
  const runAction = useAction();
  const { announceCompletion, announcePostponement } = useTaskActions();

  const handleResponse = useEffectEvent((response: ReminderResponse) =>
    runAction(async () => {
      const outcome = await tasks.applyReminderResponse(response);
      if (!outcome) return;
      const { task } = outcome;
      if (outcome.action === 'completed')
        await announceCompletion(outcome.completion);
      if (outcome.action === 'postponed')
        announcePostponement(task, response.dueAt);
      if (response.action !== 'open') return;
      if (task.batchId)
        navigation.navigate('BatchDetail', { batchId: task.batchId });
      else navigation.navigate('TaskEditor', { taskId: task.id });
    })
  );

  useEffect(
    () =>
      context.platform.notifications.subscribeToResponses(response =>
        handleResponse(response)
      ),
    [context]
  );
}
