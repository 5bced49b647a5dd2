import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, waitFor } from '@testing-library/react-native';
import {
  SAMPLE_CUSTOMER,
  SAMPLE_SHOP,
  seedCustomer,
  seedPurchase,
  seedShop,
  type PurchaseOptions,
} from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { updateCustomer } from '../../src/features/customers/repository/customerRepository';
import { DocumentScreen } from '../../src/features/documents/screens/DocumentScreen';
import { updateShop } from '../../src/features/settings/repository/shopRepository';
import type { StackRoutes } from '../../src/navigation/types';
import { AppProviders } from '../../src/providers/AppProviders';
import { startRuntime, stopRuntime, type Runtime } from '../../src/providers/runtime';
import { press } from '../support/app';
import { createTestDevice, SAMPLE_SIGNATURE_PNG } from '../support/testDevice';

type Kind = StackRoutes['Document']['kind'];
const INVOICE_NUMBER = 'T7010705000725';
const Stack = createNativeStackNavigator<StackRoutes>();
let runtime: Runtime;
afterEach(() => stopRuntime(runtime));

/** Opens a document of the transaction whose id `seed` returns. */
async function openDocument(kind: Kind, seed: (context: WriteContext) => Promise<string> = seedPurchase) {
  const device = await createTestDevice();
  const transactionId = await device.database.write(async (context) => {
    await seedShop(context, { docLang: 'en' });
    return seed(context);
  });
  runtime = await startRuntime(device.services);
  render(
    <AppProviders runtime={runtime}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Document" component={DocumentScreen} initialParams={{ transactionId, kind }} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return device;
}

const readPreviewHtml = async (): Promise<string> => (await screen.findByTestId('html-viewer')).props.html;

async function readDocumentText(kind: Kind, options: PurchaseOptions = {}) {
  await openDocument(kind, (context) => seedPurchase(context, options));
  return (await readPreviewHtml()).replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test('the statement shows the payment, the totals per tax category and the dealer exception', async () => {
  const text = await readDocumentText('statement', {
    lines: [{}, { quantity: 1, unitPrice: 5000, taxExempt: true }],
  });

  expect(text).toContain('Payment method Cash Payment date Jan 10, 2027');
  expect(text).toContain('Taxable at 10% ¥7,500 ¥681 Non-taxable ¥5,000');
  expect(text).toContain('古物商特例');
});

test('the statement rounds the tax down once per document, not per line', async () => {
  const line = { quantity: 1, unitPrice: 5000 };
  const text = await readDocumentText('statement', { lines: [line, line] });

  expect(text).toContain('Taxable at 10% ¥10,000 ¥909');
});

test('a registered seller’s statement has their number and confirmation instead of the exception', async () => {
  const text = await readDocumentText('statement', { customer: { invoiceNumber: INVOICE_NUMBER } });

  expect(text).toContain(INVOICE_NUMBER);
  expect(text).toContain('Seller’s confirmation');
  expect(text).toContain('within 14 days');
  expect(text).not.toContain('古物商特例');
});

test('the consent form shows the ID method, the invoice declaration, the clauses and the skip reason', async () => {
  const text = await readDocumentText('consent');

  expect(text).toContain('In person / Driver’s license Registered invoice issuer No');
  expect(text).toContain('neither stolen nor counterfeit');
  expect(text).toContain('Signature skipped Verbal consent');
});

test('the consent form shows the signature with its time', async () => {
  await openDocument('consent', (context) => seedPurchase(context, { signaturePng: SAMPLE_SIGNATURE_PNG }));

  const html = await readPreviewHtml();
  expect(html).toContain(`data:image/png;base64,${SAMPLE_SIGNATURE_PNG}`);
  expect(html).toContain('Jan 10, 2027 14:30');
});

test.each(['statement', 'consent'] as const)(
  'an old %s keeps its values after the customer and the shop change',
  async (kind) => {
    const device = await openDocument(kind, async (context) => {
      await updateShop(context, { additionalTerms: { en: 'Original terms' } });
      const customerId = await seedCustomer(context);
      const transactionId = await seedPurchase(context, { customerId });
      await updateCustomer(context, customerId, { address: 'Changed address' });
      await updateShop(context, {
        name: 'Changed shop',
        docLang: 'vi',
        additionalTerms: { en: 'Changed terms' },
      });
      return transactionId;
    });
    await press('Share');
    await waitFor(() => expect(device.sharedFiles).toHaveLength(1));

    const content = device.sharedFiles[0]!.bytes.toString();
    expect(content).toContain(SAMPLE_CUSTOMER.address);
    expect(content).toContain(SAMPLE_SHOP.name);
    expect(content).toContain(kind === 'consent' ? 'Original terms' : 'Purchase Statement');
    expect(content).not.toContain('Changed');
  },
);

test('the share sheet opens again after it was cancelled', async () => {
  const device = await openDocument('statement');
  await press('Share');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  await press('Share');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(2));
  expect(device.sharedFiles[1]!.path).toMatch(/\/T-20270110-001-\w{3}-statement\.pdf$/);
});

test.each([
  ['Share', 'isSharingFailing', /The share sheet is unavailable/, 'sharedFiles'],
  ['Print', 'isPrinterFailing', /The print service is unavailable/, 'printJobs'],
] as const)('a failed %s shows its cause and can be retried', async (label, fault, cause, output) => {
  const device = await openDocument('consent');
  device.faults[fault] = true;
  await press(label);
  await screen.findByText(cause);
  device.faults[fault] = false;
  await press(/Retry|Try again/);

  await waitFor(() => expect(device[output]).toHaveLength(1));
});

test('a missing transaction shows a load error', async () => {
  await openDocument('statement', async () => 'missing-id');

  expect(await screen.findByRole('button', { name: /Retry|Try again/ })).toBeOnTheScreen();
});
