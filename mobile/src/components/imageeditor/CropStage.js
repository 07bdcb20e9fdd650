import { useCallback, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { getCropChanges, getCropRect, getOrientedSize } from '../../document/crop';
import useLayerEditor from '../../hooks/useLayerEditor';
import { getMaskOutline } from '../../rendering/photo/masks';
import { selectOpenProject } from '../../store/editorSlice';
import { drawCropFrame } from './drawCropFrame';
import StageCanvas from './StageCanvas';
import { createUncroppedLayer } from './stageLayers';
import useCropGesture from './useCropGesture';
import useStageScene from './useStageScene';

function describeCrop(props, { keepsFrame = false, aspectRatio }) {
  return {
    photoSize: getOrientedSize(props),
    boxSize: { width: props.w, height: props.h },
    maskOutline: getMaskOutline(props),
    keepsFrame,
    keepsAspectRatio: aspectRatio !== undefined,
  };
}

/** The whole photo, dimmed outside the crop rectangle. */
export default function CropStage({ layer, area, settings: { cropMode } }) {
  const project = useSelector(selectOpenProject);
  const { editProps } = useLayerEditor();
  const layers = useMemo(() => [createUncroppedLayer(layer)], [layer]);
  const fields = useMemo(() => describeCrop(layer.props, cropMode), [layer, cropMode]);
  const scene = useStageScene(layers, fields);

  const cropRect = useSharedValue(getCropRect(layer.props));
  useLayoutEffect(() => cropRect.set(getCropRect(layer.props)), [cropRect, layer]);
  const frame = useDerivedValue(() => ({ scene: scene.get(), cropRect: cropRect.get() }));

  const onCommit = useCallback(
    (rect) => editProps(getCropChanges(layer, rect, project, cropMode)),
    [cropMode, editProps, layer, project],
  );
  const gesture = useCropGesture({ scene, cropRect, area, onCommit });

  return (
    <GestureDetector gesture={gesture}>
      <View className="flex-1" collapsable={false}>
        <StageCanvas area={area} frame={frame} drawFrame={drawCropFrame} />
      </View>
    </GestureDetector>
  );
}
