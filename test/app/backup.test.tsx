import { screen, waitFor } from '@testing-library/react-native';

import { StorageFullError } from '@/types/errors';

import { PHOTO_BYTES } from '../fakes/fake-pickers';
import {
  buildBackupData,
  buildBackupZip,
  buildRecords,
  loadContent,
  storeRecords,
} from '../services/backup/backup-support';
import {
  buildBatchInput,
  buildObservation,
  buildObservationInput,
} from '../support/builders';
import {
  fillField,
  openBatch,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
  settleApp,
} from '../support/render-app';

const UNKNOWN_ID = 'ffffffff-0000-4000-8000-000000000000';
const PROMPT_TEXT = 'Some of your records have gone a month without a backup.';

/** A Basil batch with a task and one observation that has a photo. */
function renderStoredApp() {
  return renderApp({
    arrange: (_services, platform) =>
      storeRecords(platform, buildRecords({ variety: 'Basil' })),
  });
}

async function openBackupScreen() {
  await pressButton('Settings');
  await pressButton(/^Backup & Export/);
}

/** jszip advances through `setImmediate`, which the fake timers do not control. */
async function expectText(text) {
  await waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen(), {
    timeout: 20_000,
  });
}

async function chooseFile(platform, bytes) {
  platform.documentPicker.nextDocument = { name: 'backup.zip', bytes };
  await pressButton('Choose a backup file');
}

async function openRestoreWithFile(platform, bytes) {
  await openBackupScreen();
  await pressButton(/^Restore a backup/);
  await chooseFile(platform, bytes);
}

async function confirmRestore() {
  await pressButton('Replace all data');
  expect(screen.getByText('Replace all data?')).toBeOnTheScreen();
  await pressButton('Replace all data');
}

async function deleteAllData() {
  await pressButton(/^Delete all data/);
  await pressControl('checkbox', 'I understand that this can’t be undone');
  await pressButton('Delete everything');
}

/** Blocks calls of `files[methodName]` until the returned function runs. */
function blockFileMethod({ files }, methodName) {
  const runMethod = files[methodName].bind(files);
  let unblock;
  const barrier = new Promise(resolve => (unblock = resolve));
  files[methodName] = (...parameters) =>
    barrier.then(() => runMethod(...parameters));
  return async () => {
    unblock();
    await settleApp();
  };
}

it('check 9: export, delete all data and restore bring back the counts and the photo', async () => {
  const { platform, repository } = await renderStoredApp();
  await openBackupScreen();
  await pressButton('Export backup');
  await expectText(
    'Backup made with 1 batch, 1 observation, 1 photo and 1 task.'
  );
  await deleteAllData();
  expect(screen.getByText('No batches yet')).toBeOnTheScreen();
  expect(await platform.files.listFiles('photos')).toEqual([]);

  await pressButton('Restore a backup');
  await chooseFile(platform, platform.shareSheet.sharedFiles[0].bytes);
  await pressButton('Replace all data');
  await pressButton('Go to Today');

  expect(await repository.countRecords()).toEqual({
    seasons: 1,
    batches: 1,
    observations: 1,
    tasks: 1,
    photos: 1,
  });
  await openBatch('Basil');
  const [photoPath] = await platform.files.listFiles('photos');
  const photoButton = screen.getByRole('button', {
    name: 'View photo from 9 March',
  });
  const [image] = photoButton.findAll(node => node.props.source);
  expect(JSON.stringify(image.props.source)).toContain(
    `file:///documents/${photoPath}`
  );
  expect(await platform.files.readFile(photoPath)).toEqual(PHOTO_BYTES);
});

it('check 10: a backup that refers to a missing batch is rejected and changes nothing', async () => {
  const { platform } = await renderStoredApp();
  const expectedContent = await loadContent(platform);
  const data = buildBackupData();
  data.observations[0].batchId = UNKNOWN_ID;

  await openRestoreWithFile(platform, buildBackupZip(data));

  expect(
    screen.getByText(
      'The observation on 9 March belongs to a batch that isn’t in this backup.'
    )
  ).toBeOnTheScreen();
  expect(screen.queryByText('Replace all data')).toBeNull();
  expect(await loadContent(platform)).toEqual(expectedContent);
});

