import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { recordFrame } from './frame/recordFrame';

/** All props are shared values, so this renders once and then draws on the UI thread. */
function SceneView({ scene, viewport, interactions, visibleArea }) {
  const pixelRatio = PixelRatio.get();
  const picture = useDerivedValue(() =>
    recordFrame({
      scene: scene.get(),
      viewport: viewport.get(),
      interactions: interactions.get(),
      visibleArea: visibleArea.get(),
      pixelRatio,
    }),
  );

  // A picture keeps its rasters in memory. It is disposed one frame after it was replaced, because
  // <Canvas> reads it from the JS thread while it mounts.
  const replacedPicture = useSharedValue(null);
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (current === previous) return;
      replacedPicture.get()?.dispose();
      replacedPicture.set(previous);
    },
  );

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
}

export default memo(SceneView);
