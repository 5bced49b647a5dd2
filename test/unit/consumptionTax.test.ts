import { calculateTaxSplit } from '../../src/utils/consumptionTax';

const createLine = (unitPrice: number, taxExempt = false) => ({ quantity: 1, unitPrice, taxExempt });

test.each([
  [0, 0],
  [7500, 681],
  [10_000, 909],
  [11_000, 1000],
  [99_999_999, 9_090_909],
])('a taxable total of %i includes %i of tax', (total, expectedTax) => {
  expect(calculateTaxSplit([createLine(total)]).taxAmount).toBe(expectedTax);
});

test('tax is rounded down once, not per line', () => {
  expect(calculateTaxSplit([createLine(10), createLine(10), createLine(10)]).taxAmount).toBe(2);
});

test('non-taxable lines are totalled separately and carry no tax', () => {
  expect(calculateTaxSplit([createLine(7500), createLine(5000, true)])).toEqual({
    taxableTotal: 7500,
    taxAmount: 681,
    exemptTotal: 5000,
  });
});
