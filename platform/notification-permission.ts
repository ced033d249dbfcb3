import {
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

import type { NotificationPermission } from '@/types/notifications';

import { ensureChannel } from './notification-channel';

async function resolvePermission(
  loadStatus: () => Promise<NotificationPermissionsStatus>
): Promise<NotificationPermission> {
  // Android shows its prompt only when a channel exists.
  const { isBlocked } = await ensureChannel();
  const { status, granted, canAskAgain } = await loadStatus();
  if (status === PermissionStatus.GRANTED) {
    return isBlocked ? 'denied' : 'granted';
  }
  // From Android 13, `status` is `denied` before the first prompt, and
  // `granted` can stay true while notifications are switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function getPermission(): Promise<NotificationPermission> {
  return resolvePermission(getPermissionsAsync);
}

export function requestPermission(): Promise<NotificationPermission> {
  return resolvePermission(() =>
    requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  );
}
