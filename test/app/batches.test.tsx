import { fireEvent, screen } from '@testing-library/react-native';

import { StorageFullError } from '@/types/errors';

import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../support/builders';
import {
  fillField,
  openBatch,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../support/render-app';

const createTomato = (services, overrides) =>
  services.batches.createBatch(buildBatchInput(overrides));

async function openNewBatchForm() {
  const environment = await renderApp();
  await pressButton('Add your first batch');
  await fillField('Variety', 'Kale');
  await fillField('Number of seeds', '12');
  return environment;
}

describe('Batch Editor', () => {
  it('shows errors beside the fields', async () => {
    await renderApp();
    await pressButton('Add your first batch');

    await pressButton('Save batch');

    expect(screen.getByText('Enter the variety.')).toBeOnTheScreen();
    expect(
      screen.getByText('Enter a whole number from 1 to 10,000.')
    ).toBeOnTheScreen();
  });

  it('previews the dates while typing', async () => {
    await openNewBatchForm();

    await fillField('Sprouts from', '3');
    await fillField('Sprouts until', '7');

    expect(screen.getByText('12–16 Mar')).toBeOnTheScreen();
  });

  it('creates one batch for a double tap on Save', async () => {
    const { repository } = await openNewBatchForm();
    const saveButton = screen.getByRole('button', { name: 'Save batch' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(await repository.findBatches()).toHaveLength(1);
  });

  it('keeps the form on a full disk, and saves it afterwards', async () => {
    const { repository } = await openNewBatchForm();
    jest
      .spyOn(repository, 'commitChanges')
      .mockRejectedValueOnce(new StorageFullError());

    await pressButton('Save batch');
    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
    await pressButton('Save batch');

    expect(await repository.findBatches()).toMatchObject([
      { variety: 'Kale', seedQuantity: 12 },
    ]);
  });

  it('stays open when the user declines to discard', async () => {
    await openNewBatchForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Kale')).toBeOnTheScreen();
  });

  it('closes without saving when the user discards', async () => {
    await openNewBatchForm();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('No batches yet')).toBeOnTheScreen();
  });

  it('plans the sow date backwards from the transplant date', async () => {
    const { platform } = await openNewBatchForm();
    await fillField('Transplant after', '42');

    await pickDateTime(platform, 'Plan backwards', '2027-05-15T12:00');

    expect(
      screen.getByRole('button', { name: /^Sow date: Saturday,? 3 April/ })
    ).toBeOnTheScreen();
  });

  it('previews a succession and creates its batches', async () => {
    await openNewBatchForm();
    await pressControl('switch', 'Repeat this sowing');
    await fillField('Sow every', '10');
    await fillField('In total', '3');
    expect(screen.getByText('29 Mar')).toBeOnTheScreen();

    await pressButton('Save batch');

    expect(
      screen.getAllByRole('button', { name: /^Kale, Not sown yet/ })
    ).toHaveLength(2);
  });

  it('shows the record of a known variety', async () => {
    await renderApp({
      arrange: async services => {
        const { id } = await createTomato(services, { sowDate: '2027-02-26' });
        await services.observations.createObservation(
          id,
          buildObservationInput({ sproutedCount: 16 })
        );
      },
    });
    await openTab('Batches');
    await pressButton('Add batch');

    await fillField('Variety', 'tomato');

    expect(
      screen.getByText('2027: 80%, first sprout on day 9')
    ).toBeOnTheScreen();
  });
});

describe('Batches tab', () => {
  it('filters by status, with counts on the chips', async () => {
    await renderApp({
      arrange: async services => {
        await createTomato(services, { variety: 'Basil', sowDate: null });
        await createTomato(services, { variety: 'Kale' });
        await services.observations.createObservation(
          (await createTomato(services)).id,
          buildObservationInput()
        );
      },
    });
    await openTab('Batches');

    await pressControl('radio', 'Waiting 2');

    expect(
      screen
        .getAllByText(/^(Basil|Kale|Tomato)$/)
        .map(text => text.props.children)
    ).toEqual(['Kale', 'Basil']);
  });

  it('labels archived batches and other seasons with Include archived', async () => {
    await renderApp({
      arrange: async services => {
        await createTomato(services);
        await services.seasons.createSeason('Next');
        await services.batches.setArchived(
          (await createTomato(services, { variety: 'Kale' })).id,
          true
        );
      },
    });
    await openTab('Batches');
    expect(screen.getByText('Nothing sown this season')).toBeOnTheScreen();

    await pressControl('switch', 'Include archived');

    expect(
      screen.getByRole('button', { name: /^Tomato, 2027 season/ })
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Kale, Archived/ })
    ).toBeOnTheScreen();
  });

  it('marks typo results as close matches', async () => {
    await renderApp({ arrange: createTomato });
    await openTab('Batches');

    await fillField('Search batches', 'tomatoe');

    expect(screen.getByText(/These are close matches/)).toBeOnTheScreen();
    expect(screen.getByText('Tomato')).toBeOnTheScreen();
  });
});

