import type {
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const DEFAULT_ACTION_IDENTIFIER =
  'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const PermissionStatus = { GRANTED: 'granted' };

function createState() {
  return {
    isExpoGo: false,
    // Android 13 and later report `denied` before the first prompt.
    permission: {
      status: Platform.OS === 'android' ? 'denied' : 'undetermined',
      granted: false,
      canAskAgain: true,
    },
    channels: new Map<string, { importance: number }>(),
    categories: new Map<string, unknown>(),
    pendingRequests: new Map<string, NotificationRequestInput>(),
    deliveredRequests: new Map<string, NotificationRequestInput>(),
    handler: null as NotificationHandler | null,
    lastResponse: null as object | null,
    listeners: new Set<(response: object) => void>(),
  };
}

export const mockState = createState();

export function resetMockState() {
  Object.assign(mockState, createState());
}

/** The native side does not return the trigger's date. */
function serializeRequest({ identifier, content }: NotificationRequestInput) {
  return JSON.parse(JSON.stringify({ identifier, content }));
}

export function deliverPendingRequests() {
  mockState.deliveredRequests = mockState.pendingRequests;
  mockState.pendingRequests = new Map();
}

export function emitResponse(identifier: string, actionIdentifier: string) {
  const request = serializeRequest(
    mockState.deliveredRequests.get(identifier)!
  );
  const response = { actionIdentifier, notification: { request } };
  mockState.lastResponse = response;
  for (const listener of mockState.listeners) listener(response);
}

export function setNotificationHandler(handler: NotificationHandler) {
  mockState.handler = handler;
}

export async function setNotificationChannelAsync(
  id: string,
  channel: { importance: number }
) {
  if (mockState.isExpoGo) throw new Error('No NotificationsChannelsProvider');
  // Android keeps the user's settings for an existing channel.
  if (!mockState.channels.has(id)) mockState.channels.set(id, channel);
  return mockState.channels.get(id);
}

export async function setNotificationCategoryAsync(
  id: string,
  actions: unknown
) {
  if (/[-:]/.test(id)) throw new Error(`Invalid category: id=${id}`);
  mockState.categories.set(id, actions);
}

export async function getPermissionsAsync() {
  return mockState.permission;
}

/** The user accepts the prompt, which Android shows only when a channel exists. */
export async function requestPermissionsAsync() {
  if (Platform.OS === 'ios' || mockState.channels.size > 0) {
    mockState.permission = {
      status: 'granted',
      granted: true,
      canAskAgain: true,
    };
  }
  return mockState.permission;
}

export async function scheduleNotificationAsync(
  request: NotificationRequestInput
) {
  const identifier =
    request.identifier ?? `generated-${mockState.pendingRequests.size}`;
  mockState.pendingRequests.set(identifier, { ...request, identifier });
  return identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return [...mockState.pendingRequests.values()].map(serializeRequest);
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  mockState.pendingRequests.delete(identifier);
}

export async function dismissNotificationAsync(identifier: string) {
  mockState.deliveredRequests.delete(identifier);
}

export async function dismissAllNotificationsAsync() {
  mockState.deliveredRequests.clear();
}

export function addNotificationResponseReceivedListener(
  listener: (response: object) => void
) {
  mockState.listeners.add(listener);
  return { remove: () => mockState.listeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return mockState.lastResponse;
}

export function clearLastNotificationResponse() {
  mockState.lastResponse = null;
}
