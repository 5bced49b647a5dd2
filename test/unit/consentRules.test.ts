import {
  hasValidCheckDigit,
  normalizeInvoiceNumber,
} from '../../src/features/purchase/rules/invoiceDeclaration';
import { buildStrokePath, isSignature } from '../../src/features/purchase/rules/signatureStrokes';
import { SAMPLE_STROKES } from '../support/signature';

test.each([
  'T7010705000725',
  '7010705000725',
  ' t7-0107-0500-0725 ',
  'Ｔ７－０１０７ー０５００−０７２５',
  'T7 0107　0500 0725',
])('the invoice number "%s" is normalized', (text) => {
  expect(normalizeInvoiceNumber(text)).toBe('T7010705000725');
});

test.each(['', 'T', 'T701070500072', 'T70107050007251', 'A7010705000725'])(
  'the invoice number "%s" is refused',
  (text) => {
    expect(normalizeInvoiceNumber(text)).toBeNull();
  },
);

test.each([
  ['T7010705000725', true],
  ['T9000000000000', true],
  ['T1234567890123', false],
  ['T7010705000752', false],
])('the check digit of %s is valid: %s', (invoiceNumber, expected) => {
  expect(hasValidCheckDigit(invoiceNumber)).toBe(expected);
});

test('three strokes are a signature', () => {
  expect(isSignature(SAMPLE_STROKES)).toBe(true);
});

test('taps far apart are not a signature', () => {
  expect(isSignature([[{ x: 10, y: 10 }], [{ x: 200, y: 100 }]])).toBe(false);
});

test('a path curves through the midpoints and ends at the last point', () => {
  const stroke = [
    { x: 0, y: 0 },
    { x: 10, y: 20 },
  ];
  expect(buildStrokePath(stroke)).toBe('M0.0 0.0Q0.0 0.0 5.0 10.0Q10.0 20.0 10.0 20.0');
});
