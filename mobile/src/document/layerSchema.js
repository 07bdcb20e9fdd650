import { z } from 'zod';

import {
  FONT_SIZE_RANGE,
  LAYER_SCALE_RANGE,
  MAX_NOTE_LENGTH,
  MAX_QR_TEXT_LENGTH,
  MAX_TEXT_LENGTH,
} from '../constants/limits';
import {
  assetPathSchema,
  colorSchema,
  coordinateSchema,
  createRangeSchema,
  fractionSchema,
  idSchema,
  lengthSchema,
  linkUrlSchema,
  pointListSchema,
} from './valueSchemas';

export const DEFAULT_FONT_FAMILY = 'Montserrat';
export const FONT_VARIANTS = ['regular', 'bold', 'italic', 'bold-italic'];
export const TEXT_ALIGNMENTS = ['left', 'center', 'right'];
export const SHAPES = [
  'rectangle',
  'rounded-rectangle',
  'ellipse',
  'triangle',
  'star',
  'line',
  'arrow',
];
export const FILTERS = ['none', 'mono', 'sepia', 'vivid', 'fade', 'cool', 'warm'];
export const MASKS = ['none', 'rounded', 'circle', 'arch', 'heart', 'star', 'torn'];
export const RECTANGULAR_MASKS = ['none', 'rounded'];
export const BORDERS = ['none', 'plain', 'instant', 'stamp'];
export const FULL_CROP = { x: 0, y: 0, w: 1, h: 1 };

// In layer pixels.
export const LETTER_SPACING_RANGE = { min: -400, max: 400 };
export const TEXT_OUTLINE_WIDTH_RANGE = { min: 0, max: 100 };
export const PHOTO_OUTLINE_WIDTH_RANGE = { min: 0, max: 200 };
export const BORDER_WIDTH_RANGE = { min: 0, max: 400 };

const signedFractionSchema = z.number().min(-1).max(1);

// Lengths in `props` are in layer pixels: page pixels before the layer's `scale`.

const fontSizeSchema = createRangeSchema(FONT_SIZE_RANGE);

const textPropsSchema = z.object({
  text: z.string().max(MAX_TEXT_LENGTH),
  fontFamily: z.string().min(1).max(100).default(DEFAULT_FONT_FAMILY),
  fontVariant: z.enum(FONT_VARIANTS).default('regular'),
  size: fontSizeSchema.default(72),
  color: colorSchema.default('#1B1F24'),
  align: z.enum(TEXT_ALIGNMENTS).default('center'),
  letterSpacing: createRangeSchema(LETTER_SPACING_RANGE).default(0),
  // A multiple of `size`.
  lineHeight: z.number().min(0.5).max(5).default(1.2),
  shadow: z.boolean().default(false),
  outlineColor: colorSchema.nullable().default(null),
  outlineWidth: createRangeSchema(TEXT_OUTLINE_WIDTH_RANGE).default(4),
  highlightColor: colorSchema.nullable().default(null),
  // The wrap width. With null, the box fits the text and wraps just inside the page's width.
  boxWidth: lengthSchema.nullable().default(null),
  // Typing resizes the text to fit `boxWidth` by `maxHeight`, while `size` equals `fittedSize`.
  autoFit: z
    .object({ maxHeight: lengthSchema, maxSize: fontSizeSchema, fittedSize: fontSizeSchema })
    .optional(),
  // The fraction of a full circle that the text spans. Positive values arch upward.
  curve: signedFractionSchema.default(0),
});

// `points` are fractions of the source image, and `size` is a fraction of its width.
const maskStrokeSchema = z.object({
  tool: z.enum(['erase', 'restore']),
  size: z.number().positive().max(10),
  points: pointListSchema,
});

