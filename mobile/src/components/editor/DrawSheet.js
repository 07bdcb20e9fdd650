import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { BRUSH_SIZE_RANGE } from '../../constants/limits';
import { useEditor } from '../../context/EditorContext';
import useToast from '../../hooks/useToast';
import { layersSelected, selectSelectedLayers } from '../../store/editorSlice';
import ColorPicker from '../color/ColorPicker';
import { GlyphButton, IconButton, PercentageSlider, SliderRow } from '../common';
import ToolSheet from './ToolSheet';

const selectIsDrawingSelected = (state) => selectSelectedLayers(state)[0]?.kind === 'drawing';

/** The canvas is in draw mode while this sheet is open. */
export default function DrawSheet() {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { brush, setBrush } = useEditor();
  const isDrawingSelected = useSelector(selectIsDrawingSelected);
  const [areSettingsShown, setAreSettingsShown] = useState(true);
  const isEraser = brush.tool === 'eraser';
  const changeBrush = (changes) => setBrush((latestBrush) => ({ ...latestBrush, ...changes }));

  function startNewDrawing() {
    dispatch(layersSelected([]));
    showToast({ title: 'Your next stroke starts a new layer' });
  }

  return (
    <ToolSheet
      title="Draw"
      headerActions={
        <>
          <IconButton
            icon="brush-outline"
            label="Brush"
            isSelected={!isEraser}
            onPress={() => changeBrush({ tool: 'brush' })}
          />
          <GlyphButton
            glyph="eraser"
            label="Eraser"
            isSelected={isEraser}
            onPress={() => changeBrush({ tool: 'eraser' })}
          />
          <IconButton
            icon="add-circle-outline"
            label="New drawing layer"
            disabled={!isDrawingSelected || isEraser}
            onPress={startNewDrawing}
          />
          <IconButton
            icon={areSettingsShown ? 'chevron-down' : 'options-outline'}
            label={areSettingsShown ? 'Hide brush settings' : 'Show brush settings'}
            onPress={() => setAreSettingsShown(!areSettingsShown)}
          />
        </>
      }
    >
      {areSettingsShown && (
        <View>
          <SliderRow
            label={isEraser ? 'Eraser size' : 'Brush size'}
            value={brush.sizes[brush.tool]}
            {...BRUSH_SIZE_RANGE}
            onChange={(size) => changeBrush({ sizes: { ...brush.sizes, [brush.tool]: size } })}
          />
          {/* These stay for the eraser, or the canvas would move between strokes. Both select the brush. */}
          <View className={isEraser ? 'opacity-40' : 'opacity-100'}>
            <PercentageSlider
              label="Opacity"
              value={brush.opacity}
              min={0.05}
              onChange={(opacity) => changeBrush({ tool: 'brush', opacity })}
            />
            <ColorPicker
              label="Brush color"
              isLabelHidden
              value={brush.color}
              onChange={(color) => changeBrush({ tool: 'brush', color })}
            />
          </View>
        </View>
      )}
    </ToolSheet>
  );
}
