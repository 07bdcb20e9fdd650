import { useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { getFontSignature, loadFonts } from '../rendering';
import { CancellationError } from '../utils/errors';

function reportFailure(error) {
  if (!(error instanceof CancellationError)) console.warn('Thumbnail rendering failed', error);
}

/**
 * Returns the data URI of a thumbnail, or undefined until the first is ready. While an edited
 * subject is rendered again, its previous thumbnail stays.
 *
 * @param {object} [request] Memoized; undefined while the subject loads.
 * @param {string} request.subjectId The id of the page or layer.
 * @param {object} request.content The immutable object that is drawn, compared by identity.
 * @param {Array<string | number | boolean>} request.parameters The other inputs of `render`.
 * @param {object[]} request.layers The layers whose fonts are needed.
 * @param {'png' | 'jpeg'} request.format
 * @param {(signal: AbortSignal) => Promise<object>} request.render Resolves to an SkImage.
 */
export default function useThumbnailUri(request) {
  const { fonts, thumbnails } = useServices().renderer;
  const { subjectId, content, parameters, layers = [] } = request ?? {};
  const [latest, setLatest] = useState({});
  const fontSignature = useSyncExternalStore(fonts.subscribe, () =>
    getFontSignature(layers, { fonts }),
  );
  const key = request && [thumbnails.getObjectId(content), ...parameters, fontSignature].join();

  const cachedUri = thumbnails.findThumbnail(key);
  if (cachedUri && (latest.key !== key || latest.subjectId !== subjectId)) {
    setLatest({ key, subjectId, uri: cachedUri });
  }
  const isCurrent = latest.key === key && latest.subjectId === subjectId;

  useEffect(() => {
    if (!request || isCurrent) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    // Fonts load outside the queue, so that a slow download delays no other thumbnail.
    loadFonts(request.layers, { fonts })
      .then(() => thumbnails.requestThumbnail(key, { ...request, signal }))
      .then((uri) => {
        if (!signal.aborted) setLatest({ key, subjectId: request.subjectId, uri });
      }, reportFailure);
    return () => controller.abort();
  }, [fonts, thumbnails, request, key, isCurrent]);

  return latest.subjectId === subjectId ? latest.uri : undefined;
}
