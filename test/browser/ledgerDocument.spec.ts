import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { expect, test, type Browser } from '@playwright/test';
import { toPrintableHtml } from '../../dev/standIns/printableHtml';
import type { LedgerRecord } from '../../src/features/ledger/rules/ledgerRows';
import { printToPdf, readPdfPages } from '../support/pdf';
import { createSampleRecords, renderSampleLedger, SAMPLE_DISPOSAL } from '../support/sampleLedger';

/** Also checks that every sheet has the table header and its own page number, which an overflow would break. */
async function printLedger(browser: Browser, records: LedgerRecord[]) {
  const pdf = await printToPdf(browser, toPrintableHtml(renderSampleLedger(records)));
  const pages = readPdfPages(pdf).map((text) => text.replace(/\s/g, ''));
  pages.forEach((text, index) => {
    expect(text).toContain(`${index + 1}/${pages.length}ページ`);
    expect(text).toContain(
      '年月日区別品目特徴数量代価確認の方法住所氏名職業年齢年月日区別数量住所氏名職業年齢',
    );
  });
  return { pdf, pages };
}

test('a 500-entry month has every entry, repeated headers and no cut row', async ({ browser }, testInfo) => {
  const records = createSampleRecords(500);
  const { pdf, pages } = await printLedger(browser, records);
  await writeFile(testInfo.outputPath('ledger.pdf'), pdf);

  expect(execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' })).toMatch(/size: +84\d\S* x 59\d/);
  expect(pages[0]).toContain('第301234567890号');
  records.forEach(({ corrections }, index) => {
    const matchingPages = pages.filter((text) => text.includes(`A${index}A`));
    expect(matchingPages).toHaveLength(1);
    expect(matchingPages[0]).toContain(`Z${index}Z`);
    if (corrections.length > 0) expect(matchingPages[0]).toContain(`C${index}C`);
  });
  expect(pages.join('').match(/\(取消\)/g)).toHaveLength(20);
});

test('the longest features and 60 disposals of one entry are printed in full', async ({ browser }) => {
  const { entry } = createSampleRecords(1)[0]!;
  const { pages } = await printLedger(browser, [
    {
      entry: { ...entry, features: '傷'.repeat(2000) },
      disposals: Array.from({ length: 60 }, () => SAMPLE_DISPOSAL),
      corrections: [],
    },
  ]);

  expect(pages.join('').match(/傷/g)).toHaveLength(2000);
  expect(pages.join('').match(/売却/g)).toHaveLength(60);
});

test('the longest addresses are printed in full', async ({ browser }) => {
  const { entry } = createSampleRecords(1)[0]!;
  const seller = { ...entry.counterpartySnapshot, address: '丘'.repeat(2000) };
  const buyer = { ...SAMPLE_DISPOSAL.counterpartySnapshot, address: '峠'.repeat(2000) };
  const { pages } = await printLedger(browser, [
    {
      entry: { ...entry, counterpartySnapshot: seller },
      disposals: [{ ...SAMPLE_DISPOSAL, counterpartySnapshot: buyer }],
      corrections: [],
    },
  ]);

  expect(pages.join('').match(/丘/g)).toHaveLength(2000);
  expect(pages.join('').match(/峠/g)).toHaveLength(2000);
});

test('corrections that exceed one page continue under the transaction number', async ({ browser }) => {
  const record = createSampleRecords(5)[4]!;
  const corrections = Array.from({ length: 6 }, () => ({
    ...record.corrections[0]!,
    text: '誤'.repeat(2000),
  }));
  const { pages } = await printLedger(browser, [{ ...record, corrections }]);

  expect(pages.join('').match(/誤/g)).toHaveLength(12_000);
  expect(pages.at(-1)).toContain('（続き）');
});
