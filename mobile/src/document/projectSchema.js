import { z } from 'zod';

import { MAX_LAYERS_PER_PAGE, MAX_TITLE_LENGTH, PAGE_SIDE_RANGE } from '../constants/limits';
import { layerSchema } from './layerSchema';
import {
  assetPathSchema,
  colorSchema,
  coordinateSchema,
  createRangeSchema,
  idSchema,
  lengthSchema,
} from './valueSchemas';

export const PROJECT_TYPES = ['poster', 'scrapbook', 'book'];

const backgroundSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('solid'), color: colorSchema }),
  z.object({
    type: z.literal('gradient'),
    color: colorSchema,
    endColor: colorSchema,
    // Clockwise degrees: 0 runs left to right, and 90 top to bottom.
    angle: z.number().min(0).max(360).default(90),
  }),
  // The photo covers the page; `color` shows through its transparent pixels.
  z.object({ type: z.literal('photo'), color: colorSchema, path: assetPathSchema }),
  z.object({ type: z.literal('paper'), color: colorSchema, paperId: idSchema }),
]);

const rectSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  width: lengthSchema.positive(),
  height: lengthSchema.positive(),
});

const collageSchema = z.object({
  layerIds: z.array(idSchema).max(MAX_LAYERS_PER_PAGE),
  layoutIndex: z.int().min(0),
  gap: lengthSchema,
  cornerRadius: lengthSchema,
  // In page pixels. With null, the collage covers the page, less a margin of `gap`.
  area: rectSchema.nullable().default(null),
  // The cell of each of `layerIds`, in fractions of the area and without gaps.
  cells: z.array(rectSchema).max(MAX_LAYERS_PER_PAGE).default([]),
});

/**
 * A page as the app holds it. `projectId`, `index` and `isCover` follow from the project's page
 * order, so reordering a book rewrites no page; only `.lambook` files store them.
 */
export const pageSchema = z.object({
  id: idSchema,
  coverStyle: z.enum(['hard', 'soft']).nullable().default(null),
  spineColor: colorSchema.nullable().default(null),
  // With null, the page has the project's background color.
  background: backgroundSchema.nullable().default(null),
  collage: collageSchema.nullable().default(null),
  layers: z.array(layerSchema).max(MAX_LAYERS_PER_PAGE).default([]),
});

const pageSideSchema = createRangeSchema(PAGE_SIDE_RANGE).int();

export const projectSchema = z.object({
  id: idSchema,
  type: z.enum(PROJECT_TYPES),
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  width: pageSideSchema,
  height: pageSideSchema,
  background: colorSchema.default('#FFFFFF'),
  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
  readingDirection: z.enum(['ltr', 'rtl']).default('ltr'),
  showPageNumbers: z.boolean().default(false),
});
