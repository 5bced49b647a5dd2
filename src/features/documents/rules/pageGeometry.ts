import { PAGE_HEIGHT_POINTS, PAGE_MARGIN_POINTS, PAGE_WIDTH_POINTS } from '../../../constants/paper';
import type { PrintJob } from '../../../services/types';

export type Orientation = PrintJob['orientation'];

/** All lengths are in points. */
export const SECTION_GAP = 14;
export const CELL_PADDING = 5;
export const DENSE_CELL_PADDING = 2;
export const BOX_PADDING = 10;
/** An upper bound: engines round a hairline up to one CSS pixel. */
export const RULE_WIDTH = 1;
export const RUNNING_HEADER_HEIGHT = 20;

/** Returns the size of the area inside the margins. */
export function getContentSize(orientation: Orientation): { width: number; height: number } {
  const shortSide = PAGE_WIDTH_POINTS - 2 * PAGE_MARGIN_POINTS;
  const longSide = PAGE_HEIGHT_POINTS - 2 * PAGE_MARGIN_POINTS;
  return orientation === 'portrait'
    ? { width: shortSide, height: longSide }
    : { width: longSide, height: shortSide };
}

export const PORTRAIT_WIDTH = getContentSize('portrait').width;

/** One rem is 10 points on paper, and scales with the viewport on screen. */
export const POINTS_PER_REM = 10;

export function toCssLength(points: number): string {
  return `${points / POINTS_PER_REM}rem`;
}
