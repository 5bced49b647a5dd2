import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createElement } from 'react';
import { createFakeBilling, type StoreAccount } from '../../dev/standIns/fakeBilling';
import { addSqliteFaults, throwIfFailing, type Faults } from '../../dev/standIns/faults';
import { toPrintableHtml } from '../../dev/standIns/printableHtml';
import { openDatabase } from '../../src/db/openDatabase';
import { prepareInstallation } from '../../src/providers/runtime';
import type { FilePath, KeyValueStorage, PrintJob, Services } from '../../src/services/types';
import { nodeCrypto } from './nodeCrypto';
import { createNodeFiles } from './nodeFiles';
import { nodeSocket } from './nodeSocket';
import { createNodeSqlite } from './nodeSqlite';

/** 14:30 on Sunday 10 January 2027 in Japan. */
export const DEFAULT_NOW = '2027-01-10T05:30:00.000Z';
/** A 1×1 PNG. */
export const SAMPLE_SIGNATURE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const cleanupTasks: (() => Promise<void>)[] = [];
afterAll(async () => {
  for (const cleanUp of cleanupTasks.splice(0)) await cleanUp();
});

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/**
 * One phone: real SQLite and files in a temporary directory, a settable clock, and fault switches.
 * `database` is a second connection for seeding before a launch and for assertions.
 */
export async function createTestDevice({
  now = DEFAULT_NOW,
  locale = 'en-US',
  storeAccount = {} as StoreAccount,
} = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'mekiki-'));
  const databasePath = path.join(directory, 'mekiki.db');
  const faults: Faults = {};
  const state = { now, fileDirectory: path.join(directory, 'files') };
  const files = createNodeFiles(() => state.fileDirectory, faults);
  const sharedFiles: { path: FilePath; mimeType: string; bytes: Buffer }[] = [];
  const printJobs: PrintJob[] = [];

  const services: Services = {
    sqlite: addSqliteFaults(createNodeSqlite(databasePath), faults),
    socket: nodeSocket,
    clock: { now: () => new Date(state.now) },
    crypto: nodeCrypto,
    settingsStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    files,
    printer: {
      async writePdf(job, filePath) {
        throwIfFailing(faults.isPrinterFailing, 'The print service is unavailable');
        await files.write(filePath, Buffer.from(toPrintableHtml(job)));
      },
      async print(job) {
        throwIfFailing(faults.isPrinterFailing, 'The print service is unavailable');
        printJobs.push(job);
      },
    },
    sharing: {
      async shareFile(filePath, mimeType) {
        throwIfFailing(faults.isSharingFailing, 'The share sheet is unavailable');
        sharedFiles.push({ path: filePath, mimeType, bytes: Buffer.from(await files.read(filePath)) });
      },
    },
    documentPicker: { pickFile: jest.fn(async () => null) },
    photoPicker: {
      pick: jest.fn(async () =>
        faults.isPhotoAccessDenied
          ? { status: 'denied' }
          : { status: 'picked', images: [nodeCrypto.getRandomBytes(64)] },
      ),
      isAccessDenied: async () => Boolean(faults.isPhotoAccessDenied),
    },
    signatureRenderer: { renderPng: async () => SAMPLE_SIGNATURE_PNG },
    screenLock: {
      isEnabled: async () => !faults.isScreenLockDisabled,
      authenticate: jest.fn(async () => true),
    },
    haptics: { notify: jest.fn() },
    billing: createFakeBilling(faults, storeAccount),
    system: {
      deviceName: 'Test phone',
      appVersion: '1.0.0',
      getPreferredLocales: () => [locale],
      openSettings: jest.fn(async () => undefined),
      hideSplashScreen: () => undefined,
    },
    // Tests read these views' props and fire their events by test id.
    views: {
      CodeScanner: (props) => createElement('CodeScanner', { ...props, testID: 'code-scanner' }),
      DatePicker: (props) => createElement('DatePicker', { ...props, testID: 'date-picker' }),
      HtmlViewer: (props) => createElement('HtmlViewer', { ...props, testID: 'html-viewer' }),
    },
  };

  const database = await openDatabase(services);
  await prepareInstallation(database, services);
  cleanupTasks.push(async () => {
    await database.close();
    rmSync(directory, { recursive: true, force: true });
  });
  return { services, database, databasePath, faults, state, storeAccount, sharedFiles, printJobs };
}
