import { LRUCache } from 'lru-cache';

import { throwIfCancelled } from '../utils/errors';
import { yieldToEventLoop } from '../utils/scheduling';
import { createSerialQueue } from '../utils/serialQueue';
import { encodeDataUri } from './images';
import { runWithDisposal } from './skiaObjects';

const MAX_CACHED_CHARACTERS = 16_000_000;
// Half a frame at 60 Hz.
const TIME_SLICE_MS = 8;

/** Renders thumbnails one at a time, between frames, and keeps the latest as data URIs. */
export function createThumbnailCache() {
  const uris = new LRUCache({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (uri) => uri.length,
  });
  const objectIds = new WeakMap();
  const enqueueTask = createSerialQueue();
  let nextObjectId = 0;
  let sliceStartTime = -Infinity;

  async function renderThumbnail(key, { render, format, signal }) {
    throwIfCancelled(signal);
    if (performance.now() - sliceStartTime > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
    if (uris.has(key)) return uris.get(key);
    const image = await render(signal);
    const uri = runWithDisposal((track) => encodeDataUri(track(image), { format }));
    uris.set(key, uri);
    return uri;
  }

  return {
    /** Returns a number for the identity of `object`, so that a key does not keep it alive. */
    getObjectId(object) {
      if (!objectIds.has(object)) objectIds.set(object, nextObjectId++);
      return objectIds.get(object);
    },
    findThumbnail: (key) => uris.get(key),
    /**
     * Resolves to a data URI. A request that is aborted while it waits costs nothing.
     *
     * @param {string} key
     * @param {{ render: Function, format: 'png' | 'jpeg', signal?: AbortSignal }} request
     *   `render(signal)` resolves to an SkImage.
     */
    requestThumbnail: (key, request) => enqueueTask(() => renderThumbnail(key, request)),
  };
}
