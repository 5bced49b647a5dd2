import { screen } from '@testing-library/react-native';
import { getShop } from '../../src/features/settings/repository/shopRepository';
import { launchApp, press, restartApp, typeText } from '../support/app';
import { createTestDevice } from '../support/testDevice';

async function openShopSetup() {
  const device = await createTestDevice();
  await launchApp(device);
  await press('Continue');
  return device;
}

async function fillShopProfile() {
  await typeText('Shop name', ' Sakura ');
  await typeText('Dealer license number', '第301234567890号');
  await typeText('Shop address', '東京都中野区中野0-1-2');
}

test('a parent enters the shop profile and reaches the tabs', async () => {
  const device = await openShopSetup();
  await fillShopProfile();
  await press('Start using Mekiki');

  expect(await screen.findByRole('tab', { name: 'Appraisals' })).toBeSelected();
  expect(await getShop(device.database.reader)).toMatchObject({ name: 'Sakura', docLang: 'ja', pro: false });
});

test('each missing field shows its cause', async () => {
  await openShopSetup();
  await press('Start using Mekiki');

  expect(await screen.findByText('Enter the shop name')).toBeOnTheScreen();
  expect(screen.getByText('Enter the license number')).toBeOnTheScreen();
});

test('a license number of an unusual shape gets a warning', async () => {
  await openShopSetup();
  await typeText('Dealer license number', '12345');

  expect(await screen.findByText(/usually has 12 digits/)).toBeOnTheScreen();
});

test('a failed write shows its cause and keeps the input', async () => {
  const device = await openShopSetup();
  await fillShopProfile();
  device.faults.failingSqlPattern = 'insert into "shops"';
  await press('Start using Mekiki');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue(' Sakura ');
});

test('the first launch follows the language of the phone', async () => {
  await launchApp(await createTestDevice({ locale: 'vi-VN' }));

  expect(screen.getByRole('button', { name: 'Tiếp tục' })).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const device = await createTestDevice();
  await launchApp(device);
  await press('日本語', 'radio');
  await screen.findByText('次へ');
  await restartApp(device);

  expect(screen.getByRole('button', { name: '次へ' })).toBeOnTheScreen();
});
