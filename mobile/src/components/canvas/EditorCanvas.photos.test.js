import { screen } from '@testing-library/react-native';

import { createImageLayer } from '../../../test/support/builders';
import { advanceFrames, readFrameColor, renderCanvas } from '../../../test/support/canvas';
import { trackLiveImages } from '../../../test/support/liveObjects';
import { createPhotoBytes, createTestRenderer } from '../../../test/support/rendering';
import { createTestApp } from '../../../test/support/testApp';

jest.useFakeTimers();

const PROXY_COLOR = '#FF0000';
const FULL_SIZE_COLOR = '#0000FF';

const createPhoto = (props) =>
  createImageLayer({ sourceWidth: 4000, sourceHeight: 4000, ...props }, { x: 200, y: 200 });

async function createAppWithPhotos() {
  const app = await createTestApp();
  const proxyBytes = createPhotoBytes({ colors: [[PROXY_COLOR]], width: 400, height: 400 });
  const fullSizeBytes = createPhotoBytes({ colors: [[FULL_SIZE_COLOR]] });
  app.services.renderer = createTestRenderer({
    readPhotoProxy: async () => proxyBytes,
    readPhoto: async () => fullSizeBytes,
  });
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('an uncropped photo is drawn from its proxy', async () => {
  await renderCanvas({ app: await createAppWithPhotos(), layers: [createPhoto()] });

  expect(readFrameColor([200, 200])).toBe(PROXY_COLOR);
});

test('a tight crop is drawn from the full-size photo', async () => {
  const layers = [createPhoto({ crop: { x: 0, y: 0, w: 0.05, h: 0.05 } })];

  await renderCanvas({ app: await createAppWithPhotos(), layers });

  expect(readFrameColor([200, 200])).toBe(FULL_SIZE_COLOR);
});

test('the live image count is bounded over 50 openings of ten-photo pages', async () => {
  const app = await createAppWithPhotos();
  const layers = Array.from({ length: 10 }, (_, index) =>
    createPhoto({ path: `assets/${index}.png`, w: 110, h: 110 }),
  );
  const countLiveImages = trackLiveImages();
  const liveCounts = [];

  for (let index = 0; index < 50; index += 1) {
    await renderCanvas({ app, layers, selectedLayerIds: [layers[4].id] });
    screen.unmount();
    await advanceFrames();
    liveCounts.push(countLiveImages());
  }

  expect(liveCounts[49]).toBe(liveCounts[9]);
});
