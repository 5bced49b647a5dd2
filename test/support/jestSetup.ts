import { configure } from '@testing-library/react-native';
import { View } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ loadAsync: async () => undefined, isLoaded: () => true }));

// The test renderer has no layout. FlashList renders no rows, and the dropdown no options, without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
View.prototype.measureInWindow = (callback) => callback(0, 0, 390, 48);

// Screens update when real SQLite answers, at times that no act() call can enclose. Tests await what they expect.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
