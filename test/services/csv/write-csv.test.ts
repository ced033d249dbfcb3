import * as fc from 'fast-check';
import Papa from 'papaparse';

import { encodeCsv, unescapeFormula } from '@/services/csv/write-csv';

const encodeCell = value =>
  new TextDecoder().decode(encodeCsv(['a', 'b'], [[value, 1]])).slice(5, -4);

it('writes a byte-order mark and CRLF line ends', () => {
  expect([...encodeCsv(['a'], [['ñ']])]).toEqual([
    0xef, 0xbb, 0xbf, 0x61, 13, 10, 0xc3, 0xb1, 13, 10,
  ]);
});

it.each([
  ['a, b', '"a, b"'],
  ['6" pots', '"6"" pots"'],
  ['one\ntwo', '"one\ntwo"'],
  ['=1+1', `"'=1+1"`],
  ['=1+1\nsecond line', `"'=1+1\nsecond line"`],
  ['+1', `"'+1"`],
  ['-3 °C', `"'-3 °C"`],
  ['@home', `"'@home"`],
  ["'=1", `"''=1"`],
  ["'Brandywine'", "'Brandywine'"],
  [12.5, '12.5'],
  [null, ''],
])('encodes %j as %j', (value, expectedText) => {
  expect(encodeCell(value)).toBe(expectedText);
});

it('unescapeFormula inverts the escaping of any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'=+-@\t\r\n", a`) });
  fc.assert(
    fc.property(text, value => {
      const { data } = Papa.parse(`${encodeCell(value)},1`, {
        delimiter: ',',
        newline: '\r\n',
      });
      expect(unescapeFormula(data[0][0])).toBe(value);
    }),
    { seed: 20270309, numRuns: 1000 }
  );
});
