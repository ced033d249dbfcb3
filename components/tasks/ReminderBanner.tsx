import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import type { ReminderStatus } from '@/services/reminder.service';
import type { Task } from '@/types/records';

const REMINDERS_OFF = 'Reminders are off in system settings';

export const REMINDER_WARNINGS: Record<
  Exclude<ReminderStatus, 'granted'>,
  { message: string; actionLabel: string }
> = {
  denied: { message: REMINDERS_OFF, actionLabel: 'Open settings' },
  undetermined: { message: REMINDERS_OFF, actionLabel: 'Turn on' },
  failed: {
    message: 'Some reminders couldn’t be set',
    actionLabel: 'Try again',
  },
};

/** Warns when any of `tasks` has a reminder that the phone will not deliver. */
export function ReminderBanner({
  tasks,
}: {
  tasks: readonly Pick<Task, 'reminderOn'>[];
}): ReactElement | null {
  const { reminders } = useServices();
  const runAction = useAction();
  const { data: status } = useQuery(services => services.reminders.getStatus());
  if (!status || status === 'granted' || !tasks.some(task => task.reminderOn))
    return null;
  const { message, actionLabel } = REMINDER_WARNINGS[status];
  return (
    <Banner
      icon="notifications-off"
      tone="germination"
      message={message}
      action={{
        label: actionLabel,
        onPress: () => runAction(() => reminders.enableReminders()),
      }}
    />
  );
}
