import AsyncStorage from '@react-native-async-storage/async-storage';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';
import type { Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { storeBilling } from './billing';
import { CodeScanner } from './CodeScanner';
import { expoCrypto } from './crypto';
import { expoDocumentPicker } from './documentPicker';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { HtmlViewer } from './HtmlViewer';
import { IosDatePicker } from './IosDatePicker';
import { expoPhotoPicker } from './photoPicker';
import { expoPrinter } from './printer';
import { expoScreenLock } from './screenLock';
import { expoSecureStorage } from './secureStorage';
import { expoSharing } from './sharing';
import { svgSignatureRenderer } from './signatureRenderer';
import { createSocket } from './socket';
import { expoSqlite } from './sqlite';
import { expoSystem } from './system';

/** Call before the first render. The splash screen then stays until `system.hideSplashScreen`. */
export function createExpoServices(): Services {
  void preventAutoHideAsync();
  // Android ignores `userInterfaceStyle` in app.json without expo-system-ui, and would show dark dialogs.
  Appearance.setColorScheme('light');
  return {
    sqlite: expoSqlite,
    socket: createSocket(),
    clock: { now: () => new Date() },
    crypto: expoCrypto,
    settingsStorage: AsyncStorage,
    secureStorage: expoSecureStorage,
    files: expoFiles,
    printer: expoPrinter,
    sharing: expoSharing,
    documentPicker: expoDocumentPicker,
    photoPicker: expoPhotoPicker,
    signatureRenderer: svgSignatureRenderer,
    screenLock: expoScreenLock,
    haptics: expoHaptics,
    billing: storeBilling,
    system: expoSystem,
    views: { CodeScanner, DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker, HtmlViewer },
  };
}
