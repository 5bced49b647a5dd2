import AsyncStorage from '@react-native-async-storage/async-storage';
import appConfig from '../../app.json';
import { PICKED_FILE_PATH } from '../../src/constants/directories';
import { expoCrypto } from '../../src/services/expo/crypto';
import { createSocket } from '../../src/services/expo/socket';
import { expoSqlite } from '../../src/services/expo/sqlite';
import type { Services } from '../../src/services/types';
import { createBrowserFiles } from './browserFiles';
import { chooseBrowserFiles, createBrowserPhotoPicker } from './browserPhotoPicker';
import { browserViews } from './browserViews';
import { createFakeBilling, type StoreAccount } from './fakeBilling';
import { addSqliteFaults, throwIfFailing, type Faults } from './faults';
import { toPrintableHtml } from './printableHtml';

/** Services for the browser preview. Its "PDF" is printable HTML, and sharing a file downloads it. */
export function createBrowserServices(faults: Faults, storeAccount: StoreAccount): Services {
  const files = createBrowserFiles(faults);
  return {
    sqlite: addSqliteFaults(expoSqlite, faults),
    socket: createSocket(),
    clock: { now: () => new Date() },
    crypto: expoCrypto,
    settingsStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    files,
    printer: {
      async writePdf(job, path) {
        throwIfFailing(faults.isPrinterFailing, 'The print service is unavailable');
        await files.write(path, new TextEncoder().encode(toPrintableHtml(job)));
      },
      async print(job) {
        throwIfFailing(faults.isPrinterFailing, 'The print service is unavailable');
        const frame = Object.assign(document.createElement('iframe'), {
          hidden: true,
          srcdoc: toPrintableHtml(job),
        });
        frame.onload = () => frame.contentWindow?.print();
        document.body.append(frame);
      },
    },
    sharing: {
      async shareFile(path) {
        throwIfFailing(faults.isSharingFailing, 'The share sheet is unavailable');
        const download = path.slice(path.lastIndexOf('/') + 1).replace(/\.pdf$/, '.pdf.html');
        Object.assign(document.createElement('a'), { href: await files.getUri(path), download }).click();
      },
    },
    documentPicker: {
      async pickFile() {
        const [file] = await chooseBrowserFiles('');
        if (!file) return null;
        await files.write(PICKED_FILE_PATH, new Uint8Array(await file.arrayBuffer()));
        return PICKED_FILE_PATH;
      },
    },
    photoPicker: createBrowserPhotoPicker(faults),
    signatureRenderer: { renderPng: (svg) => new Promise((resolve) => svg.toDataURL(resolve)) },
    screenLock: {
      isEnabled: async () => !faults.isScreenLockDisabled,
      authenticate: async (promptMessage) => window.confirm(promptMessage),
    },
    haptics: { notify: () => undefined },
    billing: createFakeBilling(faults, storeAccount),
    system: {
      deviceName: 'Browser preview',
      appVersion: appConfig.expo.version,
      getPreferredLocales: () => [...navigator.languages],
      openSettings: async () => window.alert('A phone opens its Settings app here.'),
      hideSplashScreen: () => undefined,
    },
    views: browserViews,
  };
}
