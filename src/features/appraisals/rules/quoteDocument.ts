import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import type { LineContent, ShopSnapshot } from '../../../types/purchase';
import type { Appraisal } from '../../../types/records';
import { formatDate } from '../../../utils/formatDate';
import { toJapanDate } from '../../../utils/japanTime';
import { calculateTotal } from '../../../utils/totals';
import {
  renderNoteBox,
  renderPartiesBlock,
  renderTitleBlock,
  renderTotalBox,
  type Addressee,
} from '../../documents/rules/blocks';
import { buildLineTable } from '../../documents/rules/lineTable';
import { renderDocument, type PrintableDocument } from '../../documents/rules/renderDocument';

export interface QuoteContent {
  appraisal: Pick<Appraisal, 'number' | 'createdAt'>;
  validUntil: string;
  shop: ShopSnapshot;
  customer: Addressee | null;
  activeLines: LineContent[];
}

export function renderQuoteDocument(quote: QuoteContent, language: Language): PrintableDocument {
  const { appraisal, shop, customer, activeLines } = quote;
  const t = getTranslator(language);
  const title = t('quote.document.title');
  const validUntil = formatDate(quote.validUntil, language);
  const details = [
    { label: t('quote.document.number'), value: appraisal.number },
    { label: t('quote.document.date'), value: formatDate(toJapanDate(appraisal.createdAt), language) },
    { label: t('quote.validUntil'), value: validUntil },
  ];
  return renderDocument({
    language,
    orientation: 'portrait',
    name: `${title} ${appraisal.number}`,
    fileName: `${appraisal.number}-quote.pdf`,
    sections: [
      renderTitleBlock(title, details, language),
      renderPartiesBlock({ shop, addressee: customer, greeting: t('quote.document.greeting') }, language),
      renderTotalBox(t('quote.document.total'), calculateTotal(activeLines), language),
      buildLineTable(activeLines, language),
      renderNoteBox(t('quote.document.termsTitle'), [
        t('quote.document.validity', { date: validUntil }),
        t('quote.document.notContract'),
      ]),
      renderNoteBox(t('quote.document.identityTitle'), [
        t('quote.document.identity'),
        t('quote.document.passport'),
        t('quote.document.minimumAge'),
      ]),
    ],
  });
}
