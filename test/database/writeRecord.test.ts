import { seedAppraisal, seedCustomer, seedShop } from '../../dev/sampleData/builders';
import { appraisals, customers, outbox } from '../../src/db/schema';
import { writeRecord } from '../../src/db/writeRecord';
import { createTestDevice } from '../support/testDevice';

async function createDeviceWithCustomer() {
  const { database, state } = await createTestDevice();
  const id = await database.write(seedCustomer);
  return {
    database,
    state,
    id,
    updateCustomer: (update) => database.write((context) => writeRecord(context, 'customer', { id, update })),
    getCustomer: () => database.reader.select().from(customers).get(),
  };
}

test('an update timestamps only the fields that change', async () => {
  const { updateCustomer, getCustomer } = await createDeviceWithCustomer();
  await updateCustomer({ name: '山田 花子', address: '大阪市北区梅田0-1' });

  expect(Object.keys((await getCustomer()).fieldTimestamps)).toEqual(['default', 'address']);
});

test('the outbox keeps one row per record and counts revisions', async () => {
  const { database, id, updateCustomer } = await createDeviceWithCustomer();
  await updateCustomer({ address: 'A' });
  await updateCustomer({ address: 'B' });
  await updateCustomer({ address: 'B' });

  expect(await database.reader.select().from(outbox)).toEqual([
    { entity: 'customer', recordId: id, revision: 3 },
  ]);
});

test('timestamps advance when the clock is set back', async () => {
  const { state, updateCustomer, getCustomer } = await createDeviceWithCustomer();
  state.now = '2020-01-01T00:00:00Z';
  await updateCustomer({ address: 'A' });

  const { fieldTimestamps } = await getCustomer();
  expect(fieldTimestamps.address > fieldTimestamps.default).toBe(true);
});

test('a deleted record refuses updates', async () => {
  const { updateCustomer } = await createDeviceWithCustomer();
  await updateCustomer({ deletedAt: '2027-01-10T00:00:00.000Z' });

  await expect(updateCustomer({ name: 'A' })).rejects.toMatchObject({ messageKey: 'errors.recordDeleted' });
});

test('a transaction that throws leaves neither the record nor its outbox row', async () => {
  const { database } = await createTestDevice();
  const write = database.write(async (context) => {
    await seedCustomer(context);
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect([await database.reader.$count(customers), await database.reader.$count(outbox)]).toEqual([0, 0]);
});

test('numbers count up within a Japan day and restart on the next', async () => {
  const { database, state } = await createTestDevice({ now: '2027-01-10T14:59:00Z' });
  await database.write(seedShop);
  await database.write(seedAppraisal);
  await database.write(seedAppraisal);
  state.now = '2027-01-10T15:00:00Z';
  await database.write(seedAppraisal);

  const rows = await database.reader.select().from(appraisals).orderBy(appraisals.number);
  expect(rows.map(({ number }) => number.replace(/-[A-Z2-9]{3}$/, ''))).toEqual([
    'A-20270110-001',
    'A-20270110-002',
    'A-20270111-001',
  ]);
});
