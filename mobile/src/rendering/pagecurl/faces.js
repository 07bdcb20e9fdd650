// A face is one side of a leaf, as a shader in book space with x from the spine to the outer edge.
// `side` is RECTO for a face that lies on the unread side, and VERSO for one on the read side, which
// is drawn mirrored. `track` is the argument of `runWithDisposal`'s callback.
import { BlendMode, FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';

import { getArtworkRect } from './bookLayout';

export const RECTO = 1;
export const VERSO = -1;
export const PAPER_COLOR = '#F7F4EE';

// The ink of the front face shows faintly through this.
const TRANSLUCENT_PAPER_COLOR = '#F7F4EEE8';
const GUTTER_WIDTH = 0.11;
const GUTTER_COLORS = ['#0000004A', '#00000022', '#0000000C', '#00000003', '#00000000'];

/** Returns a shader that runs evenly through `colors` from `startX` to `endX`. */
export function createHorizontalGradient(startX, endX, colors) {
  'worklet';
  return Skia.Shader.MakeLinearGradient(
    { x: startX, y: 0 },
    { x: endX, y: 0 },
    colors.map((color) => Skia.Color(color)),
    null,
    TileMode.Clamp,
  );
}

function createOverlay(track, bottomShader, topShader) {
  'worklet';
  return track(Skia.Shader.MakeBlend(BlendMode.SrcOver, bottomShader, track(topShader)));
}

function createArtwork(track, { layout, textures }, pageIndex, side) {
  'worklet';
  const image = pageIndex === null ? null : textures[pageIndex];
  if (!image) return track(Skia.Shader.MakeColor(Skia.Color(PAPER_COLOR)));

  const { y, width, height } = getArtworkRect(layout, pageIndex);
  const isMirrored = side !== layout.direction;
  const scaleX = (isMirrored ? -width : width) / image.width();
  const scaleY = height / image.height();
  // Without mipmaps: textures have the screen's resolution, and the curl would show their seams.
  return track(
    image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
      Skia.Matrix([scaleX, 0, isMirrored ? width : 0, 0, scaleY, y, 0, 0, 1]),
    ),
  );
}

/** A null `pageIndex` gives blank paper. */
export function createPageFace(track, scene, pageIndex, side) {
  'worklet';
  const artwork = createArtwork(track, scene, pageIndex, side);
  if (pageIndex === 0) return artwork;
  return createOverlay(track, artwork, createHorizontalGradient(0, GUTTER_WIDTH, GUTTER_COLORS));
}

/** Returns both faces of the leaf between two views. Outside a spread, its back is unprinted. */
export function createLeafFaces(track, scene, { earlierView, laterView }) {
  'worklet';
  const front = createPageFace(track, scene, earlierView.recto, RECTO);
  const isOpaque = scene.layout.isSpread || earlierView.recto === 0;
  const back = isOpaque
    ? createPageFace(track, scene, laterView.verso, VERSO)
    : createOverlay(track, front, Skia.Shader.MakeColor(Skia.Color(TRANSLUCENT_PAPER_COLOR)));
  return { front, back };
}
