import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { printAsync } from 'expo-print';
import { AppState } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createMemoryDevice } from '../../test/support/memoryDevice';
import { device } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// The app calls only a part of AsyncStorage.
const ADAPTER_NAMES = Object.keys(device).filter((name) => name !== 'keyValueStore');

test.each(ADAPTER_NAMES)('the stand-in for %s has every member of the adapter', (name) => {
  const standInMembers = Object.keys(createMemoryDevice()[name]);

  expect(standInMembers).toEqual(expect.arrayContaining(Object.keys(device[name])));
});

describe('photoPicker', () => {
  test('pickPhotos resolves to any number of URIs in the order picked', async () => {
    const assets = [{ uri: 'file:///b.heic' }, { uri: 'file:///a.png' }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    const result = await device.photoPicker.pickPhotos({ allowsMultiple: true });

    expect(result).toEqual({ status: 'picked', uris: ['file:///b.heic', 'file:///a.png'] });
    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
      { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: 0 },
    ]);
  });

  test('pickPhotos reports a cancellation', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    const result = await device.photoPicker.pickPhotos({ allowsMultiple: false });

    expect(result).toEqual({ status: 'cancelled', uris: [] });
  });

  test('takePhoto reports a denied permission without launching the camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await device.photoPicker.takePhoto()).toEqual({ status: 'denied', uris: [] });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('imageManipulator', () => {
  const OUTPUT = { maxSide: 4000, format: 'jpeg', quality: 80 };

  /** Simulates a 6000×3000 source. Returns the native objects that have not been released. */
  function mockNativeObjects(saveImage) {
    const liveObjects = new Set();
    function createObject(members) {
      const object = { ...members, release: () => liveObjects.delete(object) };
      liveObjects.add(object);
      return object;
    }
    ImageManipulator.manipulate.mockImplementation(() => {
      const size = { width: 6000, height: 3000 };
      return createObject({
        resize: (newSize) => Object.assign(size, newSize),
        renderAsync: async () =>
          createObject({ ...size, saveAsync: (options) => saveImage(size, options) }),
      });
    });
    return liveObjects;
  }

  test('convertImage saves at the limited size, with the quality as a fraction', async () => {
    const saveImage = jest.fn(async (size) => ({ uri: 'file:///output.jpg', ...size }));
    mockNativeObjects(saveImage);

    const files = await device.imageManipulator.convertImage('file:///photo.heic', [OUTPUT]);

    expect(files).toEqual([{ uri: 'file:///output.jpg', width: 4000, height: 2000 }]);
    expect(saveImage.mock.lastCall[1]).toEqual({ format: 'jpeg', compress: 0.8 });
  });

  test('convertImage releases every native object after a failure', async () => {
    const liveObjects = mockNativeObjects(jest.fn().mockRejectedValue(new Error('Failed')));

    const conversion = device.imageManipulator.convertImage('file:///photo.heic', [OUTPUT]);

    await expect(conversion).rejects.toThrow('Failed');
    expect(liveObjects.size).toBe(0);
  });
});

test('requestAddPermission asks for add-only access', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await device.photoLibrary.requestAddPermission()).toBe(true);
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('saveImage creates an asset from the file', async () => {
  await device.photoLibrary.saveImage('file:///poster.png');

  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///poster.png');
});

test('pickFile resolves to the URI and name of the picked file', async () => {
  const file = { uri: 'content://documents/7', name: 'Été.lambook' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, size: 9 }] });

  expect(await device.documentPicker.pickFile()).toEqual(file);
});

test('pickFile resolves to null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await device.documentPicker.pickFile()).toBeNull();
});

test.each([
  ['ERR_PRINT_INCOMPLETE', 'fulfilled'],
  ['ERR_PRINTING_JOB_FAILED', 'rejected'],
])('printPdf with the error code %s is %s', async (code, expectedStatus) => {
  printAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

  const [{ status }] = await Promise.allSettled([device.printer.printPdf('file:///book.pdf')]);

  expect(status).toBe(expectedStatus);
});

test.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'captureView maps %s to a URI',
  async (file) => {
    captureRef.mockResolvedValue(file);

    expect(await device.viewCapture.captureView({})).toBe('file:///tmp/card.png');
  },
);

test.each([
  ['active', 0],
  ['inactive', 1],
  ['background', 1],
])('the app state %s calls the background listener %i times', (state, expectedCount) => {
  const listener = jest.fn();
  device.appState.subscribeToBackground(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
