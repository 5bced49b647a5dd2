import { getTranslator } from '../../../i18n';
import type { Purchase, StoredPurchase } from '../../../types/purchase';
import { formatDate, formatDateTime } from '../../../utils/formatDate';
import { formatOccupation } from '../../../utils/occupation';
import { formatPhone } from '../../../utils/phone';
import { formatTransactionPurpose } from '../../purchase/rules/preciousMetals';
import {
  getNameLanguage,
  renderNoteBox,
  renderShopColumn,
  renderTotalBox,
  SELLER_COLUMN_WIDTH,
  SHOP_COLUMN_WIDTH,
} from './blocks';
import { renderFieldGrid } from './fieldGrid';
import { html } from './html';
import { buildLineTable } from './lineTable';
import { SECTION_GAP, toCssLength } from './pageGeometry';
import { renderParagraphs, type Block } from './paragraphs';
import { renderPurchaseDocument } from './purchaseDocument';
import type { PrintableDocument } from './renderDocument';

function renderDeclarationBlock({ docLang, total, snapshot }: Purchase): Block {
  const t = getTranslator(docLang);
  const declaration = renderParagraphs(
    [{ text: t('consentForm.declaration'), style: 'small' }],
    SELLER_COLUMN_WIDTH,
  );
  const totalBox = renderTotalBox(t('consentForm.total'), total, docLang);
  const shopColumn = renderShopColumn(snapshot.shop, docLang);
  return {
    markup: html`<div class="row">
      <div style="width: ${toCssLength(SELLER_COLUMN_WIDTH)}">
        <div class="section">${declaration.markup}</div>
        ${totalBox.markup}
      </div>
      <div style="width: ${toCssLength(SHOP_COLUMN_WIDTH)}">${shopColumn.markup}</div>
    </div>`,
    height: Math.max(declaration.height + SECTION_GAP + totalBox.height, shopColumn.height),
  };
}

function renderSellerGrid({
  docLang,
  snapshot: { customer },
  verification,
  transactionPurpose,
}: Purchase): Block {
  const t = getTranslator(docLang);
  const birthDate = t('consentForm.birthDateWithAge', {
    date: formatDate(customer.birthDate, docLang),
    age: customer.age,
  });
  const identityCheck = [
    t(`terms.verificationMethod.${verification.method}`),
    t(`terms.documentType.${verification.docType}`),
  ].join(' / ');
  const invoiceStatus = customer.invoiceNumber
    ? t('documents.labeledValue', { label: t('consent.invoice.yes'), value: customer.invoiceNumber })
    : t('consent.invoice.no');
  return renderFieldGrid([
    [
      {
        label: t('terms.field.name'),
        text: [customer.kana, customer.name].filter(Boolean).join('\n'),
        language: getNameLanguage(customer),
      },
      { label: t('terms.field.birthDate'), text: birthDate },
    ],
    [{ label: t('terms.field.address'), text: customer.address, language: 'ja' }],
    [
      { label: t('terms.field.occupation'), text: formatOccupation(customer.occupation, t) },
      { label: t('terms.field.phone'), text: customer.phone ? formatPhone(customer.phone) : '—' },
    ],
    [
      { label: t('terms.field.verificationMethod'), text: identityCheck },
      { label: t('consentForm.invoiceIssuer'), text: invoiceStatus },
    ],
    [
      {
        label: t('completion.preciousMetals.purpose'),
        text: transactionPurpose ? formatTransactionPurpose(transactionPurpose, t) : '',
      },
      {
        label: t('completion.preciousMetals.verifiedAt'),
        text: transactionPurpose ? formatDateTime(verification.verifiedAt, docLang) : '',
      },
    ],
  ]);
}

export function renderConsentDocument(purchase: StoredPurchase): PrintableDocument {
  const { lines, consent } = purchase.snapshot;
  const t = getTranslator(purchase.docLang);
  const clauses = consent.clauses.map((clause, index) => `${index + 1}. ${clause}`);
  return renderPurchaseDocument(purchase, {
    title: t('consentForm.title'),
    fileNameSuffix: 'consent',
    sections: [
      renderDeclarationBlock(purchase),
      renderSellerGrid(purchase),
      buildLineTable(lines, purchase.docLang),
      renderNoteBox(t('consent.termsTitle'), clauses),
      ...(consent.additionalTerms
        ? [renderNoteBox(t('consentForm.additionalTerms'), [consent.additionalTerms])]
        : []),
    ],
  });
}
