/** A4 portrait, in points (1/72 inch). */
export const PAGE_WIDTH_POINTS = 595;
export const PAGE_HEIGHT_POINTS = 842;
export const PAGE_MARGIN_POINTS = 36;
