import { z } from 'zod';

import { observationDraftSchema } from '@/domain/schemas/observation-form';
import type { KeyValueStore } from '@/types/platform';

const deviceStateSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  lastExportAt: z.string(),
  firstUnexportedChangeAt: z.string(),
  backupPromptDismissedAt: z.string(),
  observationDraft: observationDraftSchema,
});

type DeviceStateValues = z.infer<typeof deviceStateSchema>;
type DeviceStateKey = keyof DeviceStateValues;

export type Appearance = DeviceStateValues['appearance'];

/** Small values that belong to this phone and are not part of a backup. */
export class DeviceState {
  constructor(private readonly store: KeyValueStore) {}

  /** `null` when the value is missing or unreadable: none is worth failing a launch for. */
  async getValue<Key extends DeviceStateKey>(
    key: Key
  ): Promise<DeviceStateValues[Key] | null> {
    try {
      const json = await this.store.getItem(key);
      if (json === null) return null;
      return deviceStateSchema.shape[key].parse(
        JSON.parse(json)
      ) as DeviceStateValues[Key];
    } catch {
      return null;
    }
  }

  setValue<Key extends DeviceStateKey>(
    key: Key,
    value: DeviceStateValues[Key]
  ): Promise<void> {
    return this.store.setItem(key, JSON.stringify(value));
  }

  removeValue(key: DeviceStateKey): Promise<void> {
    return this.store.removeItem(key);
  }

  async removeAllValues(): Promise<void> {
    for (const key of deviceStateSchema.keyof().options)
      await this.removeValue(key);
  }
}
