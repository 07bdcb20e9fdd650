import { memo } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { recordFrame } from './frame/recordFrame';
import PictureCanvas from './PictureCanvas';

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

  return <PictureCanvas picture={picture} />;
}

export default memo(SceneView);
