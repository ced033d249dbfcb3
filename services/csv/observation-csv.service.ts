import { indexById, listIds } from '@/domain/collections';
import { calculateGerminationRate } from '@/domain/germination';
import type { Batch, Observation, Season } from '@/types/records';

import { RuleError } from '../errors';
import { getSeason } from '../record-lookup';
import type { ServiceContext } from '../service-context';
import {
  loadSeasonsInScope,
  shareCsvFile,
  type ExportScope,
} from '../share-export';
import { createUiYielder } from '../yield-to-ui';
import { encodeCsv, formatCsvInstant } from './write-csv';

type Row = (string | number | null)[];

const COLUMN_NAMES = [
  'season',
  'variety',
  'location',
  'seedQuantity',
  'sowDate',
  'observedAt',
  'sproutedCount',
  'heightMm',
  'germinationRatePct',
  'notes',
];

function buildRow(season: Season, batch: Batch, observation: Observation): Row {
  return [
    season.name,
    batch.variety,
    batch.location,
    batch.seedQuantity,
    batch.sowDate,
    formatCsvInstant(observation.observedAt),
    observation.sproutedCount,
    observation.heightMm,
    calculateGerminationRate(observation.sproutedCount, batch.seedQuantity),
    observation.notes,
  ];
}

export class ObservationCsvService {
  constructor(private readonly context: ServiceContext) {}

  /** Shares one row for each observation, oldest first. */
  async exportObservationCsv(scope: ExportScope): Promise<void> {
    const rows = await this.context.runExclusive(() => this.loadRows(scope));
    if (rows.length === 0) {
      throw new RuleError(
        `No observations to export: scope=${scope}`,
        'There are no observations to export yet.'
      );
    }
    await shareCsvFile(
      this.context,
      'observations',
      encodeCsv(COLUMN_NAMES, rows)
    );
  }

  private async loadRows(scope: ExportScope): Promise<Row[]> {
    const { repository } = this.context;
    const seasons = await loadSeasonsInScope(this.context, scope);
    const batches = await repository.findBatches({
      seasonIds: listIds(seasons),
    });
    const observations = await repository.findObservations({
      batchIds: listIds(batches),
    });
    const batchesById = indexById(batches);
    const yieldToUi = createUiYielder();
    const rows: Row[] = [];
    for (const observation of observations) {
      await yieldToUi();
      const { batchId } = observation;
      const batch = batchesById.get(batchId);
      if (!batch) throw new Error(`Batch not found: batchId=${batchId}`);
      rows.push(
        buildRow(getSeason(seasons, batch.seasonId), batch, observation)
      );
    }
    return rows;
  }
}
