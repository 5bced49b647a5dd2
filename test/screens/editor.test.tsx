import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedCustomer } from '../../dev/sampleData/builders';
import { AppState } from 'react-native';
import * as lineSummary from '../../src/features/appraisals/components/editor/LineSummary';
import { updateLine } from '../../src/features/appraisals/repository/lineRepository';
import { press, selectOption, typeText } from '../support/app';
import {
  expectLines,
  expectTotal,
  openNewEditor,
  openSeededEditor,
  readAppraisals,
  readLines,
} from '../support/editor';

const waitForEditorClose = () =>
  waitFor(() => expect(screen.queryByTestId('editor-total') === null).toBe(true));

test('issuing a quote without items is refused', async () => {
  const device = await openNewEditor();
  await press('Issue quote');

  expect(await screen.findByText('Add at least one item')).toBeOnTheScreen();
  expect(await readAppraisals(device)).toEqual([]);
});

test('three at ¥2,500 total ¥7,500 and are quoted', async () => {
  const device = await openNewEditor();
  await typeText('Item name', 'Scarf');
  await press('Increase quantity');
  await press('Increase quantity');
  await typeText('Unit price', '2500');
  await expectTotal('¥7,500');
  await press('Issue quote');

  await waitFor(async () =>
    expect(await readAppraisals(device)).toMatchObject([{ status: 'quoted', total: 7500 }]),
  );
});

test('the unit price is formatted except while it is edited', async () => {
  await openSeededEditor();
  const input = screen.getByLabelText('Unit price');
  expect(input).toHaveDisplayValue('2,500');
  fireEvent(input, 'focus');
  expect(input).toHaveDisplayValue('2500');
  await typeText('Unit price', '48000');
  await expectTotal('¥144,000');
  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('48,000');
});

test('a quote asks for a missing item name', async () => {
  await openNewEditor();
  await typeText('Unit price', '100');
  await press('Issue quote');

  expect(await screen.findByText('Enter the item name')).toBeOnTheScreen();
});

test('leaving an untouched editor uses no free slot', async () => {
  const device = await openNewEditor();
  await press('Add item');
  await press('Back');
  await waitForEditorClose();

  expect(await readAppraisals(device)).toEqual([]);
});

test('Save draft stores the note and the typed lines, but no blank line', async () => {
  const device = await openNewEditor();
  await typeText('Item name', ' Scarf ');
  await press('Add item');
  await typeText('Staff note', 'Returns at five');
  await press('Save draft');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  await waitForEditorClose();
  expect(await readAppraisals(device)).toMatchObject([{ status: 'draft', note: 'Returns at five' }]);
  await expectLines(device, [{ name: 'Scarf' }]);
});

test('leaving saves the last input', async () => {
  const device = await openNewEditor();
  await typeText('Item name', 'Scarf');
  await press('Back');
  await waitForEditorClose();

  expect(await readLines(device)).toMatchObject([{ name: 'Scarf' }]);
});

test('overlapping saves on backgrounding create one appraisal', async () => {
  const device = await openNewEditor();
  const input = screen.getByLabelText('Item name');
  for (const name of ['S', 'Sc', 'Scarf']) {
    fireEvent.changeText(input, name);
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('background');
    await Promise.resolve();
  }

  await expectLines(device, [{ name: 'Scarf' }]);
  expect(await readAppraisals(device)).toHaveLength(1);
});

test('prices accept full-width digits, separators and the yen sign', async () => {
  await openNewEditor();
  await typeText('Quantity', '３');
  for (const price of ['１２，０００', '12,000', '12.000', '¥12,000']) {
    await typeText('Unit price', '');
    await expectTotal('¥0');
    await typeText('Unit price', price);
    await expectTotal('¥36,000');
  }
});

