import { screen } from '@testing-library/react-native';
import { seedAppraisal, seedCustomer } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import type { CustomerChanges } from '../../src/features/customers/repository/customerRepository';
import { launchShop, press } from './app';

/** Goes from the Appraisals tab to the Customer step of the only open appraisal. */
export async function openCustomerStep() {
  await press(/A-2027/);
  await press('Proceed to customer');
  await screen.findByRole('heading', { name: 'Seller and ID' });
}

/** Launches a shop at the Customer step of a quoted appraisal, which has a customer unless `customer` is null. */
export async function launchCustomerStep(
  customer: CustomerChanges | null,
  seed?: (context: WriteContext) => Promise<unknown>,
) {
  const device = await launchShop(async (context) => {
    await seed?.(context);
    const customerId = customer && (await seedCustomer(context, customer));
    await seedAppraisal(context, { customerId, isQuoted: true });
  });
  await openCustomerStep();
  return device;
}
