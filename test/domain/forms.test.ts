import {
  batchFormSchema,
  toBatchFormValues,
} from '@/domain/schemas/batch-form';
import {
  createObservationFormSchema,
  toObservationFormValues,
} from '@/domain/schemas/observation-form';

import { buildBatchInput, buildObservationInput } from '../support/builders';

function parseBatchForm(values) {
  return batchFormSchema.safeParse({
    ...toBatchFormValues(buildBatchInput(), '2027-03-09'),
    ...values,
  });
}

function parseObservationForm(values) {
  return createObservationFormSchema(20).safeParse({
    ...toObservationFormValues(buildObservationInput()),
    ...values,
  });
}

function listErrorPaths(result) {
  return result.error?.issues.map(issue => issue.path.join('.'));
}

describe('batch form', () => {
  it('trims text and numbers', () => {
    expect(
      parseBatchForm({ variety: ' Kale ', seedQuantity: ' 12 ' }).data
    ).toMatchObject({ variety: 'Kale', seedQuantity: 12 });
  });

  it('stores a blank window as 0–0 and a blank transplant as null', () => {
    expect(
      parseBatchForm({ germStartDays: '', germEndDays: '', transplantDays: '' })
        .data
    ).toMatchObject({
      germStartDays: 0,
      germEndDays: 0,
      transplantDays: null,
    });
  });

  it.each([
    ['variety', '  '],
    ['variety', 'x'.repeat(81)],
    ['seedQuantity', ''],
    ['seedQuantity', '0'],
    ['seedQuantity', '10001'],
    ['seedQuantity', '2.5'],
    ['seedQuantity', '1e2'],
    ['germStartDays', ''],
    ['germEndDays', '4'],
    ['germEndDays', '366'],
    ['transplantDays', '731'],
    ['nextStep', 'x'.repeat(141)],
  ])('rejects %s=%j', (fieldName, text) => {
    expect(listErrorPaths(parseBatchForm({ [fieldName]: text }))).toEqual([
      fieldName,
    ]);
  });

  it('rejects a succession of more than 26', () => {
    expect(
      listErrorPaths(
        parseBatchForm({ succession: { intervalDays: '7', count: '27' } })
      )
    ).toEqual(['succession.count']);
  });
});

describe('observation form', () => {
  it.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['12,50', 12.5],
    ['0', 0],
    ['', null],
  ])('reads the height %j as %j', (heightMm, expectedHeight) => {
    expect(parseObservationForm({ heightMm }).data.heightMm).toBe(
      expectedHeight
    );
  });

  it.each(['12.55', '1,200', '5000.1', '-1', '.', 'tall'])(
    'rejects the height %j',
    heightMm => {
      expect(listErrorPaths(parseObservationForm({ heightMm }))).toEqual([
        'heightMm',
      ]);
    }
  );

  it.each(['.', '-', '2.5', '', '21'])(
    'rejects the count %j',
    sproutedCount => {
      expect(listErrorPaths(parseObservationForm({ sproutedCount }))).toEqual([
        'sproutedCount',
      ]);
    }
  );
});
