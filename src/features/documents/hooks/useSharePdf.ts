import { PDF_DIRECTORY } from '../../../constants/directories';
import { useServices } from '../../../providers/RuntimeContext';
import type { FilePath } from '../../../services/types';
import type { PrintableDocument } from '../rules/renderDocument';

/** Returns the function that writes a PDF to the cache directory and opens the share sheet. It rejects on failure. */
export function useSharePdf(): (document: PrintableDocument) => Promise<void> {
  const { printer, sharing } = useServices();
  return async ({ fileName, ...job }) => {
    const path: FilePath = `${PDF_DIRECTORY}/${fileName}`;
    await printer.writePdf(job, path);
    await sharing.shareFile(path, 'application/pdf');
  };
}