test.each([
  ['Unit price', '1.5', /Enter whole yen/],
  ['Unit price', '-1', /Enter whole yen/],
  ['Unit price', '12abc', /Enter whole yen/],
  ['Quantity', '0', /from 1 to 99,999/],
  ['Features', 'x'.repeat(2001), /2,000 characters/],
])('invalid %s keeps its text and shows the cause (%#)', async (label, text, expectedCause) => {
  await openNewEditor();
  await typeText(label, text);

  expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('leaving with invalid input asks first', async () => {
  const device = await openSeededEditor();
  await typeText('Unit price', '12abc');
  await press('Back');
  await press('Discard');
  await waitForEditorClose();

  await expectLines(device, [{ unitPrice: 2500 }]);
});

test('a total above the cap is refused while other fields are saved', async () => {
  const device = await openSeededEditor();
  await typeText('Unit price', '50,000,000');
  await typeText('Serial number', 'A1');

  expect(await screen.findByText('The total can’t exceed ¥99,999,999')).toBeOnTheScreen();
  await expectLines(device, [{ unitPrice: 2500, serialNumber: 'A1' }]);
});

test('a failed write keeps the input, and Retry saves it', async () => {
  const device = await openNewEditor();
  device.faults.failingSqlPattern = 'insert into "item_lines"';
  await typeText('Item name', 'Scarf');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(await readAppraisals(device)).toEqual([]);

  device.faults.failingSqlPattern = undefined;
  await press('Retry');
  await expectLines(device, [{ name: 'Scarf' }]);
});

test('vouchers are non-taxable by default', async () => {
  const device = await openNewEditor();
  await selectOption('Category', 'Vouchers & tickets');

  await expectLines(device, [{ category: 'vouchers', taxExempt: true }]);
});

test('a refresh shows stored changes without interrupting a composition', async () => {
  const device = await openSeededEditor();
  const input = screen.getByLabelText('Item name');
  fireEvent(input, 'focus');
  fireEvent.changeText(input, 'わたなべ ');
  const [line] = await readLines(device);
  await device.database.write((context) =>
    updateLine(context, line!.appraisalId, line!.id, { unitPrice: 4000 }),
  );
  await expectTotal('¥12,000');

  expect(screen.getByLabelText('Item name') === input).toBe(true);
  expect(input.props.value).toBe('わたなべ ');
  fireEvent.changeText(input, '渡邊');
  await expectLines(device, [{ name: '渡邊', unitPrice: 4000 }]);
});

test('a removed line leaves the total and the database', async () => {
  const device = await openSeededEditor({ lines: [{}, { name: 'Coat' }] });
  await press('Remove item');

  await expectTotal('¥7,500');
  await expectLines(device, [{ name: 'シルクスカーフ' }]);
});

test('a declined appraisal is read-only until reopened', async () => {
  await openSeededEditor();
  await press('More actions');
  await press('Declined');
  await screen.findByText(/The seller declined/);
  expect(screen.queryByLabelText('Item name')).toBeNull();

  await press('Reopen');
  expect(await screen.findByLabelText('Item name')).toBeOnTheScreen();
});

test('Delete asks, deletes and closes the editor', async () => {
  const device = await openSeededEditor();
  await press('More actions');
  await press('Delete');
  await screen.findByText('Delete this appraisal?');
  await press('Delete');
  await waitForEditorClose();

  expect(await readAppraisals(device)).toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('at 200 lines none can be added, and typing renders no other line', async () => {
  const renderSummary = jest.spyOn(lineSummary, 'LineSummary');
  const device = await openSeededEditor({ lines: Array.from({ length: 200 }, () => ({})) });
  expect(screen.getByText(/holds up to 200 lines/)).toBeOnTheScreen();
  expect(renderSummary).toHaveBeenCalled();
  renderSummary.mockClear();
  await typeText('Item name', 'Coat');
  await waitFor(async () => expect((await readLines(device)).at(-1)?.name).toBe('Coat'));

  expect(renderSummary).toHaveBeenCalledTimes(0);
  renderSummary.mockRestore();
});

test('a customer can be attached', async () => {
  const device = await openSeededEditor();
  const customerId = await device.database.write(seedCustomer);
  await press('Attach a customer');
  await press(/山田 花子/);

  await screen.findByLabelText('Detach customer');
  await waitFor(async () => expect(await readAppraisals(device)).toMatchObject([{ customerId }]));
});
