import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { expoFiles } from '../../src/services/expo/files';
import { expoPrinter } from '../../src/services/expo/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const html = '<html><head></head><body>¥7,500</body></html>';
const PAGE_SIZES = [
  { orientation: 'portrait', width: 595, height: 842 },
  { orientation: 'landscape', width: 842, height: 595 },
] as const;

beforeEach(async () => {
  await expoFiles.write('cache/Print/output.pdf', Uint8Array.of(7));
  const uri = await expoFiles.getUri('cache/Print/output.pdf');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
});
afterEach(() => jest.restoreAllMocks());

test.each(PAGE_SIZES)('iOS gets A4 $orientation with native margins', async ({ orientation, ...size }) => {
  await expoPrinter.writePdf({ html, orientation }, 'cache/documents/quote.pdf');
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...size, html, margins });
});

test.each(PAGE_SIZES)('Android gets A4 $orientation with CSS margins', async ({ orientation, ...size }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await expoPrinter.print({ html, orientation });
  expect(printAsync).toHaveBeenLastCalledWith({
    ...size,
    orientation,
    textZoom: 100,
    html: expect.stringContaining(`@page { size: A4 ${orientation}; margin: 36pt; }`),
  });
});

test('the rendered PDF is moved over an existing file', async () => {
  await expoFiles.write('cache/documents/quote.pdf', Uint8Array.of(1));
  await expoPrinter.writePdf({ html, orientation: 'portrait' }, 'cache/documents/quote.pdf');
  expect([...(await expoFiles.read('cache/documents/quote.pdf'))]).toEqual([7]);
  expect(await expoFiles.exists('cache/Print/output.pdf')).toBe(false);
});

test('cancelling the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(expoPrinter.print({ html, orientation: 'portrait' })).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValueOnce(error);
  await expect(expoPrinter.print({ html, orientation: 'portrait' })).rejects.toBe(error);
});
