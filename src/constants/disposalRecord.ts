/** The goods whose disposal must be recorded (古物営業法 art. 16, 施行規則 art. 18). */
import type { Category } from './enums';

/** The lowest line total in yen that requires the record. A change needs a migration for its index. */
export const DISPOSAL_RECORD_THRESHOLDS: Partial<Record<Category, number>> = {
  art: 10_000,
  watches_jewelry: 10_000,
  automobiles: 10_000,
  motorcycles: 0,
};
