import { listIds } from '@/domain/collections';
import { createStarterOffsetExamples } from '@/domain/initial-records';
import type { StarterOffsetInput } from '@/domain/schemas/offsets-form';
import { settingsSchema, starterOffsetSchema } from '@/domain/schemas/records';
import type { StarterOffset, TimeOfDay } from '@/types/records';

import type { Appearance } from './device-state';
import { loadSettings } from './record-lookup';
import type { ServiceContext } from './service-context';

export class SettingsService {
  constructor(private readonly context: ServiceContext) {}

  async getReminderDefaultTime(): Promise<TimeOfDay> {
    return (await loadSettings(this.context.repository)).reminderDefaultTime;
  }

  setReminderDefaultTime(reminderDefaultTime: TimeOfDay): Promise<void> {
    return this.context.runWrite(async () => {
      const settings = settingsSchema.parse({
        ...(await loadSettings(this.context.repository)),
        reminderDefaultTime,
      });
      await this.context.repository.commitChanges({ upserts: { settings } });
    });
  }

  async getAppearance(): Promise<Appearance> {
    return (await this.context.deviceState.getValue('appearance')) ?? 'system';
  }

  async setAppearance(appearance: Appearance): Promise<void> {
    await this.context.deviceState.setValue('appearance', appearance);
    this.context.notifyChange();
  }

  listStarterOffsets(): Promise<StarterOffset[]> {
    return this.context.repository.findStarterOffsets();
  }

  /** Creates a starter offset when `starterOffsetId` is `null`. */
  saveStarterOffset(
    starterOffsetId: string | null,
    input: StarterOffsetInput
  ): Promise<void> {
    const { repository, platform } = this.context;
    return this.context.runWrite(async () => {
      const id = starterOffsetId ?? platform.createId();
      const starterOffsets = [starterOffsetSchema.parse({ ...input, id })];
      await repository.commitChanges({ upserts: { starterOffsets } });
    });
  }

  deleteStarterOffset(starterOffsetId: string): Promise<void> {
    return this.context.runWrite(() =>
      this.context.repository.commitChanges({
        deletes: { starterOffsets: [starterOffsetId] },
      })
    );
  }

  resetStarterOffsets(): Promise<void> {
    const { repository, platform } = this.context;
    return this.context.runWrite(async () => {
      await repository.commitChanges({
        deletes: {
          starterOffsets: listIds(await repository.findStarterOffsets()),
        },
        upserts: {
          starterOffsets: createStarterOffsetExamples(() =>
            platform.createId()
          ),
        },
      });
    });
  }
}
