import { screen } from '@testing-library/react-native';

import { PHOTO_BYTES } from '../fakes/fake-pickers';
import { buildBatchInput, buildObservationInput } from '../support/builders';
import {
  fillField,
  launchApp,
  openBatch,
  pickDateTime,
  pressButton,
  renderApp,
} from '../support/render-app';

/** A batch of 20 with 8 sprouts on 7 March. */
function renderWithBatch() {
  return renderApp({
    arrange: async services => {
      const { id } = await services.batches.createBatch(buildBatchInput());
      await services.observations.createObservation(
        id,
        buildObservationInput()
      );
    },
  });
}

describe('Observation Editor', () => {
  let platform, repository;
  const findLatest = async () => (await repository.findObservations()).at(-1);

  beforeEach(async () => {
    ({ platform, repository } = await renderWithBatch());
    await pressButton('Count Tomato');
  });

  it('keeps the count in a photo-only observation', async () => {
    await pressButton('Take photo');
    await pressButton('Save observation');

    expect(await findLatest()).toMatchObject({
      sproutedCount: 8,
      photoPath: expect.stringMatching(/^photos\//),
    });
  });

  it('prefills the count for an earlier date', async () => {
    await pickDateTime(platform, /^Date/, '2027-03-05T12:00');

    expect(screen.getByLabelText('Sprouted count')).toHaveDisplayValue('0');
  });

  it('saves a height of 12,5 as 12.5', async () => {
    await fillField('Height', '12,5');
    await pressButton('Save observation');

    expect((await findLatest()).heightMm).toBe(12.5);
  });

  it('saves a lower count, with a note that the rate will drop', async () => {
    await pressButton('Sprouted count, one fewer');
    expect(screen.getByText(/the rate will drop/)).toBeOnTheScreen();

    await pressButton('Save observation');

    expect((await findLatest()).sproutedCount).toBe(7);
  });

  it('asks before saving a future date', async () => {
    await pickDateTime(platform, /^Date/, '2027-03-20T12:00');
    await pressButton('Save observation');
    expect(await repository.findObservations()).toHaveLength(1);

    await pressButton('Save anyway');

    expect((await findLatest()).observedAt).toBe('2027-03-20T08:00:00.000Z');
  });

  it('explains a denied camera, links to the settings and still saves', async () => {
    platform.photoPicker.nextStatus = 'denied';

    await pressButton('Take photo');
    await pressButton('Open settings');
    await pressButton('Save observation');

    expect(platform.openSystemSettings).toHaveBeenCalled();
    expect(await repository.findObservations()).toHaveLength(2);
  });

  it('keeps the form when the photo does not fit', async () => {
    await fillField('Notes', 'First true leaves');
    await pressButton('Choose photo');
    platform.files.availableBytes = 0;

    await pressButton('Save observation');

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('First true leaves')).toBeOnTheScreen();
    expect(screen.getByLabelText('Attached photo')).toBeOnTheScreen();
  });

  it('cannot be saved while a photo is being prepared', async () => {
    platform.photoPicker.pickPhoto = () => new Promise(() => undefined);

    await pressButton('Take photo');

    expect(
      screen.getByRole('button', { name: 'Save observation' })
    ).toBeDisabled();
  });

  describe('after the app ends while the camera is open', () => {
    beforeEach(async () => {
      await fillField('Notes', 'First true leaves');
      platform.photoPicker.pickPhoto = () => new Promise(() => undefined);
      await pressButton('Take photo');
      screen.unmount();
      platform.photoPicker.pendingPhotoPath = 'imports/pending.jpg';
      await platform.files.writeFile('imports/pending.jpg', PHOTO_BYTES);
      await launchApp(platform);
    });

    it('restores the draft with the photo', async () => {
      await pressButton('Save observation');

      expect(await findLatest()).toMatchObject({
        notes: 'First true leaves',
        photoPath: expect.stringMatching(/^photos\//),
      });
    });

    it('asks before discarding the restored draft', async () => {
      await pressButton('Close');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
});

describe('an existing observation', () => {
  beforeEach(async () => {
    await renderWithBatch();
    await openBatch('Tomato');
    await pressButton(/^8 sprouted/);
  });

  it('can be edited', async () => {
    await fillField('Sprouted count', '10');
    await pressButton('Save observation');

    expect(screen.getByText('10 of 20 sprouted')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressButton('Delete observation');
    await pressButton('Delete');

    expect(screen.getByLabelText('Not counted yet')).toBeOnTheScreen();
  });
});

describe('BulkObservationScreen', () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderApp({
      arrange: async services => {
        for (const variety of ['Tomato', 'Kale', 'Leek'])
          await services.batches.createBatch(buildBatchInput({ variety }));
      },
    }));
    await pressButton('Check trays');
    await fillField('Tomato count', '12');
  });

  it('saves only the touched batches, No change included', async () => {
    await pressButton('Kale, no change');
    await pressButton('Save 2 counts');

    expect(await repository.findObservations()).toMatchObject([
      { sproutedCount: 12 },
      { sproutedCount: 0 },
    ]);
  });

  it('deletes the saved counts on Undo', async () => {
    await pressButton('Save 1 count');
    await pressButton('Undo');

    expect(await repository.findObservations()).toEqual([]);
  });

  it('names the batch whose count is invalid, and saves nothing', async () => {
    await fillField('Leek count', '21');
    await pressButton('Save 2 counts');

    expect(screen.getByText('Check the count for Leek.')).toBeOnTheScreen();
    expect(await repository.findObservations()).toEqual([]);
  });

  it('asks before leaving with unsaved counts', async () => {
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
