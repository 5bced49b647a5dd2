import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedPurchase } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { disposals, ledgerEntries } from '../../src/db/schema';
import { addCorrection } from '../../src/features/ledger/repository/correctionRepository';
import { recordDisposal } from '../../src/features/ledger/repository/disposalRepository';
import { launchShop, press, typeText } from '../support/app';
import { launchPairedApp } from '../support/pairedApp';

const WATCH = { name: 'Watch', category: 'watches_jewelry', quantity: 2, unitPrice: 5000 } as const;
const BUYER = { name: 'Sato Ken', address: 'Nakano 1-2', occupation: 'student', age: '22' };

const seedWatch = (context: WriteContext) => seedPurchase(context, { lines: [WATCH] });
const getEntryId = async ({ db }: WriteContext) => (await db.select().from(ledgerEntries))[0]!.id;

async function sellWatches(context: WriteContext, quantity = '2') {
  await recordDisposal(context, await getEntryId(context), {
    ...BUYER,
    kind: 'sale',
    date: '2027-01-10',
    quantity,
  });
}

async function openEntry(seed: (context: WriteContext) => Promise<unknown> = seedWatch) {
  const device = await launchShop(seed);
  await press('Ledger', 'tab');
  await press(/Watch/);
  await screen.findByText('Sales and returns');
  return device;
}

test('a partial sale shows its buyer, and the next one defaults to the remaining quantity', async () => {
  await openEntry();
  await press('Record sale or return');
  await typeText('Quantity', '1');
  await typeText('Name', BUYER.name);
  await typeText('Address', BUYER.address);
  await press('Student', 'radio');
  await typeText('Age', '２２');
  await press('Save');

  expect(await screen.findByText('Sato Ken')).toBeOnTheScreen();
  expect(screen.getByText('Student · Age 22')).toBeOnTheScreen();
  await press('Record sale or return');
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('a sale that requires the record is refused without the buyer', async () => {
  await openEntry();
  await press('Record sale or return');
  await press('Save');

  expect(await screen.findAllByText('Required for these goods')).toHaveLength(4);
});

test('a sale below the threshold needs no buyer', async () => {
  await openEntry((context) => seedPurchase(context, { lines: [{ ...WATCH, unitPrice: 4999 }] }));
  await press('Record sale or return');
  await press('Save');

  expect(await screen.findByText('Sale · 2 items')).toBeOnTheScreen();
});

test('a return is prefilled with the seller, also after the sheet was dismissed', async () => {
  await openEntry();
  await press('Record sale or return');
  await press('Return', 'radio');
  await press('Close');
  await press('Record sale or return');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('山田 花子');
  await press('Save');

  expect(await screen.findByText('Return · 2 items')).toBeOnTheScreen();
});

test.each([
  [{ quantity: '3' }, 'quantity'],
  [{ quantity: '0' }, 'quantity'],
  [{ date: '2027-01-09' }, 'date'],
  [{ date: '2027-01-11' }, 'date'],
  [{ age: '121' }, 'age'],
])('a disposal with %j is refused', async (overrides, field) => {
  const { database } = await launchShop(seedWatch);
  const form = { ...BUYER, kind: 'sale', date: '2027-01-10', quantity: '1', ...overrides } as const;

  await expect(
    database.write(async (context) => recordDisposal(context, await getEntryId(context), form)),
  ).rejects.toThrow(`form field ${field}`);
});

test('a voided disposal stays visible and restores the quantity', async () => {
  await openEntry(async (context) => {
    await seedWatch(context);
    await sellWatches(context);
  });
  await press('Void this record');
  await screen.findByText('Void this record?');
  await press('Void this record');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  expect(screen.getByText('Sale · 2 items')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record sale or return' })).toBeOnTheScreen();
});

test('the filter lists undisposed goods that require the record, across all dates', async () => {
  await launchShop(async (context) => {
    await seedWatch(context);
    await sellWatches(context);
    await seedPurchase(context, { lines: [{ ...WATCH, name: 'Voided ring' }], voidReason: 'Duplicate' });
    await seedPurchase(
      { ...context, now: new Date('2026-11-05T03:00:00Z') },
      {
        lines: [
          { name: 'Moped', category: 'motorcycles', quantity: 1, unitPrice: 500 },
          { name: 'Vase', category: 'art', quantity: 1, unitPrice: 10_000 },
          { name: 'Print', category: 'art', quantity: 1, unitPrice: 9999 },
          { name: 'Coat', category: 'clothing', quantity: 1, unitPrice: 80_000 },
        ],
      },
    );
  });
  await press('Ledger', 'tab');
  await press('Sale record needed', 'radio');

  expect(await screen.findByText('2 entries · ¥10,500')).toBeOnTheScreen();
  expect(await screen.findByText('Moped')).toBeOnTheScreen();
});

test('voiding a purchase returns the remaining goods when they went back to the seller', async () => {
  const { database } = await openEntry(async (context) => {
    await seedWatch(context);
    await sellWatches(context, '1');
  });
  await press('View transaction');
  await press('Void transaction');
  await typeText('Reason', 'Seller withdrew');
  fireEvent(screen.getByLabelText('Did the goods go back to the seller?'), 'valueChange', true);
  await press('Void transaction');
  await screen.findByText('Transaction voided');

  expect(await database.reader.select().from(disposals)).toMatchObject([
    { kind: 'sale' },
    { kind: 'return', quantity: 1, counterpartySnapshot: { name: '山田 花子' } },
  ]);
});

test('a correction is shown with its entry and found by the search', async () => {
  await openEntry(async (context) => {
    await seedWatch(context);
    await seedPurchase(context, { lines: [{ name: 'Scarf' }] });
  });
  await press('Add correction');
  await typeText('Correction', 'The serial is 7K-0412');
  await press('Save');
  await screen.findByText('Correction added');
  await press('Back');
  await typeText('Item, serial or seller', 'watch 7k0412');

  expect(await screen.findByText('1 entry · ¥10,000')).toBeOnTheScreen();
  expect(await screen.findByText('The serial is 7K-0412')).toBeOnTheScreen();
});

test('a child receives disposals and corrections, and cannot add a correction', async () => {
  const { device, engine, writeRemotely } = await launchPairedApp('child', seedWatch);
  const correctEntry = async (context: WriteContext) =>
    addCorrection(context, await getEntryId(context), 'Gold, not steel');
  await writeRemotely(sellWatches);
  await writeRemotely(correctEntry);
  await act(() => engine.syncNow());
  await press('Ledger', 'tab');
  await press(/Watch/);

  expect(await screen.findByText('Sale · 2 items')).toBeOnTheScreen();
  expect(screen.getByText('Gold, not steel')).toBeOnTheScreen();
  expect(screen.queryByText('Add correction')).not.toBeOnTheScreen();
  await expect(device.database.write(correctEntry)).rejects.toThrow(/parent/i);
});

test('the parent is prompted to void one of the excess disposals from two devices', async () => {
  const { device, engine, writeRemotely } = await launchPairedApp('parent', seedWatch);
  await device.database.write(sellWatches);
  await writeRemotely(sellWatches);
  await act(() => engine.syncNow());
  await press('Ledger', 'tab');
  await press(/More went out than was bought/);
  expect(await screen.findAllByText('Sale · 2 items')).toHaveLength(2);
  await press('Void this record');
  await screen.findByText('Void this record?');
  await press('Void this record');

  await waitFor(() => expect(screen.queryByText(/Several devices recorded/)).not.toBeOnTheScreen());
});
