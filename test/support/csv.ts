import Papa from 'papaparse';
import { seedPurchase, type PurchaseOptions } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { writeCsvFile } from '../../src/features/exports/repository/csvWriter';
import { prepareRangeCsv, type ExportType } from '../../src/features/exports/repository/exporters';
import type { DateRange } from '../../src/utils/japanTime';
import type { TestDevice } from './testDevice';

/** Returns every row, the header included. */
export function parseCsv(bytes: Uint8Array) {
  return Papa.parse<string[]>(Buffer.from(bytes).toString(), { delimiter: ',', skipEmptyLines: true }).data;
}

/** Writes the CSV file of `range` and returns its rows without the header. */
export async function exportRows({ database, services }: TestDevice, type: ExportType, range: DateRange) {
  const path = await writeCsvFile(services.files, await prepareRangeCsv(database.reader, type, range));
  return parseCsv(await services.files.read(path)).slice(1);
}

export function seedPurchaseAt(context: WriteContext, instant: string | number, options?: PurchaseOptions) {
  return seedPurchase({ ...context, now: new Date(instant) }, options);
}
