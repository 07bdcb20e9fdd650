import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import { CANVAS_COLORS } from '../../constants/canvasColors';
import { renderImage } from '../../rendering';
import { drawPathData, runWithDisposal } from '../../rendering/skiaObjects';

const SQUARE_SIDE = 10;

/** Returns the pattern that stands for transparent pixels, in screen points. */
export function createCheckerboardShader() {
  const tile = renderImage({ width: 2, height: 2 }, (canvas) => {
    canvas.clear(Skia.Color(CANVAS_COLORS.checkerLight));
    drawPathData(canvas, 'M0 0H1V2H2V1H0Z', { color: CANVAS_COLORS.checkerDark });
  });
  return runWithDisposal((track) =>
    track(tile).makeShaderOptions(
      TileMode.Repeat,
      TileMode.Repeat,
      FilterMode.Nearest,
      MipmapMode.None,
      Skia.Matrix([SQUARE_SIDE, 0, 0, 0, SQUARE_SIDE, 0, 0, 0, 1]),
    ),
  );
}
