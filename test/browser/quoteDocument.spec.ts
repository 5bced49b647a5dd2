import { expect, test, type Browser } from '@playwright/test';
import { SAMPLE_LINE } from '../../dev/sampleData/builders';
import { toPrintableHtml } from '../../dev/standIns/printableHtml';
import { LANGUAGES, type Language } from '../../src/constants/languages';
import { renderQuoteDocument, type QuoteContent } from '../../src/features/appraisals/rules/quoteDocument';
import { getTranslator } from '../../src/i18n';
import { printToPdf, readPdfPages } from '../support/pdf';
import { createSampleLines, createSampleQuote } from '../support/sampleQuote';

async function printQuote(browser: Browser, language: Language, overrides: Partial<QuoteContent> = {}) {
  const job = renderQuoteDocument(createSampleQuote(overrides), language);
  return readPdfPages(await printToPdf(browser, toPrintableHtml(job)));
}

for (const language of LANGUAGES) {
  test(`a 40-line quote keeps each row whole, under a header on a numbered page (${language})`, async ({
    browser,
  }) => {
    const t = getTranslator(language);
    const pages = await printQuote(browser, language, { activeLines: createSampleLines(40) });

    pages.forEach((text, index) => {
      const pageNumber = t('documents.pageNumber', { page: index + 1, pageCount: pages.length });
      expect(text.replace(/\s/g, '')).toContain(pageNumber.replace(/\s/g, ''));
      if (text.includes('Item-')) expect(text).toContain(t('terms.field.unitPrice'));
    });
    for (let lineNumber = 1; lineNumber <= 40; lineNumber++) {
      expect(pages.find((text) => text.includes(`Item-${lineNumber}-start`))).toContain(
        `SN-${lineNumber}-end`,
      );
    }
  });
}

test('markup characters in features and names are printed exactly, on one page', async ({ browser }) => {
  const pages = await printQuote(browser, 'en', {
    customer: { name: "O'Neil", inputLang: 'en' },
    activeLines: [{ ...SAMPLE_LINE, features: '<Ref 16233> 箱&保証書' }],
  });

  expect(pages).toHaveLength(1);
  expect(pages[0]).toMatch(/<Ref 16233>\s*箱\s*&\s*保証書/);
  expect(pages[0]).toContain("O'Neil");
});

test('features longer than a page are printed in full', async ({ browser }) => {
  const pages = await printQuote(browser, 'ja', {
    activeLines: [{ ...SAMPLE_LINE, features: '傷'.repeat(2000) }],
  });

  expect(pages.join('').match(/傷/g)).toHaveLength(2000);
});
