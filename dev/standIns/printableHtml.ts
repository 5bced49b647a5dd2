import { PAGE_MARGIN_POINTS } from '../../src/constants/paper';
import type { PrintJob } from '../../src/services/types';

/** Adds the paper size and margins that the phone's printer applies, for printing with Chromium. */
export function toPrintableHtml({ html, orientation }: PrintJob): string {
  return html.replace(
    '</head>',
    `<style>@page { size: A4 ${orientation}; margin: ${PAGE_MARGIN_POINTS}pt; }</style></head>`,
  );
}
