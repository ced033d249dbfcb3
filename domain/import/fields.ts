/** What a column can be imported as, in the order that the screen offers them. */
export const FIELD_LABELS = {
  variety: 'Variety',
  crop: 'Crop',
  seedQuantity: 'Seeds sown',
  sowDate: 'Sow date',
  location: 'Location',
  seedSource: 'Seed source',
  sproutedCount: 'Sprouted count',
  countDate: 'Count date',
  season: 'Season',
  germStartDays: 'Window start day',
  germEndDays: 'Window end day',
  transplantDays: 'Transplant day',
  status: 'Status',
  archived: 'Archived',
  nextStep: 'Next step',
  notes: 'Notes',
} as const;

export type ImportField = keyof typeof FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

export const DATE_FIELDS: readonly ImportField[] = ['sowDate', 'countDate'];

/** For each column of a spreadsheet, its field; `null` when it is not imported. */
export type ColumnFields = readonly (ImportField | null)[];

export function acceptsSeveralColumns(field: ImportField): boolean {
  return field === 'notes';
}

export function listColumnIndexes(
  columnFields: ColumnFields,
  field: ImportField
): number[] {
  return columnFields.flatMap((item, index) => (item === field ? index : []));
}
