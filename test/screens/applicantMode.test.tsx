import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  SAMPLE_CUSTOMER,
  seedAppraisal,
  seedCustomer,
  seedUnfinishedPurchase,
} from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { getAppraisalDetail } from '../../src/features/appraisals/repository/appraisalRepository';
import { press, restartApp, typeText } from '../support/app';
import { launchLocked } from '../support/applicantMode';
import { STAFF_PIN, unlockWithPin } from '../support/pin';

type LockedDevice = Awaited<ReturnType<typeof launchLocked>>;

const findStaffTab = () => screen.findByRole('tab', { name: 'Appraisals' });

async function getCustomer({ device, appraisalId }: LockedDevice) {
  return (await getAppraisalDetail(device.database.reader, appraisalId)).customer;
}

async function seedReturningSeller(context: WriteContext) {
  const customerId = await seedCustomer(context, { staffNote: 'Disputed a price', hasStaffWarning: true });
  const lines = [{}, { name: 'Kept ring', withdrawn: true }];
  return seedAppraisal(context, { customerId, lines, note: 'Offer less next time', isQuoted: true });
}

async function fillDetails() {
  await typeText('Name', 'Nguyễn Thị Lan');
  await typeText('Birth year', '1996');
  await typeText('Month', '3');
  await typeText('Day', '8');
  await typeText('Address', '東京都中野区本町0-1-2');
  await typeText('Occupation', 'Chef');
}

afterEach(() => jest.restoreAllMocks());

test('a seller’s details create a customer with the language they chose', async () => {
  const locked = await launchLocked();
  await fillDetails();
  await press('Tiếng Việt', 'radio');
  await press('Tiếp tục');

  expect(await screen.findByText('Vui lòng trả điện thoại cho nhân viên.')).toBeOnTheScreen();
  expect(await getCustomer(locked)).toMatchObject({
    name: 'Nguyễn Thị Lan',
    birthDate: '1996-03-08',
    inputLang: 'vi',
  });
});

test('a returning seller updates their own record', async () => {
  const locked = await launchLocked({ seed: seedReturningSeller });
  const previousCustomer = await getCustomer(locked);
  await typeText('Address', '大阪市北区梅田0-1');
  await press('Continue');
  await screen.findByText('Thank you');

  expect(await getCustomer(locked)).toMatchObject({ id: previousCustomer?.id, address: '大阪市北区梅田0-1' });
});

test('each missing ledger field shows its cause', async () => {
  await launchLocked();
  await press('Continue');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter an occupation')).toBeOnTheScreen();
});

test('the quote shows its lines, without withdrawn lines or staff notes', async () => {
  await launchLocked({ seed: seedReturningSeller });
  await press(/Your quote/);

  expect(await screen.findByText('シルクスカーフ')).toBeOnTheScreen();
  expect(screen.queryByText(/Kept ring|Offer less|Disputed/)).toBeNull();
});

test('the Staff button and the PIN prompt stay in the staff language', async () => {
  await launchLocked({ language: 'zh-Hans' });
  await screen.findByRole('heading', { name: '您的信息' });
  await unlockWithPin();

  expect(await findStaffTab()).toBeOnTheScreen();
});

test('the lock and the seller’s language survive a restart', async () => {
  const { device } = await launchLocked();
  await press('日本語', 'radio');
  await screen.findByRole('heading', { name: 'お客様情報' });
  await restartApp(device);

  expect(screen.getByRole('heading', { name: 'お客様情報' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('Android’s back button is consumed while locked', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchLocked();
  await screen.findByLabelText('Name');
  const handlers = addEventListener.mock.calls.map(([, handler]) => handler as () => boolean);

  expect(handlers.some((handler) => handler())).toBe(true);
  expect(screen.queryByRole('tab')).toBeNull();
});

test('unlocking mid-form saves the valid fields and keeps the stored value of the others', async () => {
  const locked = await launchLocked({ seed: seedReturningSeller });
  await typeText('Address', '大阪市北区梅田0-1');
  await typeText('Phone (optional)', '090');
  await typeText('Month', '13');
  await unlockWithPin();
  await findStaffTab();

  expect(await getCustomer(locked)).toMatchObject({ ...SAMPLE_CUSTOMER, address: '大阪市北区梅田0-1' });
});

test('unlocking after a name alone creates the customer', async () => {
  const locked = await launchLocked();
  await typeText('Name', 'Alex Carter');
  await unlockWithPin();
  await findStaffTab();

  expect(await getCustomer(locked)).toMatchObject({ name: 'Alex Carter', birthDate: null, inputLang: 'en' });
});

test('staff are warned before unlocking discards input that has no name', async () => {
  const locked = await launchLocked();
  await typeText('Address', '大阪市北区梅田0-1');
  await screen.findByDisplayValue('大阪市北区梅田0-1');
  await press('Staff');
  await screen.findByText(/hasn’t entered a name/);
  await typeText('Staff PIN', STAFF_PIN);
  await findStaffTab();

  expect(await getCustomer(locked)).toBeNull();
});

test('a failed save keeps the lock and the input', async () => {
  const { device } = await launchLocked();
  await fillDetails();
  device.faults.failingSqlPattern = 'insert into "customers"';
  await press('Continue');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Nguyễn Thị Lan')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a failed load offers only Retry and the PIN', async () => {
  await launchLocked({ step: 'consent' });
  await screen.findByText('Couldn’t load this');

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Staff',
    'Retry',
  ]);
});

test('the seller cannot skip the signature', async () => {
  await launchLocked({ step: 'consent', seed: (context) => seedUnfinishedPurchase(context, 'consenting') });
  await press('Agree and continue');

  expect(await screen.findByText('Sign in the box to continue')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Skip signature' })).toBeNull();
});
