import { createInitialAnswers } from '@/domain/import/answers';
import { createRowParser } from '@/domain/import/row-parser';
import { parseSpreadsheet } from '@/domain/import/spreadsheet';

function parseRows(text, answers = {}) {
  const spreadsheet = parseSpreadsheet(text, cell => cell);
  const parseRow = createRowParser(
    spreadsheet,
    { ...createInitialAnswers(spreadsheet), ...answers },
    '2027-03-09'
  );
  return spreadsheet.rows.map(parseRow);
}

function listRowTypes(text) {
  return parseRows(text).map(row => row && row.type);
}

describe('values', () => {
  it('uses the answered quantity when no column has one', () => {
    expect(
      parseRows('Variety\nKale', { seedQuantity: 24 })[0].input.seedQuantity
    ).toBe(24);
  });

  it('uses the answered date order', () => {
    const [row] = parseRows('Variety,Seeds,Sown\nKale,3,02/03/2026', {
      dateOrders: { 2: 'monthFirst' },
    });
    expect(row.input.sowDate).toBe('2026-02-03');
  });

  it('throws when the date order is unanswered', () => {
    expect(() => parseRows('Variety,Seeds,Sown\nKale,3,02/03/2026')).toThrow(
      'Unanswered date order: field=sowDate'
    );
  });

  it.each(['-', 'n/a', '?', 'TBD'])(
    'reads %s as no date and no count',
    cell => {
      expect(
        parseRows(`Variety,Seeds,Sown,Sprouted\nKale,3,${cell},${cell}`)
      ).toMatchObject([{ input: { sowDate: null }, count: null }]);
    }
  );

  it('reads a thousands separator beside plain integers', () => {
    expect(
      parseRows('Variety;Seeds\nLeek;1.200\nKale;30')[0].input.seedQuantity
    ).toBe(1200);
  });

  it.each([
    ['Tomato,Sungold', 'Sungold Tomato'],
    ['Tomato,Cherry tomato', 'Cherry tomato'],
    ['Basil,', 'Basil'],
  ])('joins the crop and variety %s as %s', (cells, variety) => {
    expect(
      parseRows(`Crop,Variety,Seeds\n${cells},3\nPea,Alderman,3`)[0].input
        .variety
    ).toBe(variety);
  });

  it('keeps the heading of another column that is added to the notes', () => {
    const [row] = parseRows('Variety,Seeds,Notes,Soil\nKale,3,Old seed,Coir', {
      columnFields: ['variety', 'seedQuantity', 'notes', 'notes'],
    });
    expect(row.input.notes).toBe('Old seed\nSoil: Coir');
  });

  it.each([
    ['2026.0', '2026'],
    ['n/a', null],
    ['Spring', 'Spring'],
  ])('reads the season %s as %s', (cell, seasonName) => {
    expect(
      parseRows(`Variety,Seeds,Season\nKale,3,${cell}`)[0].seasonName
    ).toBe(seasonName);
  });

  it('reads only a finished status as done', () => {
    const rows = parseRows(
      'Variety,Seeds,Status\nKale,3,Done\nLeek,3,ready\nPea,3,'
    );
    expect(rows.map(row => row.isDone)).toEqual([true, false, false]);
  });
});

