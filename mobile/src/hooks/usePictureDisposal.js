import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

/**
 * Disposes each SkPicture that the shared value `picture` replaces, since a picture keeps its images
 * in memory. It waits one more frame, because <Canvas> reads it from the JS thread while it mounts.
 */
export default function usePictureDisposal(picture) {
  const replacedPicture = useSharedValue(null);
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (current === previous) return;
      replacedPicture.get()?.dispose();
      replacedPicture.set(previous);
    },
  );
}
