import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import type { PrintableDocument } from '../rules/renderDocument';
import { useSharePdf } from './useSharePdf';

type OutputMethod = 'share' | 'print';

interface DocumentOutput {
  share: () => Promise<void>;
  print: () => Promise<void>;
  runningMethod: OutputMethod | null;
  /** The last attempt's failure, as user text. */
  failure: { title: string; message: string; retry: () => Promise<void> } | null;
}

/** Shares `document` as a PDF in the cache directory, or prints it. One attempt runs at a time. */
export function useDocumentOutput({ fileName, ...job }: PrintableDocument): DocumentOutput {
  const { t } = useTranslation();
  const { printer } = useServices();
  const sharePdf = useSharePdf();
  const [lastMethod, setLastMethod] = useState<OutputMethod>('share');
  const { run, isRunning, errorMessage } = useAction(async (method: OutputMethod) => {
    setLastMethod(method);
    await (method === 'print' ? printer.print(job) : sharePdf({ ...job, fileName }));
  }, 'inline');

  return {
    share: () => run('share'),
    print: () => run('print'),
    runningMethod: isRunning ? lastMethod : null,
    failure: errorMessage
      ? { title: t(`documents.${lastMethod}Failed`), message: errorMessage, retry: () => run(lastMethod) }
      : null,
  };
}
