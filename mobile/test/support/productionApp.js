// Runs mobile/index.js with the real adapters. Only native modules are replaced.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { randomUUID } from 'node:crypto';
import { AppRegistry, Linking } from 'react-native';

import { mockHttp } from './httpMock';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { registerNativeStyles } from './nativeStyles';
import { createPhotoBytes, readTestFont } from './rendering';

jest.mock('../../global.css', () => ({}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-secure-store');
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 200, height: 300 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 200, height: 300 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 300 }),
}));

const VIEW_LAYOUT = { x: 0, y: 0, width: 200, height: 300 };
const PHOTO_SIZE = { width: 100, height: 100 };
// Each frame redraws the canvas, so few frames keep the tests quick.
const FRAME_MS = 100;
const SETTLE_STEP_MS = 200;
const SETTLE_STEP_COUNT = 4;
const WEBSOCKET_CONNECTING = 0;

const measuredViews = new WeakSet();

function writeCacheFile(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return file.uri;
}

function mockPhotoModules() {
  const writePhoto = () => ({ uri: writeCacheFile(createPhotoBytes(PHOTO_SIZE)), ...PHOTO_SIZE });
  const image = { ...PHOTO_SIZE, saveAsync: async () => writePhoto(), release() {} };
  const context = { resize() {}, renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockImplementation(async () => ({ assets: [writePhoto()] }));
}

function mockSecureStore() {
  const store = createMemoryKeyValueStore();
  getItemAsync.mockImplementation(store.getItem);
  setItemAsync.mockImplementation(store.setItem);
  deleteItemAsync.mockImplementation(store.removeItem);
}

/** Jest gives every asset the same id, so each bundled font is the default one. */
async function mockFontAssets() {
  const localUri = writeCacheFile(await readTestFont('Montserrat'));
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function downloadAsset() {
    return Object.assign(this, { localUri, downloaded: true });
  });
}

function mockFrameClock() {
  jest.useFakeTimers();
  global.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_MS);
  global.cancelAnimationFrame = clearTimeout;
}

function sendLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT }, persist() {} });
  }
}

/** Lets layout, storage and transitions finish. */
async function waitForIdle() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(async () => {
      sendLayoutEvents();
      await jest.advanceTimersByTimeAsync(SETTLE_STEP_MS);
    });
  }
}

/** Evaluates the entry point with no server set, and returns the component that it registers. */
export function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  delete process.env.EXPO_PUBLIC_API_URL;
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

/** Starts a fresh install. */
export async function launchApp(RootComponent) {
  for (const entry of Paths.document.list()) entry.delete();
  await AsyncStorage.clear();
  await mockFontAssets();
  mockPhotoModules();
  mockSecureStore();
  mockFrameClock();
  registerNativeStyles();
  Linking.addEventListener.mockClear();
  render(<RootComponent />);
  await waitForIdle();
}

/** Unmounts the app, and lets the work that it left behind finish. */
export async function closeApp() {
  cleanup();
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS * SETTLE_STEP_COUNT));
}

/** Presses each control in turn. Of several with one label, the topmost is pressed. */
export async function pressControls(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label).at(-1));
    await waitForIdle();
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

export async function openLink(url) {
  for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  await waitForIdle();
}

const findComponent = (name) => screen.UNSAFE_root.find(({ type }) => type.name === name);

export function getNavigationState() {
  return findComponent('HomeScreen').props.navigation.getState();
}

/** See `mockHttp` for `handlers`. A WebSocket never opens. */
export function mockServer(handlers) {
  mockHttp(findComponent('AppProviders').props.services.apiClient, handlers);
  global.WebSocket = jest.fn(() => ({ readyState: WEBSOCKET_CONNECTING, close() {} }));
}
