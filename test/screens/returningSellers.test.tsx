import { screen, waitFor } from '@testing-library/react-native';
import { seedAppraisal, seedCustomer, seedPurchase } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { appraisals, customers } from '../../src/db/schema';
import { findFormDraft } from '../../src/features/applicant/repository/formDraftRepository';
import { launchShop, press, restartApp, typeText } from '../support/app';
import { launchLocked } from '../support/applicantMode';
import { launchCustomerStep } from '../support/customerStep';
import { unlockWithPin } from '../support/pin';

const WARNING = { hasStaffWarning: true, staffNote: 'Disputed a price' };

async function seedSellers(context: WriteContext) {
  const customerId = await seedCustomer(context, { name: 'Recent Seller' });
  const now = new Date(context.now.getTime() - 86_400_000);
  await seedPurchase({ ...context, now }, { customer: { name: 'Earlier Seller' } });
  await seedPurchase(context, { customerId, verification: { docType: 'passport' } });
  await seedCustomer(context, { name: 'Unvisited Seller' });
}

const listSellerNames = () => screen.getAllByText(/^\w+ Seller$/).map((element) => element.props.children);

async function enterMatchingCustomer() {
  await typeText('Name', '山田花子');
  await typeText('Birth year', '1985');
  await typeText('Month', '4');
  await typeText('Day', '12');
  await typeText('Address', '大阪市北区梅田0-1');
}

test('the Customer step lists recent sellers by last visit', async () => {
  await launchCustomerStep(null, seedSellers);
  expect(await screen.findByText(/Last visit .* · Passport/)).toBeOnTheScreen();
  expect(listSellerNames()).toEqual(['Recent Seller', 'Earlier Seller']);
});

test('the picker lists recent sellers before other customers', async () => {
  await launchCustomerStep(null, seedSellers);
  await press(/Find a customer/);
  await screen.findByText('Unvisited Seller');
  expect(listSellerNames().slice(-3)).toEqual(['Recent Seller', 'Earlier Seller', 'Unvisited Seller']);
});

test('the last ID type is preselected and the number is not', async () => {
  await launchCustomerStep(null, seedSellers);
  await press(/Recent Seller/);
  expect(await screen.findByRole('radio', { name: 'Passport' })).toBeChecked();
  expect(screen.getByLabelText('Last 4 characters of the ID number')).toHaveDisplayValue('');
});

test('the staff note of a customer with a warning shows on the Customer step', async () => {
  await launchCustomerStep(WARNING);
  expect(await screen.findByText(WARNING.staffNote)).toBeOnTheScreen();
});

test('using the existing customer updates it and erases the duplicate', async () => {
  const { database } = await launchCustomerStep(null, (context) => seedCustomer(context, WARNING));
  await press(/New customer/);
  await enterMatchingCustomer();
  await press('Save');
  await press('Use existing customer');
  await waitFor(() => expect(screen.queryByText('Use existing?')).not.toBeOnTheScreen());

  const [existing, duplicate] = await database.reader.select().from(customers);
  expect(existing).toMatchObject({
    ...WARNING,
    address: '大阪市北区梅田0-1',
    occupation: 'company_employee',
  });
  expect(duplicate).toMatchObject({ name: '', address: '', deletedAt: expect.any(String) });
  expect(await database.reader.select().from(appraisals)).toMatchObject([{ customerId: existing?.id }]);
});

test('using the existing customer keeps the identity check entered so far', async () => {
  const label = 'Last 4 characters of the ID number';
  await launchCustomerStep({}, seedCustomer);
  await typeText(label, '4821');
  await press('Use existing customer');
  await waitFor(() => expect(screen.queryByText('Use existing?')).not.toBeOnTheScreen());
  expect(screen.getByLabelText(label)).toHaveDisplayValue('4821');
});

test('a merge whose staff notes exceed the limit is refused and keeps both customers', async () => {
  const { database } = await launchCustomerStep({ staffNote: 'a'.repeat(1000) }, (context) =>
    seedCustomer(context, { staffNote: 'b'.repeat(1000) }),
  );
  await press('Use existing customer');

  expect(await screen.findByText(/staff notes together exceed 2,000 characters/)).toBeOnTheScreen();
  const rows = await database.reader.select().from(customers);
  expect(rows.map(({ staffNote }) => staffNote.length)).toEqual([1000, 1000]);
});

test('a namesake stays a separate customer', async () => {
  const { database } = await launchCustomerStep({}, seedCustomer);
  await press('This is someone else');
  expect(screen.queryByText('Use existing?')).not.toBeOnTheScreen();
  expect(await database.reader.select().from(customers)).toMatchObject([
    { deletedAt: null },
    { deletedAt: null },
  ]);
});

test('a match added from the Customers tab opens the existing customer', async () => {
  await launchShop(seedPurchase);
  await press('Customers', 'tab');
  await press('New customer');
  await enterMatchingCustomer();
  await press('Save');
  await press('Use existing customer');
  expect(await screen.findByText('1 purchase')).toBeOnTheScreen();
});

test('a returning seller’s own form shows no staff note', async () => {
  await launchLocked({
    async seed(context) {
      return seedAppraisal(context, { customerId: await seedCustomer(context, WARNING), isQuoted: true });
    },
  });
  await screen.findByDisplayValue(/山田/);
  expect(screen.queryByText(WARNING.staffNote)).not.toBeOnTheScreen();
  expect(screen.queryByDisplayValue(WARNING.staffNote)).not.toBeOnTheScreen();
});

test('a match typed by the seller is offered to staff only', async () => {
  await launchLocked({
    async seed(context) {
      await seedCustomer(context, WARNING);
      return seedAppraisal(context, { isQuoted: true });
    },
  });
  await enterMatchingCustomer();
  await typeText('Occupation', 'Chef');
  await press('Continue');
  await screen.findByText('Thank you');
  expect(screen.queryByText(/Use existing|Disputed/)).not.toBeOnTheScreen();

  await unlockWithPin();
  await press(/A-2027/);
  await press('Proceed to customer');
  expect(await screen.findByText('Use existing?')).toBeOnTheScreen();
});

test('the seller’s unsubmitted form survives a restart, and is erased on unlock', async () => {
  const { device, appraisalId } = await launchLocked();
  await typeText('Address', '大阪市北区');
  await restartApp(device);
  expect(await screen.findByDisplayValue('大阪市北区')).toBeOnTheScreen();

  await unlockWithPin();
  await screen.findByRole('tab', { name: 'Appraisals' });
  expect(await findFormDraft(device.services, appraisalId)).toBeNull();
});
