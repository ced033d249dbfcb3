/** `YYYY-MM-DD`. The same in every time zone. */
export type CalendarDate = string;

/** UTC ISO 8601 with milliseconds, so that instants sort as strings. */
export type Instant = string;

/** Local wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

export type BatchStatus = 'planned' | 'sown' | 'germinating' | 'ready' | 'done';

export type TaskType = 'care' | 'observation';

export interface Season {
  id: string;
  name: string;
  startedAt: CalendarDate;
  archivedAt: CalendarDate | null;
  isActive: boolean;
}

/** Days after sowing. A window of 0–0 means that there is no window. */
export interface DayOffsets {
  germStartDays: number;
  germEndDays: number;
  transplantDays: number | null;
}

export interface Batch extends DayOffsets {
  id: string;
  seasonId: string;
  variety: string;
  location: string;
  seedSource: string;
  seedQuantity: number;
  sowDate: CalendarDate | null;
  nextStep: string;
  notes: string;
  /**
   * The status when the batch was last written. Only `done` is authoritative: the other
   * values change with the date, so readers call `deriveBatchStatus`.
   */
  status: BatchStatus;
  archived: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Observation {
  id: string;
  batchId: string;
  observedAt: Instant;
  /** The cumulative count at `observedAt`. */
  sproutedCount: number;
  heightMm: number | null;
  notes: string;
  /** A `FileStore` path: `photos/<name>.jpg`. */
  photoPath: string | null;
  createdAt: Instant;
}

export interface Task {
  id: string;
  batchId: string | null;
  seasonId: string;
  title: string;
  type: TaskType;
  dueAt: Instant;
  repeatEveryDays: number | null;
  reminderOn: boolean;
  notificationId: string | null;
  completedAt: Instant | null;
}

export interface StarterOffset extends DayOffsets {
  id: string;
  label: string;
}

export interface Settings {
  reminderDefaultTime: TimeOfDay;
  backupSchemaVersion: number;
}

export interface RecordLists {
  seasons: Season[];
  batches: Batch[];
  observations: Observation[];
  tasks: Task[];
  starterOffsets: StarterOffset[];
}

/** The whole content of a database. */
export interface RecordSet extends RecordLists {
  settings: Settings;
}

export interface RecordCounts {
  seasons: number;
  batches: number;
  observations: number;
  tasks: number;
  photos: number;
}
