import { z } from 'zod';

import { pageSchema, projectSchema } from '../document/projectSchema';

export const STORAGE_VERSION = 1;

const coverSchema = pageSchema.pick({ coverStyle: true, spineColor: true });
const shareSchema = z.looseObject({ status: z.string() }).nullable();

const isPageEntry = (entry) =>
  typeof entry?.id === 'string' &&
  typeof entry.fileName === 'string' &&
  Array.isArray(entry.assetPaths);

/** One revision of a project. `pages` is in page order, and names each page's file and assets. */
export const manifestSchema = z.object({
  storageVersion: z.literal(STORAGE_VERSION),
  revision: z.int().positive(),
  project: projectSchema,
  share: shareSchema,
  cover: coverSchema,
  // One loop instead of a schema per entry, which would dominate the opening of a long book.
  pages: z.custom((pages) => Array.isArray(pages) && pages.length > 0 && pages.every(isPageEntry)),
});

/** What Home shows of a project. Only `lastOpenedAt` cannot be rebuilt from the manifest. */
export const summarySchema = projectSchema.extend({
  ...coverSchema.shape,
  share: shareSchema,
  revision: z.int().default(0),
  pageCount: z.int(),
  lastOpenedAt: z.string(),
});

export function summarizeManifest({ project, cover, share, revision, pages }, lastOpenedAt) {
  return {
    ...project,
    ...cover,
    share,
    revision,
    pageCount: pages.length,
    lastOpenedAt: lastOpenedAt ?? project.updatedAt,
  };
}
