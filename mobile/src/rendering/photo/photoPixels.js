import { BlendMode, Skia } from '@shopify/react-native-skia';

import { createCenteredRect } from '../../document/geometry';
import { createImageShader } from '../images';
import { drawGroup, drawPathData, drawWithPaint, runWithDisposal } from '../skiaObjects';
import { createStrokePath } from '../strokes';
import { getColorMatrix } from './colorMatrix';
import { drawInsideMask, getMaskOutline } from './masks';
import { getSourceMatrix } from './sourceMatrix';

/** Draws the photo and its erase and restore strokes, in source pixels. */
function drawRetouchedSource(canvas, props, getPhoto, track) {
  const { sourceWidth, sourceHeight } = props;
  const createSourceShader = (image) => {
    const [scaleX, scaleY] = [sourceWidth / image.width(), sourceHeight / image.height()];
    return track(createImageShader(image, [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]));
  };
  const shader = createSourceShader(getPhoto(props.currentPath));
  const original = getPhoto(props.originalPath);
  const toolStyles = {
    erase: { blendMode: BlendMode.Clear },
    restore: { blendMode: BlendMode.Src, shader: original ? createSourceShader(original) : shader },
  };

  drawWithPaint({ shader }, (paint) => canvas.drawPaint(paint));
  for (const { tool, size, points } of props.maskStrokes) {
    const sourcePoints = points.map(
      (fraction, index) => fraction * (index % 2 === 0 ? sourceWidth : sourceHeight),
    );
    const path = track(createStrokePath(sourcePoints));
    const style = { ...toolStyles[tool], strokeWidth: size * sourceWidth };
    drawWithPaint(style, (paint) => canvas.drawPath(path, paint));
  }
}

/** Draws the cropped, filtered and retouched photo inside its mask, in layer space. */
export function drawPhotoPixels(canvas, props, getPhoto) {
  runWithDisposal((track) => {
    const colorMatrix = getColorMatrix(props);
    const colorFilter = colorMatrix && track(Skia.ColorFilter.MakeMatrix(colorMatrix));

    if (props.maskStrokes.length > 0) {
      drawInsideMask(canvas, props, () =>
        drawGroup(canvas, createCenteredRect(props.w, props.h), { colorFilter }, () => {
          canvas.concat(getSourceMatrix(props));
          drawRetouchedSource(canvas, props, getPhoto, track);
        }),
      );
      return;
    }

    const image = getPhoto(props.currentPath);
    const decodedProps = { ...props, sourceWidth: image.width(), sourceHeight: image.height() };
    const shader = track(createImageShader(image, getSourceMatrix(decodedProps)));
    drawPathData(canvas, getMaskOutline(props), { shader, colorFilter });
  });
}