describe('row errors', () => {
  it.each([
    [',3,,', 'Variety is empty. Enter the variety.'],
    ['Kale,,,', 'Seeds is empty. Enter a whole number from 1 to 10,000.'],
    ['Kale,0,,', 'Seeds is “0”. Enter a whole number from 1 to 10,000.'],
    ['Kale,3,2026-02-30,2', 'Sown is “2026-02-30”. That isn’t a real date.'],
    [
      'Kale,3,1-Mar,',
      'Sown is “1-Mar”. That isn’t a whole date. Write the day, the month and the year, like 2026-03-01.',
    ],
    [
      'Kale,3,46082,',
      'Sown is “46082”. That is a spreadsheet’s day number. Format the column as dates and save the file again.',
    ],
    [
      'Kale,3,spring,',
      'Sown is “spring”. Write the date like 2026-03-01 or 1 Mar 2026.',
    ],
    [
      'Kale,3,,2',
      'Sprouted is “2”. A count needs a sow date or a date of its own.',
    ],
    [
      'Kale,3,2026-03-01,4',
      'Sprouted is “4”. You sowed 3 seeds, so the count can’t be higher.',
    ],
    [
      'Kale,90,2026-03-01,75%',
      'Sprouted is “75%”. Enter a whole number from 0 to 10,000.',
    ],
    [
      `${'K'.repeat(81)},3,,`,
      `Variety is “${'K'.repeat(30)}…”. Use 80 characters or fewer.`,
    ],
  ])('names the cause for %s', (line, cause) => {
    const [row] = parseRows(
      `Variety,Seeds,Sown,Sprouted\n${line}\nPea,9,2026-03-01,9`
    );
    expect(row).toMatchObject({
      type: 'invalid',
      rowNumber: 2,
      causes: [cause],
    });
  });

  it('lists every cause of a row', () => {
    expect(
      parseRows('Variety,Seeds,Sown\nKale,lots,soon')[0].causes
    ).toHaveLength(2);
  });

  it('rejects a separator that can be thousands or decimals', () => {
    expect(parseRows('Variety;Seeds\nKale;5.000')[0].causes).toEqual([
      'Seeds is “5.000”. That could be thousands or decimals. Write the number with digits only.',
    ]);
  });

  it('rejects a date that does not fit the answered order', () => {
    const rows = parseRows(
      'Variety,Seeds,Sown\nKale,3,24/01/2026\nLeek,3,1/25/2026',
      { dateOrders: { 2: 'dayFirst' } }
    );
    expect(rows[1].causes).toEqual([
      'Sown is “1/25/2026”. That isn’t a real date with the day first.',
    ]);
  });

  it('rejects a row that an unquoted decimal comma has shifted', () => {
    expect(
      listRowTypes(
        'Variety,Sown,Seeds,Sprouted,Notes\nKale,2026-03-01,12,0,5,\nLeek,2026-03-01,12,5,'
      )
    ).toEqual(['invalid', 'batch']);
  });

  it('accepts a delimiter at the end of every row', () => {
    expect(listRowTypes('Variety,Seeds\nKale,3,\nLeek,4,')).toEqual([
      'batch',
      'batch',
    ]);
  });

  it('rejects a row with a value beyond the header', () => {
    expect(
      parseRows('Variety,Seeds,Notes\nKale,3,dry, cold')[0].causes
    ).toEqual([expect.stringContaining('more cells than there are headings')]);
  });

  it.each([
    ['9,5', 'germEndDays is “5”. The window can’t end before day 9.'],
    ['5,', 'germEndDays is empty. Enter both days, or leave both blank.'],
  ])('rejects the window %s', (cells, cause) => {
    const [row] = parseRows(
      `variety,seeds,germStartDays,germEndDays\nKale,3,${cells}\nPea,3,1,2`
    );
    expect(row.causes).toEqual([cause]);
  });
});

describe('rows that are not batches', () => {
  it.each([
    ',Total,7',
    ',TOTAL:,7',
    ',Grand total,7',
    ',Total seeds sown,7',
    ',Kale Total,7',
    'Total,,7',
    'Total,2,7',
    ',,7',
  ])('recognises the totals row %s', line => {
    expect(
      listRowTypes(`Location,Variety,Seeds\nBed,Kale,3\nBed,Leek,4\n${line}`)
    ).toEqual(['batch', 'batch', 'totals']);
  });

  it.each(['Total Eclipse,7,,', 'Kale,7,,Average'])(
    'keeps the batch %s',
    line => {
      expect(listRowTypes(`Variety,Seeds,Sown,Notes\n${line}`)).toEqual([
        'batch',
      ]);
    }
  );

  it('reports a nameless last row that is not the sum', () => {
    expect(listRowTypes('Variety,Seeds\nKale,3\nLeek,4\n,9')).toEqual([
      'batch',
      'batch',
      'invalid',
    ]);
  });

  it('ignores a row with values only in columns that are not imported', () => {
    expect(listRowTypes('Variety,Seeds,Rate\nKale,3,50%\n,-,#DIV/0!')).toEqual([
      'batch',
      null,
    ]);
  });
});
