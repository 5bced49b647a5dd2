import Papa from 'papaparse';

export type CsvRow = (string | number | null)[];

export interface CsvEncoding {
  /** The bytes that start the file. */
  preamble: Uint8Array;
  encodeText: (text: string) => Uint8Array;
}

export const UTF8_WITH_BOM: CsvEncoding = {
  preamble: Uint8Array.of(0xef, 0xbb, 0xbf),
  encodeText: (text) => new TextEncoder().encode(text),
};

const LINE_BREAK = '\r\n';
/** Papa Parse's default pattern misses multi-line values, and the full-width signs that Japanese Excel evaluates. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

export function isFormula(text: string): boolean {
  return FORMULA_PATTERN.test(text);
}

/** Ends each row with CRLF. A string that a spreadsheet would evaluate gains an apostrophe; a number never does. */
export function encodeRows(rows: CsvRow[], encoding: CsvEncoding): Uint8Array {
  const text = Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN });
  return encoding.encodeText(text + LINE_BREAK);
}
