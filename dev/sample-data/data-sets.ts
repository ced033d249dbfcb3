import type { CalendarDate, RecordSet } from '@/types/records';

import {
  createChartCases,
  createDueBatches,
  createLongTextSeasons,
  createNothingDue,
} from './edge-cases';
import { generateSeasons } from './generated-seasons';
import { createSampleSeasons } from './sample-seasons';

/** The values of the preview's `data` option. */
export const DATA_SETS: Record<string, (today: CalendarDate) => RecordSet> = {
  sample: createSampleSeasons,
  'long-text': createLongTextSeasons,
  charts: createChartCases,
  'nothing-due': createNothingDue,
  'due-batches': createDueBatches,
  usual: today => generateSeasons(today, { batchCount: 80 }),
  large: today => generateSeasons(today, { batchCount: 800 }),
  'ten-seasons': today =>
    generateSeasons(today, { batchCount: 80, archivedSeasonCount: 10 }),
};
