import * as fc from 'fast-check';

import { createImageLayer, createShapeLayer, createTestProject } from '../../test/support/builders';
import { PAGE_SIDE_RANGE } from '../constants/limits';
import { createPage } from './factories';
import { SHAPES } from './layerSchema';
import {
  createDefaultBrush,
  createNewPhotos,
  createNewShape,
  createNewSticker,
  createNewText,
} from './newLayers';

const project = createTestProject({ width: 1000, height: 1000 });
const CENTER = { x: 500, y: 500 };
const PHOTO = { path: 'assets/photo.jpg', width: 4000, height: 3000 };

const createSolidPage = (color) => createPage({ background: { type: 'solid', color } });

test('new text is white on a dark page', () => {
  expect(createNewText(createSolidPage('#14213D'), project).props.color).toBe('#FFFFFF');
});

test('new text is white over a dark shape that covers the page', () => {
  const page = createPage({
    layers: [createShapeLayer({ fill: '#000000', w: 1000, h: 1000 }, CENTER)],
  });

  expect(createNewText(page, project).props.color).toBe('#FFFFFF');
});

test('new text over a full-page photo is white with a shadow', () => {
  const page = createPage({ layers: [createImageLayer({ w: 1000, h: 1000 }, CENTER)] });

  expect(createNewText(page, project).props).toMatchObject({ color: '#FFFFFF', shadow: true });
});

test('a headline goes above a photo that leaves room for it', () => {
  const page = createPage({ layers: [createImageLayer({ w: 800, h: 500 }, CENTER)] });

  expect(createNewText(page, project)).toMatchObject({ y: 110, props: { color: '#1B1F24' } });
});

test('new text is white on the dark end of a gradient', () => {
  const page = createPage({
    background: { type: 'gradient', color: '#14213D', endColor: '#FFFFFF', angle: 90 },
    layers: [createImageLayer({ w: 800, h: 500 }, CENTER)],
  });

  expect(createNewText(page, project)).toMatchObject({ y: 110, props: { color: '#FFFFFF' } });
});

test('a second text is smaller than the first', () => {
  const firstText = createNewText(createPage(), project);

  const secondText = createNewText(createPage({ layers: [firstText] }), project);

  expect(secondText.props.size).toBeLessThan(firstText.props.size);
});

test('new text grows with the page', () => {
  const largeProject = createTestProject({ width: 3000, height: 3000 });

  const sizes = [project, largeProject].map((size) => createNewText(createPage(), size).props.size);

  expect(sizes).toEqual([100, 300]);
});

test('a second text is placed below the first', () => {
  const firstText = createNewText(createPage(), project);

  const secondText = createNewText(createPage({ layers: [firstText] }), project);

  expect(secondText.y - firstText.y).toBeGreaterThan(firstText.props.size * 1.2);
});

test('a new shape is not amber on an amber page', () => {
  expect(createNewShape(createSolidPage('#FFB703'), project, 'star').props.fill).toBe('#1F5673');
});

test('the first brush is white on a dark page', () => {
  expect(createDefaultBrush(createSolidPage('#000000'), project).color).toBe('#FFFFFF');
});

test('a new photo keeps its aspect ratio', () => {
  const [{ props }] = createNewPhotos(createPage(), project, [PHOTO]);

  expect(props.w / props.h).toBeCloseTo(4 / 3);
});

test('photos added together do not overlap', () => {
  const [first, second, third] = createNewPhotos(createPage(), project, Array(4).fill(PHOTO));

  expect(second.x - first.x).toBeGreaterThan(first.props.w);
  expect(third.y - first.y).toBeGreaterThan(first.props.h);
});

test('new shapes, stickers and photos lie inside a page of any size', () => {
  const sideArbitrary = fc.integer(PAGE_SIDE_RANGE);
  const countArbitrary = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(sideArbitrary, sideArbitrary, countArbitrary, (width, height, photoCount) => {
      const sizedProject = createTestProject({ width, height });
      const page = createPage();

      const layers = [
        ...SHAPES.map((shape) => createNewShape(page, sizedProject, shape)),
        createNewSticker(page, sizedProject, 'smileys/red-heart'),
        ...createNewPhotos(page, sizedProject, Array(photoCount).fill(PHOTO)),
      ];

      for (const { x, y, props } of layers) {
        expect(Math.abs(x - width / 2) + props.w / 2).toBeLessThan(width / 2);
        expect(Math.abs(y - height / 2) + props.h / 2).toBeLessThan(height / 2);
      }
    }),
  );
});
