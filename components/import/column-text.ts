import type { SpreadsheetColumn } from '@/domain/import/spreadsheet';
import { abbreviateText, joinDetails } from '@/domain/text';

const SHOWN_SAMPLE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 20;

/** "Tomato · Basil". */
export function formatSampleCells({ sampleCells }: SpreadsheetColumn): string {
  return joinDetails(
    ...[...new Set(sampleCells)]
      .slice(0, SHOWN_SAMPLE_COUNT)
      .map(cell => abbreviateText(cell, MAX_SAMPLE_LENGTH))
  );
}
