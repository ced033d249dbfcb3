import * as Notifications from 'expo-notifications';

import type {
  NotificationScheduler,
  Reminder,
  ReminderResponse,
  ScheduledReminder,
} from '@/types/notifications';

import { CHANNEL_ID, ensureChannel } from './notification-channel';
import { getPermission, requestPermission } from './notification-permission';

/** Cannot contain `-` or `:`. */
const CATEGORY_ID = 'taskReminder';

// A response to a background action is lost when the app is not running.
const BUTTONS = [
  { identifier: 'done', buttonTitle: 'Done' },
  { identifier: 'tomorrow', buttonTitle: 'Tomorrow' },
].map(button => ({ ...button, options: { opensAppToForeground: true } }));

const RESPONSE_ACTIONS: Record<string, ReminderResponse['action']> = {
  [Notifications.DEFAULT_ACTION_IDENTIFIER]: 'open',
  done: 'done',
  tomorrow: 'tomorrow',
};

/** `null` for a notification that is not a task reminder. */
function parseReminder({
  identifier,
  content,
}: Notifications.NotificationRequest): ScheduledReminder | null {
  // iOS reports a date trigger as a relative interval, so `dueAt` is in `data`.
  const { taskId, dueAt } = content.data ?? {};
  if (typeof taskId !== 'string' || typeof dueAt !== 'string') return null;
  return {
    notificationId: identifier,
    taskId,
    dueAt,
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

function scheduleReminder(reminder: Reminder): Promise<string> {
  const { taskId, dueAt, title, body } = reminder;
  return Notifications.scheduleNotificationAsync({
    // Scheduling the same identifier again replaces the pending notification.
    identifier: taskId,
    content: {
      title,
      body,
      data: { taskId, dueAt },
      sound: true,
      categoryIdentifier: CATEGORY_ID,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(dueAt),
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToResponses(
  listener: (response: ReminderResponse) => void
): () => void {
  function handleResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): void {
    // The library keeps every response, and the next subscriber would repeat it.
    Notifications.clearLastNotificationResponse();
    const action = RESPONSE_ACTIONS[actionIdentifier];
    const reminder = parseReminder(notification.request);
    if (!action || !reminder) return;
    // Android leaves the notification on screen after a button press.
    void Notifications.dismissNotificationAsync(reminder.notificationId);
    listener({ action, taskId: reminder.taskId, dueAt: reminder.dueAt });
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Also makes reminders show while the app is in the foreground. */
export function createNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let isCategoryRegistered = false;

  return {
    getPermission,
    requestPermission,
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(request => parseReminder(request) ?? []);
    },
    async schedule(reminder) {
      if (!isCategoryRegistered) {
        await ensureChannel();
        await Notifications.setNotificationCategoryAsync(CATEGORY_ID, BUTTONS);
        isCategoryRegistered = true;
      }
      return scheduleReminder(reminder);
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismiss: Notifications.dismissNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    subscribeToResponses,
  };
}
