import type { Batch, CalendarDate, Season } from '@/types/records';

import { compareStrings, groupBy } from '../collections';
import { addMonths, getYear } from '../dates';
import type { BatchInput } from '../schemas/batch-form';
import { findSeasonByName } from '../seasons';
import { foldText } from '../text';
import { memoize } from './memoize';
import type { BatchRow, InvalidRow, ParsedRow, TotalsRow } from './row-parser';

export interface ImportOptions {
  includesDuplicates: boolean;
  marksOldRowsDone: boolean;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  includesDuplicates: false,
  marksOldRowsDone: false,
};

export interface ExistingRecords {
  seasons: readonly Season[];
  activeSeason: Season;
  batches: readonly Batch[];
}

export interface TargetSeason {
  name: string;
  /** `null` when the import creates the season. */
  existingSeason: Season | null;
}

export interface PlannedRow {
  type: 'planned';
  source: BatchRow;
  season: TargetSeason;
  isDuplicate: boolean;
  isDone: boolean;
}

export interface PlannedSeason extends TargetSeason {
  rows: PlannedRow[];
}

export interface ImportPlan {
  /** The rows to import, in file order. */
  plannedRows: PlannedRow[];
  /** The same rows by season, in descending order of name. */
  seasons: PlannedSeason[];
  invalidRows: InvalidRow[];
  /** Duplicates, unless the options include them. */
  skippedRows: PlannedRow[];
  totalsRows: TotalsRow[];
  duplicateCount: number;
  /** Rows to import that were sown more than a year ago and are not done in the file. */
  oldRowCount: number;
}

function createDuplicateCheck(
  batches: readonly Batch[]
): (input: BatchInput) => boolean {
  const foldOnce = memoize(foldText);
  const createKey = (input: BatchInput): string =>
    `${foldOnce(input.variety)}\n${foldOnce(input.location)}\n${input.seedQuantity}\n${input.sowDate}`;
  const keys = new Set(batches.map(createKey));
  return input => keys.size > 0 && keys.has(createKey(input));
}

/** Names that differ only in case or accents resolve to the same object. */
function createSeasonResolver({
  seasons,
  activeSeason,
}: ExistingRecords): (row: BatchRow) => TargetSeason {
  const targetsByFoldedName = new Map<string, TargetSeason>();
  const resolveName = memoize(name => {
    const foldedName = foldText(name);
    // The active season comes first, in case a restored backup repeats its name.
    const season = findSeasonByName([activeSeason, ...seasons], name);
    const target = targetsByFoldedName.get(foldedName) ?? {
      name: season?.name ?? name,
      existingSeason: season ?? null,
    };
    targetsByFoldedName.set(foldedName, target);
    return target;
  });
  return ({ seasonName, input: { sowDate } }) =>
    resolveName(seasonName ?? (sowDate ? getYear(sowDate) : activeSeason.name));
}

function createArchivedSeasonRow(
  row: BatchRow,
  seasonName: string
): InvalidRow {
  return {
    type: 'invalid',
    rowNumber: row.rowNumber,
    variety: row.input.variety,
    causes: [
      `The season “${seasonName}” is archived. Restore it in Seasons first, then import this row.`,
    ],
  };
}

function groupRowsBySeason(rows: readonly PlannedRow[]): PlannedSeason[] {
  return [...groupBy(rows, row => row.season)]
    .map(([season, seasonRows]) => ({ ...season, rows: seasonRows }))
    .sort((first, second) => compareStrings(second.name, first.name));
}

/** Rows are compared with existing batches only: identical rows in one file are separate batches. */
export function planImport(
  rows: readonly ParsedRow[],
  existingRecords: ExistingRecords,
  options: ImportOptions,
  today: CalendarDate
): ImportPlan {
  const isExisting = createDuplicateCheck(existingRecords.batches);
  const resolveSeason = createSeasonResolver(existingRecords);
  const oneYearAgo = addMonths(today, -12);
  const plan: Omit<ImportPlan, 'seasons'> = {
    plannedRows: [],
    invalidRows: [],
    skippedRows: [],
    totalsRows: [],
    duplicateCount: 0,
    oldRowCount: 0,
  };

  function planBatchRow(source: BatchRow): void {
    const { input } = source;
    const season = resolveSeason(source);
    const isDuplicate = isExisting(input);
    const isOld = !source.isDone && (input.sowDate ?? today) < oneYearAgo;
    const isDone = source.isDone || (isOld && options.marksOldRowsDone);
    const row: PlannedRow = {
      type: 'planned',
      source,
      season,
      isDuplicate,
      isDone,
    };
    if (isDuplicate) plan.duplicateCount += 1;
    if (isDuplicate && !options.includesDuplicates) {
      plan.skippedRows.push(row);
    } else if (season.existingSeason?.archivedAt) {
      plan.invalidRows.push(createArchivedSeasonRow(source, season.name));
    } else {
      plan.plannedRows.push(row);
      if (isOld) plan.oldRowCount += 1;
    }
  }

  for (const row of rows) {
    if (row.type === 'batch') planBatchRow(row);
    else if (row.type === 'invalid') plan.invalidRows.push(row);
    else plan.totalsRows.push(row);
  }
  return { ...plan, seasons: groupRowsBySeason(plan.plannedRows) };
}
