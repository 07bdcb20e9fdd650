import { getParentUri } from '../../../mobile/src/storage/uris';

const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;

/**
 * The contents of a stand-in file system: a Blob for each file URI, and null for each directory URI.
 * A test sets `capacityBytes` to fill the disk, and `beforeOperation` to throw an error.
 *
 * @param {object} [options]
 * @param {[string, Blob | null][]} [options.entries]
 * @param {(uri: string, entry?: Blob | null) => Promise<void>} [options.persistEntry] `entry` is
 *   undefined after a deletion.
 */
export function createVirtualDisk({ entries: initialEntries = [], persistEntry } = {}) {
  const entries = new Map();
  const childUris = new Map();
  let usedBytes = 0;

  function updateEntry(uri, entry) {
    const siblingUris = childUris.get(getParentUri(uri)) ?? new Set();
    childUris.set(getParentUri(uri), siblingUris);
    usedBytes += (entry?.size ?? 0) - (entries.get(uri)?.size ?? 0);
    if (entry === undefined) {
      entries.delete(uri);
      siblingUris.delete(uri);
    } else {
      entries.set(uri, entry);
      siblingUris.add(uri);
    }
  }

  for (const [uri, entry] of initialEntries) updateEntry(uri, entry);

  const disk = {
    entries,
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    /** @type {(operationName: string, uri: string) => void} */
    beforeOperation() {},

    getUsedBytes: () => usedBytes,
    listFiles: () => [...entries.keys()].filter((uri) => entries.get(uri)),
    listChildren: (uri) => [...(childUris.get(uri) ?? [])],
    listDescendants: (uri) =>
      disk.listChildren(uri).flatMap((childUri) => [childUri, ...disk.listDescendants(childUri)]),

    async setEntry(uri, entry) {
      updateEntry(uri, entry);
      await persistEntry?.(uri, entry);
    },

    deleteEntry: (uri) => disk.setEntry(uri, undefined),

    async createDirectory(uri) {
      if (entries.has(uri) || uri.endsWith('/')) return;
      await disk.createDirectory(getParentUri(uri));
      await disk.setEntry(uri, null);
    },

    readBlob(uri) {
      const blob = entries.get(uri);
      if (!blob) throw new Error(`No file at ${uri}`);
      return blob;
    },

    /** As on a phone, the parent directory must exist, and a full disk leaves a truncated file. */
    async writeBlob(uri, blob) {
      if (entries.get(getParentUri(uri)) !== null)
        throw new Error(`No parent directory for ${uri}`);
      const maxSize = disk.capacityBytes - usedBytes + (entries.get(uri)?.size ?? 0);
      if (blob.size > maxSize) {
        await disk.setEntry(uri, blob.slice(0, Math.max(0, maxSize)));
        throw new Error(`Unable to write ${blob.size} bytes to ${uri}`);
      }
      await disk.setEntry(uri, blob);
    },
  };
  return disk;
}
