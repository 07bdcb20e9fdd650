import { createImageLayer, createTestProject } from '../../test/support/builders';
import { createPage } from './factories';
import { FULL_CROP } from './layerSchema';
import {
  createEmptyFrame,
  createNewFrame,
  fillFrame,
  fillFrames,
  listFillableLayerIds,
} from './photoFrames';

const PHOTO = { path: 'assets/new.jpg', width: 640, height: 480 };

const createFrame = (id, fields) => createEmptyFrame({ w: 100, h: 100 }, { id, ...fields });

test('fillFrame keeps the frame, the filter and the transform', () => {
  const props = { w: 300, h: 200, mask: 'heart', border: 'plain', shadow: true, filter: 'sepia' };
  const fields = { id: 'frame', x: 10, y: 20, scale: 2, rotation: 15 };

  expect(fillFrame(createImageLayer(props, fields), PHOTO)).toMatchObject({ ...fields, props });
});

test('fillFrame drops what applied to the pixels of the previous photo', () => {
  const layer = createImageLayer({
    currentPath: 'assets/cutout.png',
    bgRemoved: true,
    crop: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 },
    rotation90: 1,
    maskStrokes: [{ tool: 'erase', size: 0.1, points: [0.5, 0.5] }],
  });

  expect(fillFrame(layer, PHOTO).props).toMatchObject({
    originalPath: PHOTO.path,
    currentPath: PHOTO.path,
    sourceWidth: 640,
    bgRemoved: false,
    crop: FULL_CROP,
    rotation90: 0,
    maskStrokes: [],
  });
});

test('the tapped frame comes first, and filled, locked and hidden frames are skipped', () => {
  const layers = [
    createFrame('first'),
    createImageLayer(),
    createFrame('locked', { locked: true }),
    createFrame('hidden', { visible: false }),
    createFrame('tapped'),
  ];

  expect(listFillableLayerIds(createPage({ layers }), 'tapped')).toEqual(['tapped', 'first']);
});

test('fillFrames leaves the frames past the last photo empty', () => {
  const page = createPage({ layers: [createFrame('a'), createFrame('b')] });

  const { layers } = fillFrames(page, ['b', 'a'], [PHOTO]);

  expect(layers.map(({ props }) => props.currentPath)).toEqual([null, PHOTO.path]);
});

test('a second new frame does not hide the first', () => {
  const project = createTestProject();
  const first = createNewFrame(createPage(), project, { mask: 'circle' });

  const second = createNewFrame(createPage({ layers: [first] }), project, { mask: 'circle' });

  expect(second.x).toBeGreaterThan(first.x);
});
