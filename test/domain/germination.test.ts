import {
  calculateCombinedRate,
  summarizeBatch,
  summarizeBatches,
} from '@/domain/batch-summary';
import { buildDaySeries, calculateTickStep } from '@/domain/chart-series';
import { addDays } from '@/domain/dates';
import {
  calculateGerminationRate,
  calculateMeanGerminationDays,
} from '@/domain/germination';

import { buildBatch, buildObservation, buildSeason } from '../support/builders';

const season = buildSeason();

/** One observation a day, from `firstDay` days after the sowing on 1 March. */
function buildDailyObservations(firstDay, counts) {
  return counts.map((sproutedCount, index) =>
    buildObservation({
      sproutedCount,
      observedAt: `${addDays('2027-03-01', firstDay + index)}T10:00:00.000Z`,
    })
  );
}

function createSummary({
  counts = [],
  today = '2027-03-09',
  archivedAt = null,
  ...batchFields
}) {
  return summarizeBatch(
    buildBatch(batchFields),
    { ...season, archivedAt },
    buildDailyObservations(5, counts),
    today
  );
}

describe('rate', () => {
  it.each([
    [23, 40, 58],
    [42, 48, 88],
    [15, 20, 75],
  ])('rounds %i of %i to %i%%', (sproutedCount, seedQuantity, expectedRate) => {
    expect(calculateGerminationRate(sproutedCount, seedQuantity)).toBe(
      expectedRate
    );
  });

  it('is null without observations', () => {
    expect(createSummary({}).germinationRatePct).toBeNull();
  });

  it('follows a falling count', () => {
    expect(createSummary({ counts: [15, 10] }).germinationRatePct).toBe(50);
  });

  it('breaks a tie in observedAt by the later createdAt', () => {
    const batch = buildBatch({ seasonId: season.id });
    const observations = [
      buildObservation({
        batchId: batch.id,
        sproutedCount: 5,
        createdAt: '2027-03-08T08:00:00.000Z',
      }),
      buildObservation({
        batchId: batch.id,
        sproutedCount: 9,
        createdAt: '2027-03-07T08:00:00.000Z',
      }),
    ];

    const [summary] = summarizeBatches(
      { seasons: [season], batches: [batch], observations },
      '2027-03-09'
    );

    expect(summary.germinationRatePct).toBe(25);
  });
});

describe('status', () => {
  it.each([
    ['planned', { sowDate: null, counts: [3] }],
    ['sown', { sowDate: '2027-03-21' }],
    ['sown', { counts: [0], today: '2027-04-12' }],
    ['germinating', { counts: [1], today: '2027-04-11' }],
    ['germinating', { counts: [1, 0] }],
    ['germinating', { counts: [1], transplantDays: null, today: '2028-01-01' }],
    [
      'germinating',
      { counts: [1], archivedAt: '2027-04-01', today: '2027-06-01' },
    ],
    ['ready', { counts: [1], today: '2027-04-12' }],
    ['done', { status: 'done', sowDate: null }],
  ])('is %s for %j', (expectedStatus, options) => {
    expect(createSummary(options).status).toBe(expectedStatus);
  });
});

describe('hasNoSproutsPastWindow', () => {
  it.each([
    [false, { today: '2027-03-11' }],
    [true, { today: '2027-03-12' }],
    [true, { today: '2027-03-12', counts: [0] }],
    [false, { today: '2027-03-12', counts: [1] }],
    [false, { today: '2027-03-12', status: 'done' }],
    [false, { today: '2027-03-12', germStartDays: 0, germEndDays: 0 }],
  ])('is %s for %j', (expected, options) => {
    expect(createSummary(options).hasNoSproutsPastWindow).toBe(expected);
  });
});

describe('calculateMeanGerminationDays', () => {
  const batch = buildBatch({ seedQuantity: 50 });

  it.each([
    [
      'GerminaR prosopis (Miranda et al. 2014)',
      0,
      [0, 0, 0, 1, 15, 30, 30, 47, 47, 47, 47],
      94,
      5.382979,
    ],
    [
      'germinationmetrics gcdata',
      1,
      [0, 0, 0, 0, 4, 21, 31, 38, 39, 39, 40, 40, 40, 40],
      80,
      6.7,
    ],
  ])(
    'matches the published result of %s',
    (_source, firstDay, counts, expectedRate, expectedDays) => {
      const observations = buildDailyObservations(firstDay, counts);

      expect(
        summarizeBatch(batch, season, observations, '2027-04-01')
          .germinationRatePct
      ).toBe(expectedRate);
      expect(calculateMeanGerminationDays(batch, observations)).toBeCloseTo(
        expectedDays,
        6
      );
    }
  );

  it('counts only increases over the highest count so far', () => {
    expect(
      calculateMeanGerminationDays(
        batch,
        buildDailyObservations(4, [10, 6, 10, 20])
      )
    ).toBe(5.5);
  });

  it.each([
    ['no sprouts', 1, [0, 0]],
    ['a first count on the sow date', 0, [5, 9]],
    ['a first count before the sow date', -2, [5, 9]],
  ])('is null with %s', (_description, firstDay, counts) => {
    expect(
      calculateMeanGerminationDays(
        batch,
        buildDailyObservations(firstDay, counts)
      )
    ).toBeNull();
  });
});

describe('calculateCombinedRate', () => {
  it('weights batches by their seeds', () => {
    const summaries = [
      createSummary({ seedQuantity: 10, counts: [10] }),
      createSummary({ seedQuantity: 90, counts: [40] }),
    ];

    expect(calculateCombinedRate(summaries)).toBe(50);
  });

  it.each([
    ['an empty tray inside its window', { counts: [0] }, 100],
    ['an unobserved batch past its window', { today: '2027-04-01' }, 100],
    ['an empty tray past its window', { counts: [0], today: '2027-04-01' }, 50],
    ['an empty tray that is done', { counts: [0], status: 'done' }, 50],
  ])('combines a full tray and %s', (_description, options, expectedRate) => {
    expect(
      calculateCombinedRate([
        createSummary({ counts: [20] }),
        createSummary(options),
      ])
    ).toBe(expectedRate);
  });
});

describe('chart series', () => {
  const getCount = observation => observation.sproutedCount;

  it('leaves out observations before the sow date', () => {
    expect(
      buildDaySeries(
        buildBatch(),
        buildDailyObservations(-1, [0, 0, 4]),
        getCount
      )
    ).toEqual([
      { day: 0, value: 0 },
      { day: 1, value: 4 },
    ]);
  });

  it('keeps both values of one day', () => {
    const observations = [
      ...buildDailyObservations(5, [3]),
      ...buildDailyObservations(5, [7]),
    ];

    expect(buildDaySeries(buildBatch(), observations, getCount)).toEqual([
      { day: 5, value: 3 },
      { day: 5, value: 7 },
    ]);
  });

  it('chooses round tick steps', () => {
    expect([1, 11, 22, 201, 5000].map(calculateTickStep)).toEqual([
      1, 5, 10, 100, 2000,
    ]);
  });
});
