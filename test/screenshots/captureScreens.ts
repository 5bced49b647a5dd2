import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { LANGUAGES } from '../../src/constants/languages';
import { createPreviewApp, LOCALES, type PreviewApp } from '../support/previewApp';
import { findLayoutDefects } from './layoutDefects';

const VIEWPORT_HEIGHTS: Record<string, number> = { 320: 640, 390: 844, 820: 1180 };
const SETTLE_DELAY_MS = 400;
const languages = LANGUAGES.filter(
  (language) => process.env.LANGUAGES?.split(',').includes(language) ?? true,
);
const widths = (process.env.WIDTHS ?? '390').split(',');

interface Camera {
  capture: (name: string) => Promise<void>;
  capturePdf: (name: string, pdf: Buffer) => void;
}

/** Runs `visit` once per language and width. Images go to `screenshots/<language>-<width>/<name>.png`. */
export function captureScreens(title: string, visit: (app: PreviewApp & Camera) => Promise<void>) {
  for (const language of languages) {
    for (const width of widths) {
      test.describe(() => {
        test.use({
          locale: LOCALES[language],
          viewport: { width: Number(width), height: VIEWPORT_HEIGHTS[width] ?? 844 },
        });
        test(`${title} (${language}, ${width})`, async ({ page }) => {
          const outputDirectory = `screenshots/${language}-${width}`;
          mkdirSync(outputDirectory, { recursive: true });
          await visit({
            ...createPreviewApp(page, language),
            async capture(name) {
              await page.waitForTimeout(SETTLE_DELAY_MS);
              await page.screenshot({ path: `${outputDirectory}/${name}.png` });
              expect.soft(await findLayoutDefects(page), name).toEqual([]);
            },
            capturePdf(name, pdf) {
              execFileSync('pdftoppm', ['-png', '-r', '80', '-', `${outputDirectory}/${name}`], {
                input: pdf,
              });
            },
          });
        });
      });
    }
  }
}
