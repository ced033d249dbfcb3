import { assignColumn, createInitialAnswers } from '@/domain/import/answers';
import { isAnswered, listQuestions } from '@/domain/import/questions';
import { parseSpreadsheet } from '@/domain/import/spreadsheet';

function matchText(text) {
  return createInitialAnswers(parseSpreadsheet(text, cell => cell));
}

function listTextQuestions(text) {
  const spreadsheet = parseSpreadsheet(text, cell => cell);
  return listQuestions(
    spreadsheet,
    createInitialAnswers(spreadsheet).columnFields,
    '2027-03-09'
  );
}

describe('matchColumns', () => {
  it.each([
    ['SOW_DATE', '2026-03-01', 'sowDate'],
    ['Date  of sowing', '2026-03-01', 'sowDate'],
    ['Sown (dd/mm/yyyy)', '24/03/2026', 'sowDate'],
    ['Sown', '20', 'seedQuantity'],
    ['Number of seeds', '20', 'seedQuantity'],
    ['No. seeds', '20', 'seedQuantity'],
    ['Germinated', '15', 'sproutedCount'],
    ['Germinated', '2026-03-09', 'countDate'],
    ['Supplier', 'Seed swap', 'seedSource'],
    ['Year', '2026', 'season'],
    ['Germinated %', '75', null],
    ['Seeds (g)', '2', null],
  ])('matches "%s" holding %s to %s', (heading, cell, field) => {
    expect(matchText(`Variety,${heading}\nKale,${cell}`).columnFields).toEqual([
      'variety',
      field,
    ]);
  });

  it('prefers a specific heading to a generic one', () => {
    expect(
      matchText('Variety,Date,Sow date\nKale,2026-01-01,2026-03-01')
        .columnFields
    ).toEqual(['variety', null, 'sowDate']);
  });

  it('takes the crop as the variety when no column has the variety', () => {
    expect(matchText('Crop,Seeds\nKale,3').columnFields).toEqual([
      'variety',
      'seedQuantity',
    ]);
  });
});

describe('assignColumn', () => {
  const answers = matchText('Variety,Notes,Other\nKale,a,b');

  it('takes the field away from its previous column', () => {
    expect(assignColumn(answers, 2, 'variety').columnFields).toEqual([
      null,
      'notes',
      'variety',
    ]);
  });

  it('lets several columns be notes', () => {
    expect(assignColumn(answers, 2, 'notes').columnFields).toEqual([
      'variety',
      'notes',
      'notes',
    ]);
  });
});

describe('listQuestions', () => {
  it('asks for one quantity when no column has it', () => {
    expect(listTextQuestions('Variety\nKale')).toEqual([
      { type: 'seedQuantity' },
    ]);
  });

  it('asks for the variety column when no heading matches', () => {
    expect(listTextQuestions('Sorte,Seeds\nKale,3')).toEqual([
      {
        type: 'column',
        field: 'variety',
        columnIndexes: [0, 1],
        isOptional: false,
      },
    ]);
  });

  it('asks between columns that match a field equally', () => {
    expect(listTextQuestions('Variety,Seeds,Qty\nKale,3,4')).toEqual([
      {
        type: 'column',
        field: 'seedQuantity',
        columnIndexes: [1, 2],
        isOptional: false,
      },
    ]);
  });

  it('asks whether an unmatched column of dates is the sow date', () => {
    expect(
      listTextQuestions('Variety,Seeds,In the soil\nKale,3,2026-03-01')
    ).toEqual([
      {
        type: 'column',
        field: 'sowDate',
        columnIndexes: [2],
        isOptional: true,
      },
    ]);
  });

  it('settles the date order for each column separately', () => {
    expect(
      listTextQuestions(
        'Variety,Seeds,Sown,Sprouted,Count date\nKale,3,24/01/2026,2,02/03/2026'
      )
    ).toMatchObject([{ type: 'dateOrder', columnIndex: 4 }]);
  });

  it('accepts the absence of a sow date as an answer', () => {
    const text = 'Variety,Seeds,Bought\nKale,3,2026-03-01';
    const [question] = listTextQuestions(text);
    expect(
      isAnswered(question, { ...matchText(text), isSowDateAbsent: true })
    ).toBe(true);
  });
});
