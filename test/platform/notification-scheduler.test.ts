import type { Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from '@/platform/notification-scheduler';
import type { NotificationScheduler } from '@/types/notifications';

import {
  AndroidImportance,
  DEFAULT_ACTION_IDENTIFIER,
  deliverPendingRequests,
  emitResponse,
  mockState,
  resetMockState,
  scheduleNotificationAsync,
} from './mocks/expo-notifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('./mocks/expo-notifications')
);
jest.mock('expo', () => ({ isRunningInExpoGo: () => mockState.isExpoGo }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REMINDER = {
  taskId: 'task-1',
  dueAt: '2027-03-09T08:00:00.000Z',
  title: 'Water',
  body: 'Jalapeño · Windowsill',
};

let scheduler: NotificationScheduler;

beforeEach(() => {
  resetMockState();
  scheduler = createNotificationScheduler();
});

describe('permission', () => {
  it('is undetermined before the first prompt', async () => {
    expect(await scheduler.getPermission()).toBe('undetermined');
  });

  it('is granted after the user accepts the first prompt', async () => {
    expect(await scheduler.requestPermission()).toBe('granted');
  });

  it('is denied when the prompt cannot be shown again', async () => {
    mockState.permission = {
      status: 'denied',
      granted: false,
      canAskAgain: false,
    };

    expect(await scheduler.getPermission()).toBe('denied');
  });

  if (Platform.OS === 'android') {
    it('is denied when notifications are off despite the permission', async () => {
      mockState.permission = { ...GRANTED, status: 'denied' };

      expect(await scheduler.getPermission()).toBe('denied');
    });

    it('is denied when the user has blocked the channel', async () => {
      mockState.permission = GRANTED;
      mockState.channels.set('reminders', {
        importance: AndroidImportance.NONE,
      });

      expect(await scheduler.getPermission()).toBe('denied');
    });
  }
});

describe('scheduling', () => {
  it('round-trips a reminder through listScheduled', async () => {
    const notificationId = await scheduler.schedule(REMINDER);

    expect(await scheduler.listScheduled()).toEqual([
      { ...REMINDER, notificationId },
    ]);
  });

  it('triggers at dueAt on the reminders channel', async () => {
    await scheduler.schedule(REMINDER);

    expect(mockState.pendingRequests.get('task-1')?.trigger).toEqual({
      type: 'date',
      date: new Date('2027-03-09T08:00:00.000Z'),
      channelId: 'reminders',
    });
  });

  it('creates the channel on Android only', async () => {
    await scheduler.schedule(REMINDER);

    expect(mockState.channels.has('reminders')).toBe(Platform.OS === 'android');
  });

  it('schedules in Expo Go, which rejects channel calls', async () => {
    mockState.isExpoGo = true;

    await scheduler.schedule(REMINDER);

    expect(await scheduler.listScheduled()).toHaveLength(1);
  });

  it('keeps one notification per task', async () => {
    await scheduler.schedule(REMINDER);

    await scheduler.schedule({ ...REMINDER, title: 'Mist' });

    expect(await scheduler.listScheduled()).toMatchObject([{ title: 'Mist' }]);
  });

  it('attaches Done and Tomorrow buttons that open the app', async () => {
    await scheduler.schedule(REMINDER);

    const { content } = mockState.pendingRequests.get('task-1')!;
    const options = { opensAppToForeground: true };
    expect(mockState.categories.get(content.categoryIdentifier!)).toEqual([
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'tomorrow', buttonTitle: 'Tomorrow', options },
    ]);
  });

  it('omits notifications that are not reminders', async () => {
    await scheduleNotificationAsync({
      content: { title: 'Other' },
      trigger: null,
    });

    expect(await scheduler.listScheduled()).toEqual([]);
  });

  it('cancels only the given notification', async () => {
    const notificationId = await scheduler.schedule(REMINDER);
    await scheduler.schedule({ ...REMINDER, taskId: 'task-2' });

    await scheduler.cancel(notificationId);

    expect(await scheduler.listScheduled()).toMatchObject([
      { taskId: 'task-2' },
    ]);
  });

  it('shows a banner with sound in the foreground', async () => {
    expect(
      await mockState.handler?.handleNotification({} as Notification)
    ).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('a delivered reminder', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await scheduler.schedule(REMINDER);
    deliverPendingRequests();
  });

  it.each([
    [DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['done', 'done'],
    ['tomorrow', 'tomorrow'],
  ])('maps the action %s to %s', (actionIdentifier, action) => {
    scheduler.subscribeToResponses(listener);

    emitResponse('task-1', actionIdentifier);

    expect(listener.mock.calls).toEqual([
      [{ action, taskId: 'task-1', dueAt: '2027-03-09T08:00:00.000Z' }],
    ]);
  });

  it('ignores an unknown action', () => {
    scheduler.subscribeToResponses(listener);

    emitResponse('task-1', 'com.apple.UNNotificationDismissActionIdentifier');

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers the response that launched the app', () => {
    emitResponse('task-1', 'done');

    scheduler.subscribeToResponses(listener);

    expect(listener.mock.calls).toMatchObject([[{ action: 'done' }]]);
  });

  it('does not repeat a response to a later subscriber', () => {
    scheduler.subscribeToResponses(jest.fn());
    emitResponse('task-1', 'done');

    scheduler.subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops delivering after unsubscribing', () => {
    const unsubscribe = scheduler.subscribeToResponses(listener);

    unsubscribe();
    emitResponse('task-1', 'done');

    expect(listener).not.toHaveBeenCalled();
  });

  it('is dismissed after a button press', () => {
    scheduler.subscribeToResponses(listener);

    emitResponse('task-1', 'tomorrow');

    expect(mockState.deliveredRequests.size).toBe(0);
  });

  it('is removed by dismiss with its task id', async () => {
    await scheduler.dismiss('task-1');

    expect(mockState.deliveredRequests.size).toBe(0);
  });

  it('is removed by dismissAll', async () => {
    await scheduler.dismissAll();

    expect(mockState.deliveredRequests.size).toBe(0);
  });
});
