import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useRuntime, useServices } from '../../../providers/RuntimeContext';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { useShareCsv } from '../../exports/hooks/useShareCsv';
import { prepareLedgerCsv, prepareLedgerDocument } from '../repository/ledgerPrintRepository';
import type { LedgerFile } from '../rules/ledgerFile';

export type OutputMethod = 'print' | 'pdf' | 'csv';

export interface OutputAttempt {
  method: OutputMethod;
  status: 'running' | 'done' | 'failed';
}

export interface LedgerOutput {
  /** Undefined when there are no files. */
  selectedFile: LedgerFile | undefined;
  selectFile: (file: LedgerFile) => void;
  getLastAttempt: (file: LedgerFile) => OutputAttempt | undefined;
  outputFile: (file: LedgerFile, method: OutputMethod) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
}

/**
 * Prints or shares one file at a time, then selects the next. The next does not start by itself: a cancelled system
 * sheet cannot be detected, so a loop could not be stopped.
 */
export function useLedgerOutput(files: readonly LedgerFile[]): LedgerOutput {
  const { database } = useRuntime();
  const { printer } = useServices();
  const sharePdf = useSharePdf();
  const shareCsv = useShareCsv();
  const [selectedBaseName, setSelectedBaseName] = useState<string | null>(null);
  const [attempts, setAttempts] = useState<Record<string, OutputAttempt>>({});

  async function deliverFile(file: LedgerFile, method: OutputMethod): Promise<void> {
    if (method === 'csv') return shareCsv(async (db) => prepareLedgerCsv(db, file));
    const document = await prepareLedgerDocument(database.reader, file);
    return method === 'pdf' ? sharePdf(document) : printer.print(document);
  }

  const { run, isRunning, errorMessage } = useAction(async (file: LedgerFile, method: OutputMethod) => {
    const setStatus = (status: OutputAttempt['status']): void =>
      setAttempts((current) => ({ ...current, [file.baseName]: { method, status } }));
    setStatus('running');
    try {
      await deliverFile(file, method);
    } catch (error) {
      setStatus('failed');
      throw error;
    }
    setStatus('done');
    setSelectedBaseName((files.find(({ month }) => month > file.month) ?? file).baseName);
  }, 'inline');

  return {
    selectedFile: files.find(({ baseName }) => baseName === selectedBaseName) ?? files[0],
    selectFile: ({ baseName }) => setSelectedBaseName(baseName),
    getLastAttempt: ({ baseName }) => attempts[baseName],
    outputFile: run,
    isRunning,
    errorMessage,
  };
}
