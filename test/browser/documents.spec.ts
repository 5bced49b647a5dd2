import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { toPrintableHtml } from '../../dev/standIns/printableHtml';
import { LANGUAGES } from '../../src/constants/languages';
import { renderConsentDocument } from '../../src/features/documents/rules/consentDocument';
import { renderStatementDocument } from '../../src/features/documents/rules/statementDocument';
import { getTranslator } from '../../src/i18n';
import { printToPdf, readPdfPages, receiveSharedPdf } from '../support/pdf';
import { createPreviewApp, LOCALES } from '../support/previewApp';
import { openPurchaseDetail } from '../support/purchaseDetail';
import { createSamplePurchase, renderSampleSignature, SAMPLE_VOID } from '../support/samplePurchase';
import { createSampleLines } from '../support/sampleQuote';

const removeWhitespace = (text: string) => text.replace(/\s/g, '');

test.describe('with a Japanese interface', () => {
  test.use({ locale: LOCALES.ja });

  test('acceptance 8: the statement PDF of a Vietnamese transaction is in Vietnamese', async ({ page }) => {
    const app = createPreviewApp(page, 'ja');
    await openPurchaseDetail(app, 'vietnamesePurchase');
    await app.press(app.t('transactionDetail.statement'));
    const [text] = readPdfPages(await receiveSharedPdf(page, () => app.press(app.t('common.share'))));

    for (const expectedText of ['Bảng kê thu mua', 'Tiền mặt', 'Chịu thuế 10%', '7.500 yên', '681 yên']) {
      expect(text).toContain(expectedText);
    }
    expect(removeWhitespace(text!)).not.toContain('買取明細書');
  });
});

for (const [kind, renderDocument] of Object.entries({
  statement: renderStatementDocument,
  'consent form': renderConsentDocument,
})) {
  for (const language of LANGUAGES) {
    test(`a voided 40-line ${kind} has whole rows, the signature and a mark on each page (${language})`, async ({
      browser,
    }) => {
      const t = getTranslator(language);
      const purchase = createSamplePurchase(language, {
        lines: createSampleLines(40),
        signaturePng: await renderSampleSignature(browser),
        void: SAMPLE_VOID,
      });
      const pdf = await printToPdf(browser, toPrintableHtml(renderDocument(purchase)));
      const pages = readPdfPages(pdf).map(removeWhitespace);

      pages.forEach((text, index) => {
        expect(text).toContain(removeWhitespace(t('documents.voidMark')));
        expect(text).toContain(
          removeWhitespace(t('documents.pageNumber', { page: index + 1, pageCount: pages.length })),
        );
      });
      for (let lineNumber = 1; lineNumber <= 40; lineNumber++) {
        expect(pages.find((text) => text.includes(`Item-${lineNumber}-start`))).toContain(
          `SN-${lineNumber}-end`,
        );
      }
      const imageList = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
      expect(imageList).toMatch(new RegExp(`^ *${pages.length} +0 image`, 'm'));
    });
  }
}
