import { z } from 'zod';

import { MAX_TITLE_LENGTH, PAGE_SIDE_RANGE } from '../constants/limits';
import { PAPERS } from '../constants/papers';
import { createPage, DEFAULT_COVER } from './factories';
import { projectSchema } from './projectSchema';

const DEFAULT_TITLE_PATTERN = /^Untitled (\d{1,9})$/;
// People type a thousands separator or a unit: `1,080`, `1 080`, `1080 px`.
const IGNORED_SIDE_TEXT_PATTERN = /[,.\s](?=\d{3}(?!\d))|px\s*$/gi;
const SIDE_MESSAGE = `Enter a whole number from ${PAGE_SIDE_RANGE.min} to ${PAGE_SIDE_RANGE.max}.`;

const sideTextSchema = z
  .string()
  .transform((text) => Number(text.replace(IGNORED_SIDE_TEXT_PATTERN, '')))
  .refine((side) => projectSchema.shape.width.safeParse(side).success, SIDE_MESSAGE);

/** Turns the New project form's values into a project's fields. Its messages are shown inline. */
export const newProjectSchema = projectSchema.pick({ type: true, background: true }).extend({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title.')
    .max(MAX_TITLE_LENGTH, `A title can have up to ${MAX_TITLE_LENGTH} characters.`),
  width: sideTextSchema,
  height: sideTextSchema,
});

/** Returns `Untitled N`, where N is one more than the highest in `existingTitles`. */
export function createDefaultTitle(existingTitles) {
  const numbers = existingTitles.map((title) =>
    Number(DEFAULT_TITLE_PATTERN.exec(title)?.[1] ?? 0),
  );
  return `Untitled ${Math.max(0, ...numbers) + 1}`;
}

/** Returns the pages that a blank project starts with. */
export function createBlankPages({ type, background = PAPERS.kraft.color }) {
  if (type === 'book') return [createPage(DEFAULT_COVER), createPage()];
  if (type === 'poster') return [createPage()];
  return [createPage({ background: { type: 'paper', paperId: 'kraft', color: background } })];
}
