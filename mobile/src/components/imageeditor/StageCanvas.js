import { memo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { recordPicture } from '../../rendering/skiaObjects';
import PictureCanvas from '../canvas/PictureCanvas';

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

  return (
    <View className="flex-1" style={{ pointerEvents: 'none' }}>
      <PictureCanvas picture={picture} />
    </View>
  );
}

export default memo(StageCanvas);
