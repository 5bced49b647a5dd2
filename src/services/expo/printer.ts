import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_HEIGHT_POINTS, PAGE_MARGIN_POINTS, PAGE_WIDTH_POINTS } from '../../constants/paper';
import type { Printer, PrintJob } from '../types';
import { prepareFile, removeUri } from './files';
import { hasNativeErrorCode } from './nativeError';

/** Only iOS reports a cancelled dialog. Android resolves as soon as the dialog opens. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

function buildPrintOptions({ html, orientation }: PrintJob): FilePrintOptions {
  // Android's renderer ignores `orientation`, so landscape is expressed by the page size.
  const pageSize =
    orientation === 'portrait'
      ? { width: PAGE_WIDTH_POINTS, height: PAGE_HEIGHT_POINTS }
      : { width: PAGE_HEIGHT_POINTS, height: PAGE_WIDTH_POINTS };
  const margin = PAGE_MARGIN_POINTS;
  if (Platform.OS === 'ios') {
    return { ...pageSize, html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  // Android takes margins from CSS only, and applies the system font scale unless `textZoom` is set.
  const pageStyle = `<style>@page { size: A4 ${orientation}; margin: ${margin}pt; }</style>`;
  return { ...pageSize, html: html.replace('</head>', `${pageStyle}</head>`), textZoom: 100 };
}

export const expoPrinter: Printer = {
  async writePdf(job, path) {
    const { uri } = await printToFileAsync(buildPrintOptions(job));
    try {
      await new File(uri).move(prepareFile(path), { overwrite: true });
    } finally {
      removeUri(uri);
    }
  },
  async print(job) {
    try {
      await printAsync({ ...buildPrintOptions(job), orientation: job.orientation });
    } catch (error) {
      if (!hasNativeErrorCode(error, CANCELLED_ERROR_CODE)) throw error;
    }
  },
};
