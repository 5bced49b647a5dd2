import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { System } from '../types';

export const expoSystem: System = {
  deviceName: Constants.deviceName ?? '',
  appVersion: Constants.expoConfig?.version ?? '',
  getPreferredLocales: () => getLocales().map(({ languageTag }) => languageTag),
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => hide(),
};
