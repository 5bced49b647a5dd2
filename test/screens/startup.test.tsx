import { readFileSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { launchApp, press } from '../support/app';
import { createTestDevice } from '../support/testDevice';

test('a damaged database shows an error screen and is left untouched', async () => {
  const device = await createTestDevice();
  await device.database.close();
  const damagedContent = 'not a database'.repeat(100);
  writeFileSync(device.databasePath, damagedContent);
  await launchApp(device);

  expect(screen.getByText('Mekiki couldn’t open your records')).toBeOnTheScreen();
  expect(readFileSync(device.databasePath, 'utf8')).toBe(damagedContent);
});

test('a database from a newer release asks for an update', async () => {
  const device = await createTestDevice();
  await device.database.reader.run(sql`PRAGMA user_version = 999`);
  await launchApp(device);

  expect(screen.getByText(/saved by a newer Mekiki/)).toBeOnTheScreen();
});

test('a failed migration is rolled back', async () => {
  const device = await createTestDevice();
  await device.database.reader.run(sql`DROP TABLE appraisals`);
  await device.database.reader.run(sql`PRAGMA user_version = 0`);
  await launchApp(device);

  expect(
    await device.database.reader.all(sql`SELECT name FROM sqlite_master WHERE name = 'appraisals'`),
  ).toEqual([]);
});

test('Retry starts the app once the cause has gone', async () => {
  const device = await createTestDevice();
  device.faults.failingSqlPattern = 'user_version';
  await launchApp(device);
  device.faults.failingSqlPattern = undefined;
  await press('Retry');

  expect(await screen.findByText('How will you use this phone?')).toBeOnTheScreen();
});
