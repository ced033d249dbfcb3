import { parseSpreadsheet } from '@/domain/import/spreadsheet';

function parseText(text) {
  return parseSpreadsheet(text, cell => cell);
}

function listCells(text) {
  return parseText(text).rows.map(row => row.cells);
}

function expectRefusal(text, messagePart) {
  expect(() => parseText(text)).toThrow(
    expect.objectContaining({
      userMessage: expect.stringContaining(messagePart),
    })
  );
}

describe('parseSpreadsheet', () => {
  it.each([
    ['commas', 'Variety,Seeds\n"Kale, red",12\nLeek,40\n'],
    ['semicolons', 'Variety;Seeds\nKale, red;12\nLeek;40'],
    ['tabs', 'Variety\tSeeds\nKale, red\t12\nLeek\t40'],
    ['CR line ends', 'Variety;Seeds\rKale, red;12\rLeek;40\r'],
    ['mixed line ends', 'Variety;Seeds\r\nKale, red;12\nLeek;40\r'],
    ['a sep= line', 'sep=;\r\nVariety;Seeds\r\nKale, red;12\r\nLeek;40'],
    [
      'a title with commas',
      'Sowings, north bed, 2026\n\nVariety;Seeds\nKale, red;12\nLeek;40',
    ],
    [
      'metadata rows',
      'Season:;2026\nLocation:;Shed\nVariety;Seeds\nKale, red;12\nLeek;40',
    ],
    [
      'empty rows and columns',
      ';Variety;;Seeds;Notes\n;;;;\n;Kale, red;;12;\n \n;Leek;;40;',
    ],
    [
      'spaces around quoted values',
      'Variety , Seeds\n "Kale, red" , 12\nLeek , "40" \n',
    ],
    [
      'a repeated header',
      'Variety;Seeds\nKale, red;12\nVariety;Seeds\nLeek;40',
    ],
    [
      'unknown headings below a title',
      'Aussaat\nSorte;Anzahl\nKale, red;12\nLeek;40',
    ],
    [
      'a title that contains headings',
      'Name:;Jo;Year:;2026\nVariety;Seeds\nKale, red;12\nLeek;40',
    ],
    ['no header', 'Kale, red;12\nLeek;40'],
  ])('reads a file with %s', (_description, text) => {
    expect(listCells(text)).toEqual([
      ['Kale, red', '12'],
      ['Leek', '40'],
    ]);
  });

  it('keeps spaces and quotation marks inside a quoted cell', () => {
    expect(listCells('Variety,Notes\nKale,"a, ""b"" ,c"')).toEqual([
      ['Kale', 'a, "b" ,c'],
    ]);
  });

  it('keeps an inch mark in an unquoted cell', () => {
    expect(listCells('Variety,Location\nKale,4" pot\nLeek,6" pot')).toEqual([
      ['Kale', '4" pot'],
      ['Leek', '6" pot'],
    ]);
  });

  it('keeps a quoted word at the start of an unquoted cell', () => {
    expect(listCells('Variety\tSeeds\n"Sungold" tomato\t3')).toEqual([
      ['"Sungold" tomato', '3'],
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseText(
      'sep=,\nTitle\nVariety,Notes\nKale,"two\nlines"\n\nLeek,'
    );
    expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
  });

  it('labels a column without a unique heading by its letter', () => {
    const { columns } = parseText('Variety,,Seeds,Seeds\nKale,x,1,2');
    expect(columns.map(column => column.label)).toEqual([
      'Variety',
      'Column B',
      'Seeds (column C)',
      'Seeds (column D)',
    ]);
  });

  it('accepts 20,000 rows', () => {
    expect(
      parseText(`Variety,Seeds\n${'Kale,1\n'.repeat(20_000)}`).rows
    ).toHaveLength(20_000);
  });

  it('refuses 20,001 rows', () => {
    expectRefusal(
      `Variety,Seeds\n${'Kale,1\n'.repeat(20_001)}`,
      'more than 20,000 rows'
    );
  });

  it('refuses too many rows when repeated headers are among the first ones', () => {
    expectRefusal(
      `${'Variety,Seeds\n'.repeat(100)}${'Kale,1\n'.repeat(30_000)}`,
      'more than 20,000 rows'
    );
  });

  it('refuses 201 columns', () => {
    expectRefusal(
      `${'x,'.repeat(201)}\n${'1,'.repeat(201)}`,
      'more than 200 columns'
    );
  });

  it.each(['', '\n,,\n', 'Variety,Seeds\n'])(
    'refuses %j, which has no rows',
    text => {
      expectRefusal(text, 'no rows to import');
    }
  );

  it('names the row of an unclosed quotation mark', () => {
    expectRefusal(
      'Variety,Seeds\nKale,1\n"Leek,2\nPea,3',
      'Row 3 has a quotation mark'
    );
  });

  it('refuses an observation CSV', () => {
    expectRefusal(
      'variety,seedQuantity,observedAt,sproutedCount,heightMm,germinationRatePct\nKale,10,2026-03-01T09:00:00Z,5,,50',
      'an export of observations'
    );
  });
});
