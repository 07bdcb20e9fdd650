import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { createImageLayer, createTestProject, createTextLayer } from '../../test/support/builders';
import { trackLiveImages, trackLiveObjects } from '../../test/support/liveObjects';
import { createPhotoBytes, createTestRenderer, renderLayers } from '../../test/support/rendering';
import { getLayerBounds, listFullSizeRequests, listScreenRequests, loadFonts } from '.';
import { createPage } from '../document/factories';
import { FULL_SIDE } from './photo/photoRequests';

const project = createTestProject({ width: 1080, height: 1350 });

function createPhotoPage(photoCount, { prefix = 'photo', ...props } = {}) {
  const size = { sourceWidth: 4000, sourceHeight: 3000, w: 1080, h: 810 };
  const layers = Array.from({ length: photoCount }, (_, index) =>
    createImageLayer({ path: `assets/${prefix}-${index}.jpg`, ...size, ...props }),
  );
  return createPage({ layers });
}

function createRendererWithPhoto(size) {
  const bytes = createPhotoBytes({ ...size, format: 'jpeg' });
  return createTestRenderer({ readPhoto: async () => bytes, readPhotoProxy: async () => bytes });
}

afterEach(() => jest.restoreAllMocks());

test('twenty zoomed-in 12 MP photos are all drawable in under 192 MB', async () => {
  const { photos } = createRendererWithPhoto({ width: 1600, height: 1200 });
  const page = createPhotoPage(20);

  await photos.leasePhotos(project.id, listScreenRequests(page, project, 4)).loading;

  const images = page.layers.map(({ props }) => photos.findPhoto(project.id, props.currentPath));
  const byteCount = images.reduce((sum, image) => sum + 4 * image.width() * image.height(), 0);
  expect(byteCount).toBeLessThan(192_000_000);
  expect(photos.getDecodedByteCount()).toBe(byteCount);
});

test('any page requests every photo within 80 MB', () => {
  const photoCounts = fc.integer({ min: 1, max: 100 });
  fc.assert(
    fc.property(photoCounts, fc.integer({ min: 1, max: 4000 }), (photoCount, w) => {
      const page = createPhotoPage(photoCount, { w, h: w, sourceHeight: 4000 });
      const requests = listScreenRequests(page, project, 1);
      const byteCount = requests.reduce((sum, { side }) => sum + 4 * side * side, 0);
      expect(requests).toHaveLength(photoCount);
      expect(byteCount).toBeLessThanOrEqual(80_000_000);
    }),
  );
});

test('any zoomed-in page requests its proxies and full-size photos within 112 MB', () => {
  const view = { pixelScale: 4, visibleRect: { x: 0, y: 0, width: 1080, height: 1350 } };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), (photoCount) => {
      const page = createPhotoPage(photoCount);
      const proxySides = listScreenRequests(page, project, 4).map(({ side }) => side);
      const fullSides = listFullSizeRequests(page, project, view).map(() => 4000);
      const byteCount = [...proxySides, ...fullSides].reduce((sum, side) => sum + 3 * side ** 2, 0);
      expect(byteCount).toBeLessThanOrEqual(112_000_000);
    }),
  );
});

test('a magnified photo outside the view is not requested at full size', () => {
  const view = { pixelScale: 4, visibleRect: { x: 0, y: 1000, width: 270, height: 350 } };

  expect(listFullSizeRequests(createPhotoPage(1), project, view)).toEqual([]);
});

test.each([
  [1, []],
  [4, [{ path: 'assets/background.jpg', side: FULL_SIDE }]],
])('at pixelScale %i, a background photo has the full-size requests %j', (pixelScale, expected) => {
  const background = { type: 'photo', color: '#FFFFFF', path: 'assets/background.jpg' };
  const view = { pixelScale, visibleRect: { x: 0, y: 0, width: 270, height: 350 } };

  expect(listFullSizeRequests(createPage({ background }), project, view)).toEqual(expected);
});

test('a released photo that exceeds the idle budget is disposed', async () => {
  const { photos } = createRendererWithPhoto({ width: 3000, height: 2100 });
  const lease = photos.leasePhotos(project.id, [{ path: 'assets/large.jpg', side: FULL_SIDE }]);
  await lease.loading;
  const image = lease.getPhoto('assets/large.jpg');

  await lease.release();

  expect(image.ref.isDeleted()).toBe(true);
});

test('a leased photo outlives the eviction of others', async () => {
  const { photos } = createRendererWithPhoto({ width: 1600, height: 1200 });
  await photos.leasePhotos(project.id, [{ path: 'assets/leased.jpg', side: 1600 }]).loading;

  await photos
    .leasePhotos(project.id, listScreenRequests(createPhotoPage(5), project, 1))
    .release();

  expect(photos.findPhoto(project.id, 'assets/photo-0.jpg')).toBeUndefined();
  expect(photos.findPhoto(project.id, 'assets/leased.jpg').width()).toBe(1600);
});

test('exporting 200 photo pages holds one photo at a time', async () => {
  const bytes = createPhotoBytes({ width: 8, height: 6 });
  const countLiveImages = trackLiveImages();
  const liveCountsBeforeRead = new Set();
  const renderer = createTestRenderer({
    async readPhoto() {
      liveCountsBeforeRead.add(countLiveImages());
      return bytes;
    },
  });

  for (let index = 0; index < 200; index += 1) {
    const { layers } = createPhotoPage(2, { prefix: index, sourceWidth: 8, sourceHeight: 6 });
    await renderLayers(layers, { renderer, width: 20 });
  }

  expect([...liveCountsBeforeRead]).toEqual([0]);
});

test('the live picture count is bounded while a text is edited', async () => {
  const resources = createTestRenderer().getResources(project);
  await loadFonts([createTextLayer()], resources);
  const countLivePictures = trackLiveObjects(Skia.PictureRecorder(), 'finishRecordingAsPicture');
  const measureRevisions = () => {
    for (let index = 0; index < 450; index += 1) getLayerBounds(createTextLayer(), resources);
  };

  measureRevisions();
  const firstCount = countLivePictures();
  measureRevisions();

  expect(countLivePictures()).toBe(firstCount);
});
