import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { expoFiles } from '../../src/services/expo/files';
import { expoPhotoPicker } from '../../src/services/expo/photoPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker: Record<string, any> = ImagePicker;

async function mockLibrarySelection({ width = 4032, height = 3024, assetCount = 1 } = {}) {
  await expoFiles.write('cache/original.heic', Uint8Array.of(1));
  const uri = await expoFiles.getUri('cache/original.heic');
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: Array(assetCount).fill({ uri }),
  });
  const saveAsync = jest.fn(async () => {
    await expoFiles.write('cache/encoded.jpg', Uint8Array.of(2));
    return { uri: await expoFiles.getUri('cache/encoded.jpg') };
  });
  const resize = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync, release: jest.fn() } as any);
  return { resize, saveAsync };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
])('a %j photo is resized by its longer edge', async (size, expectedSize) => {
  const { resize } = await mockLibrarySelection(size);
  await expoPhotoPicker.pick('library', 4);
  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is re-encoded without being enlarged', async () => {
  const { resize, saveAsync } = await mockLibrarySelection({ width: 800, height: 600 });
  expect(await expoPhotoPicker.pick('library', 4)).toEqual({ status: 'picked', images: [Uint8Array.of(2)] });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(resize).not.toHaveBeenCalled();
});

test('no temporary file remains after picking', async () => {
  await mockLibrarySelection();
  await expoPhotoPicker.pick('library', 4);
  expect(await expoFiles.exists('cache/original.heic')).toBe(false);
  expect(await expoFiles.exists('cache/encoded.jpg')).toBe(false);
});

test('the original is removed when encoding fails', async () => {
  const { saveAsync } = await mockLibrarySelection();
  saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(expoPhotoPicker.pick('library', 4)).rejects.toThrow('ENOSPC');
  expect(await expoFiles.exists('cache/original.heic')).toBe(false);
});

test('a selection beyond maxCount is truncated', async () => {
  await mockLibrarySelection({ assetCount: 3 });
  expect(await expoPhotoPicker.pick('library', 2)).toHaveProperty('images.length', 2);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 2 }));
});

test('closing the picker is reported as cancelled', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoPhotoPicker.pick('library', 4)).toEqual({ status: 'cancelled' });
});

test('the camera is not launched without permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoPhotoPicker.pick('camera', 1)).toEqual({ status: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a refused storage permission on Android 9 is reported as denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await expoPhotoPicker.pick('camera', 1)).toEqual({ status: 'denied' });
});

test.each([
  [true, false],
  [false, true],
])('without a grant and with canAskAgain %s, isAccessDenied is %s', async (canAskAgain, expected) => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  expect(await expoPhotoPicker.isAccessDenied()).toBe(expected);
});
