import { toPrintableHtml } from '../../dev/standIns/printableHtml';
import { renderConsentDocument } from '../../src/features/documents/rules/consentDocument';
import { renderStatementDocument } from '../../src/features/documents/rules/statementDocument';
import { printToPdf } from '../support/pdf';
import { openPurchaseDetail } from '../support/purchaseDetail';
import { createSamplePurchase, renderSampleSignature, SAMPLE_VOID } from '../support/samplePurchase';
import { createSampleLines } from '../support/sampleQuote';
import { captureScreens } from './captureScreens';

captureScreens('purchase PDFs', async ({ page, language, capturePdf }) => {
  const browser = page.context().browser()!;
  const signaturePng = await renderSampleSignature(browser);
  const lines = createSampleLines(40).map((line, index) => ({ ...line, taxExempt: index === 1 }));
  const purchases = {
    short: createSamplePurchase(language, { signaturePng }),
    long: createSamplePurchase(language, { signaturePng, lines, invoiceNumber: 'T7010705000725' }),
    voided: createSamplePurchase(language, { void: SAMPLE_VOID }),
  };
  for (const [name, purchase] of Object.entries(purchases)) {
    const documents = {
      statement: renderStatementDocument(purchase),
      consent: renderConsentDocument(purchase),
    };
    for (const [kind, document] of Object.entries(documents)) {
      capturePdf(`${kind}-pdf-${name}`, await printToPdf(browser, toPrintableHtml(document)));
    }
  }
});

captureScreens('purchase document previews', async (app) => {
  const { press, capture, setFaults, t } = app;
  await openPurchaseDetail(app, 'vietnamesePurchase');
  await press(t('transactionDetail.statement'));
  await capture('document-statement');
  await setFaults({ isSharingFailing: true });
  await press(t('common.share'));
  await capture('document-share-failed');
  await press(t('common.back'));
  await press(t('transactionDetail.consentForm'));
  await capture('document-consent');
});
