import { html, type Html } from './html';
import { CELL_PADDING, RULE_WIDTH, toCssLength } from './pageGeometry';
import { renderParagraphs, type Block, type Paragraph } from './paragraphs';

export interface TableColumn {
  label: string;
  /** In points. The widths of a table's columns add up to the content width. */
  width: number;
  align: 'left' | 'center' | 'right';
}

export interface TableCell {
  paragraphs: Paragraph[];
  columnSpan?: number;
}

/** A page break may fall between any two `rows`, and `header` repeats after it. */
export interface Table {
  /** Sets the column widths when the first row of `header` has merged cells. */
  columnGroup?: Html;
  header: Block;
  rows: Block[];
}

export function createTextCell(text: string, style?: Paragraph['style']): TableCell {
  return { paragraphs: [{ text, style }] };
}

function renderRow(columns: TableColumn[], cells: TableCell[], kind: 'header' | 'item' | 'summary'): Block {
  let columnIndex = 0;
  let contentHeight = 0;
  const elements = cells.map(({ paragraphs, columnSpan = 1 }) => {
    const spannedColumns = columns.slice(columnIndex, columnIndex + columnSpan);
    columnIndex += columnSpan;
    const width = spannedColumns.reduce((sum, column) => sum + column.width, 0);
    const { markup, height } = renderParagraphs(paragraphs, width - 2 * CELL_PADDING - RULE_WIDTH);
    contentHeight = Math.max(contentHeight, height);
    return kind === 'header'
      ? html`<th class="center" style="width: ${toCssLength(width)}">${markup}</th>`
      : html`<td class="${spannedColumns.at(-1)?.align}" colspan="${columnSpan}">${markup}</td>`;
  });
  return {
    markup: html`<tr class="${kind}">
      ${elements}
    </tr>`,
    height: contentHeight + 2 * CELL_PADDING + RULE_WIDTH,
  };
}

/** Builds a ruled table. `summaryRows` stay on the page of the last row. */
export function buildTable(columns: TableColumn[], rows: TableCell[][], summaryRows: TableCell[][]): Table {
  const labels = columns.map(({ label }): TableCell => ({ paragraphs: [{ text: label, style: 'strong' }] }));
  const itemRows = rows.map((cells) => renderRow(columns, cells, 'item'));
  const closingRows = [
    ...itemRows.slice(-1),
    ...summaryRows.map((cells) => renderRow(columns, cells, 'summary')),
  ];
  const closingBlock = {
    markup: html`${closingRows.map((row) => row.markup)}`,
    height: closingRows.reduce((sum, row) => sum + row.height, 0),
  };
  return { header: renderRow(columns, labels, 'header'), rows: [...itemRows.slice(0, -1), closingBlock] };
}
