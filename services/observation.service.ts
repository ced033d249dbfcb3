import { indexById } from '@/domain/collections';
import {
  describeCountLimit,
  type ObservationInput,
} from '@/domain/schemas/observation-form';
import { observationSchema } from '@/domain/schemas/records';
import type { Batch, Observation } from '@/types/records';

import { RuleError } from './errors';
import { deleteUnusedFiles } from './file-cleanup';
import { createPhotoPath, listPhotoPaths } from './photo-paths';
import {
  loadObservation,
  loadWritableBatch,
  loadWritableBatches,
} from './record-lookup';
import type { ServiceContext } from './service-context';

export type BatchCount = Pick<Observation, 'batchId' | 'sproutedCount'>;

function validateObservation(record: Observation, batch: Batch): Observation {
  const observation = observationSchema.parse(record);
  if (observation.sproutedCount > batch.seedQuantity) {
    throw new RuleError(
      `sproutedCount=${observation.sproutedCount} exceeds seedQuantity=${batch.seedQuantity}`,
      describeCountLimit(batch.seedQuantity),
      'sproutedCount'
    );
  }
  return observation;
}

export class ObservationService {
  constructor(private readonly context: ServiceContext) {}

  createObservation(
    batchId: string,
    input: ObservationInput
  ): Promise<Observation> {
    return this.context.runWrite(() =>
      this.commitObservation(
        this.buildObservation({ batchId, sproutedCount: 0 }),
        input
      )
    );
  }

  updateObservation(
    observationId: string,
    input: ObservationInput
  ): Promise<Observation> {
    return this.context.runWrite(async () =>
      this.commitObservation(
        await loadObservation(this.context.repository, observationId),
        input
      )
    );
  }

  /** Writes one observation per count, dated now, in one transaction. */
  createObservations(counts: readonly BatchCount[]): Promise<Observation[]> {
    const { repository } = this.context;
    return this.context.runWrite(async () => {
      const batchesById = indexById(
        await loadWritableBatches(
          repository,
          counts.map(count => count.batchId)
        )
      );
      const observations = counts.map(count => {
        const batch = batchesById.get(count.batchId);
        if (!batch)
          throw new Error(`Batch not found: batchId=${count.batchId}`);
        return validateObservation(this.buildObservation(count), batch);
      });
      await repository.commitChanges({ upserts: { observations } });
      return observations;
    });
  }

  deleteObservations(observationIds: readonly string[]): Promise<void> {
    const { repository, platform } = this.context;
    return this.context.runWrite(async () => {
      const observations = await repository.findObservations({
        ids: observationIds,
      });
      await loadWritableBatches(
        repository,
        observations.map(item => item.batchId)
      );
      await repository.commitChanges({
        deletes: { observations: observationIds },
      });
      await deleteUnusedFiles(platform.files, listPhotoPaths(observations));
    });
  }

  private buildObservation({
    batchId,
    sproutedCount,
  }: BatchCount): Observation {
    const now = this.context.getNow();
    return {
      id: this.context.platform.createId(),
      batchId,
      observedAt: now,
      sproutedCount,
      heightMm: null,
      notes: '',
      photoPath: null,
      createdAt: now,
    };
  }

  /** Stores a new photo before the row, and deletes a replaced one after it. */
  private async commitObservation(
    previous: Observation,
    input: ObservationInput
  ): Promise<Observation> {
    const { repository, platform } = this.context;
    const batch = await loadWritableBatch(repository, previous.batchId);
    const observation = validateObservation({ ...previous, ...input }, batch);
    if (observation.photoPath === previous.photoPath) {
      await repository.commitChanges({
        upserts: { observations: [observation] },
      });
      return observation;
    }

    const pickedPath = observation.photoPath;
    const stored = {
      ...observation,
      photoPath: pickedPath && createPhotoPath(platform.createId()),
    };
    try {
      if (pickedPath && stored.photoPath) {
        await platform.files.copyFile(pickedPath, stored.photoPath);
      }
      await repository.commitChanges({ upserts: { observations: [stored] } });
    } catch (error) {
      // The picked file stays, so that the form can be saved again.
      await deleteUnusedFiles(platform.files, listPhotoPaths([stored]));
      throw error;
    }
    await deleteUnusedFiles(
      platform.files,
      listPhotoPaths([previous, observation])
    );
    return stored;
  }
}
