import { colors, paperColors } from '../../../config/theme';
import { PAGE_MARGIN_POINTS } from '../../../constants/paper';
import { html, type Html } from './html';
import {
  BOX_PADDING,
  CELL_PADDING,
  DENSE_CELL_PADDING,
  getContentSize,
  POINTS_PER_REM,
  RUNNING_HEADER_HEIGHT,
  SECTION_GAP,
  toCssLength,
  type Orientation,
} from './pageGeometry';
import { TEXT_STYLES } from './paragraphs';

const SCREEN_GUTTER_POINTS = 12;
const PIXELS_PER_POINT = 96 / 72;

/**
 * Renders the viewport and the styles. A phone's web view lays the paper out at full size and zooms it to fit.
 * In print the width is fixed too, so that WebKit and Chromium wrap text at the same points.
 */
export function renderStylesheet(orientation: Orientation): Html {
  const { width, height } = getContentSize(orientation);
  const viewportWidth = width + 2 * (PAGE_MARGIN_POINTS + SCREEN_GUTTER_POINTS);
  const textRules = Object.entries(TEXT_STYLES).map(
    ([name, { size, lineHeight, weight }]) =>
      `.${name} { font-size: ${toCssLength(size)}; line-height: ${toCssLength(lineHeight)}; font-weight: ${weight}; }`,
  );
  // prettier-ignore
  return html`
    <meta name="viewport" content="width=${Math.round(viewportWidth * PIXELS_PER_POINT)}" />
    <style>
      * { margin: 0; box-sizing: border-box; }
      html {
        font-size: ${POINTS_PER_REM}pt; color: ${paperColors.ink};
        -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
      }
      [lang] { font-family: 'Helvetica Neue', Roboto, 'Noto Sans', 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; }
      [lang='zh-Hans'] { font-family: 'Helvetica Neue', Roboto, 'Noto Sans', 'PingFang SC', 'Noto Sans CJK SC', sans-serif; }
      p { white-space: pre-wrap; overflow-wrap: anywhere; }
      ${textRules}
      .small { color: ${paperColors.secondaryInk}; }
      .page { width: ${toCssLength(width)}; }
      .page + .page { page-break-before: always; }
      .running-header { height: ${toCssLength(RUNNING_HEADER_HEIGHT)}; }
      .section { margin-bottom: ${toCssLength(SECTION_GAP)}; }
      .section:last-child { margin-bottom: 0; }
      div.section, tr { page-break-inside: avoid; }
      .row { display: flex; justify-content: space-between; }
      .row.bottom { align-items: flex-end; }
      .row.middle { align-items: center; }
      .title-block { padding-bottom: ${toCssLength(CELL_PADDING)}; border-bottom: 0.2rem solid; }
      .title:lang(ja) { letter-spacing: 0.4em; }
      .addressee { margin-bottom: ${toCssLength(BOX_PADDING)}; border-bottom: 0.05rem solid; }
      .box { padding: ${toCssLength(BOX_PADDING)}; border: 0.05rem solid ${paperColors.rule}; }
      .box.total { border: 0.15rem solid; background: ${paperColors.shade}; }
      table { width: calc(100% - 1px); table-layout: fixed; border-collapse: collapse; }
      th, td {
        padding: ${toCssLength(CELL_PADDING)}; border: 0.05rem solid ${paperColors.rule}; vertical-align: top;
      }
      th { border-top-color: currentColor; border-bottom-color: currentColor; }
      th, .summary td { background: ${paperColors.shade}; }
      .fields th { border-color: ${paperColors.rule}; }
      .fields th, .fields td { vertical-align: middle; }
      colgroup.dense ~ * th, colgroup.dense ~ * td { padding: ${toCssLength(DENSE_CELL_PADDING)}; }
      th.dense { font-weight: 700; vertical-align: middle; }
      .voided td { background: ${paperColors.shade}; }
      .void-mark { align-self: flex-start; padding: 0 2.4rem; border: 0.1rem solid; letter-spacing: 0.2em; }
      .signature { display: block; object-fit: contain; padding-bottom: 0.2rem; border-bottom: 0.05rem solid; }
      .left { text-align: left; }
      .center { text-align: center; }
      .right { text-align: right; }
      @media screen {
        html { font-size: ${(100 * POINTS_PER_REM) / viewportWidth}vw; background: ${colors.border}; }
        .page {
          box-sizing: content-box; min-height: ${toCssLength(height)};
          margin: ${toCssLength(SCREEN_GUTTER_POINTS)} auto; padding: ${toCssLength(PAGE_MARGIN_POINTS)};
          background: ${colors.surface}; box-shadow: 0 0.1rem 0.5rem ${paperColors.shadow};
        }
      }
    </style>`;
}
