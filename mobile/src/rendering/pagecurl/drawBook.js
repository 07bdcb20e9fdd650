import { BlendMode } from '@shopify/react-native-skia';

import { getView } from '../../document/bookViews';
import { expandRect } from '../../document/geometry';
import { clampToRange } from '../../utils/math';
import { drawRect, drawWithPaint, recordPicture, runWithDisposal } from '../skiaObjects';
import { drawBoard, drawCoverFace, drawPageStack, drawSpine } from './binding';
import { getBookOrigin } from './bookLayout';
import { createLeafFaces, createPageFace, RECTO, VERSO } from './faces';
import { drawRigidLeaf, drawSoftLeaf } from './leaves';

// With one page on screen the turned leaf has nowhere to lie, so it fades over this much progress.
const LEAF_FADE_PROGRESS = 0.14;
// In page widths around the unread side: enough to hold the read side too.
const FLAT_PAGES_MARGIN = 2;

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

function drawInBookSpace(canvas, layout, openness, draw) {
  'worklet';
  const origin = getBookOrigin(layout, openness);
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(layout.direction * layout.pageWidth, layout.pageWidth);
  draw();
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
  const view = getView(viewIndex, scene.layout);
  drawInBookSpace(canvas, scene.layout, viewIndex === 0 ? 0 : 1, () =>
    runWithDisposal((track) => drawFlatPages(canvas, track, scene, view)),
  );
}

/**
 * Returns what all frames of a turn share. The two views need not be neighbors. The caller disposes
 * the result's `objects`.
 */
export function prepareTurn(scene, { fromIndex, toIndex }) {
  'worklet';
  const { layout } = scene;
  const earlierView = getView(Math.min(fromIndex, toIndex), layout);
  const laterView = getView(Math.max(fromIndex, toIndex), layout);
  const objects = [];
  const track = (object) => {
    objects.push(object);
    return object;
  };
  const flatPages = recordPicture(expandRect(layout.boardRect, FLAT_PAGES_MARGIN), (canvas) =>
    drawFlatPages(canvas, track, scene, { verso: earlierView.verso, recto: laterView.recto }),
  );

  return {
    isForward: toIndex > fromIndex,
    isCover: earlierView.recto === 0,
    flatPages: track(flatPages),
    faces: createLeafFaces(track, scene, { earlierView, laterView }),
    objects,
  };
}

/**
 * Draws one frame of a result of `prepareTurn`. `progress` runs from 0 to 1 in either direction.
 * See `Pose` in curlGeometry.js for `grabY` and `dragY`.
 */
export function drawTurn(canvas, scene, preparedTurn, { progress, grabY, dragY }) {
  'worklet';
  const { layout } = scene;
  const { isForward, isCover, flatPages, faces } = preparedTurn;
  const pose = { progress: isForward ? progress : 1 - progress, grabY, dragY };
  const drawLeaf = isCover && layout.isHardCover ? drawRigidLeaf : drawSoftLeaf;
  const opacity = layout.isSpread
    ? 1
    : clampToRange((1 - pose.progress) / LEAF_FADE_PROGRESS, { min: 0, max: 1 });

  drawInBookSpace(canvas, layout, isCover ? pose.progress : 1, () => {
    canvas.drawPicture(flatPages);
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
