import { createTextLayer } from '../../test/support/builders';
import { FONT_SIZE_RANGE } from '../constants/limits';
import { TEXT_STYLES } from '../constants/textStyles';
import BUNDLED_FONTS from '../generated/bundledFonts';
import {
  findClosestVariant,
  getTextSizeProps,
  getTextStyleProps,
  toggleFontTrait,
} from './textFormatting';

const READABLE_PROPS = { color: '#FFFFFF', shadow: false };
const ALL_VARIANTS = ['regular', 'bold', 'italic', 'bold-italic'];

describe.each(TEXT_STYLES)('the $label style', (style) => {
  const props = getTextStyleProps(style, FONT_SIZE_RANGE.max, READABLE_PROPS);

  test('uses a bundled font', () => {
    expect(BUNDLED_FONTS).toHaveProperty([props.fontFamily, props.fontVariant]);
  });

  test('is valid at the largest font size', () => {
    expect(createTextLayer(props).props).toMatchObject(props);
  });
});

test('all styles set the same props, so none leaves an effect behind', () => {
  const propLists = TEXT_STYLES.map((style) =>
    Object.keys(getTextStyleProps(style, 72, READABLE_PROPS))
      .sort()
      .join(),
  );

  expect(new Set(propLists).size).toBe(1);
});

test('letter spacing and outline width scale with the font size', () => {
  const props = { size: 50, letterSpacing: 5, outlineWidth: 2 };

  expect(getTextSizeProps(props, 100)).toEqual({ size: 100, letterSpacing: 10, outlineWidth: 4 });
});

test('a larger font size keeps spacing and outline within the schema', () => {
  const changes = getTextSizeProps({ size: 8, letterSpacing: 20, outlineWidth: 4 }, 400);

  expect(createTextLayer(changes).props).toMatchObject({ letterSpacing: 400, outlineWidth: 100 });
});

test.each([
  ['bold-italic', ALL_VARIANTS, 'bold-italic'],
  ['bold-italic', ['regular', 'italic'], 'italic'],
  ['bold', ['regular'], 'regular'],
  ['regular', ['bold'], 'bold'],
])('the closest variant to %s among %j is %s', (variant, variants, expected) => {
  expect(findClosestVariant(variant, variants)).toBe(expected);
});

test.each([
  ['bold', 'italic', ALL_VARIANTS, 'bold-italic'],
  ['bold', 'bold-italic', ALL_VARIANTS, 'italic'],
  ['bold', 'bold', ALL_VARIANTS, 'regular'],
  ['italic', 'bold', ['regular', 'bold', 'italic'], 'italic'],
  ['italic', 'bold', ['regular', 'bold'], undefined],
])('toggling %s on %s among %j gives %s', (trait, variant, variants, expected) => {
  expect(toggleFontTrait(variant, trait, variants)).toBe(expected);
});
