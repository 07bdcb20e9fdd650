import { useCallback, useImperativeHandle, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import useThemeColors from '../../hooks/useThemeColors';
import { isViewRendered } from '../../rendering/pagecurl/textureCache';
import { listTextureRequests } from '../../rendering/pagecurl/textureRequests';
import AreaHighlights from './AreaHighlights';
import BookCanvas from './BookCanvas';
import createStageGesture from './createStageGesture';
import { getEdgeTapStep } from './turnPhysics';
import usePageTextures from './usePageTextures';
import usePageTurner from './usePageTurner';
import useViewContent from './useViewContent';
import { findTappedLayer } from './viewAreas';

/**
 * The open book and its gestures. It fills its parent, so that a leaf can swing outside
 * `layout.area`. Give it a new `key` when `layout.isSpread` changes, which renumbers the views.
 *
 * @param {object} props
 * @param {object} props.ref Receives `{ turnToView(viewIndex), turnByStep(step) }`.
 * @param {number} props.viewIndex The view at rest: the last argument of `onViewChange`.
 * @param {object} props.zoomControls A result of `useBookZoom`.
 * @param {(layer: object) => void} props.onLayerTap For a layer with a link or a note.
 */
export default function BookStage({
  ref,
  layout,
  viewIndex,
  zoomControls,
  onViewChange,
  onLayerTap,
}) {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const { zoom, restingScale: zoomScale } = zoomControls;
  const { textures, textureCache } = usePageTextures();
  const [isRendered, setIsRendered] = useState(false);
  const [highlightCount, setHighlightCount] = useState(0);
  const { areas, resources, text } = useViewContent(layout, viewIndex, isRendered);

  const handleRest = useCallback(
    (restingIndex, pendingIndex) => {
      const position = { viewIndex: restingIndex, pendingIndex, zoomScale };
      textureCache.setRequests(listTextureRequests(layout, position));
      onViewChange(restingIndex);
    },
    [layout, onViewChange, textureCache, zoomScale],
  );

  const turnControls = usePageTurner({
    layout,
    textures,
    initialViewIndex: viewIndex,
    isMotionReduced,
    onTurnStart: textureCache.pauseRendering,
    onRest: handleRest,
  });

  useImperativeHandle(ref, () => ({
    turnToView: (index) => scheduleOnUI(turnControls.turnToView, index),
    turnByStep: (step) => scheduleOnUI(turnControls.turnByStep, step),
  }));

  useAnimatedReaction(
    () => !isRendered && isViewRendered(textures.get(), viewIndex, layout),
    (hasFirstView) => {
      if (hasFirstView) scheduleOnRN(setIsRendered, true);
    },
  );

  function handleTap(point) {
    // During a turn, `areas` belongs to pages that are leaving.
    const layer = !turnControls.state.turn.get() && findTappedLayer(point, areas, resources);
    const step = zoomScale > 1 ? 0 : getEdgeTapStep(point, layout);
    if (layer) onLayerTap(layer);
    else if (step !== 0) scheduleOnUI(turnControls.turnByStep, step);
    else setHighlightCount((count) => count + 1);
  }

  return (
    <GestureDetector
      gesture={createStageGesture({ layout, turnControls, zoomControls, onTap: handleTap })}
    >
      <View collapsable={false} className="absolute inset-0 justify-center">
        <View accessible role="img" aria-label={text || 'Book'} className="absolute inset-0">
          <BookCanvas
            layout={layout}
            isMotionReduced={isMotionReduced}
            textures={textures}
            zoom={zoom}
            {...turnControls.state}
          />
        </View>
        <AreaHighlights
          key={highlightCount}
          areas={areas}
          layout={layout}
          zoom={zoom}
          turn={turnControls.state.turn}
          onActivate={onLayerTap}
        />
        {!isRendered && <ActivityIndicator aria-label="Opening the book" color={colors.onStage} />}
      </View>
    </GestureDetector>
  );
}
