import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import type { LineContent } from '../../../types/purchase';
import { formatInteger, formatYen } from '../../../utils/formatYen';
import { calculateLineTotal, calculateTotal, countItems } from '../../../utils/totals';
import { PORTRAIT_WIDTH } from './pageGeometry';
import { buildTable, createTextCell, type Table, type TableCell, type TableColumn } from './table';

const COLUMN_WIDTHS = { lineNumber: 33, condition: 68, quantity: 44, price: 86 };
const ITEM_COLUMN_WIDTH =
  PORTRAIT_WIDTH -
  COLUMN_WIDTHS.lineNumber -
  COLUMN_WIDTHS.condition -
  COLUMN_WIDTHS.quantity -
  2 * COLUMN_WIDTHS.price;

/** Builds the item table of a portrait document, closed by its total. `showsTaxExemption` marks non-taxable lines. */
export function buildLineTable(
  lines: readonly LineContent[],
  language: Language,
  { showsTaxExemption = false } = {},
): Table {
  const t = getTranslator(language);
  const columns: TableColumn[] = [
    { label: t('documents.lineNumber'), width: COLUMN_WIDTHS.lineNumber, align: 'center' },
    { label: t('documents.item'), width: ITEM_COLUMN_WIDTH, align: 'left' },
    { label: t('terms.field.condition'), width: COLUMN_WIDTHS.condition, align: 'center' },
    { label: t('documents.quantity'), width: COLUMN_WIDTHS.quantity, align: 'right' },
    { label: t('terms.field.unitPrice'), width: COLUMN_WIDTHS.price, align: 'right' },
    { label: t('terms.field.amount'), width: COLUMN_WIDTHS.price, align: 'right' },
  ];
  const rows = lines.map((line, index): TableCell[] => {
    const serialNumber =
      line.serialNumber &&
      t('documents.labeledValue', { label: t('terms.field.serialNumber'), value: line.serialNumber });
    return [
      createTextCell(String(index + 1)),
      {
        paragraphs: [
          { text: line.name, style: 'strong', language: 'ja' },
          { text: line.features, style: 'small', language: 'ja' },
          { text: serialNumber, style: 'small' },
          { text: showsTaxExemption && line.taxExempt ? t('statement.tax.exempt') : '', style: 'small' },
        ],
      },
      createTextCell(t(`terms.condition.${line.condition}`)),
      createTextCell(formatInteger(line.quantity, language)),
      createTextCell(formatYen(line.unitPrice, language)),
      createTextCell(formatYen(calculateLineTotal(line), language)),
    ];
  });
  const totalRow = [
    { ...createTextCell(t('documents.totalWithTax'), 'strong'), columnSpan: 2 },
    { ...createTextCell(t('common.itemCount', { count: countItems(lines) })), columnSpan: 2 },
    { ...createTextCell(formatYen(calculateTotal(lines), language), 'strong'), columnSpan: 2 },
  ];
  return buildTable(columns, rows, [totalRow]);
}
