import { foldText } from '../text';
import type { CellKind } from './cell-kind';
import type { ColumnFields, ImportField } from './fields';

interface HeadingRule {
  field: ImportField;
  /** Comma-separated. */
  headings: string;
  /** The rule applies only to a column of this kind. */
  kind?: CellKind;
  /** The column is matched only when no more specific heading has the field. */
  isGeneric?: true;
}

/** The first rule that applies wins, so rules with a `kind` come first. */
const HEADING_RULES: readonly HeadingRule[] = [
  {
    field: 'seedQuantity',
    kind: 'number',
    headings: 'sown, sowed, planted, seeded, seed',
  },
  {
    field: 'sowDate',
    kind: 'date',
    headings: 'seeds sown, seeds planted, seeds started',
  },
  {
    field: 'countDate',
    kind: 'date',
    isGeneric: true,
    headings: 'sprouted, germinated, emerged, counted',
  },
  {
    field: 'variety',
    headings:
      'variety, varieties, variety name, cultivar, plant variety, seed variety, crop variety, variety cultivar',
  },
  {
    field: 'variety',
    isGeneric: true,
    headings: 'name, seed, seed name, batch name, what, item',
  },
  {
    field: 'crop',
    headings:
      'crop, crops, crop name, plant, plant name, common name, vegetable, veg, flower, herb',
  },
  { field: 'crop', isGeneric: true, headings: 'species' },
  {
    field: 'seedQuantity',
    headings:
      'seed quantity, seed qty, seeds, seeds sown, seeds planted, seeds started, seed count, # seeds, seeds #, # seeds sown, # seeds planted, total seeds, quantity, qty, quantity sown, qty sown, quantity planted, qty planted, seeds quantity, qty seeds, quantity seeds, # sown, # planted, amount sown',
  },
  {
    field: 'seedQuantity',
    isGeneric: true,
    headings: 'amount, count, how many',
  },
  {
    field: 'sowDate',
    headings:
      'sow date, sown, sowed, sown on, sowed on, sown date, date sown, date sowed, sowing, sowing date, date sowing, planted, planted on, planting date, plant date, date planted, seeded, seeded on, seeding date, date seeded, started, started on, start date, date started',
  },
  { field: 'sowDate', isGeneric: true, headings: 'date, when, sow' },
  { field: 'location', headings: 'location, where, place, position, spot' },
  {
    field: 'location',
    isGeneric: true,
    headings: 'tray, tray #, bed, shelf, area, site, container',
  },
  {
    field: 'seedSource',
    headings:
      'seed source, source, supplier, seed supplier, vendor, seed company',
  },
  {
    field: 'seedSource',
    isGeneric: true,
    headings: 'company, brand, packet, seed packet, lot, seed lot',
  },
  {
    field: 'sproutedCount',
    headings:
      'sprouted count, sprouted, sprouts, sprout count, # sprouted, # sprouts, seeds sprouted, total sprouted, qty sprouted, germinated, # germinated, germinated count, germination count, germ count, seeds germinated, total germinated, qty germinated, emerged, # emerged, latest count',
  },
  {
    field: 'sproutedCount',
    isGeneric: true,
    headings: 'seedlings, # seedlings, came up',
  },
  {
    field: 'countDate',
    headings:
      'count date, counted on, date counted, latest count date, observed, observed at, observed on, observation date, date observed, checked on, date checked',
  },
  {
    field: 'countDate',
    isGeneric: true,
    headings:
      'germination date, germ date, date germinated, germinated on, sprout date, sprouted on, date sprouted',
  },
  { field: 'season', headings: 'season, season name, growing season' },
  { field: 'season', isGeneric: true, headings: 'year' },
  {
    field: 'germStartDays',
    headings: 'germ start days, window start day, window start days',
  },
  {
    field: 'germEndDays',
    headings: 'germ end days, window end day, window end days',
  },
  {
    field: 'transplantDays',
    headings: 'transplant days, transplant day, days to transplant',
  },
  { field: 'status', headings: 'status' },
  { field: 'status', isGeneric: true, headings: 'done, finished' },
  { field: 'archived', headings: 'archived' },
  { field: 'nextStep', headings: 'next step, next steps, next action, to do' },
  {
    field: 'notes',
    headings: 'notes, note, comments, comment',
  },
  { field: 'notes', isGeneric: true, headings: 'remarks, remark, description' },
];

// A bracketed unit such as "(g)" or "(%)" changes what the column holds, so it stays.
const FORMAT_HINT =
  /[([]\s*(?:[dmy\s./-]{5,}|date|count|number|qty|pcs|n|#|required|optional)\s*[)\]]/g;

/** Removes case, accents, spacing and punctuation, and spells "number of" as `#`. */
export function createHeadingKey(heading: string): string {
  return foldText(heading)
    .replace(FORMAT_HINT, '')
    .replace(/_/g, ' ')
    .replace(/\b(?:no|nr|num)\b|number(?:of)?/g, '#')
    .replace(/\bof\b|[^\p{L}\d#%]/gu, '');
}

const KEYED_RULES = HEADING_RULES.map(rule => ({
  ...rule,
  keys: new Set(rule.headings.split(',').map(createHeadingKey)),
}));

export function findHeadingRule(
  heading: string,
  kind: CellKind = 'text'
): HeadingRule | undefined {
  const key = createHeadingKey(heading);
  return KEYED_RULES.find(
    rule => rule.keys.has(key) && (rule.kind ?? kind) === kind
  );
}

/** Columns that match a field equally well all get it, and the user is asked to choose. */
export function matchColumns(
  columns: readonly { heading: string; kind: CellKind }[]
): ColumnFields {
  const rules = columns.map(({ heading, kind }) =>
    findHeadingRule(heading, kind)
  );
  const columnFields = rules.map(rule => {
    if (!rule) return null;
    const isOutranked =
      rule.isGeneric &&
      rules.some(other => other?.field === rule.field && !other.isGeneric);
    return isOutranked ? null : rule.field;
  });
  return columnFields.includes('variety')
    ? columnFields
    : columnFields.map(field => (field === 'crop' ? 'variety' : field));
}
