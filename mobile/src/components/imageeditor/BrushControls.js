import { View } from 'react-native';

import useLayerEditor from '../../hooks/useLayerEditor';
import { AppText, Button, SegmentedControl, SliderRow } from '../common';

// In screen points, so zooming in gives a finer brush.
const BRUSH_SIZE_RANGE = { min: 6, max: 90 };

const BRUSH_TOOLS = [
  { value: 'erase', label: 'Erase' },
  { value: 'restore', label: 'Restore' },
];
const HINTS = {
  erase: 'Paint over what should go.',
  restore: 'Paint over faded parts to bring them back.',
};

export default function BrushControls({ settings: { brushTool, brushSize }, onSettingsChange }) {
  const { layer, editProps } = useLayerEditor();
  return (
    <View className="gap-1">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1">
          <SegmentedControl
            label="Brush"
            options={BRUSH_TOOLS}
            value={brushTool}
            onChange={(tool) => onSettingsChange({ brushTool: tool })}
          />
        </View>
        <Button
          label="Reset"
          variant="text"
          disabled={layer.props.maskStrokes.length === 0}
          onPress={() => editProps({ maskStrokes: [] })}
        />
      </View>
      <SliderRow
        label="Brush size"
        value={brushSize}
        {...BRUSH_SIZE_RANGE}
        onChange={(size) => onSettingsChange({ brushSize: size, isSizingBrush: true })}
        onCommit={() => onSettingsChange({ isSizingBrush: false })}
      />
      <AppText variant="caption" color="textMuted" className="text-center">
        {HINTS[brushTool]} Pinch to zoom.
      </AppText>
    </View>
  );
}
