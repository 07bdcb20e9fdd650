import { LRUCache } from 'lru-cache';

import { UserFacingError } from '../../utils/errors';
import { decodeImage, resizeImage } from '../images';
import { runWithDisposal } from '../skiaObjects';
import { FULL_SIDE, PROXY_SIDES } from './photoRequests';

const MAX_IDLE_BYTES = 24_000_000;

const getByteCount = (image) => 4 * image.width() * image.height();
const getKey = (projectId, { path, side }) => `${projectId}/${path}@${side}`;

function createUnreadablePhotoError(path, cause) {
  return new UserFacingError(`Could not read or decode the photo at path=${path}`, {
    title: 'A photo can’t be read',
    description: 'Replace or delete the photo that shows as a gray box, then try again.',
    code: 'unreadable_photo',
    cause,
  });
}

/**
 * Holds decoded photos. A photo stays while it is leased; afterwards it moves to an LRU cache with
 * a byte budget, which disposes it on eviction.
 */
export function createPhotoCache({ readPhoto, readPhotoProxy }) {
  // By key: `{ key, request, image, loading, leaseCount }`. `image` is set once it has loaded.
  const leasedEntries = new Map();
  const idleImages = new LRUCache({
    maxSize: MAX_IDLE_BYTES,
    sizeCalculation: getByteCount,
    dispose: (image, key, reason) => reason === 'evict' && image.dispose(),
  });

  async function decodePhoto(projectId, { path, side }) {
    let image;
    try {
      image = decodeImage(await (side === FULL_SIDE ? readPhoto : readPhotoProxy)(projectId, path));
    } catch (error) {
      throw error instanceof UserFacingError ? error : createUnreadablePhotoError(path, error);
    }
    if (!image) throw createUnreadablePhotoError(path);
    if (Math.max(image.width(), image.height()) <= side) return image;
    return runWithDisposal((track) => resizeImage(track(image), side));
  }

  async function loadEntry(projectId, entry) {
    try {
      entry.image = await decodePhoto(projectId, entry.request);
    } finally {
      // After a failure, the next lease tries again.
      entry.loading = null;
    }
  }

  function acquireEntry(projectId, request) {
    const key = getKey(projectId, request);
    if (!leasedEntries.has(key)) {
      leasedEntries.set(key, { key, request, image: idleImages.get(key), leaseCount: 0 });
      idleImages.delete(key);
    }
    const entry = leasedEntries.get(key);
    entry.leaseCount += 1;
    if (!entry.image) entry.loading ??= loadEntry(projectId, entry);
    return entry;
  }

  function releaseEntry(entry, isCacheable) {
    entry.leaseCount -= 1;
    if (entry.leaseCount > 0) return;
    leasedEntries.delete(entry.key);
    const { key, image } = entry;
    // The LRU cache ignores an image that exceeds its budget, without disposing it.
    if (image && isCacheable && getByteCount(image) <= MAX_IDLE_BYTES) idleImages.set(key, image);
    else image?.dispose();
  }

  /**
   * Decodes the requested photos and keeps them until `release`. `loading` resolves, with the
   * errors of those that failed, when all have settled.
   */
  function leasePhotos(projectId, requests, { isCacheable = true } = {}) {
    const entries = requests.map((request) => acquireEntry(projectId, request));
    const loading = Promise.allSettled(entries.map((entry) => entry.loading)).then((results) =>
      results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason),
    );
    return {
      loading,
      getPhoto: (path) => entries.find(({ request }) => request.path === path)?.image,
      async release() {
        await loading;
        for (const entry of entries) releaseEntry(entry, isCacheable);
      },
    };
  }

  /** Returns the sharpest image in memory, if any. Use it at once; do not keep it. */
  function findPhoto(projectId, path) {
    return [...PROXY_SIDES, FULL_SIDE]
      .map((side) => getKey(projectId, { path, side }))
      .map((key) => leasedEntries.get(key)?.image ?? idleImages.peek(key))
      .findLast(Boolean);
  }

  function getDecodedByteCount() {
    return [...leasedEntries.values()].reduce(
      (sum, { image }) => sum + (image ? getByteCount(image) : 0),
      idleImages.calculatedSize,
    );
  }

  return { leasePhotos, findPhoto, getDecodedByteCount };
}
