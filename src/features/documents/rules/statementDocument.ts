import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import type { LineContent, Purchase, StoredPurchase } from '../../../types/purchase';
import { calculateTaxSplit, CONSUMPTION_TAX_PERCENT } from '../../../utils/consumptionTax';
import { formatDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatYen';
import { toJapanDate } from '../../../utils/japanTime';
import { renderNoteBox, renderPartiesBlock, renderTotalBox } from './blocks';
import { renderFieldGrid } from './fieldGrid';
import { buildLineTable } from './lineTable';
import { PORTRAIT_WIDTH } from './pageGeometry';
import type { Block } from './paragraphs';
import { renderPurchaseDocument } from './purchaseDocument';
import type { PrintableDocument } from './renderDocument';
import { buildTable, createTextCell, type Table } from './table';

/** A registered seller who reports no error within this period has confirmed the statement. */
const CONFIRMATION_PERIOD_DAYS = 14;

function buildTaxTable(lines: readonly LineContent[], language: Language): Table {
  const t = getTranslator(language);
  const { taxableTotal, taxAmount, exemptTotal } = calculateTaxSplit(lines);
  const width = PORTRAIT_WIDTH / 3;
  const taxableRow = [
    t('statement.tax.taxable', { rate: CONSUMPTION_TAX_PERCENT }),
    formatYen(taxableTotal, language),
    formatYen(taxAmount, language),
  ];
  const exemptRow = [t('statement.tax.exempt'), formatYen(exemptTotal, language), '—'];
  const rows = lines.some((line) => line.taxExempt) ? [taxableRow, exemptRow] : [taxableRow];
  return buildTable(
    [
      { label: t('statement.tax.category'), width, align: 'left' },
      { label: t('statement.tax.total'), width, align: 'right' },
      { label: t('statement.tax.amount'), width, align: 'right' },
    ],
    rows.map((row) => row.map((text) => createTextCell(text))),
    [],
  );
}

function renderPaymentGrid({ docLang, paymentMethod, completedAt, snapshot }: Purchase): Block {
  const t = getTranslator(docLang);
  const { address, bankAccount } = snapshot.customer;
  const payeeAccount = paymentMethod === 'transfer' ? bankAccount : null;
  return renderFieldGrid([
    [{ label: t('terms.field.address'), text: address, language: 'ja' }],
    [
      { label: t('terms.field.paymentMethod'), text: t(`terms.paymentMethod.${paymentMethod}`) },
      { label: t('statement.paymentDate'), text: formatDate(toJapanDate(completedAt), docLang) },
    ],
    [{ label: t('terms.field.bankAccount'), text: payeeAccount ?? '', language: 'ja' }],
  ]);
}

function renderInvoiceNote(invoiceNumber: string | null, language: Language): Block {
  const t = getTranslator(language);
  if (!invoiceNumber) return renderNoteBox(t('statement.exception.title'), [t('statement.exception.note')]);
  return renderNoteBox(t('statement.confirmation.title'), [
    t('documents.labeledValue', { label: t('terms.field.invoiceNumber'), value: invoiceNumber }),
    t('statement.confirmation.note', { dayCount: CONFIRMATION_PERIOD_DAYS }),
  ]);
}

export function renderStatementDocument(purchase: StoredPurchase): PrintableDocument {
  const language = purchase.docLang;
  const { shop, customer, lines } = purchase.snapshot;
  const t = getTranslator(language);
  return renderPurchaseDocument(purchase, {
    title: t('statement.title'),
    fileNameSuffix: 'statement',
    sections: [
      renderPartiesBlock({ shop, addressee: customer, greeting: t('statement.greeting') }, language),
      renderTotalBox(t('statement.total'), purchase.total, language),
      renderPaymentGrid(purchase),
      buildLineTable(lines, language, { showsTaxExemption: true }),
      buildTaxTable(lines, language),
      renderInvoiceNote(customer.invoiceNumber, language),
    ],
  });
}
