import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import usePictureDisposal from '../../hooks/usePictureDisposal';
import { getCurlEffect } from '../../rendering/pagecurl/curlShader';
import { drawFade, drawTurn, drawView } from '../../rendering/pagecurl/drawBook';
import { isViewRendered } from '../../rendering/pagecurl/textureCache';
import { recordPicture } from '../../rendering/skiaObjects';
import { getAreaCenter } from './bookZoom';

// In points: larger than any screen.
const PICTURE_BOUNDS = { x: 0, y: 0, width: 8192, height: 8192 };

function applyZoom(canvas, { scale, x, y }, layout) {
  'worklet';
  const center = getAreaCenter(layout);
  canvas.translate(x + center.x * (1 - scale), y + center.y * (1 - scale));
  canvas.scale(scale, scale);
}

/** Draws on the UI thread: every prop but `layout` and `isMotionReduced` is a shared value. */
function BookCanvas({ layout, isMotionReduced, textures, zoom, viewIndex, turn, progress, dragY }) {
  const curlEffect = getCurlEffect();

  const picture = useDerivedValue(() =>
    recordPicture(PICTURE_BOUNDS, (canvas) => {
      const scene = { layout, textures: textures.get(), curlEffect };
      applyZoom(canvas, zoom.get(), layout);
      if (turn.get()) {
        const frame = { ...turn.get(), progress: progress.get(), dragY: dragY.get() };
        if (isMotionReduced) drawFade(canvas, scene, frame);
        else drawTurn(canvas, scene, frame);
      } else if (isViewRendered(scene.textures, viewIndex.get(), layout)) {
        drawView(canvas, scene, viewIndex.get());
      }
    }),
  );
  usePictureDisposal(picture);

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
}

export default memo(BookCanvas);
