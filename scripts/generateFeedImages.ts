/** Renders each SVG in content/feed/images to the PNG beside it: `npm run generate:feed-images`. */
import { chromium } from '@playwright/test';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { getChromiumOptions } from '../test/support/chromium';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../content/feed/images');
const IMAGE_SIZE_PIXELS = { width: 1125, height: 450 };

async function generateFeedImages(): Promise<void> {
  const fileNames = (await readdir(IMAGE_DIRECTORY)).filter((fileName) => fileName.endsWith('.svg'));
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ viewport: IMAGE_SIZE_PIXELS });
    for (const fileName of fileNames) {
      const sourcePath = path.join(IMAGE_DIRECTORY, fileName);
      await page.setContent(
        `<body style="margin: 0; display: grid">${await readFile(sourcePath, 'utf8')}</body>`,
      );
      await page.screenshot({ path: sourcePath.replace(/\.svg$/, '.png') });
    }
  } finally {
    await browser.close();
  }
}

void generateFeedImages();
