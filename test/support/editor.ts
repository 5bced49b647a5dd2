import { screen, waitFor } from '@testing-library/react-native';
import { isNull } from 'drizzle-orm';
import { seedAppraisal, type AppraisalOptions } from '../../dev/sampleData/builders';
import { appraisals, itemLines } from '../../src/db/schema';
import { launchShop, press } from './app';
import type { TestDevice } from './testDevice';

export async function openNewEditor() {
  const device = await launchShop();
  await press('New appraisal');
  await screen.findByLabelText('Item name');
  return device;
}

export async function openListedAppraisal(itemName: RegExp) {
  await press(itemName);
  await screen.findByTestId('editor-total');
}

/** The first line must keep the sample name. */
export async function openSeededEditor(options?: AppraisalOptions) {
  const device = await launchShop((context) => seedAppraisal(context, options));
  await openListedAppraisal(/シルクスカーフ/);
  return device;
}

export const readAppraisals = (device: TestDevice) => device.database.reader.select().from(appraisals);

export const readLines = (device: TestDevice) =>
  device.database.reader
    .select()
    .from(itemLines)
    .where(isNull(itemLines.deletedAt))
    .orderBy(itemLines.lineIndex);

export const expectTotal = (expected: string) =>
  waitFor(() => expect(screen.getByTestId('editor-total')).toHaveTextContent(expected));

export const expectLines = (device: TestDevice, expected: object[]) =>
  waitFor(async () => expect(await readLines(device)).toMatchObject(expected));
