import { screen } from '@testing-library/react-native';

import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../support/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

async function renderSeasons({ isArchived = false } = {}) {
  const environment = await renderApp({
    arrange: async services => {
      const { id, seasonId } =
        await services.batches.createBatch(buildBatchInput());
      await services.observations.createObservation(
        id,
        buildObservationInput()
      );
      await services.tasks.createTask(buildTaskInput({ batchId: id }));
      if (isArchived) await services.seasons.archiveSeason(seasonId);
    },
  });
  await openTab('Seasons');
  return environment;
}

const querySeasonCard = name => screen.queryByRole('button', { name });

it('shows the dates, totals and rate on a season’s card', async () => {
  await renderSeasons();

  expect(
    querySeasonCard(
      '2027, Active, Since 9 Mar, 1 batch · 20 seeds, 40% sprouted'
    )
  ).toBeOnTheScreen();
});

it('offers to start a new season and keep one with unfinished batches open', async () => {
  await renderSeasons();
  await pressButton('Options for 2027');
  await pressButton('Archive');
  expect(screen.getByText(/^1 batch is unfinished/)).toBeOnTheScreen();

  await pressButton('Keep open, start a new one');
  await pressButton('Start season');

  expect(querySeasonCard(/^2027, Open/)).toBeOnTheScreen();
  expect(querySeasonCard(/^2027 \(2\), Active/)).toBeOnTheScreen();
});

it('shows a duplicate name beside the field', async () => {
  await renderSeasons();
  await pressButton('New season');

  await fillField('Season name', '2027');
  await pressButton('Start season');

  expect(
    screen.getByText('You already have a season with this name.')
  ).toBeOnTheScreen();
});

it('renames a season', async () => {
  await renderSeasons();
  await pressButton('Options for 2027');
  await pressButton('Rename');

  await fillField('Season name', 'Allotment');
  await pressButton('Save name');

  expect(querySeasonCard(/^Allotment, Active/)).toBeOnTheScreen();
});

it('makes an open season active', async () => {
  await renderSeasons();
  await pressButton('New season');
  await pressButton('Start season');

  await pressButton('Options for 2027');
  await pressButton('Make active');

  expect(querySeasonCard(/^2027, Active/)).toBeOnTheScreen();
});

it('restores an archived season', async () => {
  await renderSeasons({ isArchived: true });

  await pressButton('Options for 2027');
  await pressButton(/^Restore/);

  expect(querySeasonCard(/^2027, Active/)).toBeOnTheScreen();
});

it('opens an open season on Overview', async () => {
  await renderSeasons();

  await pressButton(/^2027, Active/);

  expect(screen.getByLabelText('Sprouted: 40%')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Tomato, Sown 1 Mar, 40% sprouted' })
  ).toBeOnTheScreen();
});

it('shows the figures per variety', async () => {
  await renderSeasons();
  await pressButton(/^2027, Active/);

  await pressControl('radio', 'Varieties');

  expect(
    screen.getByLabelText('2027: 40%, 20 seeds · first sprout on day 6')
  ).toBeOnTheScreen();
});

it('offers no change to the batch of an archived season', async () => {
  await renderSeasons({ isArchived: true });
  await pressButton(/^2027, Archived/);

  await pressButton(/^Tomato, 20 seeds sown/);

  expect(
    screen.getAllByRole('button').map(button => button.props.accessibilityLabel)
  ).toEqual(['Back', 'Sow again']);
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});
