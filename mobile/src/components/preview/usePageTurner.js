import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hasView } from '../../document/bookViews';
import { isViewRendered } from '../../rendering/pagecurl/textureCache';
import { clampToRange } from '../../utils/math';
import { getDragStep, getGrabY, getTurnTravel, planRelease } from './turnPhysics';

const AUTOMATIC_TIMING = { duration: 700, easing: Easing.inOut(Easing.sin) };
const FADE_TIMING = { duration: 200, easing: Easing.linear };
const RELEASE_EASING = Easing.out(Easing.quad);
const CANCEL_TIMING = { duration: 200, easing: RELEASE_EASING };
// An automatic turn lifts the page near its bottom corner.
const AUTOMATIC_GRAB_Y = 0.7;

/**
 * Holds the state of page turning on the UI thread. The returned functions are worklets.
 *
 * A turn starts only when the pages that it uncovers are rendered, so it never shows a blank.
 *
 * @param {object} options
 * @param {object} options.textures A shared value with the SkImages by page index.
 * @param {() => void} options.onTurnStart Not called again while turns follow without a pause.
 * @param {(viewIndex: number, pendingIndex: number | null) => void} options.onRest Called when the
 *   book comes to rest, and again while it rests if `pendingIndex` or the callback changes.
 */
export default function usePageTurner({
  layout,
  textures,
  initialViewIndex,
  isMotionReduced,
  onTurnStart,
  onRest,
}) {
  // The view at rest, or the view on which a released leaf will come to rest.
  const viewIndex = useSharedValue(initialViewIndex);
  // `{ fromIndex, toIndex, grabY, isHeld }`, or null at rest.
  const turn = useSharedValue(null);
  const progress = useSharedValue(0);
  const dragY = useSharedValue(0);
  // The view to turn to as soon as it is rendered.
  const pendingIndex = useSharedValue(null);

  function startTurn(toIndex, grabY) {
    'worklet';
    // Setting a value cancels its animation, so a leaf that is still settling lands at once.
    progress.set(0);
    dragY.set(0);
    pendingIndex.set(null);
    turn.set({ fromIndex: viewIndex.get(), toIndex, grabY, isHeld: true });
  }

  function settleTurn(isCompleted, timing) {
    'worklet';
    const { fromIndex, toIndex, grabY } = turn.get();
    const config = {
      ...(isMotionReduced ? FADE_TIMING : timing),
      reduceMotion: ReduceMotion.Never,
    };
    turn.set({ fromIndex, toIndex, grabY, isHeld: false });
    viewIndex.set(isCompleted ? toIndex : fromIndex);
    dragY.set(withTiming(0, config));
    progress.set(
      withTiming(isCompleted ? 1 : 0, config, (isFinished) => {
        'worklet';
        if (isFinished) turn.set(null);
      }),
    );
  }

  function turnToView(toIndex) {
    'worklet';
    if (turn.get()?.isHeld || !hasView(toIndex, layout)) return;
    if (toIndex === viewIndex.get()) {
      pendingIndex.set(null);
    } else if (isViewRendered(textures.get(), toIndex, layout)) {
      startTurn(toIndex, AUTOMATIC_GRAB_Y);
      settleTurn(true, AUTOMATIC_TIMING);
    } else {
      pendingIndex.set(toIndex);
    }
  }

  function turnByStep(step) {
    'worklet';
    turnToView((pendingIndex.get() ?? viewIndex.get()) + step);
  }

  function updateDrag({ y, translationX, translationY }) {
    'worklet';
    if (translationX === 0) return;
    // A finger that moves back past its starting point picks up the leaf on the other side.
    const toIndex = viewIndex.get() + getDragStep(translationX, layout);
    const isLeafHeld = turn.get()?.isHeld && turn.get().toIndex === toIndex;
    const canTurn = hasView(toIndex, layout) && isViewRendered(textures.get(), toIndex, layout);
    if (!isLeafHeld && canTurn) startTurn(toIndex, getGrabY(y - translationY, layout));
    if (!turn.get()?.isHeld) return;

    const travel = getTurnTravel(turn.get(), layout);
    progress.set(clampToRange(translationX / travel, { min: 0, max: 1 }));
    dragY.set(translationY / layout.pageWidth);
  }

  function finishDrag({ translationX, velocityX }) {
    'worklet';
    if (turn.get()?.isHeld) {
      const { isCompleted, duration } = planRelease(turn.get(), progress.get(), velocityX, layout);
      settleTurn(isCompleted, { duration, easing: RELEASE_EASING });
      return;
    }
    // The swipe ended before its pages were rendered.
    const step = getDragStep(translationX, layout);
    const swipe = { fromIndex: viewIndex.get(), toIndex: viewIndex.get() + step };
    const swipeProgress = translationX / getTurnTravel(swipe, layout);
    if (planRelease(swipe, swipeProgress, velocityX, layout).isCompleted) turnByStep(step);
  }

  function cancelDrag() {
    'worklet';
    if (turn.get()?.isHeld) settleTurn(false, CANCEL_TIMING);
  }

  useAnimatedReaction(
    () => ({ isTurning: turn.get() !== null, awaitedIndex: pendingIndex.get() }),
    ({ isTurning, awaitedIndex }, previous) => {
      if (!isTurning) scheduleOnRN(onRest, viewIndex.get(), awaitedIndex);
      else if (!previous?.isTurning) scheduleOnRN(onTurnStart);
    },
  );

  useAnimatedReaction(
    () => pendingIndex.get() !== null && isViewRendered(textures.get(), pendingIndex.get(), layout),
    (isPendingViewRendered) => {
      if (isPendingViewRendered) turnToView(pendingIndex.get());
    },
  );

  return {
    state: { viewIndex, turn, progress, dragY },
    turnToView,
    turnByStep,
    updateDrag,
    finishDrag,
    cancelDrag,
  };
}
