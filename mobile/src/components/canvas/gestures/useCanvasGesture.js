import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDevice } from '../../../context/ServicesContext';
import {
  changeTouches,
  continuesWithTouches,
  hasNewSnap,
  moveTouches,
  startInteraction,
} from './interactions';
import { removeTouches, updateTouches } from './touches';

/**
 * Runs the interactions on the UI thread, and hands each to `controller` when it ends.
 *
 * Returns the `gesture` and two shared values: the current `interaction` or null, and
 * `liveInteractions`, which adds those that have ended but are not in the scene yet.
 */
export default function useCanvasGesture({
  mode,
  brush,
  scene,
  controller,
  viewport,
  pageSize,
  canvasArea,
  visibleArea,
  finishNavigation,
}) {
  const { haptics } = useDevice();
  const interaction = useSharedValue(null);
  const endedInteractions = useSharedValue([]);
  const lastInteractionId = useSharedValue(0);
  // `{ id, kind }`: what the `grab` interaction with that id becomes.
  const grabResult = useSharedValue(null);

  const liveInteractions = useDerivedValue(() => {
    const committedId = scene.get()?.committedInteractionId ?? 0;
    return [...endedInteractions.get(), interaction.get()].filter((item) => item?.id > committedId);
  });

  const gesture = useMemo(() => {
    const { commitInteraction, grabLayer, previewSideDrag } = controller;
    const triggerHaptic = () => haptics.triggerLightImpact();
    const resolveGrab = (grab) =>
      grabResult.set({ id: grab.id, kind: grabLayer(grab) ? 'move' : 'navigate' });

    function getContext() {
      'worklet';
      return {
        mode,
        brush,
        pageSize,
        canvasArea,
        selection: scene.get()?.selection,
        viewport: viewport.get(),
        visibleArea: visibleArea.get(),
      };
    }

    function endInteraction(ended) {
      'worklet';
      const committedId = scene.get()?.committedInteractionId ?? 0;
      endedInteractions.set([
        ...endedInteractions.get().filter(({ id }) => id > committedId),
        ended,
      ]);
      if (interaction.get().kind === 'navigate') finishNavigation();
      interaction.set(null);
      scheduleOnRN(commitInteraction, ended);
    }

    function handleTouchesDown({ changedTouches }) {
      'worklet';
      const current = interaction.get();
      if (current) {
        const touches = [...current.touches, ...changedTouches];
        interaction.set(changeTouches(current, touches, getContext()));
      } else {
        lastInteractionId.set(lastInteractionId.get() + 1);
        interaction.set(startInteraction(lastInteractionId.get(), changedTouches, getContext()));
      }
    }

    function handleTouchesMove({ allTouches }) {
      'worklet';
      const current = interaction.get();
      if (!current) return;
      const isGrabResolved = current.kind === 'grab' && grabResult.get()?.id === current.id;
      const next = moveTouches(
        isGrabResolved ? { ...current, ...grabResult.get() } : current,
        updateTouches(current.touches, allTouches),
        getContext(),
      );
      interaction.set(next);

      if (next.kind === 'navigate') viewport.set(next.viewport);
      if (next.kind === 'grab' && current.kind === 'press') scheduleOnRN(resolveGrab, next);
      if (next.kind === 'resize') scheduleOnRN(previewSideDrag, next.sideDrag);
      if (hasNewSnap(current, next)) scheduleOnRN(triggerHaptic);
    }

    function handleTouchesUp({ changedTouches }) {
      'worklet';
      const current = interaction.get();
      if (!current) return;
      const touches = removeTouches(current.touches, changedTouches);
      if (continuesWithTouches(current, touches)) {
        interaction.set(changeTouches(current, touches, getContext()));
      } else {
        endInteraction(current);
      }
    }

    function handleTouchesCancelled() {
      'worklet';
      const current = interaction.get();
      if (current) endInteraction({ id: current.id, kind: 'cancelled' });
    }

    // The pan only claims the touches. Its own events would drop the movement before activation.
    return Gesture.Pan()
      .withTestId('canvas')
      .onTouchesDown(handleTouchesDown)
      .onTouchesMove(handleTouchesMove)
      .onTouchesUp(handleTouchesUp)
      .onTouchesCancelled(handleTouchesCancelled);
  }, [
    brush,
    canvasArea,
    controller,
    endedInteractions,
    finishNavigation,
    grabResult,
    haptics,
    interaction,
    lastInteractionId,
    mode,
    pageSize,
    scene,
    viewport,
    visibleArea,
  ]);

  return { gesture, interaction, liveInteractions };
}
