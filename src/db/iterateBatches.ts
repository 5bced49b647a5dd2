export const BATCH_SIZE = 500;

/**
 * Calls `readBatch` with the last row of the previous batch until it returns fewer than `BATCH_SIZE` rows.
 * Yields no empty batch.
 */
export async function* iterateBatches<Row>(
  readBatch: (lastRow?: Row) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await readBatch(rows.at(-1));
    if (rows.length > 0) yield rows;
  } while (rows.length === BATCH_SIZE);
}