it('check 12: three observations export as a header and three rows, with a comma quoted', async () => {
  const { platform } = await renderApp({
    async arrange({ batches, observations }) {
      const { id } = await batches.createBatch(buildBatchInput());
      for (const [day, sproutedCount, notes] of [
        [6, 2, ''],
        [7, 8, 'Leggy, moved to the window'],
        [8, 15, ''],
      ]) {
        const observedAt = `2027-03-0${day}T08:00:00.000Z`;
        await observations.createObservation(
          id,
          buildObservationInput({ observedAt, sproutedCount, notes })
        );
      }
    },
  });
  await openBackupScreen();

  await pressButton(/^Export observations as CSV/);
  await pressButton('Export CSV');

  const text = new TextDecoder().decode(
    platform.shareSheet.sharedFiles[0].bytes
  );
  expect(text.split('\r\n')).toEqual([
    'season,variety,location,seedQuantity,sowDate,observedAt,sproutedCount,heightMm,germinationRatePct,notes',
    '2027,Tomato,,20,2027-03-01,2027-03-06T08:00:00+00:00,2,,10,',
    '2027,Tomato,,20,2027-03-01,2027-03-07T08:00:00+00:00,8,,40,"Leggy, moved to the window"',
    '2027,Tomato,,20,2027-03-01,2027-03-08T08:00:00+00:00,15,,75,',
    '',
  ]);
});

describe('export', () => {
  it('shows when the backup was exported', async () => {
    await renderStoredApp();
    await openBackupScreen();
    expect(screen.getByText('Never')).toBeOnTheScreen();

    await pressButton('Export backup');

    await expectText('Today, 08:00');
    expect(screen.getByText('No changes since then')).toBeOnTheScreen();
  });

  it('shows progress, and shares nothing after Cancel', async () => {
    const { platform } = await renderStoredApp();
    await openBackupScreen();
    const unblock = blockFileMethod(platform, 'getFileSize');
    await pressButton('Export backup');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressButton('Cancel');
    await unblock();

    expect(screen.getByText('Never')).toBeOnTheScreen();
    expect(platform.shareSheet.sharedFiles).toEqual([]);
  });

  it('says that a missing photo was left out', async () => {
    const { platform, repository } = await renderStoredApp();
    await platform.files.deleteFile((await repository.findPhotoPaths())[0]);
    await openBackupScreen();

    await pressButton('Export backup');

    await expectText('1 photo was left out');
  });

  it('offers a backup without photos when the full one does not fit', async () => {
    const { platform, repository } = await renderStoredApp();
    const [photoPath] = await repository.findPhotoPaths();
    await platform.files.writeFile(photoPath, new Uint8Array(1_500_000));
    platform.files.availableBytes = 1_000_000;
    await openBackupScreen();
    await pressButton('Export backup');
    expect(screen.getByText(/^This backup needs 2 MB/)).toBeOnTheScreen();

    await pressButton('Export without photos');

    await expectText(
      'Backup made with 1 batch, 1 observation, 0 photos and 1 task.'
    );
  });

  it('exports the batches of all seasons as CSV', async () => {
    const { platform } = await renderApp({
      async arrange({ batches, seasons }) {
        await batches.createBatch(buildBatchInput());
        await seasons.createSeason('Autumn');
      },
    });
    await openBackupScreen();

    await pressButton(/^Export batches as CSV/);
    await pressControl('radio', 'All seasons, 2 seasons');
    await pressButton('Export CSV');

    expect(platform.shareSheet.sharedFiles).toMatchObject([
      { name: 'sowbook-batches-2027-03-09.csv' },
    ]);
  });

  it('says so when there are no observations for the CSV', async () => {
    await renderApp();
    await openBackupScreen();

    await pressButton(/^Export observations as CSV/);
    await pressButton('Export CSV');

    await expectText('There are no observations to export yet.');
  });
});

