import type { DatePicker } from './date-picker';
import type {
  DocumentPicker,
  FileStore,
  PhotoPicker,
  ShareSheet,
} from './files';
import type { NotificationScheduler } from './notifications';
import type { Repository } from './repository';

export interface Clock {
  getCurrentTime(): Date;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** `null` leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Platform {
  appVersion: string;
  locale: LocaleSettings;
  clock: Clock;
  /** Returns a new UUID. */
  createId(): string;
  /** Opens and migrates the database. Can be called again after a failure. */
  openRepository(): Promise<Repository>;
  keyValueStore: KeyValueStore;
  files: FileStore;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  notifications: NotificationScheduler;
  datePicker: DatePicker;
  /** Opens the app's page in the phone's settings. */
  openSystemSettings(): Promise<void>;
  /** Applies the app's appearance to system UI, such as keyboards and dialogs. */
  setSystemColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
  hideSplashScreen(): void;
}
