import { formatInteger } from '../../../utils/formatYen';
import { memoize } from '../../../utils/memoize';
import { html, type Html } from '../../documents/rules/html';
import {
  DENSE_CELL_PADDING,
  getContentSize,
  RULE_WIDTH,
  toCssLength,
} from '../../documents/rules/pageGeometry';
import { renderParagraphs, TEXT_STYLES, type Block } from '../../documents/rules/paragraphs';
import type { Table } from '../../documents/rules/table';
import { FORM_COLUMNS, FORM_TEXT, formatColumnLabel, type FormColumn } from './ledgerForm';
import type { LedgerRow } from './ledgerRows';

const CELL_INSET = 2 * DENSE_CELL_PADDING + RULE_WIDTH;
const NOTE_WIDTH = getContentSize('landscape').width - FORM_COLUMNS[0].width;
/** A taller cell moves to a note across the table, because its narrow column could outgrow the page. */
const MAX_CELL_HEIGHT = 12 * TEXT_STYLES.dense.lineHeight + CELL_INSET;
/** A page break cannot fall inside a block. The remainder of the page is for its headers. */
const MAX_BLOCK_HEIGHT = 0.7 * getContentSize('landscape').height;

function renderHeader(): Block {
  const groupCells = (['acquisition', 'disposal'] as const).map((group) => {
    const columnCount = FORM_COLUMNS.filter((column) => column.group === group).length;
    return html`<th class="dense" colspan="${columnCount}">${FORM_TEXT[group]}</th>`;
  });
  const [numberColumn, ...groupedColumns] = FORM_COLUMNS;
  return {
    markup: html`<tr>
        <th class="dense" rowspan="2">${numberColumn.label}</th>
        ${groupCells}
      </tr>
      <tr>
        ${groupedColumns.map(({ label }) => html`<th class="dense">${label}</th>`)}
      </tr>`,
    height: 2 * (TEXT_STYLES.dense.lineHeight + CELL_INSET),
  };
}

function renderCell(text: string, { width, align }: FormColumn): Block {
  const { markup, height } = renderParagraphs([{ text, style: 'dense' }], width - CELL_INSET);
  return { markup: html`<td class="${align}">${markup}</td>`, height: height + CELL_INSET };
}

function renderNoteRow(label: string, text: string): Block {
  const paragraph = { text: text.replace(/\s*\n\s*/g, ' '), style: 'dense' } as const;
  const { markup, height } = renderParagraphs([paragraph], NOTE_WIDTH - CELL_INSET);
  return {
    markup: html`<tr>
      <td class="dense right">${label}</td>
      <td colspan="${FORM_COLUMNS.length - 1}">${markup}</td>
    </tr>`,
    height: height + CELL_INSET,
  };
}

function joinBlocks(blocks: Block[]): Block {
  return {
    markup: html`${blocks.map(({ markup }) => markup)}`,
    height: blocks.reduce((sum, { height }) => sum + height, 0),
  };
}

/** Builds the table of the statutory form. A row stays on one page with its notes, up to `MAX_BLOCK_HEIGHT`. */
export function buildLedgerTable(rows: readonly LedgerRow[]): Table {
  // Dates, sellers and empty cells repeat, so each distinct text is measured once per column.
  const cellRenderers = FORM_COLUMNS.map((column) => ({
    column,
    renderText: memoize((text: string) => renderCell(text, column)),
  }));

  function renderCells(values: LedgerRow['values'], isVoided: boolean): { row: Block; notes: Block[] } {
    const cells: Html[] = [];
    const notes: Block[] = [];
    let height = 0;
    for (const { column, renderText } of cellRenderers) {
      const text = String(values[column.key] ?? '');
      let cell = renderText(text);
      if (cell.height > MAX_CELL_HEIGHT) {
        notes.push(renderNoteRow(formatColumnLabel(column), text));
        cell = renderText(FORM_TEXT.overflow);
      }
      cells.push(cell.markup);
      height = Math.max(height, cell.height);
    }
    // prettier-ignore
    return { row: { markup: html`<tr class="${isVoided && 'voided'}">${cells}</tr>`, height }, notes };
  }

  function renderBlocks({ values, isVoided, corrections }: LedgerRow): Block[] {
    const printedValues = { ...values };
    if (typeof values.price === 'number') printedValues.price = formatInteger(values.price, 'ja');
    if (isVoided) printedValues.kind = `${values.kind ?? ''}\n(${FORM_TEXT.voided})`.trim();
    const { row, notes } = renderCells(printedValues, isVoided);
    notes.push(...corrections.map((text) => renderNoteRow(FORM_TEXT.correction, text)));

    const blocks: Block[] = [];
    let block = row;
    for (const note of notes) {
      if (block.height + note.height > MAX_BLOCK_HEIGHT) {
        blocks.push(block);
        const { transactionNumber } = values;
        block = renderCells({ transactionNumber, item: FORM_TEXT.continuation }, isVoided).row;
      }
      block = joinBlocks([block, note]);
    }
    return [...blocks, block];
  }

  const columns = FORM_COLUMNS.map(({ width }) => html`<col style="width: ${toCssLength(width)}" />`);
  return {
    columnGroup: html`<colgroup class="dense">
      ${columns}
    </colgroup>`,
    header: renderHeader(),
    rows: rows.flatMap(renderBlocks),
  };
}
