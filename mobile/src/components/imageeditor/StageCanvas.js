import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import usePictureDisposal from '../../hooks/usePictureDisposal';
import { recordPicture } from '../../rendering/skiaObjects';

/**
 * Calls the worklet `drawFrame(canvas, frame)` on the UI thread whenever the shared value `frame`
 * changes. A frame has at least a `scene` from `useStageScene`.
 */
function StageCanvas({ area, frame, drawFrame }) {
  const picture = useDerivedValue(() => {
    const currentFrame = frame.get();
    return recordPicture({ x: 0, y: 0, ...area }, (canvas) => {
      if (currentFrame.scene) drawFrame(canvas, { ...currentFrame, area });
    });
  });
  usePictureDisposal(picture);

  return (
    <View className="flex-1" style={{ pointerEvents: 'none' }}>
      <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

export default memo(StageCanvas);
