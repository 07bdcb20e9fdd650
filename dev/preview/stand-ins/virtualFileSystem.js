import { nanoid } from '@reduxjs/toolkit';

import { joinUri } from '../../../mobile/src/storage/uris';
import { throwIfCancelled } from '../../../mobile/src/utils/errors';

function createOperations(disk) {
  const readBlobBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());

  function readLocalBlob(uri) {
    if (!uri.startsWith('file://')) throw new Error(`Expected a file:// URI, received ${uri}`);
    return disk.readBlob(uri);
  }

  function createBlob(content) {
    if (typeof content === 'string' || ArrayBuffer.isView(content)) return new Blob([content]);
    throw new TypeError('content must be a string or a typed array');
  }

  return {
    hasFile: (uri) => Boolean(disk.entries.get(uri)),
    getFileSize: (uri) => disk.entries.get(uri)?.size ?? null,
    readText: (uri) => disk.readBlob(uri).text(),
    readBytes: (uri) => readBlobBytes(disk.readBlob(uri)),
    readRange: (uri, offset, length) =>
      readBlobBytes(readLocalBlob(uri).slice(offset, offset + length)),

    writeFile: (uri, content) => disk.writeBlob(uri, createBlob(content)),
    appendBytes: (uri, bytes) =>
      disk.writeBlob(uri, new Blob([readLocalBlob(uri), createBlob(bytes)])),
    copyFile: (sourceUri, targetUri) => disk.writeBlob(targetUri, disk.readBlob(sourceUri)),
    async moveFile(sourceUri, targetUri) {
      const blob = readLocalBlob(sourceUri);
      await disk.writeBlob(targetUri, new Blob([]));
      await Promise.all([disk.deleteEntry(sourceUri), disk.setEntry(targetUri, blob)]);
    },
    async deleteFile(uri) {
      if (disk.entries.get(uri)) await disk.deleteEntry(uri);
    },

    createDirectory: disk.createDirectory,
    async deleteDirectory(uri) {
      await Promise.all([...disk.listDescendants(uri), uri].map(disk.deleteEntry));
    },
    listDirectory: (uri) =>
      disk.listChildren(uri).map((childUri) => decodeURIComponent(childUri.slice(uri.length + 1))),
    getDirectorySize: (uri) =>
      disk.listDescendants(uri).reduce((size, key) => size + (disk.entries.get(key)?.size ?? 0), 0),

    async downloadFile(url, uri, { signal, onProgress } = {}) {
      try {
        const response = await fetch(url, { signal });
        const { status } = response;
        if (!response.ok) throw Object.assign(new Error(`Response status ${status}`), { status });
        await disk.writeBlob(uri, await response.blob());
        onProgress?.(1);
      } catch (error) {
        throwIfCancelled(signal);
        throw error;
      }
    },
  };
}

/** Stands in for `device.fileSystem`, in the browser preview and in Jest. */
export function createVirtualFileSystem(disk, rootUri = 'file:///app') {
  const operations = Object.entries(createOperations(disk)).map(([name, runOperation]) => [
    name,
    async (...operationArguments) => {
      await disk.beforeOperation(name, ...operationArguments);
      return runOperation(...operationArguments);
    },
  ]);

  return {
    ...Object.fromEntries(operations),
    documentDirectory: `${rootUri}/documents`,
    cacheDirectory: `${rootUri}/cache`,
    getAvailableBytes: async () => disk.capacityBytes - disk.getUsedBytes(),
    appendFormFile: (formData, fieldName, { uri, name, type }) =>
      formData.append(fieldName, new Blob([disk.readBlob(uri)], { type }), name),
    getImageSource: (uri) => ({ uri }),
  };
}

/** Returns a function that stores a Blob in the cache, as a native module stores its result. */
export function createCacheWriter(disk, fileSystem) {
  return async function writeCacheFile(blob, fileName) {
    const uri = joinUri(fileSystem.cacheDirectory, `${nanoid()}-${fileName}`);
    await disk.createDirectory(fileSystem.cacheDirectory);
    await disk.writeBlob(uri, blob);
    return uri;
  };
}
