import * as fc from 'fast-check';

import { createShapeLayer, createTestProject, createTextLayer } from '../../test/support/builders';
import {
  getContrastRatio,
  getReadableColor,
  getThumbnailBackdrop,
  listPageColors,
  parseHexColor,
} from './colors';
import { createPage } from './factories';

const project = createTestProject();

test.each(['f00', '#FF0000', ' #f00 ', 'ff 00 00', '##ff0000', 'FF0000\n'])(
  'parseHexColor reads %j as red',
  (text) => {
    expect(parseHexColor(text)).toBe('#FF0000');
  },
);

test.each(['', '#', 'ff00', 'ff00000', 'gg0000'])('parseHexColor rejects %j', (text) => {
  expect(parseHexColor(text)).toBeNull();
});

test('getReadableColor has a contrast of at least 4 on any background', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (value) => {
      const backgroundColor = `#${value.toString(16).padStart(6, '0')}`;

      const color = getReadableColor(backgroundColor);

      expect(getContrastRatio(color, backgroundColor)).toBeGreaterThanOrEqual(4);
    }),
  );
});

test('listPageColors lists each color once, from the top layer to the background', () => {
  const layers = [
    createShapeLayer({ fill: '#f00' }),
    createShapeLayer({ fill: '#FF0000' }),
    createTextLayer({ color: '#0000ff' }),
  ];

  expect(listPageColors(createPage({ layers }), project)).toEqual([
    '#0000FF',
    '#FF0000',
    '#FFFFFF',
  ]);
});

test('listPageColors omits hidden layers', () => {
  const layers = [createShapeLayer({ fill: '#FF0000' }, { visible: false })];

  expect(listPageColors(createPage({ layers }), project)).toEqual(['#FFFFFF']);
});

test('white text on a white page gets a dark thumbnail backdrop', () => {
  expect(getThumbnailBackdrop(createTextLayer({ color: '#FFFFFF' }), '#FFFFFF')).toBe('#1B1F24');
});
