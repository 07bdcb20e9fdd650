import { useEffect, useState } from 'react';

import { useDevice } from '../context/ServicesContext';
import usePhotoPicker from './usePhotoPicker';
import useToast from './useToast';

/** Collects up to `maxCount` picked files in order. All picked files are deleted on unmount. */
export default function usePhotoSelection(maxCount) {
  const { fileSystem } = useDevice();
  const { pickPhotoUris } = usePhotoPicker();
  const { showToast } = useToast();
  const [uris, setUris] = useState([]);
  const [isPicking, setIsPicking] = useState(false);
  const [temporaryUris] = useState([]);

  useEffect(
    () => () => {
      Promise.allSettled(temporaryUris.map((uri) => fileSystem.deleteFile(uri)));
    },
    [fileSystem, temporaryUris],
  );

  async function addPhotos() {
    // The picker keeps copying files after it has closed.
    setIsPicking(true);
    const pickedUris = await pickPhotoUris({ allowsMultiple: true });
    setIsPicking(false);
    temporaryUris.push(...pickedUris);
    setUris((currentUris) => [...currentUris, ...pickedUris].slice(0, maxCount));
    if (uris.length + pickedUris.length > maxCount) {
      showToast({
        title: `You can use up to ${maxCount} photos`,
        description: `The first ${maxCount} that you picked are in.`,
      });
    }
  }

  const removePhoto = (removedUri) =>
    setUris((currentUris) => currentUris.filter((uri) => uri !== removedUri));

  return { uris, isPicking, addPhotos, removePhoto };
}
