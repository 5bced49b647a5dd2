import { screen, waitFor, within } from '@testing-library/react-native';
import { seedCustomer } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { appraisals, customers } from '../../src/db/schema';
import { press, typeText } from '../support/app';
import { launchCustomerStep } from '../support/customerStep';
import type { TestDevice } from '../support/testDevice';

const SEARCH_LABEL = 'Name, kana or phone';

function listStoredCustomers(device: TestDevice) {
  return device.database.reader.select().from(customers);
}

async function seedTwoCustomers(context: WriteContext) {
  await seedCustomer(context, { name: '山田　花子' });
  await seedCustomer(context, { name: 'Nguyễn Thị Lan', kana: null, phone: '+84912345678' });
}

async function openNewCustomerForm() {
  const device = await launchCustomerStep(null);
  await press(/New customer/);
  await typeText('Name', '渡邊 健一');
  return device;
}

async function typeBirthDate(year: string, month: string, day: string) {
  await typeText('Birth year', year);
  await typeText('Month', month);
  await typeText('Day', day);
}

async function saveCustomer() {
  await press('Save');
  await screen.findByText('Identity check');
}

describe('customer search', () => {
  test.each([
    ['やまだ', /山田/, /Nguyễn/],
    ['ﾔﾏﾀﾞ', /山田/, /Nguyễn/],
    ['山田花子', /山田\s花子/, /Nguyễn/],
    ['090-0000', /山田/, /Nguyễn/],
    ['nguyen', /Nguyễn/, /山田/],
  ])('%s finds only the matching customer', async (query, expectedName, otherName) => {
    await launchCustomerStep(null, seedTwoCustomers);
    await press(/Find a customer/);
    const sheet = within(await screen.findByTestId('sheet'));
    await sheet.findByText(otherName);
    await typeText(SEARCH_LABEL, query);
    await waitFor(() => expect(sheet.queryByText(otherName)).not.toBeOnTheScreen());
    expect(sheet.getByText(expectedName)).toBeOnTheScreen();
  });

  test('stores the chosen customer on the appraisal at once', async () => {
    const device = await launchCustomerStep(null, seedTwoCustomers);
    await press(/Find a customer/);
    await press(/Nguyễn/);
    await screen.findByText('Identity check');
    const customer = (await listStoredCustomers(device)).find(({ name }) => name.startsWith('Nguyễn'));
    expect(await device.database.reader.select().from(appraisals)).toMatchObject([
      { customerId: customer?.id },
    ]);
  });

  test('creates a customer from the typed name alone', async () => {
    const device = await launchCustomerStep(null);
    await press(/Find a customer/);
    await typeText(SEARCH_LABEL, ' O’Neil ');
    await press('Add “O’Neil” as a new customer');
    await screen.findByText('Date of birth, Address, Occupation');
    expect(await listStoredCustomers(device)).toMatchObject([{ name: 'O’Neil', birthDate: null }]);
  });

  test('does not offer a phone number as a name', async () => {
    await launchCustomerStep(null);
    await press(/Find a customer/);
    await typeText(SEARCH_LABEL, '０９０-1234');
    await screen.findByText('No customer matches this search.');
    expect(screen.queryByText(/as a new customer/)).toBeNull();
  });
});

describe('customer form', () => {
  test.each([
    ['1950', '090-0000-1234', '+819000001234'],
    ['昭和25', '０９０－００００－１２３４', '+819000001234'],
    ['S25', '+84 91 234 5678', '+84912345678'],
  ])('accepts birth year %s and phone %s', async (year, phone, expectedPhone) => {
    const device = await openNewCustomerForm();
    await typeBirthDate(year, '7', '15');
    await typeText('Phone (optional)', phone);
    await saveCustomer();
    expect(screen.getByText('Jul 15, 1950 · 昭和25年 · Age 76')).toBeOnTheScreen();
    expect(await listStoredCustomers(device)).toMatchObject([
      { birthDate: '1950-07-15', phone: expectedPhone },
    ]);
  });

  test.each(['25', '96'])('refuses the bare birth year %s as ambiguous', async (year) => {
    const device = await openNewCustomerForm();
    await typeBirthDate(year, '7', '15');
    await press('Save');
    await screen.findByText('Enter four digits (1950) or include the era (S25)');
    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue(year);
    expect(await listStoredCustomers(device)).toEqual([]);
  });

  test.each([
    ['Month', '3'],
    ['Day', '28'],
  ])('clears the birth date error when %s is corrected', async (label, correctedValue) => {
    await openNewCustomerForm();
    await typeBirthDate('1950', '2', '30');
    await press('Save');
    await screen.findByText('That date doesn’t exist');
    await typeText(label, correctedValue);
    await waitFor(() => expect(screen.queryByText('That date doesn’t exist')).not.toBeOnTheScreen());
  });

  test('keeps the input and stores nothing when the save fails', async () => {
    const device = await openNewCustomerForm();
    device.faults.failingSqlPattern = 'outbox';
    await press('Save');
    await screen.findByText(/storage is full/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('渡邊 健一');
    expect(await listStoredCustomers(device)).toEqual([]);
  });

  test('asks before Back discards the input, then stays on the step', async () => {
    await openNewCustomerForm();
    await press('Back');
    await press('Discard');
    await screen.findByText('Who is selling?');
  });

  test('fills in a missing field of the chosen customer', async () => {
    await launchCustomerStep({ occupation: '' });
    await press('Fill in');
    await press('Student', 'radio');
    await saveCustomer();
    await waitFor(() => expect(screen.queryByText('Needed before completion')).not.toBeOnTheScreen());
    expect(screen.getByText('Student')).toBeOnTheScreen();
  });
});
