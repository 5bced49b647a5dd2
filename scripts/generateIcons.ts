/** Renders the app icon, adaptive icon and splash image from assets/logo.svg: `npx tsx scripts/generateIcons.ts`. */
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { colors } from '../src/config/theme';
import { getChromiumOptions } from '../test/support/chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const IMAGE_SIZE_PIXELS = 1024;

/** `logoScale` keeps the mark inside the circles to which Android crops adaptive icons and splash images. */
const IMAGES = [
  { fileName: 'icon.png', logoScale: 0.72, background: colors.panel },
  { fileName: 'adaptive-icon.png', logoScale: 0.48, background: colors.transparent },
  { fileName: 'splash-icon.png', logoScale: 0.8, background: colors.transparent },
];

async function generateIcons(): Promise<void> {
  const logo = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PIXELS, height: IMAGE_SIZE_PIXELS } });
    for (const { fileName, logoScale, background } of IMAGES) {
      await page.setContent(`
        <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
          <div style="display: grid; width: ${logoScale * IMAGE_SIZE_PIXELS}px">${logo}</div>
        </body>`);
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, fileName),
        omitBackground: background === colors.transparent,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
