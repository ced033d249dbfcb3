import type { ExportFileType } from '@/types/files';
import type { Season } from '@/types/records';

import { getActiveSeason } from './record-lookup';
import type { ServiceContext } from './service-context';

export type ExportScope = 'activeSeason' | 'allSeasons';

export async function loadSeasonsInScope(
  context: ServiceContext,
  scope: ExportScope
): Promise<Season[]> {
  const seasons = await context.repository.findSeasons();
  return scope === 'allSeasons' ? seasons : [getActiveSeason(seasons)];
}

/**
 * `exports/sowbook-<baseName>-<today>.<fileType>`, numbered when that file
 * exists: the app that received it may still be reading it.
 */
export async function createExportPath(
  context: ServiceContext,
  baseName: string,
  fileType: ExportFileType
): Promise<string> {
  const existingPaths = await context.platform.files.listFiles('exports');
  const stem = `exports/sowbook-${baseName}-${context.getToday()}`;
  let path = `${stem}.${fileType}`;
  for (let suffix = 2; existingPaths.includes(path); suffix += 1) {
    path = `${stem}-${suffix}.${fileType}`;
  }
  return path;
}

/** `baseName` names the content, such as `observations`. */
export async function shareCsvFile(
  context: ServiceContext,
  baseName: string,
  bytes: Uint8Array
): Promise<void> {
  const { files, shareSheet } = context.platform;
  // Exclusive, because the launch cleanup empties `exports`.
  const path = await context.runExclusive(async () => {
    const exportPath = await createExportPath(context, baseName, 'csv');
    await files.writeFile(exportPath, bytes);
    return exportPath;
  });
  await shareSheet.shareFile(path, 'csv');
}
