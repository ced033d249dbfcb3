import { settleDateOrder } from '@/domain/import/date-order';
import { parseDateCell } from '@/domain/import/date-text';
import { parseIntegerCell } from '@/domain/import/number-text';

describe('parseIntegerCell', () => {
  it.each([
    ['12', 12],
    ['12.0', 12],
    ['12,0', 12],
    ['12.00', 12],
    ['012', 12],
    ['12 seeds', 12],
    ['1.20E+01', 12],
    ['0.000', 0],
    ['1,200', 1200],
    ['1.200', 1200],
    ['1 200', 1200],
    ['1\u00a0200', 1200],
    ["1'200", 1200],
    ['1,200.00', 1200],
    ['1.200,00', 1200],
  ])('reads %s as %d', (cell, expected) => {
    expect(parseIntegerCell(cell)).toBe(expected);
  });

  it.each([
    '',
    '2.5',
    '2,5',
    '-3',
    '10-12',
    '~20',
    '75%',
    '0x10',
    '1.2E+03',
    '3 packets',
    '1,200,0',
  ])('returns NaN for "%s"', cell => {
    expect(parseIntegerCell(cell)).toBeNaN();
  });
});

describe('parseDateCell', () => {
  it.each([
    '2026-03-01',
    '2026/03/01',
    '2026.3.1',
    '20260301',
    '2026-03-01 00:00:00',
    '2026-03-01T09:30:00+01:00',
    '1 Mar 2026',
    '1-MAR-26',
    '01Mar2026',
    '1st of March 2026',
    'March 1, 2026',
    'Sun, 1 Mar 2026',
    'Mar. 1, 2026 9:30 AM',
    '2026-Mar-01',
  ])('reads %s as 2026-03-01 in every order', cell => {
    expect(parseDateCell(cell)).toEqual({
      dayFirst: '2026-03-01',
      monthFirst: '2026-03-01',
      yearFirst: '2026-03-01',
    });
  });

  it('reads a numeric date once per order', () => {
    expect(parseDateCell('03/01/26')).toEqual({
      dayFirst: '2026-01-03',
      monthFirst: '2026-03-01',
      yearFirst: '2003-01-26',
    });
  });

  it('puts a two-digit year from 70 in the 1900s', () => {
    expect(parseDateCell('1 Mar 98').dayFirst).toBe('1998-03-01');
  });

  it.each(['2026-02-29', '31/04/2026', '1/3/202', '1-3 Mar'])(
    'finds no real date in %s',
    cell => {
      expect(parseDateCell(cell).dayFirst).toBeNull();
    }
  );

  it.each([
    'spring',
    'Mar 2026',
    '1 Mar',
    '46082',
    'before 1 Mar 2026',
    '2026-03-01?',
  ])('returns null for %s', cell => {
    expect(parseDateCell(cell)).toBeNull();
  });
});

describe('settleDateOrder', () => {
  const TODAY = '2027-03-09';

  it.each([
    [['02/03/2026', '24/01/2026'], 'dayFirst'],
    [['02/03/2026', '1/24/2026'], 'monthFirst'],
    [['24.01.26', '01.03.26'], 'dayFirst'],
    [['1/24/2026', '45/45/2026', 'soon', ''], 'monthFirst'],
  ])('settles %j as %s', (cells, order) => {
    expect(settleDateOrder(cells, TODAY)).toEqual({ isSettled: true, order });
  });

  it('needs no answer when the orders agree', () => {
    expect(settleDateOrder(['03/03/2026', '2026-04-05'], TODAY).isSettled).toBe(
      true
    );
  });

  it('gives the first cell that the orders read differently as the example', () => {
    expect(settleDateOrder(['03/03/2026', '02/03/2026'], TODAY)).toEqual({
      isSettled: false,
      example: '02/03/2026',
      choices: [
        { order: 'dayFirst', date: '2026-03-02' },
        { order: 'monthFirst', date: '2026-02-03' },
      ],
    });
  });

  it('does not settle a column that mixes orders', () => {
    expect(settleDateOrder(['24/01/2026', '1/25/2026'], TODAY).isSettled).toBe(
      false
    );
  });

  it('offers year first when day first gives years far from today', () => {
    expect(settleDateOrder(['26-03-01', '26-01-24'], TODAY).choices).toEqual([
      { order: 'dayFirst', date: '2001-03-26' },
      { order: 'yearFirst', date: '2026-03-01' },
    ]);
  });
});
