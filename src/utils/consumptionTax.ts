import type { LineContent } from '../types/purchase';
import { calculateTotal } from './totals';

export const CONSUMPTION_TAX_PERCENT = 10;

interface TaxSplit {
  /** Includes `taxAmount`. */
  taxableTotal: number;
  taxAmount: number;
  exemptTotal: number;
}

/** Prices include tax, which is rounded down once for all `lines` and never per line. */
export function calculateTaxSplit(
  lines: readonly Pick<LineContent, 'quantity' | 'unitPrice' | 'taxExempt'>[],
): TaxSplit {
  const taxableTotal = calculateTotal(lines.filter((line) => !line.taxExempt));
  return {
    taxableTotal,
    taxAmount: Math.floor((taxableTotal * CONSUMPTION_TAX_PERCENT) / (100 + CONSUMPTION_TAX_PERCENT)),
    exemptTotal: calculateTotal(lines) - taxableTotal,
  };
}
