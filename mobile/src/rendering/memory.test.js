import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { createImageLayer, createTestProject, createTextLayer } from '../../test/support/builders';
import { createPhotoBytes, createTestRenderer, renderLayers } from '../../test/support/rendering';
import { getLayerBounds, listScreenRequests, loadFonts, renderImage } from '.';
import { createPage } from '../document/factories';

const project = createTestProject({ width: 1080, height: 1350 });

function createPhotoPage(photoCount, { prefix = 'photo', ...props } = {}) {
  const size = { sourceWidth: 4000, sourceHeight: 3000, w: 1080, h: 810 };
  const layers = Array.from({ length: photoCount }, (_, index) =>
    createImageLayer({ path: `assets/${prefix}-${index}.jpg`, ...size, ...props }),
  );
  return createPage({ layers });
}

/** Returns a function that counts the undisposed results of a method of `sample`'s class. */
function trackLiveObjects(sample, methodName) {
  const spy = jest.spyOn(Object.getPrototypeOf(sample), methodName);
  return () => spy.mock.results.filter(({ value }) => !value.ref.isDeleted()).length;
}

function trackLiveImages() {
  const image = renderImage({ width: 1, height: 1 }, () => {});
  const counters = [
    trackLiveObjects(Skia.Image, 'MakeImageFromEncoded'),
    trackLiveObjects(image, 'makeNonTextureImage'),
    trackLiveObjects(Skia.Surface.Make(1, 1), 'makeImageSnapshot'),
  ];
  return () => counters.reduce((sum, countObjects) => sum + countObjects(), 0);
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
}, 30_000);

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

test('live images level off over 50 openings of ten-photo pages', async () => {
  const { photos } = createRendererWithPhoto({ width: 400, height: 300 });
  const countLiveImages = trackLiveImages();
  const liveCounts = [];

  for (let index = 0; index < 50; index += 1) {
    const requests = listScreenRequests(createPhotoPage(10, { prefix: index }), project, 1);
    await photos.leasePhotos(project.id, requests).release();
    liveCounts.push(countLiveImages());
  }

  expect(liveCounts[49]).toBe(liveCounts[9]);
}, 30_000);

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
}, 30_000);

test('live pictures level off while a text is edited', async () => {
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
}, 30_000);
