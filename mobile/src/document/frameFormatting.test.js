import { createImageLayer } from '../../test/support/builders';
import {
  getBorderChanges,
  getMaskChanges,
  getMaxFrameLength,
  getOutlineChanges,
} from './frameFormatting';

const createProps = (props) => createImageLayer({ w: 400, h: 300, ...props }).props;

test.each(['circle', 'heart', 'star'])('a %s gets a square box', (mask) => {
  const props = createProps();

  expect(getMaskChanges(props, mask, props)).toEqual({ mask, w: 300, h: 300 });
});

test.each([
  ['#FFFFFF', true],
  ['#1F5673', false],
])('a white border on a %s page sets shadow to %s', (pageColor, expected) => {
  expect(getBorderChanges(createProps(), 'instant', pageColor).shadow).toBe(expected);
});

test('changing the kind of border keeps its width and shadow', () => {
  const props = createProps({ border: 'plain', borderWidth: 1 });

  expect(getBorderChanges(props, 'stamp', '#FFFFFF')).toEqual({ border: 'stamp' });
});

test('choosing an outline color gives a zero width a visible value', () => {
  const props = createProps({ outlineColor: '#FFFFFF', outlineWidth: 0 });

  expect(getOutlineChanges(props, '#FF0000').outlineWidth).toBeGreaterThan(2);
});

test.each(['borderWidth', 'outlineWidth'])('the largest %s of a huge photo is valid', (name) => {
  const box = { w: 20_000, h: 20_000 };

  expect(() => createProps({ ...box, [name]: getMaxFrameLength(box, name) })).not.toThrow();
});