describe('restore', () => {
  it('shows the date and the counts beside the current ones', async () => {
    const { platform } = await renderStoredApp();

    await openRestoreWithFile(
      platform,
      buildBackupZip(buildBackupData({ photoCount: 0 }))
    );

    expect(screen.getByText('Backup from 9 March')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Photos: 1 on this phone, 0 in the backup')
    ).toBeOnTheScreen();
    expect(screen.getByText(/^This phone has more/)).toBeOnTheScreen();
  });

  it('lists 5 problems and counts the rest', async () => {
    const { platform } = await renderApp();
    const observations = Array.from({ length: 7 }, () => buildObservation());

    await openRestoreWithFile(
      platform,
      buildBackupZip({ ...buildBackupData(), observations })
    );

    expect(screen.getAllByText(/^The observation on 7 March/)).toHaveLength(5);
    expect(screen.getByText('And 2 more problems.')).toBeOnTheScreen();
  });

  it('keeps the data and deletes the copied file when the user backs out', async () => {
    const { platform, repository } = await renderStoredApp();
    await openRestoreWithFile(platform, buildBackupZip());

    await pressButton('Replace all data');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(await repository.findBatches()).toMatchObject([
      { variety: 'Basil' },
    ]);
    expect(await platform.files.listFiles('imports')).toEqual([]);
  });

  it('leaves no old record or search on any screen', async () => {
    const { platform } = await renderStoredApp();
    await openTab('Batches');
    await fillField('Search batches', 'basil');
    await openRestoreWithFile(platform, buildBackupZip());

    await confirmRestore();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Basil/, { includeHiddenElements: true })
    ).toBeNull();
    await pressButton('Go to Today');
    await openTab('Batches');
    expect(screen.getByRole('button', { name: /^Tomato,/ })).toBeOnTheScreen();
  });

  it('cannot be left while it runs, and Cancel keeps the data', async () => {
    const { platform, repository } = await renderStoredApp();
    await openRestoreWithFile(platform, buildBackupZip());
    const unblock = blockFileMethod(platform, 'writeFile');
    await confirmRestore();

    await pressButton('Back');
    expect(screen.getByText('Restoring your records')).toBeOnTheScreen();
    await pressButton('Cancel');
    await unblock();

    expect(screen.getByText('Backup from 9 March')).toBeOnTheScreen();
    expect(await repository.findBatches()).toMatchObject([
      { variety: 'Basil' },
    ]);
  });

  it('reports a full disk and succeeds on a second attempt', async () => {
    const { platform, repository } = await renderStoredApp();
    await openRestoreWithFile(platform, buildBackupZip());
    jest
      .spyOn(repository, 'replaceAllRecords')
      .mockRejectedValueOnce(new StorageFullError('Transaction failed'));

    await confirmRestore();
    expect(
      screen.getByText(/^Not enough space.*Nothing has been changed\.$/)
    ).toBeOnTheScreen();
    await confirmRestore();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('is disabled until the user ticks the box', async () => {
    await renderStoredApp();
    await openBackupScreen();

    await pressButton(/^Delete all data/);

    expect(
      screen.getByRole('button', { name: 'Delete everything' })
    ).toBeDisabled();
  });

  it('exports first on request, and deletes nothing', async () => {
    const { repository } = await renderStoredApp();
    await openBackupScreen();
    await pressButton(/^Delete all data/);

    await pressButton('Export a backup first');

    await expectText(/^Backup made with 1 batch/);
    expect(await repository.hasBatches()).toBe(true);
  });

  it('removes an Undo toast and every old record from the screens', async () => {
    await renderStoredApp();
    await pressControl('checkbox', /Water/);
    await openBackupScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await deleteAllData();

    expect(screen.getByText('All data deleted.')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Undo|Basil/, { includeHiddenElements: true })
    ).toBeNull();
  });
});

describe('the prompt on Today', () => {
  async function renderAppAfter30Days() {
    const { platform } = await renderApp({
      arrange: ({ batches }) => batches.createBatch(buildBatchInput()),
    });
    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
    platform.clock.setTime('2027-04-08T08:00');
    await returnToForeground();
    expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();
  }

  it('appears after 30 days and can be dismissed', async () => {
    await renderAppAfter30Days();

    await pressButton('Dismiss');

    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
  });

  it('goes away after its export', async () => {
    await renderAppAfter30Days();

    await pressButton('Export backup');

    await expectText(/^Backup made with 1 batch/);
    expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
  });
});
