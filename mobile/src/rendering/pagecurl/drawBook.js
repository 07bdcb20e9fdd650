import { BlendMode } from '@shopify/react-native-skia';

import { getView } from '../../document/bookViews';
import { clampToRange } from '../../utils/math';
import { drawRect, drawWithPaint, runWithDisposal } from '../skiaObjects';
import { drawBoard, drawCoverFace, drawPageStack, drawSpine } from './binding';
import { getBookOrigin } from './bookLayout';
import { createLeafFaces, createPageFace, RECTO, VERSO } from './faces';
import { drawRigidLeaf, drawSoftLeaf } from './leaves';

// With one page on screen the turned leaf has nowhere to lie, so it fades over this much progress.
const LEAF_FADE_PROGRESS = 0.14;

/**
 * @typedef {object} Scene
 * @property {object} layout A result of `createBookLayout`.
 * @property {Object<number, object>} textures An SkImage by page index.
 * @property {object} curlEffect The result of `getCurlEffect`.
 */

function drawComposited(canvas, style, draw) {
  'worklet';
  drawWithPaint(style, (paint) => canvas.saveLayer(paint));
  draw();
  canvas.restore();
}

/** Calls `draw(track)` with the canvas in book space. */
function drawInBookSpace(canvas, layout, openness, draw) {
  'worklet';
  const origin = getBookOrigin(layout, openness);
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(layout.direction * layout.pageWidth, layout.pageWidth);
  runWithDisposal(draw);
  canvas.restore();
}

function drawSide(canvas, track, scene, pageIndex, side) {
  'worklet';
  const { layout } = scene;
  const lastIndex = layout.pageCount - 1;
  const hiddenPageCount = side === VERSO ? pageIndex - 1 : lastIndex - (pageIndex ?? lastIndex);
  const face = createPageFace(track, scene, pageIndex, side);
  canvas.save();
  canvas.scale(side, 1);
  drawBoard(canvas, layout);
  drawPageStack(canvas, layout, hiddenPageCount);
  if (pageIndex === 0) drawCoverFace(canvas, layout, face);
  else drawRect(canvas, layout.pageRect, { shader: face });
  canvas.restore();
}

function drawFlatPages(canvas, track, scene, { verso, recto }) {
  'worklet';
  if (verso === null) drawSpine(canvas, scene.layout);
  else drawSide(canvas, track, scene, verso, VERSO);
  drawSide(canvas, track, scene, recto, RECTO);
}

/** Draws a `Scene` at rest, in points. */
export function drawView(canvas, scene, viewIndex) {
  'worklet';
  drawInBookSpace(canvas, scene.layout, viewIndex === 0 ? 0 : 1, (track) =>
    drawFlatPages(canvas, track, scene, getView(viewIndex, scene.layout)),
  );
}

/**
 * Draws one leaf turning between two views, which need not be neighbors.
 *
 * @param {Scene} scene
 * @param {{ fromIndex, toIndex, progress, grabY, dragY }} turn `progress` is 0 at `fromIndex` and 1
 *   at `toIndex`. See `Pose` in curlGeometry.js for the others.
 */
export function drawTurn(canvas, scene, { fromIndex, toIndex, progress, grabY, dragY }) {
  'worklet';
  const { layout } = scene;
  const earlierView = getView(Math.min(fromIndex, toIndex), layout);
  const laterView = getView(Math.max(fromIndex, toIndex), layout);
  const pose = { progress: toIndex > fromIndex ? progress : 1 - progress, grabY, dragY };
  const isCover = earlierView.recto === 0;
  const drawLeaf = isCover && layout.isHardCover ? drawRigidLeaf : drawSoftLeaf;
  const opacity = layout.isSpread
    ? 1
    : clampToRange((1 - pose.progress) / LEAF_FADE_PROGRESS, { min: 0, max: 1 });

  drawInBookSpace(canvas, layout, isCover ? pose.progress : 1, (track) => {
    drawFlatPages(canvas, track, scene, { verso: earlierView.verso, recto: laterView.recto });
    const faces = createLeafFaces(track, scene, { earlierView, laterView });
    if (opacity === 1) drawLeaf(canvas, scene, faces, pose);
    else drawComposited(canvas, { opacity }, () => drawLeaf(canvas, scene, faces, pose));
  });
}

/** Replaces `drawTurn` under reduced motion. The canvas must be transparent. */
export function drawFade(canvas, scene, { fromIndex, toIndex, progress }) {
  'worklet';
  drawComposited(canvas, { opacity: 1 - progress }, () => drawView(canvas, scene, fromIndex));
  drawComposited(canvas, { opacity: progress, blendMode: BlendMode.Plus }, () =>
    drawView(canvas, scene, toIndex),
  );
}
