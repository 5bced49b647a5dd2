import { getTranslator } from '../../../i18n';
import type { StoredPurchase } from '../../../types/purchase';
import { formatDate, formatDateTime } from '../../../utils/formatDate';
import { toJapanDate } from '../../../utils/japanTime';
import { renderNoteBox, renderTitleBlock } from './blocks';
import type { Section } from './paginate';
import { renderDocument, type PrintableDocument } from './renderDocument';
import { renderSignatureBlock } from './signatureBlock';

interface PurchaseDocumentContent {
  title: string;
  fileNameSuffix: string;
  sections: Section[];
}

/** Puts `sections` between the title and the signature, and marks the document of a voided purchase. */
export function renderPurchaseDocument(
  purchase: StoredPurchase,
  { title, fileNameSuffix, sections }: PurchaseDocumentContent,
): PrintableDocument {
  const { number, docLang: language } = purchase;
  const t = getTranslator(language);
  const details = [
    { label: t('documents.transactionNumber'), value: number },
    { label: t('documents.transactionDate'), value: formatDate(toJapanDate(purchase.completedAt), language) },
  ];
  const voidNotice =
    purchase.void &&
    renderNoteBox(t('documents.voidNotice', { time: formatDateTime(purchase.void.voidedAt, language) }), []);
  return renderDocument({
    language,
    orientation: 'portrait',
    name: `${title} ${number}`,
    fileName: `${number}-${fileNameSuffix}.pdf`,
    isVoided: purchase.void !== null,
    sections: [
      renderTitleBlock(title, details, language),
      ...(voidNotice ? [voidNotice] : []),
      ...sections,
      renderSignatureBlock(purchase),
    ],
  });
}
