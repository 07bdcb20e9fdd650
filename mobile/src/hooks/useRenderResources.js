import { useEffect, useEffectEvent, useMemo, useRef, useState, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import {
  listFullSizeRequests,
  listPageNumberLayers,
  listScreenRequests,
  loadFonts,
} from '../rendering';
import useIsOnline from './useIsOnline';

// The width of a whole page on a phone, in device pixels.
const DEFAULT_PAGE_PIXEL_WIDTH = 1080;

/** Loads the fonts of `layers`. Returns a number that changes when a font arrives or fails. */
function useFontVersion(project, layers) {
  const { fonts } = useServices().renderer;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) fonts.clearRetryDelays();
  }, [fonts, isOnline]);

  useEffect(() => {
    if (layers) loadFonts([...layers, ...listPageNumberLayers(project, 1)], { fonts });
  }, [fonts, project, layers, isOnline]);

  return useSyncExternalStore(fonts.subscribe, fonts.getVersion);
}

/** Leases the requested photos. Returns a number that changes when new ones have arrived. */
function usePhotoVersion(projectId, requests) {
  const { photos } = useServices().renderer;
  const [version, setVersion] = useState(0);
  const leaseRef = useRef(null);
  // Most edits leave the requests equal, so they are compared by value.
  const serializedRequests = JSON.stringify(requests);
  // Read in the render, because another lease can load a photo before the effect runs.
  const renderedImages = requests.map(({ path }) => photos.findPhoto(projectId, path));
  const getRenderedImages = useEffectEvent(() => renderedImages);

  useEffect(() => {
    const leasedRequests = JSON.parse(serializedRequests);
    const initialImages = getRenderedImages();
    const previousLease = leaseRef.current;
    const lease = photos.leasePhotos(projectId, leasedRequests);
    leaseRef.current = lease;
    lease.loading.then(() => {
      // Until now the previous sizes stood in for the new ones.
      previousLease?.release();
      const hasNewImage = leasedRequests.some(
        ({ path }, index) => photos.findPhoto(projectId, path) !== initialImages[index],
      );
      if (hasNewImage) setVersion((previous) => previous + 1);
    });
  }, [photos, projectId, serializedRequests]);

  useEffect(
    () => () => {
      leaseRef.current?.release();
      leaseRef.current = null;
    },
    [],
  );

  return version;
}

/**
 * Returns the resources for drawing `page` on screen, and a new object whenever a font or a photo
 * arrives. `page` is undefined while it loads; `pixelScale` is device pixels per page pixel.
 * Magnified photos inside `visibleRect`, in page pixels, also load at full size.
 */
export default function useRenderResources(project, page, { pixelScale, visibleRect } = {}) {
  const { renderer } = useServices();
  const scale = pixelScale ?? DEFAULT_PAGE_PIXEL_WIDTH / project.width;
  const requests = page ? listScreenRequests(page, project, scale) : [];
  const fullSizeRequests = visibleRect
    ? listFullSizeRequests(page, project, { pixelScale: scale, visibleRect })
    : [];
  const fontVersion = useFontVersion(project, page?.layers);
  // Two leases, so that the proxies show without waiting for the full-size photos.
  const photoVersion =
    usePhotoVersion(project.id, requests) + usePhotoVersion(project.id, fullSizeRequests);

  return useMemo(
    () => ({ ...renderer.getResources(project), fontVersion, photoVersion }),
    [renderer, project, fontVersion, photoVersion],
  );
}
