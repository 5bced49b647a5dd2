import { toPrintableHtml } from '../../dev/standIns/printableHtml';
import { renderQuoteDocument } from '../../src/features/appraisals/rules/quoteDocument';
import { printToPdf } from '../support/pdf';
import { createSampleLines, createSampleQuote } from '../support/sampleQuote';
import { captureScreens } from './captureScreens';

captureScreens('quote document', async ({ page, language, capturePdf }) => {
  const quotes = {
    'quote-pdf-short': createSampleQuote(),
    'quote-pdf-long': createSampleQuote({ activeLines: createSampleLines(40) }),
  };
  for (const [name, quote] of Object.entries(quotes)) {
    const html = toPrintableHtml(renderQuoteDocument(quote, language));
    capturePdf(name, await printToPdf(page.context().browser()!, html));
  }
});
