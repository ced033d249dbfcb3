import { screen } from '@testing-library/react-native';

import { StorageFullError } from '@/types/errors';

import {
  encodeContent,
  readCsvFixture,
} from '../services/import/import-helpers';
import { buildBatchInput } from '../support/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

async function openImport(options = {}) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(/^Backup & Export/);
  await pressButton(/^Import batches from CSV/);
  return app;
}

async function chooseFile(content, options) {
  const app = await openImport(options);
  app.platform.documentPicker.nextDocument = {
    name: 'sowings.csv',
    bytes: encodeContent(content),
  };
  await pressButton('Choose a CSV file');
  return app;
}

async function previewFile(content, options) {
  const app = await chooseFile(content, options);
  await pressButton('Preview batches');
  return app;
}

async function importPlainFixture() {
  const app = await previewFile(readCsvFixture('plain.csv'));
  await pressButton('Import 3 batches');
  return app;
}

describe('choosing a file', () => {
  it('is offered on the empty Batches tab', async () => {
    await renderApp();
    await openTab('Batches');
    await pressButton('Import a spreadsheet');
    expect(screen.getByText('Choose your spreadsheet')).toBeOnTheScreen();
  });

  it('stays on the first step when the picker is cancelled', async () => {
    await openImport();
    await pressButton('Choose a CSV file');
    expect(screen.getByText('Choose your spreadsheet')).toBeOnTheScreen();
  });

  it('explains how to save a file that is not UTF-8', async () => {
    await chooseFile(Uint8Array.from([0x50, 0x61, 0x64, 0x72, 0xf3, 0x6e]));
    expect(
      screen.getByText(/save it as “CSV UTF-8”, then choose the new file/)
    ).toBeOnTheScreen();
  });
});

