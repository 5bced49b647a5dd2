import { screen, waitFor } from '@testing-library/react-native';
import { updateLine } from '../../src/features/appraisals/repository/lineRepository';
import { press, typeText } from '../support/app';
import { expectLines, expectTotal, openNewEditor, openSeededEditor, readLines } from '../support/editor';

const PHOTO_HASH = 'a'.repeat(64);
const SCARF = { serialNumber: 'S-1', photoUris: [PHOTO_HASH] };

test('a new appraisal focuses the name of its first line', async () => {
  await openNewEditor();

  expect(screen.getByLabelText('Item name').props.autoFocus).toBe(true);
});

test('the next line starts in the same category', async () => {
  const device = await openSeededEditor();
  await press('Add item');
  await typeText('Item name', 'Coat');

  await expectLines(device, [{}, { name: 'Coat', category: 'clothing' }]);
});

test('a duplicate follows its original, without the serial number and photos', async () => {
  const device = await openSeededEditor({ lines: [SCARF, { name: 'Coat' }] });
  await press(/シルクスカーフ/);
  await press('Duplicate item');

  const expectedCopy = { name: 'シルクスカーフ', unitPrice: 2500, serialNumber: '', photoUris: [] };
  await expectLines(device, [SCARF, expectedCopy, { name: 'Coat' }]);
});

test.each([
  ['before', false],
  ['after', true],
])('Undo %s the removal is saved restores the position and photos', async (_timing, isSaved) => {
  const device = await openSeededEditor({ lines: [SCARF, { name: 'Coat' }] });
  await press(/シルクスカーフ/);
  await press('Remove item');
  if (isSaved) await expectLines(device, [{ name: 'Coat' }]);
  await press('Undo');
  await typeText('Quantity', '1');

  await expectLines(device, [{ ...SCARF, quantity: 1 }, { name: 'Coat' }]);
});

test('a withdrawn line leaves the total until it is taken back', async () => {
  const device = await openSeededEditor({ lines: [{}, { name: 'Coat' }] });
  await press('Seller keeps it');
  await expectTotal('¥7,500');
  await expectLines(device, [{ withdrawn: false }, { withdrawn: true }]);

  await press('Take back');
  await expectTotal('¥15,000');
  await expectLines(device, [{ withdrawn: false }, { withdrawn: false }]);
});

test('a line can be withdrawn in the same save that adds the remaining one', async () => {
  const device = await openSeededEditor();
  await press('Add item');
  await typeText('Item name', 'Coat');
  await press(/シルクスカーフ/);
  await press('Seller keeps it');

  await expectLines(device, [{ withdrawn: true }, { name: 'Coat' }]);
});

test.each(['Seller keeps it', 'Remove item'])('%s is refused for the last active line', async (label) => {
  await openSeededEditor({ lines: [{ withdrawn: true }, {}] });
  await press(label);

  await waitFor(() => expect(screen.getByText('At least one item must remain')).toBeOnTheScreen());
  await expectTotal('¥7,500');
});

test('the repository rolls back the withdrawal of the last active line', async () => {
  const device = await openSeededEditor();
  const [line] = await readLines(device);
  const withdrawal = device.database.write((context) =>
    updateLine(context, line!.appraisalId, line!.id, { withdrawn: true }),
  );

  await expect(withdrawal).rejects.toThrow('would be withdrawn');
  await expectLines(device, [{ withdrawn: false }]);
});
