import { LRUCache } from 'lru-cache';

import { createStrokePath } from './strokes';

const MAX_PICTURE_COUNT = 400;
const MAX_PICTURE_BYTES = 24 * 1024 * 1024;
const DEFAULT_PICTURE_BYTES = 8 * 1024;
const MAX_STROKE_COORDINATE_COUNT = 1_500_000;

/**
 * Holds recorded vector content. Photos are never recorded, because a picture keeps its images
 * alive. An entry can be disposed by the next lookup, so use it at once and do not keep it.
 */
export function createPictureCache() {
  const entries = new LRUCache({
    max: MAX_PICTURE_COUNT,
    maxSize: MAX_PICTURE_BYTES,
    sizeCalculation: ({ byteCount = DEFAULT_PICTURE_BYTES }) =>
      Math.min(byteCount, MAX_PICTURE_BYTES),
    dispose: ({ picture }) => picture.dispose(),
  });
  const strokePaths = new LRUCache({
    maxSize: MAX_STROKE_COORDINATE_COUNT,
    sizeCalculation: (path, points) => Math.min(points.length, MAX_STROKE_COORDINATE_COUNT),
    dispose: (path) => path.dispose(),
    memoMethod: (points) => createStrokePath(points),
  });

  return {
    /**
     * @param {object | string} key Usually a layer's `props`, compared by identity.
     * @param {() => { picture: object, byteCount?: number }} createEntry
     * @param {string} [version] Any other input of the picture; a change records it again.
     */
    getEntry(key, createEntry, version = '') {
      if (entries.get(key)?.version !== version) entries.set(key, { ...createEntry(), version });
      return entries.get(key);
    },
    getStrokePath: (points) => strokePaths.memo(points),
  };
}
