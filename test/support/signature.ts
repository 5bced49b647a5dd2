import type { Page } from '@playwright/test';
import type { Stroke } from '../../src/features/purchase/rules/signatureStrokes';

/** The three strokes of 川. */
export const SAMPLE_STROKES: Stroke[] = [
  [
    { x: 105, y: 35 },
    { x: 106, y: 75 },
    { x: 100, y: 110 },
    { x: 82, y: 138 },
  ],
  [
    { x: 145, y: 45 },
    { x: 146, y: 115 },
  ],
  [
    { x: 188, y: 30 },
    { x: 190, y: 140 },
  ],
];

/** Draws `SAMPLE_STROKES` in the browser preview with touch events, which scroll the page unless the pad stops them. */
export async function drawSignatureByTouch(page: Page, padLabel: string) {
  const pad = page.getByRole('img', { name: padLabel }).filter({ visible: true }).last();
  await pad.scrollIntoViewIfNeeded();
  const origin = (await pad.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (const stroke of SAMPLE_STROKES) {
    for (const [index, { x, y }] of stroke.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: origin.x + x, y: origin.y + y }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await session.detach();
}
