import { del, entries, set } from 'idb-keyval';

import { createVirtualDisk } from '../stand-ins/virtualDisk';
import { createVirtualFileSystem } from '../stand-ins/virtualFileSystem';

// Other cache files are lost on reload, as they may be on a phone.
const PERSISTENT_URI_PATTERN = /^file:\/\/\/app\/(documents|cache\/images)/;

async function persistEntry(uri, entry) {
  if (!PERSISTENT_URI_PATTERN.test(uri)) return;
  await (entry === undefined ? del(uri) : set(uri, entry));
}

/** Resolves to `{ disk, fileSystem }`, with the files kept in IndexedDB. */
export async function openBrowserFileSystem() {
  const disk = createVirtualDisk({ entries: await entries(), persistEntry });
  const objectUrls = new WeakMap();

  function getImageSource(uri) {
    const blob = disk.entries.get(uri);
    if (!blob) return null;
    if (!objectUrls.has(blob)) objectUrls.set(blob, URL.createObjectURL(blob));
    return { uri: objectUrls.get(blob) };
  }

  return { disk, fileSystem: { ...createVirtualFileSystem(disk), getImageSource } };
}
