import { Skia } from '@shopify/react-native-skia';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { toByteArray } from 'base64-js';
import { Image } from 'expo-image';

import {
  createShapeLayer,
  createTestProject,
  createTextLayer,
} from '../../../test/support/builders';
import { createTestRenderer, readPixels, readTestFont } from '../../../test/support/rendering';
import { ServicesContext } from '../../context/ServicesContext';
import { createPage } from '../../document/factories';
import { loadFonts } from '../../rendering';
import LayerThumbnail from './LayerThumbnail';
import PageThumbnail from './PageThumbnail';

const project = createTestProject();

const createSolidPage = (color) => createPage({ background: { type: 'solid', color } });
const createPageElement = (page) => <PageThumbnail project={project} page={page} width={50} />;
const getUri = () => screen.UNSAFE_queryByType(Image)?.props.source.uri;
const getCenterColor = () => {
  const pixels = readPixels(toByteArray(getUri().split(',')[1]));
  return pixels.getColor(pixels.width / 2, pixels.height / 2);
};
const waitForColor = (color) => waitFor(() => expect(getCenterColor()).toBe(color));

function renderThumbnail(element, renderer = createTestRenderer()) {
  render(element, {
    wrapper: ({ children }) => <ServicesContext value={{ renderer }}>{children}</ServicesContext>,
  });
}

afterEach(() => jest.restoreAllMocks());

test('a layer thumbnail shows the layer', async () => {
  const layer = createShapeLayer({ fill: '#FF0000' });
  renderThumbnail(<LayerThumbnail project={project} layer={layer} size={40} />);
  await waitForColor('#FF0000');
});

test('an edited page keeps its thumbnail until the new one is ready', async () => {
  const page = createSolidPage('#000000');
  renderThumbnail(createPageElement(page));
  await waitForColor('#000000');

  screen.rerender(createPageElement({ ...page, background: null }));

  expect(getCenterColor()).toBe('#000000');
  await waitForColor('#FFFFFF');
});

test('a recycled cell does not show the previous page', async () => {
  renderThumbnail(createPageElement(createSolidPage('#000000')));
  await waitForColor('#000000');

  screen.rerender(createPageElement(createSolidPage('#FFFFFF')));

  expect(getUri()).toBeUndefined();
  await waitForColor('#FFFFFF');
});

test('a cached thumbnail shows on the first render', async () => {
  const renderer = createTestRenderer();
  const element = createPageElement(createSolidPage('#000000'));
  renderThumbnail(element, renderer);
  await waitForColor('#000000');
  screen.unmount();

  renderThumbnail(element, renderer);

  expect(getCenterColor()).toBe('#000000');
});

test('scrolling a cell past 200 pages renders only the last', async () => {
  const makeSurface = jest.spyOn(Skia.Surface, 'Make');
  renderThumbnail(createPageElement(undefined));

  for (let index = 0; index < 200; index += 1) {
    screen.rerender(createPageElement(createSolidPage('#000000')));
  }
  await waitForColor('#000000');

  expect(makeSurface).toHaveBeenCalledTimes(1);
});

test('a thumbnail updates when a missing font arrives', async () => {
  const readFont = jest.fn(readTestFont).mockRejectedValueOnce(new Error('Offline'));
  const renderer = createTestRenderer({ readFont });
  const layers = [createTextLayer({ fontFamily: 'Pacifico' }, { x: 200, y: 200 })];
  renderThumbnail(createPageElement(createPage({ layers })), renderer);
  await waitFor(() => expect(getUri()).toBeDefined());
  const defaultFontUri = getUri();

  renderer.fonts.clearRetryDelays();
  await act(() => loadFonts(layers, renderer));

  await waitFor(() => expect(getUri()).not.toBe(defaultFontUri));
});
