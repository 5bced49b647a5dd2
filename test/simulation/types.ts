import type { WriteContext } from '../../src/db/database';
import type { Purchase } from '../../src/types/purchase';
import type { Random } from './random';

/** Returns the purchase that it completed, if any. */
export type Operation = (context: WriteContext, random: Random) => Promise<Purchase | void>;
