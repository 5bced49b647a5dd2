import { getTranslator } from '../../../i18n';
import type { ShopSnapshot } from '../../../types/purchase';
import { formatDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatYen';
import type { DateRange } from '../../../utils/japanTime';
import { html } from '../../documents/rules/html';
import { toCssLength } from '../../documents/rules/pageGeometry';
import { renderParagraphs, TEXT_STYLES, type Block } from '../../documents/rules/paragraphs';
import { renderDocument, type PrintableDocument } from '../../documents/rules/renderDocument';
import { FORM_TEXT } from './ledgerForm';
import { buildLedgerRows, type LedgerRecord } from './ledgerRows';
import { describeCounts, describeFilter, type LedgerFile } from './ledgerFile';
import { buildLedgerTable } from './ledgerTable';

const HEADING_COLUMN_WIDTH = 290;

function formatPeriod({ from, to }: DateRange): string {
  return `${formatDate(from, 'ja')}〜${formatDate(to, 'ja')}`;
}

function renderHeading(shop: ShopSnapshot, file: LedgerFile): Block {
  const t = getTranslator('ja');
  const formatField = (label: string, value: string): string => t('documents.labeledValue', { label, value });
  const summary = renderParagraphs(
    [
      { text: formatField(FORM_TEXT.period, formatPeriod(file.range)), style: 'strong' },
      { text: describeFilter(file.criteria, t), style: 'small' },
      {
        text: `${describeCounts(file, t)} · ${formatField(FORM_TEXT.total, formatYen(file.total, 'ja'))}`,
        style: 'small',
      },
    ],
    HEADING_COLUMN_WIDTH,
  );
  const dealer = renderParagraphs(
    [
      { text: shop.name, style: 'strong' },
      { text: shop.address.replace(/\n/g, ' '), style: 'small' },
      { text: `${t('documents.license')} ${shop.licenseAuthority} ${shop.licenseNo}`, style: 'small' },
    ],
    HEADING_COLUMN_WIDTH,
  );
  const columnStyle = `width: ${toCssLength(HEADING_COLUMN_WIDTH)}`;
  return {
    markup: html`<header class="row bottom">
      <h1 class="title">${FORM_TEXT.title}</h1>
      <div style="${columnStyle}">${summary.markup}</div>
      <div class="right" style="${columnStyle}">${dealer.markup}</div>
    </header>`,
    height: Math.max(TEXT_STYLES.title.lineHeight, summary.height, dealer.height),
  };
}

export function renderLedgerDocument(
  shop: ShopSnapshot,
  file: LedgerFile,
  records: readonly LedgerRecord[],
): PrintableDocument {
  return renderDocument({
    language: 'ja',
    orientation: 'landscape',
    name: [FORM_TEXT.title, formatPeriod(file.range), shop.name].join(' · '),
    fileName: `${file.baseName}.pdf`,
    sections: [renderHeading(shop, file), buildLedgerTable(buildLedgerRows(records))],
    showsSinglePageNumber: true,
  });
}
