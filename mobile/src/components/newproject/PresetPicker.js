import { useWindowDimensions, View } from 'react-native';

import { fitImageSize } from '../../utils/imageSize';
import { clampToRange } from '../../utils/math';
import { Icon, RadioCard } from '../common';

const OUTLINE_BOX = { width: 44, height: 34 };
const SIDE_MARGINS = 24;
// Fits "Landscape" at the default text size.
const MIN_COLUMN_WIDTH = 84;

function PresetOutline({ preset, isSelected }) {
  if (!preset.width) {
    return <Icon name="resize-outline" size={26} color={isSelected ? 'primary' : 'textMuted'} />;
  }
  const stateClasses = isSelected ? 'border-primary bg-primary' : 'border-textMuted bg-background';
  return (
    <View
      className={`rounded-sm border ${stateClasses}`}
      style={fitImageSize(preset, OUTLINE_BOX)}
    />
  );
}

/** Page sizes drawn at their aspect ratio. A preset without `width` stands for a custom size. */
export default function PresetPicker({ presets, selectedId, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - SIDE_MARGINS) / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = clampToRange(fittingCount, { min: 2, max: presets.length });
  const columnStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` };

  return (
    <View role="radiogroup" aria-label="Size" className="-m-1 flex-row flex-wrap">
      {presets.map((preset) => (
        <View key={preset.id} className="p-1" style={columnStyle}>
          <RadioCard
            label={preset.label}
            accessibilityHint={preset.width && `${preset.width} by ${preset.height} pixels`}
            isSelected={preset.id === selectedId}
            onPress={() => onSelect(preset)}
          >
            <View className="mb-0.5 mt-2 h-10 justify-center">
              <PresetOutline preset={preset} isSelected={preset.id === selectedId} />
            </View>
          </RadioCard>
        </View>
      ))}
    </View>
  );
}
