import { View } from 'react-native';

import { FONT_SIZE_RANGE } from '../../../constants/limits';
import { TEXT_ALIGNMENTS } from '../../../document/layerSchema';
import { getTextSizeProps, toggleFontTrait } from '../../../document/textFormatting';
import useAvailableFonts from '../../../hooks/useAvailableFonts';
import useLayerEditor from '../../../hooks/useLayerEditor';
import { formatPercentage } from '../../../utils/numberText';
import { GlyphButton, SliderRow } from '../../common';
import NumberField from '../NumberField';

const TRAITS = [
  { trait: 'bold', label: 'Bold' },
  { trait: 'italic', label: 'Italic' },
];

export default function TextFormatTab() {
  const { layer, editProps, previewProps, commitPreview } = useLayerEditor();
  const { fontFamily, fontVariant, align, size, letterSpacing, lineHeight } = layer.props;
  const variants = useAvailableFonts().find((font) => font.family === fontFamily)?.variants ?? [];
  const previewSize = (newSize) => previewProps(getTextSizeProps(layer.props, newSize));

  return (
    <View>
      <View className="flex-row items-center justify-between">
        {TRAITS.map(({ trait, label }) => {
          const toggledVariant = toggleFontTrait(fontVariant, trait, variants);
          return (
            <GlyphButton
              key={trait}
              glyph={trait}
              label={label}
              isSelected={fontVariant.includes(trait)}
              disabled={!toggledVariant}
              onPress={() => editProps({ fontVariant: toggledVariant })}
            />
          );
        })}
        <View className="h-6 w-px bg-border" />
        {TEXT_ALIGNMENTS.map((alignment) => (
          <GlyphButton
            key={alignment}
            glyph={`text-${alignment}`}
            label={`Align ${alignment}`}
            isSelected={alignment === align}
            onPress={() => editProps({ align: alignment })}
          />
        ))}
      </View>
      <SliderRow
        label="Size"
        value={size}
        {...FONT_SIZE_RANGE}
        onChange={previewSize}
        onCommit={commitPreview}
      />
      <SliderRow
        label="Letter spacing"
        value={letterSpacing / size}
        min={-0.1}
        max={0.8}
        step={0.01}
        formatValue={formatPercentage}
        onChange={(fraction) => previewProps({ letterSpacing: fraction * size })}
        onCommit={commitPreview}
      />
      <SliderRow
        label="Line height"
        value={lineHeight}
        min={0.7}
        max={2.5}
        step={0.05}
        formatValue={(multiple) => multiple.toFixed(2)}
        onChange={(multiple) => previewProps({ lineHeight: multiple })}
        onCommit={commitPreview}
      />
      <View className="flex-row">
        <NumberField
          label="Exact size"
          keyboardType="decimal-pad"
          value={size}
          {...FONT_SIZE_RANGE}
          onChange={previewSize}
          onCommit={commitPreview}
        />
      </View>
    </View>
  );
}
