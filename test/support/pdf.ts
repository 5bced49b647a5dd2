import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import type { Browser, Page } from '@playwright/test';

/** Prints `html` to a real PDF with Chromium, on the paper that its `@page` rule names. */
export async function printToPdf(browser: Browser, html: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  await page.close();
  return pdf;
}

/** Runs `share`, and returns the file that the preview's share stand-in downloads. */
export async function receiveSharedFile(page: Page, share: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function receiveSharedPdf(page: Page, share: () => Promise<void>) {
  const { bytes } = await receiveSharedFile(page, share);
  return printToPdf(page.context().browser()!, bytes.toString());
}

/** Returns the text of each page, as Poppler extracts it. */
export function readPdfPages(pdf: Buffer) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}
