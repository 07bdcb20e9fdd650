import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns the image source of a project's thumbnail, or null until it is ready. */
export default function useProjectThumbnail(summary) {
  const { device, thumbnails } = useServices();
  const [thumbnail, setThumbnail] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      const { signal } = controller;
      thumbnails.loadThumbnail(summary, { signal }).then(
        (uri) => !signal.aborted && setThumbnail({ projectId: summary.id, uri }),
        // The card keeps its plain background. Opening the project reports what is wrong with it.
        () => {},
      );
      return () => controller.abort();
    }, [summary, thumbnails]),
  );

  // A recycled list cell still holds the thumbnail of its previous project.
  const isCurrent = thumbnail?.projectId === summary.id;
  return isCurrent ? device.fileSystem.getImageSource(thumbnail.uri) : null;
}
