import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import usePictureDisposal from '../../hooks/usePictureDisposal';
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
  usePictureDisposal(picture);

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
}

export default memo(SceneView);
