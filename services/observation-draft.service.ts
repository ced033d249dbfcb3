import type { ObservationDraft } from '@/domain/schemas/observation-form';
import type { PhotoPickResult, PhotoSource } from '@/types/files';

import type { ServiceContext } from './service-context';

/** Keeps the observation form safe while the camera is open, when Android may end the app. */
export class ObservationDraftService {
  constructor(private readonly context: ServiceContext) {}

  async pickPhoto(
    source: PhotoSource,
    draft: ObservationDraft
  ): Promise<PhotoPickResult> {
    const { deviceState, platform } = this.context;
    await deviceState.setValue('observationDraft', draft);
    try {
      return await platform.photoPicker.pickPhoto(source);
    } finally {
      await deviceState.removeValue('observationDraft');
    }
  }

  /** The draft left by an ended app, with the photo taken meanwhile. Returned once. */
  async takeInterruptedDraft(): Promise<ObservationDraft | null> {
    const { deviceState, platform } = this.context;
    const draft = await deviceState.getValue('observationDraft');
    if (!draft) return null;
    await deviceState.removeValue('observationDraft');
    // The typed values are worth restoring even when the photo is unreadable.
    const pendingPath = await platform.photoPicker
      .takePendingPhoto()
      .catch(() => null);
    return {
      ...draft,
      values: {
        ...draft.values,
        photoPath: pendingPath ?? draft.values.photoPath,
      },
    };
  }
}
