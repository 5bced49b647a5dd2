import { html } from './html';
import { CELL_PADDING, PORTRAIT_WIDTH, RULE_WIDTH, toCssLength } from './pageGeometry';
import { renderParagraphs, type Block, type Paragraph } from './paragraphs';

const LABEL_WIDTH = 92;
const CELL_INSET = 2 * CELL_PADDING + RULE_WIDTH;

interface GridField extends Paragraph {
  label: string;
}

type GridRow = [GridField] | [GridField, GridField];

function renderGridRow(fields: GridRow): Block {
  const valueWidth = PORTRAIT_WIDTH / fields.length - LABEL_WIDTH;
  const cells = fields.map(({ label, ...paragraph }) => ({
    label: renderParagraphs([{ text: label, style: 'small' }], LABEL_WIDTH - CELL_INSET),
    value: renderParagraphs([paragraph], valueWidth - CELL_INSET),
  }));
  const elements = cells.map(
    ({ label, value }) =>
      html`<th class="left">${label.markup}</th>
        <td colspan="${fields.length === 1 ? 3 : 1}">${value.markup}</td>`,
  );
  return {
    markup: html`<tr>
      ${elements}
    </tr>`,
    height: Math.max(...cells.flatMap(({ label, value }) => [label.height, value.height])) + CELL_INSET,
  };
}

/** Renders ruled label and value cells across a portrait page. A row whose values are all empty is omitted. */
export function renderFieldGrid(rows: GridRow[]): Block {
  const blocks = rows.filter((fields) => fields.some(({ text }) => text !== '')).map(renderGridRow);
  const columnPair = html`<col style="width: ${toCssLength(LABEL_WIDTH)}" />
    <col />`;
  return {
    markup: html`<table class="fields">
      <colgroup>
        ${columnPair}${columnPair}
      </colgroup>
      ${blocks.map(({ markup }) => markup)}
    </table>`,
    height: blocks.reduce((sum, { height }) => sum + height, RULE_WIDTH),
  };
}
