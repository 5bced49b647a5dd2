import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedCustomer, seedPurchase, seedUnfinishedPurchase } from '../../dev/sampleData/builders';
import { idVerifications, transactions, verificationDrafts } from '../../src/db/schema';
import { suspendTransaction } from '../../src/features/purchase/repository/transactionRepository';
import { launchShop, press, restartApp, typeText } from '../support/app';
import { launchCustomerStep, openCustomerStep } from '../support/customerStep';
import { DEFAULT_NOW, type TestDevice } from '../support/testDevice';

const NUMBER_LABEL = 'Last 4 characters of the ID number';

async function typeIdentity(documentNumber = '0412') {
  await typeText(NUMBER_LABEL, documentNumber);
  await typeText('Verified by', 'Sato');
}

async function submitVerification(device: TestDevice) {
  await press('Continue');
  await screen.findByLabelText('Step 3 of 4: Consent');
  return device.database.reader.select().from(idVerifications).get();
}

function waitForDraft(device: TestDevice, fields: object) {
  return waitFor(async () =>
    expect(await device.database.reader.select().from(verificationDrafts)).toMatchObject([{ fields }]),
  );
}

test.each([
  ['０４１２', '0412'],
  ['78ｅa', '78EA'],
])('stores the number %s as the text %s and opens Consent', async (typedNumber, expectedNumber) => {
  const device = await launchCustomerStep({});
  await typeIdentity(typedNumber);
  expect(await submitVerification(device)).toMatchObject({
    method: 'in_person_document',
    docType: 'driver_license',
    docNumberLast4: expectedNumber,
    verifiedBy: 'Sato',
    verifiedAt: DEFAULT_NOW,
  });
  expect(await device.database.reader.select().from(verificationDrafts)).toEqual([]);
});

test('shows the cause beside each empty field', async () => {
  await launchCustomerStep({});
  await press('Continue');
  await screen.findByText('Enter the last 4 letters or digits');
  await screen.findByText('Enter the name of the staff member who checked the ID');
});

test('refuses a full number and stores no part of it', async () => {
  const device = await launchCustomerStep({});
  await typeText(NUMBER_LABEL, '3012');
  await typeIdentity('301234567890');
  await press('Continue');
  await screen.findByText('Enter only the last 4 characters, not the full number');
  await waitForDraft(device, { docNumberLast4: null, verifiedBy: 'Sato' });
  expect(await device.database.reader.select().from(transactions)).toEqual([]);
});

test.each(['My Number card', 'Other document'])('takes no number for %s', async (documentLabel) => {
  const device = await launchCustomerStep({});
  await typeIdentity();
  await press(documentLabel, 'radio');
  await screen.findByText(/Don’t note the number/);
  expect(screen.queryByLabelText(NUMBER_LABEL)).toBeNull();
  expect(await submitVerification(device)).toMatchObject({ docNumberLast4: null });
});

test('asks for a second document with a passport', async () => {
  await launchCustomerStep({});
  await press('Passport', 'radio');
  await screen.findByText(/Check the address on a second document/);
});

test('takes an earlier date from a picker that ends today', async () => {
  const device = await launchCustomerStep({});
  await typeIdentity();
  await press('Verification date');
  const picker = await screen.findByTestId('date-picker');
  expect(picker.props).toMatchObject({ maximumDate: '2027-01-10', minimumDate: expect.any(String) });
  fireEvent(picker, 'select', '2027-01-08');
  expect(await submitVerification(device)).toMatchObject({ verifiedAt: '2027-01-07T15:00:00.000Z' });
});

test('points out an age under 18 and a missing field without blocking Continue', async () => {
  const device = await launchCustomerStep({ birthDate: '2009-01-11', occupation: '' });
  await screen.findByText('The seller is under 18');
  await screen.findByText('Needed before completion');
  await typeIdentity();
  expect(await submitVerification(device)).toBeDefined();
});

test('offers the name of the last verifier', async () => {
  await launchCustomerStep({}, seedPurchase);
  await press('佐藤', 'radio');
  await screen.findByDisplayValue('佐藤');
});

test('restores the entries after a restart', async () => {
  const device = await launchCustomerStep({});
  await press('Residence card', 'radio');
  await typeIdentity('78EA');
  await waitForDraft(device, { verifiedBy: 'Sato' });
  await restartApp(device);
  await openCustomerStep();
  expect(await submitVerification(device)).toMatchObject({
    docType: 'residence_card',
    docNumberLast4: '78EA',
  });
});

test('restores the entries after Change items', async () => {
  await launchShop(async (context) =>
    suspendTransaction(context, await seedUnfinishedPurchase(context, 'consenting')),
  );
  await openCustomerStep();
  expect(await screen.findByLabelText(NUMBER_LABEL)).toHaveDisplayValue('0412');
});

test('does not carry the entries over to another customer', async () => {
  const device = await launchCustomerStep({}, (context) => seedCustomer(context, { name: 'Alex Carter' }));
  await typeIdentity();
  await waitForDraft(device, { docNumberLast4: '0412' });
  await press('Change customer');
  await press(/Find a customer/);
  await press(/Alex Carter/);
  expect(await screen.findByLabelText(NUMBER_LABEL)).toHaveDisplayValue('');
});

test('leaves a focused input mounted and unnormalized while the screen refreshes', async () => {
  const device = await launchCustomerStep({});
  const input = await screen.findByLabelText('Verified by');
  fireEvent.changeText(input, 'わたなべ　');
  await waitForDraft(device, { verifiedBy: 'わたなべ' });
  expect(input).toBeOnTheScreen();
  expect(input.props.value).toBe('わたなべ　');
});