const imagePropsSchema = z.object({
  // Both paths are null in an empty frame.
  originalPath: assetPathSchema.nullable(),
  currentPath: assetPathSchema.nullable(),
  // The tone of an empty frame's artwork.
  placeholderColor: colorSchema.default('#DCE7EE'),
  // The pixel size of the source and the size of the photo's box. A file can omit these four;
  // import then derives them from the image.
  sourceWidth: z.int().positive().optional(),
  sourceHeight: z.int().positive().optional(),
  w: lengthSchema.positive().optional(),
  h: lengthSchema.positive().optional(),
  crop: z
    .object({
      x: fractionSchema,
      y: fractionSchema,
      w: fractionSchema.positive(),
      h: fractionSchema.positive(),
    })
    .default(FULL_CROP),
  // Applied in this order: `crop`, clockwise `rotation90`, then the horizontal mirror `flipped`.
  rotation90: z.int().min(0).max(3).default(0),
  flipped: z.boolean().default(false),
  filter: z.enum(FILTERS).default('none'),
  filterStrength: fractionSchema.default(1),
  brightness: signedFractionSchema.default(0),
  contrast: signedFractionSchema.default(0),
  saturation: signedFractionSchema.default(0),
  bgRemoved: z.boolean().default(false),
  maskStrokes: z.array(maskStrokeSchema).default([]),
  mask: z.enum(MASKS).default('none'),
  // The radius of the `rounded` mask.
  cornerRadius: lengthSchema.default(48),
  // The border is drawn outside the photo's box.
  border: z.enum(BORDERS).default('none'),
  borderColor: colorSchema.default('#FFFFFF'),
  borderWidth: createRangeSchema(BORDER_WIDTH_RANGE).default(20),
  // The outline and the shadow follow the visible pixels, so they trace a cut-out.
  outlineColor: colorSchema.nullable().default(null),
  outlineWidth: createRangeSchema(PHOTO_OUTLINE_WIDTH_RANGE).default(12),
  shadow: z.boolean().default(false),
  description: z.string().max(MAX_NOTE_LENGTH).default(''),
});

const shapePropsSchema = z.object({
  shape: z.enum([...SHAPES, 'qr-code']),
  w: lengthSchema,
  h: lengthSchema,
  fill: colorSchema.nullable().default('#FFB703'),
  stroke: colorSchema.nullable().default('#1B1F24'),
  strokeWidth: z.number().min(0).max(1000).default(0),
  // The content of a `qr-code`, whose modules are drawn in `fill` on white.
  qrText: z.string().max(MAX_QR_TEXT_LENGTH).default(''),
});

const stickerPropsSchema = z.object({
  stickerId: z.string().min(1).max(200),
  w: lengthSchema,
  h: lengthSchema,
  // Replaces the main color of a scrapbook decoration.
  color: colorSchema.nullable().default(null),
});

const strokeSchema = z.object({
  tool: z.enum(['brush', 'eraser']),
  color: colorSchema.default('#000000'),
  size: lengthSchema.positive(),
  opacity: fractionSchema.default(1),
  points: pointListSchema,
});

const drawingPropsSchema = z.object({ strokes: z.array(strokeSchema).default([]) });

const linkSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('url'), url: linkUrlSchema }),
  z.object({ type: z.literal('page'), pageId: idSchema }),
]);

const baseLayerSchema = z.object({
  id: idSchema,
  pageId: z.string().default(''),
  name: z.string().max(MAX_TEXT_LENGTH).default(''),
  z: z.int().min(0).default(0),
  // The layer's center, in page pixels.
  x: coordinateSchema.default(0),
  y: coordinateSchema.default(0),
  scale: createRangeSchema(LAYER_SCALE_RANGE).default(1),
  // Clockwise degrees.
  rotation: coordinateSchema.default(0),
  opacity: fractionSchema.default(1),
  visible: z.boolean().default(true),
  locked: z.boolean().default(false),
  link: linkSchema.nullable().default(null),
  note: z.string().max(MAX_NOTE_LENGTH).default(''),
});

export const layerSchema = z.discriminatedUnion('kind', [
  baseLayerSchema.extend({ kind: z.literal('text'), props: textPropsSchema }),
  baseLayerSchema.extend({ kind: z.literal('image'), props: imagePropsSchema }),
  baseLayerSchema.extend({ kind: z.literal('shape'), props: shapePropsSchema }),
  baseLayerSchema.extend({ kind: z.literal('sticker'), props: stickerPropsSchema }),
  baseLayerSchema.extend({ kind: z.literal('drawing'), props: drawingPropsSchema }),
]);
