import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  getCropChanges,
  getCropRect,
  getCropResetChanges,
  getOrientedSize,
  getRotationChanges,
} from '../../document/crop';
import {
  getCropZoom,
  moveCropRect,
  setCropAspectRatio,
  zoomCropRect,
} from '../../document/cropRect';
import useLayerEditor from '../../hooks/useLayerEditor';
import { selectOpenProject } from '../../store/editorSlice';
import { Chip, NudgeButtons, PercentageSlider, ScrollRow, ToolButton } from '../common';
import { CROP_MODES, FRAME_MODE } from './cropModes';

const ZOOM_RANGE = { min: 1, max: 5 };
// A fraction of the crop rectangle.
const NUDGE_STEP = 0.05;

export default function CropControls({ settings: { cropMode }, onSettingsChange }) {
  const project = useSelector(selectOpenProject);
  const { layer, editProps, previewProps, commitPreview } = useLayerEditor();
  const { props } = layer;
  const rect = getCropRect(props);
  const photoSize = getOrientedSize(props);

  function selectMode(mode) {
    onSettingsChange({ cropMode: mode });
    if (!mode.aspectRatio) return;
    const newRect = setCropAspectRatio(rect, mode.aspectRatio, photoSize);
    editProps(getCropChanges(layer, newRect, project, mode));
  }

  function previewZoom(zoom) {
    const newRect = zoomCropRect(rect, zoom, photoSize);
    previewProps(getCropChanges(layer, newRect, project, FRAME_MODE));
  }

  /** Moves what a drag moves: the photo inside a kept frame, and otherwise the rectangle. */
  function nudgeCrop({ x, y }) {
    const step = cropMode.keepsFrame ? -NUDGE_STEP : NUDGE_STEP;
    const newRect = moveCropRect(rect, { x: x * step, y: y * step }, photoSize);
    editProps(getCropChanges(layer, newRect, project, FRAME_MODE));
  }

  return (
    <View>
      <ScrollRow className="grow justify-center gap-1">
        {CROP_MODES.map((mode) => (
          <Chip
            key={mode.label}
            label={mode.label}
            isSelected={mode === cropMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </ScrollRow>
      <PercentageSlider
        label="Zoom"
        value={getCropZoom(rect, photoSize)}
        {...ZOOM_RANGE}
        onChange={previewZoom}
        onCommit={commitPreview}
      />
      <ScrollRow className="grow justify-between">
        <ToolButton
          label="Rotate"
          icon="reload-outline"
          onPress={() => editProps(getRotationChanges(props, cropMode))}
        />
        <ToolButton
          label="Flip"
          icon="swap-horizontal-outline"
          onPress={() => editProps({ flipped: !props.flipped })}
        />
        <ToolButton
          label="Reset"
          icon="scan-outline"
          onPress={() => editProps(getCropResetChanges(layer, project, cropMode))}
        />
        <View className="h-6 w-px bg-border" />
        <NudgeButtons labelPrefix="Move" onNudge={nudgeCrop} />
      </ScrollRow>
    </View>
  );
}
