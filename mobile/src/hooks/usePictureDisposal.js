import { useEffect } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

function replacePicture(sharedValue, picture) {
  'worklet';
  sharedValue.get()?.dispose();
  sharedValue.set(picture);
}

/**
 * Disposes each SkPicture that the shared value `picture` replaces, since a picture keeps its images
 * in memory. It waits one more frame, because <Canvas> reads it from the JS thread while it mounts.
 */
export default function usePictureDisposal(picture) {
  const replacedPicture = useSharedValue(null);
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (current !== previous) replacePicture(replacedPicture, previous);
    },
  );
  // The last picture is left to the garbage collector, because <Canvas> unmounts asynchronously.
  useEffect(() => () => scheduleOnUI(replacePicture, replacedPicture, null), [replacedPicture]);
}
