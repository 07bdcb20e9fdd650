import { memo } from 'react';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';

import { getRectCenter } from '../../document/geometry';
import { getCurlEffect } from '../../rendering/pagecurl/curlShader';
import { drawFade, drawTurn, drawView, prepareTurn } from '../../rendering/pagecurl/drawBook';
import { isViewRendered } from '../../rendering/pagecurl/textureCache';
import { disposeObjects, recordPicture } from '../../rendering/skiaObjects';
import PictureCanvas from '../canvas/PictureCanvas';

// In points: larger than any screen.
const PICTURE_BOUNDS = { x: 0, y: 0, width: 8192, height: 8192 };

function applyZoom(canvas, { scale, x, y }, layout) {
  'worklet';
  const center = getRectCenter(layout.area);
  canvas.translate(x + center.x * (1 - scale), y + center.y * (1 - scale));
  canvas.scale(scale, scale);
}

/** Draws on the UI thread: every prop but `layout` and `isMotionReduced` is a shared value. */
function BookCanvas({ layout, isMotionReduced, textures, zoom, viewIndex, turn, progress, dragY }) {
  const curlEffect = getCurlEffect();

  const preparedTurn = useDerivedValue(
    () =>
      turn.get() && {
        ...turn.get(),
        ...prepareTurn({ layout, textures: textures.get() }, turn.get()),
      },
  );
  useAnimatedReaction(
    () => preparedTurn.get(),
    (current, previous) => {
      if (previous && previous !== current) disposeObjects(previous.objects);
    },
  );

  const picture = useDerivedValue(() =>
    recordPicture(PICTURE_BOUNDS, (canvas) => {
      const scene = { layout, textures: textures.get(), curlEffect };
      const activeTurn = preparedTurn.get();
      applyZoom(canvas, zoom.get(), layout);
      if (activeTurn) {
        const frame = { ...activeTurn, progress: progress.get(), dragY: dragY.get() };
        if (isMotionReduced) drawFade(canvas, scene, frame);
        else drawTurn(canvas, scene, activeTurn, frame);
      } else if (isViewRendered(scene.textures, viewIndex.get(), layout)) {
        drawView(canvas, scene, viewIndex.get());
      }
    }),
  );

  return <PictureCanvas picture={picture} />;
}

export default memo(BookCanvas);
