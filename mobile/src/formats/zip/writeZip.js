import JSZip from 'jszip';

import { throwIfCancelled } from '../../utils/errors';
import { yieldToEventLoop } from '../../utils/scheduling';
import { concatenateBytes } from '../bytes';

/**
 * Returns JSZip's output stream, and for each name a function that supplies that entry's content.
 * The JSZip instance keeps every content alive, so it must not outlive this call.
 */
function createDeferredStream(names) {
  const zip = new JSZip();
  const contentResolvers = [];
  for (const name of names) {
    const content = new Promise((resolve) => contentResolvers.push(resolve));
    zip.file(name, content, { binary: true, createFolders: false });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  return { stream, contentResolvers };
}

/** Returns a function that takes the next entry's content and resolves to its part of the archive. */
function createEntryEncoder(names) {
  const { stream, contentResolvers } = createDeferredStream(names);
  const chunks = [];
  let pendingOutput;
  // JSZip emits all chunks of an entry in one tick, and the central directory with the last entry.
  stream.on('data', (chunk) => {
    chunks.push(chunk);
    pendingOutput.resolve();
  });
  stream.on('error', (error) => pendingOutput.reject(error));
  stream.resume();

  return async function encodeEntry(content) {
    await new Promise((resolve, reject) => {
      pendingOutput = { resolve, reject };
      const resolveContent = contentResolvers.shift();
      resolveContent(content);
    });
    return concatenateBytes(chunks.splice(0));
  };
}

/**
 * Writes an uncompressed zip, with one entry in memory at a time.
 *
 * @param {{ name: string, read: () => Promise<Uint8Array> }[]} entries The names are distinct.
 */
export async function writeZip(fileSystem, uri, entries, { signal, onProgress } = {}) {
  const encodeEntry = createEntryEncoder(entries.map((entry) => entry.name));
  await fileSystem.writeFile(uri, '');
  for (const [index, entry] of entries.entries()) {
    onProgress?.(index / entries.length);
    await yieldToEventLoop();
    throwIfCancelled(signal);
    await fileSystem.appendBytes(uri, await encodeEntry(await entry.read()));
  }
}
