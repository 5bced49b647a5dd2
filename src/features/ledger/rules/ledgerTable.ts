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
import { FORM_COLUMNS, FORM_TEXT, type FormColumn } from './ledgerForm';
import type { LedgerRow } from './ledgerRows';

const CELL_INSET = 2 * DENSE_CELL_PADDING + RULE_WIDTH;
const NOTE_WIDTH = getContentSize('landscape').width - FORM_COLUMNS[0].width;
/** Longer features move to a note across the table, because their narrow column could outgrow the page. */
const MAX_FEATURES_LENGTH = 120;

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

/** Builds the table of the statutory form. A row stays on one page with its features and corrections. */
export function buildLedgerTable(rows: readonly LedgerRow[]): Table {
  // Dates, sellers and empty cells repeat, so each distinct text is measured once per column.
  const cellRenderers = FORM_COLUMNS.map((column) => ({
    key: column.key,
    renderText: memoize((text: string) => renderCell(text, column)),
  }));

  function renderRow({ values, isVoided, corrections }: LedgerRow): Block {
    const features = String(values.features ?? '');
    const hasLongFeatures = features.length > MAX_FEATURES_LENGTH;
    const printedValues = { ...values };
    if (typeof values.price === 'number') printedValues.price = formatInteger(values.price, 'ja');
    if (hasLongFeatures) printedValues.features = FORM_TEXT.overflow;
    if (isVoided) printedValues.kind = `${values.kind ?? ''}\n(${FORM_TEXT.voided})`.trim();

    const cells: Html[] = [];
    let height = 0;
    for (const { key, renderText } of cellRenderers) {
      const cell = renderText(String(printedValues[key] ?? ''));
      cells.push(cell.markup);
      height = Math.max(height, cell.height);
    }
    return joinBlocks([
      // prettier-ignore
      { markup: html`<tr class="${isVoided && 'voided'}">${cells}</tr>`, height },
      ...(hasLongFeatures ? [renderNoteRow(FORM_TEXT.features, features)] : []),
      ...corrections.map((text) => renderNoteRow(FORM_TEXT.correction, text)),
    ]);
  }

  const columns = FORM_COLUMNS.map(({ width }) => html`<col style="width: ${toCssLength(width)}" />`);
  return {
    columnGroup: html`<colgroup class="dense">
      ${columns}
    </colgroup>`,
    header: renderHeader(),
    rows: rows.map(renderRow),
  };
}