describe('Batch Detail', () => {
  async function openTomato(options) {
    const environment = await renderApp({
      ...options,
      arrange: async (services, platform) => {
        const { id } = await createTomato(services, options?.batch);
        if (options?.hasRecords === false) return;
        const { path } = await platform.photoPicker.pickPhoto();
        await services.observations.createObservation(
          id,
          buildObservationInput({ photoPath: path, heightMm: 4 })
        );
        await services.observations.createObservation(
          id,
          buildObservationInput({
            observedAt: '2027-03-09T07:00:00.000Z',
            sproutedCount: 15,
            heightMm: 12.5,
          })
        );
        await services.tasks.createTask(buildTaskInput({ batchId: id }));
      },
    });
    await openBatch('Tomato');
    return environment;
  }

  async function pressMenuAction(name) {
    await pressButton('Batch options');
    await pressButton(name);
  }

  it('shows the timeline newest first, with day numbers', async () => {
    await openTomato();

    expect(
      screen
        .getAllByText(/^\d+ (sprouted|seeds sown)$/)
        .map(text => text.props.children)
    ).toEqual(['15 sprouted', '8 sprouted', '20 seeds sown']);
    expect(screen.getByText('Day 0')).toBeOnTheScreen();
  });

  it('shows the timing figures and both charts', async () => {
    await openTomato();

    expect(screen.getByLabelText('First sprout: Day 6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mean: 6.9 days')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Height chart: from 4 mm on day 6 to 12.5 mm on day 8'
      )
    ).toBeOnTheScreen();
  });

  it('shows the badge the day after an empty window', async () => {
    await openTomato({ now: '2027-03-12T08:00', hasRecords: false });

    expect(screen.getByText('No sprouts past window')).toBeOnTheScreen();
  });

  it('edits the next step in place', async () => {
    await openTomato();

    await pressButton(/^Edit next step/);
    await fillField('Next step', 'Take off the dome');
    await pressButton('Save next step');

    expect(
      screen.getByRole('button', { name: 'Edit next step: Take off the dome' })
    ).toBeOnTheScreen();
  });

  it('offers to remove the open tasks when marking done', async () => {
    const { repository } = await openTomato();

    await pressMenuAction('Mark done');
    await pressButton('Mark done and remove tasks');

    expect(screen.getByLabelText('Status: Done')).toBeOnTheScreen();
    expect(await repository.findTasks()).toEqual([]);
  });

  it('reopens a done batch', async () => {
    await openTomato({ hasRecords: false });
    await pressMenuAction('Mark done');

    await pressMenuAction('Reopen');

    expect(screen.getByLabelText('Status: Sown')).toBeOnTheScreen();
  });

  it('unarchives from the banner', async () => {
    const { repository } = await openTomato();
    await pressMenuAction('Archive');

    await pressButton('Unarchive');

    expect(await repository.findBatches()).toMatchObject([{ archived: false }]);
  });

  it('names what a deletion takes with it, and returns to the list', async () => {
    await openTomato();
    await pressMenuAction('Delete');
    expect(
      screen.getByText(/2 observations, 1 photo and 1 task/)
    ).toBeOnTheScreen();

    await pressButton('Delete batch');

    expect(screen.getByText('Nothing sown this season')).toBeOnTheScreen();
  });

  it('keeps the sow date when the transplant date of a sown batch is changed', async () => {
    const { platform, repository } = await openTomato();
    await pressMenuAction('Edit');

    await pickDateTime(platform, 'Change date', '2027-04-19T12:00');
    await pressButton('Save batch');

    expect(await repository.findBatches()).toMatchObject([
      { sowDate: '2027-03-01', transplantDays: 49 },
    ]);
  });

  it('prefills Sow again with today’s date', async () => {
    const { repository } = await openTomato();

    await pressMenuAction('Sow again');
    await pressButton('Save batch');

    expect(await repository.findBatches()).toMatchObject([
      { sowDate: '2027-03-01' },
      {
        variety: 'Tomato',
        seedQuantity: 20,
        transplantDays: 42,
        sowDate: '2027-03-09',
      },
    ]);
  });

  it('sets the sow date with Sown today and offers the open tasks', async () => {
    const { repository } = await renderApp({
      arrange: async services => {
        const { id } = await createTomato(services, { sowDate: null });
        await services.tasks.createTask(
          buildTaskInput({ batchId: id, title: 'Sow Tomato' })
        );
      },
    });
    await openBatch('Tomato');

    await pressButton('Sown today');
    await pressButton('Tick off');

    expect(await repository.findBatches()).toMatchObject([
      { sowDate: '2027-03-09' },
    ]);
    expect(await repository.findTasks({ isOpen: true })).toEqual([]);
  });

  it('captions a photo with its day and count', async () => {
    await openTomato();

    await pressButton('View photo from 7 March');

    expect(screen.getByText('Day 6 · 8 of 20 sprouted')).toBeOnTheScreen();
  });
});
