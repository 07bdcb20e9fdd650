import { nanoid } from '@reduxjs/toolkit';

import { encodePage, listMissingFonts } from '../rendering';
import { throwIfCancelled } from '../utils/errors';
import { limitImageSize } from '../utils/imageSize';
import { yieldToEventLoop } from '../utils/scheduling';
import { createSerialQueue } from '../utils/serialQueue';
import { getImageCacheUri, getParentUri, joinUri } from './uris';

const MAX_THUMBNAIL_SIDE = 560;
const THUMBNAIL_QUALITY = 88;

/** Images of each project's first page. The file name holds `updatedAt`, so a save outdates it. */
export function createThumbnailStore({ fileSystem, projects, renderer }) {
  const enqueueRender = createSerialQueue();

  const getUri = ({ id, updatedAt }) =>
    getImageCacheUri(fileSystem, id, 'thumbnails', `${Date.parse(updatedAt)}.jpg`);

  async function renderThumbnail(project) {
    const { pages } = await projects.readManifest(project.id);
    const page = await projects.readPage(project.id, pages[0].id);
    const resources = renderer.getResources(project);
    const bytes = await encodePage(page, resources, {
      ...limitImageSize(project, MAX_THUMBNAIL_SIDE),
      format: 'jpeg',
      quality: THUMBNAIL_QUALITY,
    });

    const directoryUri = getParentUri(getUri(project));
    const draftUri = joinUri(directoryUri, `${nanoid()}.jpg`);
    await fileSystem.deleteDirectory(directoryUri);
    await fileSystem.createDirectory(directoryUri);
    await fileSystem.writeFile(draftUri, bytes);
    // With a substituted font the file keeps its draft name, so the next request renders again.
    if (listMissingFonts(page.layers, resources).length > 0) return draftUri;
    await fileSystem.moveFile(draftUri, getUri(project));
    return getUri(project);
  }

  return {
    /** Resolves to the URI of the thumbnail, which is rendered first if it is missing or outdated. */
    async loadThumbnail(summary, { signal } = {}) {
      const uri = getUri(summary);
      if (await fileSystem.hasFile(uri)) return uri;
      return enqueueRender(async () => {
        throwIfCancelled(signal);
        await yieldToEventLoop();
        return (await fileSystem.hasFile(uri)) ? uri : renderThumbnail(summary);
      });
    },
  };
}
