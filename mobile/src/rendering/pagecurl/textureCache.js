import { listViewPages } from '../../document/bookViews';
import { yieldToEventLoop } from '../../utils/scheduling';

/** A page that failed to render has a null texture, which is drawn as blank paper. */
export function isViewRendered(textures, viewIndex, pagination) {
  'worklet';
  return listViewPages(viewIndex, pagination).every((index) => textures[index] !== undefined);
}

/**
 * Renders the requested pages one at a time, and drops the others.
 *
 * @param {object} callbacks
 * @param {(request: object, signal: AbortSignal) => Promise<object>} callbacks.renderTexture
 * @param {(textures: object, unusedImages: object[]) => void} callbacks.onChange Receives the
 *   SkImages by page index, and must dispose `unusedImages`.
 * @param {(error: Error) => void} callbacks.onError
 */
export function createTextureCache({ renderTexture, onChange, onError }) {
  const entries = new Map();
  let requests = [];
  let isPaused = false;
  let isReleased = false;
  let activeRender = null;

  const isRequested = (pageIndex) => requests.some((request) => request.pageIndex === pageIndex);
  const isStale = ({ pageIndex, width }) => entries.get(pageIndex)?.width !== width;

  function publishTextures(removedEntries) {
    const textures = Object.fromEntries([...entries].map(([index, { image }]) => [index, image]));
    onChange(textures, removedEntries.map((entry) => entry?.image).filter(Boolean));
  }

  function storeTexture({ pageIndex, width }, image) {
    if (!isRequested(pageIndex)) {
      image?.dispose();
      return;
    }
    const replacedEntry = entries.get(pageIndex);
    // After a failed render, a texture of another resolution is better than none.
    entries.set(pageIndex, { pageIndex, width, image: image ?? replacedEntry?.image ?? null });
    publishTextures(image ? [replacedEntry] : []);
  }

  async function renderNextTexture() {
    // A missing page goes before one that only has the wrong resolution.
    const request =
      requests.find(({ pageIndex }) => !entries.has(pageIndex)) ?? requests.find(isStale);
    if (!request || isPaused || activeRender) return;
    const controller = new AbortController();
    activeRender = { pageIndex: request.pageIndex, controller };
    try {
      storeTexture(request, await renderTexture(request, controller.signal));
    } catch (error) {
      if (!controller.signal.aborted) {
        storeTexture(request, null);
        onError(error);
      }
    }
    await yieldToEventLoop();
    activeRender = null;
    renderNextTexture();
  }

  /** Takes a result of `listTextureRequests`, and ends a pause. */
  function setRequests(nextRequests) {
    if (isReleased) return;
    requests = nextRequests;
    isPaused = false;
    if (activeRender && !isRequested(activeRender.pageIndex)) activeRender.controller.abort();
    const removedEntries = [...entries.values()].filter((entry) => !isRequested(entry.pageIndex));
    for (const { pageIndex } of removedEntries) entries.delete(pageIndex);
    if (removedEntries.length > 0) publishTextures(removedEntries);
    renderNextTexture();
  }

  return {
    setRequests,

    /** Later requests are ignored: one from the UI thread can still be on its way. */
    releaseTextures() {
      setRequests([]);
      isReleased = true;
    },

    pauseRendering() {
      isPaused = true;
      activeRender?.controller.abort();
    },
  };
}