describe('columns and questions', () => {
  it('imports a column as the field that the user picks', async () => {
    const { repository } = await chooseFile(
      'Variety,Seeds,Corner\nKale,12,North'
    );
    await pressButton('Corner, North, Not imported');
    await pressControl('radio', 'Location');
    await pressButton('Preview batches');
    await pressButton('Import 1 batch');
    expect(await repository.findBatches()).toMatchObject([
      { location: 'North' },
    ]);
  });

  it('withholds the preview while the date order is unanswered', async () => {
    await chooseFile(readCsvFixture('unsettled-dates.csv'));
    expect(
      screen.getByText(
        'Under “Sown”, does 04/05/2026 mean 4 May 2026 or 5 April 2026?'
      )
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: '1 question to answer' })
    ).toBeDisabled();
  });

  it('reads the whole column in the answered date order', async () => {
    const { repository } = await chooseFile(
      readCsvFixture('unsettled-dates.csv')
    );
    await pressControl('radio', /^Month first/);
    await pressButton('Preview batches');
    await pressButton('Import 2 batches');
    expect(await repository.findBatches()).toMatchObject([
      { sowDate: '2026-04-05' },
      { sowDate: '2026-03-02' },
    ]);
  });

  it('imports a file with unknown headings after three answers', async () => {
    const { repository } = await chooseFile(
      readCsvFixture('unknown-headings.csv')
    );
    await pressControl('radio', /^Sorte/);
    await pressControl('radio', /^Aussaat/);
    await fillField('Seeds in each batch', '30');
    await pressButton('Preview batches');
    await pressButton('Import 2 batches');
    expect(await repository.findBatches()).toMatchObject([
      { variety: 'Pastinake', seedQuantity: 30, sowDate: '2026-03-14' },
      { variety: 'Mangold', seedQuantity: 30, sowDate: '2026-04-02' },
    ]);
  });

  it('shows the error of an invalid quantity', async () => {
    await chooseFile('Variety\nKale');
    await fillField('Seeds in each batch', '2.5');
    expect(
      screen.getByText('Enter a whole number from 1 to 10,000.')
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: '1 question to answer' })
    ).toBeDisabled();
  });

  it('keeps the answers on going back from the preview', async () => {
    await chooseFile(readCsvFixture('unsettled-dates.csv'));
    await pressControl('radio', /^Day first/);
    await pressButton('Preview batches');
    await pressButton('Back');
    expect(screen.getByRole('radio', { name: /^Day first/ })).toBeChecked();
  });

  it('asks before discarding answers', async () => {
    await chooseFile(readCsvFixture('unsettled-dates.csv'));
    await pressControl('radio', /^Day first/);
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('names each invalid row with its cause, and offers the rest', async () => {
    await previewFile(readCsvFixture('bad-rows.csv'));
    for (const text of [
      'Row 2 · Dill',
      'Seeds is “a few”. Enter a whole number from 1 to 10,000.',
      'Row 3 · Fennel',
      'Sown is “2026-04-31”. That isn’t a real date.',
      'Row 4 · Sorrel',
      'Sprouted is “11”. You sowed 8 seeds, so the count can’t be higher.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(
      screen.getByRole('button', { name: 'Import 1 batch' })
    ).toBeEnabled();
  });

  it('shows the seasons without writing anything', async () => {
    const { repository } = await previewFile(readCsvFixture('plain.csv'));
    expect(screen.getByText('2 batches · New season')).toBeOnTheScreen();
    expect(screen.getByText('1 batch · Your active season')).toBeOnTheScreen();
    expect(await repository.countRecords()).toMatchObject({
      seasons: 1,
      batches: 0,
    });
  });

  it('skips a duplicate until the user includes it', async () => {
    await previewFile('Variety,Seeds,Sown\nTomato,20,2027-03-01', {
      arrange: services => services.batches.createBatch(buildBatchInput()),
    });
    expect(
      screen.getByRole('button', { name: 'Nothing to import' })
    ).toBeDisabled();
    await pressControl('switch', 'Import 1 duplicate anyway');
    expect(
      screen.getByRole('button', { name: 'Import 1 batch' })
    ).toBeEnabled();
  });

  it('marks old batches as done on request', async () => {
    const { repository } = await previewFile(readCsvFixture('plain.csv'));
    await pressControl('switch', 'Mark 2 old batches as done');
    await pressButton('Import 3 batches');
    expect(await repository.findBatches()).toMatchObject([
      { status: 'done' },
      { status: 'done' },
      { status: 'planned' },
    ]);
  });

  it('stays open with a message when storage is full', async () => {
    const { repository } = await previewFile(readCsvFixture('plain.csv'));
    jest
      .spyOn(repository, 'commitChanges')
      .mockRejectedValueOnce(new StorageFullError('Disk full'));
    await pressButton('Import 3 batches');
    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Import 3 batches' })
    ).toBeEnabled();
  });
});

describe('the result', () => {
  it('opens an inactive season that received batches', async () => {
    await importPlainFixture();
    await pressButton('2026, 2 batches · New season');
    expect(
      screen.getByRole('button', { name: /^Black Krim tomato/ })
    ).toBeOnTheScreen();
  });

  it('undoes the import', async () => {
    const { repository } = await importPlainFixture();
    await pressButton('Undo import');
    expect(
      screen.getByText('Import undone: 3 batches removed.')
    ).toBeOnTheScreen();
    expect(await repository.countRecords()).toMatchObject({
      seasons: 1,
      batches: 0,
      observations: 0,
    });
  });

  it('says how many changed batches Undo kept', async () => {
    const { repository } = await importPlainFixture();
    const [batch] = await repository.findBatches();
    await repository.commitChanges({
      upserts: { batches: [{ ...batch, notes: 'Potted up' }] },
    });
    await pressButton('Undo import');
    expect(
      screen.getByText(
        'Import undone: 2 batches removed. Kept 1 batch that you’ve changed or archived since.'
      )
    ).toBeOnTheScreen();
  });
});
