import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { seedCustomer, seedPurchase, seedShop, type PurchaseOptions } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { updateCustomer } from '../../src/features/customers/repository/customerRepository';
import { TransactionDetailScreen } from '../../src/features/transactions/screens/TransactionDetailScreen';
import type { StackRoutes } from '../../src/navigation/types';
import { AppProviders } from '../../src/providers/AppProviders';
import { startRuntime, stopRuntime, type Runtime } from '../../src/providers/runtime';
import { createTestDevice, SAMPLE_SIGNATURE_PNG } from '../support/testDevice';

const Stack = createNativeStackNavigator<StackRoutes>();
let runtime: Runtime;
afterEach(() => stopRuntime(runtime));

/** Opens the transaction whose id `seed` returns. */
async function openTransaction(seed: (context: WriteContext) => Promise<string>) {
  const device = await createTestDevice();
  const transactionId = await device.database.write(async (context) => {
    await seedShop(context);
    return seed(context);
  });
  runtime = await startRuntime(device.services);
  render(
    <AppProviders runtime={runtime}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="TransactionDetail"
            component={TransactionDetailScreen}
            initialParams={{ transactionId }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
}

async function openPurchase(options: PurchaseOptions) {
  await openTransaction((context) => seedPurchase(context, options));
  await screen.findByTestId('transaction-total');
}

test('a past purchase shows its status, lines, verification and payment', async () => {
  await openPurchase({ lines: [{ serialNumber: '7K0412' }] });

  for (const text of [
    'Completed',
    'シルクスカーフ',
    'Serial no. 7K0412',
    '3 × ¥2,500 · Good',
    '•••• 0412',
    'Cash',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Purchase completed')).toBeNull();
});

test('a line shows its photos', async () => {
  await openPurchase({ lines: [{ photoUris: ['a'.repeat(64)] }] });

  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('a signed purchase shows the signature and no skip reason', async () => {
  await openPurchase({ signaturePng: SAMPLE_SIGNATURE_PNG });

  expect(screen.getByLabelText('Signature')).toBeOnTheScreen();
  expect(screen.queryByText(/Skipped/)).toBeNull();
});

test('a My Number card shows no document number', async () => {
  await openPurchase({ verification: { docType: 'my_number' } });

  expect(screen.getByText('My Number card')).toBeOnTheScreen();
  expect(screen.queryByText(/••••/)).toBeNull();
});

test('a voided purchase shows its reason', async () => {
  await openPurchase({ voidReason: 'Wrong amount' });

  expect(screen.getByText('Voided')).toBeOnTheScreen();
  expect(screen.getByText('Reason: Wrong amount')).toBeOnTheScreen();
});

test('the seller’s address is the one at completion', async () => {
  await openTransaction(async (context) => {
    const customerId = await seedCustomer(context, { address: 'Original address' });
    const transactionId = await seedPurchase(context, { customerId });
    await updateCustomer(context, customerId, { address: 'Changed address' });
    return transactionId;
  });

  expect(await screen.findByText('Original address')).toBeOnTheScreen();
});

test('an unknown transaction shows the cause and Retry', async () => {
  await openTransaction(async (context) => context.generateId());

  expect(await screen.findByText('This record is not on this device.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
