import { act, screen, within } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';

import { darkColors, lightColors } from './src/styles';
import { listIgnoredClassNames } from './test/support/nativeStyles';
import {
  closeApp,
  getNavigationState,
  launchApp,
  loadRootComponent,
  mockServer,
  openLink,
  pressControls,
  typeText,
} from './test/support/productionApp';

const NEW_POSTER = ['New project', 'Create'];
const NEW_BOOK = ['New project', 'Flip book', 'Create'];
const ADD_PHOTO = ['Image', 'Photo library'];

const SCREEN_OPENERS = {
  Home: () => pressControls(...NEW_POSTER, 'Back'),
  NewProject: () => pressControls('New project'),
  TemplateGallery: () => pressControls('New project', /^See all/),
  Template: () => pressControls(/ template$/),
  PhotoBook: () => pressControls('Book from photos', 'Choose photos'),
  Editor: () => pressControls(...NEW_POSTER),
  ImageEditor: () => pressControls(...NEW_POSTER, ...ADD_PHOTO, 'Edit'),
  BookOverview: () => pressControls(...NEW_BOOK),
  Preview: () => pressControls(...NEW_BOOK, 'Preview', 'Next page'),
  Share: () => pressControls(...NEW_BOOK, 'Share'),
  SignIn: () => pressControls('Settings', 'Connect'),
  Settings: () => pressControls('Settings'),
  Licenses: () => pressControls('Settings', 'Third-party licenses'),
  ProjectNotFound: () => openLink('snipfold://open?project=missing'),
};

// NativeWind reports a remount with `console.log`.
const consoleSpies = ['log', 'warn', 'error'].map((method) => jest.spyOn(console, method));
const RootComponent = loadRootComponent();

const expectNoIgnoredClassNames = () => expect(listIgnoredClassNames()).toEqual([]);

beforeEach(() => launchApp(RootComponent));

afterEach(async () => {
  await closeApp();
  const consoleMessages = consoleSpies.flatMap((spy) => spy.mock.calls.splice(0));
  expect(consoleMessages).toEqual([]);
});

test('every route has an entry in SCREEN_OPENERS', () => {
  expect(new Set(getNavigationState().routeNames)).toEqual(new Set(Object.keys(SCREEN_OPENERS)));
});

test.each(Object.keys(SCREEN_OPENERS))('%s opens with no warning', async (routeName) => {
  await SCREEN_OPENERS[routeName]();

  expect(getNavigationState().routes.at(-1).name).toBe(routeName);
  expectNoIgnoredClassNames();
});

describe('the Editor', () => {
  const listButtonLabels = (barLabel) =>
    within(screen.getByLabelText(barLabel))
      .getAllByRole('button')
      .map((button) => button.props.accessibilityLabel);

  async function visitSheet(commandLabel) {
    await pressControls(commandLabel);
    await pressControls(...screen.queryAllByRole('tab').map((tab) => tab.props.accessibilityLabel));
    expectNoIgnoredClassNames();
    await pressControls(/^(Done|Close)$/);
  }

  test('opens every tool with no warning', async () => {
    await pressControls(...NEW_BOOK, 'Edit cover', ...ADD_PHOTO);

    for (const label of listButtonLabels('Tools')) await visitSheet(label);
  });

  test('opens the sheets of a selected photo with no warning', async () => {
    await pressControls(...NEW_BOOK, 'Edit cover', ...ADD_PHOTO);

    for (const label of ['Frame', 'Opacity', 'Position', 'Link', 'Layers', 'Export']) {
      await visitSheet(label);
    }
  });

  test('opens every tool of the Image editor with no warning', async () => {
    await SCREEN_OPENERS.ImageEditor();

    for (const label of listButtonLabels('Photo tools')) {
      await pressControls(label);
      expectNoIgnoredClassNames();
    }
  });
});

describe('with a shared book', () => {
  const SHARE = {
    fileId: 'f_1',
    webLink: 'https://snipfold.test/v/token',
    title: 'Class book',
    pageCount: 2,
    sizeBytes: 1000,
    updatedAt: '2027-01-01T00:00:00Z',
    hasPasscode: false,
    accessKey: null,
    presenterKey: 'key',
  };

  beforeEach(async () => {
    mockServer({ 'GET /health': { data: { service: 'snipfold' } } });
    await pressControls('Settings', 'Server');
    await typeText('Server address', 'snipfold.test');
    await pressControls('Save', 'Back', ...NEW_BOOK, 'Share', 'Create link');

    const { projectId } = getNavigationState().routes.find(({ name }) => name === 'Share').params;
    mockServer({
      'POST /auth/request': { status: 204 },
      'POST /auth/verify': { data: { token: 'token' } },
      [`PUT /shares/${projectId}`]: { data: SHARE },
      'GET /shares': {
        data: { shares: [{ ...SHARE, projectId }], usedBytes: 1000, quotaBytes: 1e9 },
      },
    });
    await typeText('Email', 'anna@example.com');
    await pressControls('Send code');
    await typeText('6-digit code', '123456');
  });

  test.each([
    ['the link', [], 'Reset link'],
    ['the QR card', ['QR card'], 'Save'],
    ['the confirmation of Stop sharing', ['Stop sharing'], 'Cancel'],
    ['presenting', ['Present'], 'Stop presenting'],
    ['the list of shares', ['Back', 'Back', 'Settings'], 'Stop sharing Class book'],
  ])('%s shows with no warning', async (description, controlLabels, expectedLabel) => {
    await pressControls(...controlLabels);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expectNoIgnoredClassNames();
  });
});

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('color classes follow the %s theme', (themeName, colors) => {
  act(() => colorScheme.set(themeName));

  expect(screen.getByText('Snipfold')).toHaveStyle({ color: colors.primary.toLowerCase() });
});
