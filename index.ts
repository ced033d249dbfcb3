import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app/App';
import { openSqlRepository } from '@/database/open-repository';
import { setSystemColorScheme } from '@/platform/appearance';
import { createDatePicker } from '@/platform/date-picker';
import { documentPicker } from '@/platform/document-picker';
import { fileStore } from '@/platform/file-store';
import { readLocaleSettings } from '@/platform/locale';
import { createNotificationScheduler } from '@/platform/notification-scheduler';
import { photoPicker } from '@/platform/photo-picker';
import { shareSheet } from '@/platform/share-sheet';
import { openSqlConnection } from '@/platform/sql-connection';
import type { Platform } from '@/types/platform';

// The splash screen hides at the first render unless this runs before it.
void SplashScreen.preventAutoHideAsync();

const locale = readLocaleSettings();

const platform: Platform = {
  appVersion: Constants.expoConfig?.version ?? '',
  locale,
  clock: { getCurrentTime: () => new Date() },
  createId: randomUUID,
  openRepository: async () => openSqlRepository(await openSqlConnection()),
  keyValueStore: AsyncStorage,
  files: fileStore,
  photoPicker,
  documentPicker,
  shareSheet,
  notifications: createNotificationScheduler(),
  datePicker: createDatePicker(locale),
  openSystemSettings: openSettings,
  setSystemColorScheme,
  hideSplashScreen: SplashScreen.hide,
};

function Root(): ReactElement {
  return createElement(App, { platform });
}

registerRootComponent(Root);
