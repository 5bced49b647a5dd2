import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedAppraisal, seedCustomer, type AppraisalOptions } from '../../dev/sampleData/builders';
import { getAppraisal } from '../../src/features/appraisals/repository/appraisalRepository';
import { addLine } from '../../src/features/appraisals/repository/lineRepository';
import { createBlankLine } from '../../src/features/appraisals/rules/appraisalDraft';
import { launchShop, press, selectOption } from '../support/app';

const EXPIRED_QUOTE_TIME = new Date('2027-01-01T05:00:00Z');

async function openQuote({ createdAt, ...options }: AppraisalOptions & { createdAt?: Date } = {}) {
  let appraisalId = '';
  const device = await launchShop(async (context) => {
    const customerId = await seedCustomer(context, { name: "O'Neil" });
    const seedContext = { ...context, now: createdAt ?? context.now };
    appraisalId = await seedAppraisal(seedContext, { customerId, isQuoted: true, ...options });
  });
  fireEvent.press(await screen.findByText("O'Neil"));
  await screen.findByTestId('html-viewer');
  return { ...device, readAppraisal: () => getAppraisal(device.database.reader, appraisalId) };
}

const getPreviewHtml = (): string => screen.getByTestId('html-viewer').props.html;

test('three items at ¥2,500 total ¥7,500 in the shared PDF, named after the appraisal', async () => {
  const { sharedFiles, readAppraisal } = await openQuote();
  await press('Share');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0]).toMatchObject({
    path: `cache/documents/${(await readAppraisal()).number}-quote.pdf`,
    mimeType: 'application/pdf',
  });
  expect(sharedFiles[0]!.bytes.toString()).toContain('<p class="amount">¥7,500</p>');
});

test('the printer receives the previewed document', async () => {
  const { printJobs } = await openQuote();
  await press('Print');

  await waitFor(() => expect(printJobs).toEqual([{ html: getPreviewHtml(), orientation: 'portrait' }]));
});

test('the quote omits the staff note and withdrawn lines', async () => {
  await openQuote({ note: 'Staff only', lines: [{}, { name: 'Withdrawn ring', withdrawn: true }] });

  expect(getPreviewHtml()).not.toMatch(/Staff only|Withdrawn ring|15,000/);
});

test('a quote with an unnamed line cannot be shared or accepted', async () => {
  await launchShop(async (context) => {
    const appraisalId = await seedAppraisal(context, { isQuoted: true });
    await addLine(context, appraisalId, createBlankLine('unnamed').values);
  });
  await press(/A-2027/);

  expect(await screen.findByText('Enter a name for every item')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Proceed to customer' })).toBeDisabled();
});

test('features and the seller name are escaped once', async () => {
  await openQuote({ lines: [{ features: '<Ref 16233> 箱&保証書' }] });

  expect(getPreviewHtml()).toContain('&lt;Ref 16233&gt; 箱&amp;保証書');
  expect(getPreviewHtml()).toContain('O&#39;Neil 様');
});

test('the document language is stored and leaves the interface language unchanged', async () => {
  const { readAppraisal } = await openQuote();
  await selectOption('PDF language', 'Tiếng Việt');

  await waitFor(() => expect(getPreviewHtml()).toContain('7.500 yên'));
  expect((await readAppraisal()).docLang).toBe('vi');
  expect(screen.getByText('Proceed to customer')).toBeOnTheScreen();
});

test('a new validity date is stored and printed', async () => {
  const { readAppraisal } = await openQuote();
  await press('Valid until');
  fireEvent(await screen.findByTestId('date-picker'), 'select', '2027-01-31');

  await waitFor(() => expect(getPreviewHtml()).toContain('2027年1月31日'));
  expect((await readAppraisal()).quoteValidUntil).toBe('2027-01-31');
});

test('proceeding with an expired quote asks first', async () => {
  await openQuote({ createdAt: EXPIRED_QUOTE_TIME });
  await press('Proceed to customer');

  expect(await screen.findByText(/It was valid until Jan 8, 2027/)).toBeOnTheScreen();
  await press('Proceed at these prices');
  expect(await screen.findByText('Identity check')).toBeOnTheScreen();
});

test('Declined sets the status and returns to the list', async () => {
  const { readAppraisal } = await openQuote();
  await press('Declined');
  await press('Mark as declined');

  expect(await screen.findByRole('tab', { name: 'Appraisals' })).toBeSelected();
  expect((await readAppraisal()).status).toBe('declined');
});

test('Edit items opens the editor when the quote was opened from the list', async () => {
  await openQuote();
  await press('Edit items');

  expect(await screen.findByRole('button', { name: 'Issue quote' })).toBeOnTheScreen();
});

test.each([
  ['isPrinterFailing', /print service is unavailable/],
  ['isSharingFailing', /share sheet is unavailable/],
  ['isFileWriteFailing', /storage is full/],
] as const)('a share that fails with %s shows its cause and can be retried', async (fault, cause) => {
  const { faults, sharedFiles } = await openQuote();
  faults[fault] = true;
  await press('Share');
  expect(await screen.findByText(cause)).toBeOnTheScreen();

  faults[fault] = false;
  await press('Retry');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(screen.queryByText(cause)).toBeNull();
});

test('Retry after a failed print prints', async () => {
  const { faults, printJobs } = await openQuote();
  faults.isPrinterFailing = true;
  await press('Print');
  await screen.findByText('Couldn’t print');
  faults.isPrinterFailing = false;
  await press('Retry');

  await waitFor(() => expect(printJobs).toHaveLength(1));
});
