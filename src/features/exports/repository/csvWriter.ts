import { EXPORT_DIRECTORY } from '../../../constants/directories';
import type { FilePath, FileStorage } from '../../../services/types';
import { encodeRows, type CsvEncoding, type CsvRow } from '../rules/csv';

export interface CsvFile {
  fileName: string;
  encoding: CsvEncoding;
  /** Null for a format without a header row. */
  header: string[] | null;
  /** No batch may be empty. */
  batches: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>;
}

/** Writes one batch at a time to the cache directory and returns the path. A failure removes the partial file. */
export async function writeCsvFile(
  files: FileStorage,
  { fileName, encoding, header, batches }: CsvFile,
  onProgress?: (writtenRowCount: number) => void,
): Promise<FilePath> {
  const path: FilePath = `${EXPORT_DIRECTORY}/${fileName}`;
  let writtenRowCount = 0;
  try {
    await files.write(path, encoding.preamble);
    if (header) await files.append(path, encodeRows([header], encoding));
    for await (const rows of batches) {
      await files.append(path, encodeRows(rows, encoding));
      writtenRowCount += rows.length;
      onProgress?.(writtenRowCount);
    }
    return path;
  } catch (error) {
    // A failure of the cleanup must not hide `error`.
    await files.remove(path).catch(() => undefined);
    throw error;
  }
}
