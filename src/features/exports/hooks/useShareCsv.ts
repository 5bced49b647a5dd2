import type { Executor } from '../../../db/database';
import { useRuntime, useServices } from '../../../providers/RuntimeContext';
import { writeCsvFile, type CsvFile } from '../repository/csvWriter';

type ShareCsv = (
  prepareFile: (db: Executor) => Promise<CsvFile>,
  onProgress?: (writtenRowCount: number) => void,
) => Promise<void>;

/** Returns the function that writes a CSV file and opens the share sheet. It rejects on failure. */
export function useShareCsv(): ShareCsv {
  const { database } = useRuntime();
  const { files, sharing } = useServices();
  return async (prepareFile, onProgress) => {
    const path = await writeCsvFile(files, await prepareFile(database.reader), onProgress);
    await sharing.shareFile(path, 'text/csv');
  };
}
