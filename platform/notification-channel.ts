import { isRunningInExpoGo } from 'expo';
import {
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_ID = 'reminders';

/**
 * Creates the Android channel if it is missing. Returns whether the user has
 * switched it off, which the app's notification permission does not reflect.
 */
export async function ensureChannel(): Promise<{ isBlocked: boolean }> {
  // Expo Go rejects channel calls, and posts to a default channel instead.
  if (Platform.OS !== 'android' || isRunningInExpoGo()) {
    return { isBlocked: false };
  }
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Task reminders',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return { isBlocked: channel?.importance === AndroidImportance.NONE };
}
