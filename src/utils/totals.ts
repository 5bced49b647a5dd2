interface PricedLine {
  quantity: number;
  unitPrice: number;
}

export function calculateLineTotal(line: PricedLine): number {
  return line.quantity * line.unitPrice;
}

export function calculateTotal(lines: readonly PricedLine[]): number {
  return lines.reduce((total, line) => total + calculateLineTotal(line), 0);
}

/** An item count is the sum of quantities, in every list, document and CSV. */
export function countItems(lines: readonly { quantity: number }[]): number {
  return lines.reduce((itemCount, line) => itemCount + line.quantity, 0);
}
