export const FREE_APPRAISAL_LIMIT = 10;
export const MAX_TOTAL_YEN = 99_999_999;
export const MAX_LINE_COUNT = 200;
export const MAX_QUANTITY = 99_999;
export const MAX_PHOTOS_PER_LINE = 4;
/** Characters in a single-line field, such as a name. */
export const MAX_SHORT_TEXT_LENGTH = 200;
/** Characters in a multi-line field, such as features, an address or a note. */
export const MAX_LONG_TEXT_LENGTH = 2000;
export const MINIMUM_SELLER_AGE = 18;
export const QUOTE_VALIDITY_DAYS = 7;
