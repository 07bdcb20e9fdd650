import { useState } from 'react';
import { View } from 'react-native';

import { getReadableColor } from '../../../document/colors';
import useLayerEditor from '../../../hooks/useLayerEditor';
import { formatPercentage } from '../../../utils/numberText';
import { ChipRow, SliderRow, SwitchRow } from '../../common';
import LayerColorPicker from '../LayerColorPicker';

function OutlineControls() {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  const { color, size, outlineColor, outlineWidth } = layer.props;
  return (
    <View>
      <SliderRow
        label="Outline width"
        value={outlineWidth / size}
        min={0.01}
        max={0.2}
        step={0.01}
        formatValue={formatPercentage}
        onChange={(fraction) =>
          previewProps({
            outlineWidth: fraction * size,
            outlineColor: outlineColor ?? getReadableColor(color),
          })
        }
        onCommit={commitPreview}
      />
      <LayerColorPicker label="Outline color" propName="outlineColor" allowsNone />
    </View>
  );
}

function HighlightControls() {
  return <LayerColorPicker label="Highlight color" propName="highlightColor" allowsNone />;
}

function ShadowControls() {
  const { layer, editProps } = useLayerEditor();
  return (
    <SwitchRow
      label="Shadow"
      description="Helps text stand out on a photo."
      value={layer.props.shadow}
      onChange={(shadow) => editProps({ shadow })}
    />
  );
}

function CurveControls() {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  return (
    // Whole numbers, so that the middle of the slider is exactly 0.
    <SliderRow
      label="Curve"
      value={layer.props.curve * 100}
      min={-100}
      max={100}
      step={5}
      onChange={(percentage) => previewProps({ curve: percentage / 100 })}
      onCommit={commitPreview}
    />
  );
}

// An effect is on while its prop is set.
const EFFECTS = [
  { label: 'Outline', propName: 'outlineColor', Controls: OutlineControls },
  { label: 'Highlight', propName: 'highlightColor', Controls: HighlightControls },
  { label: 'Shadow', propName: 'shadow', Controls: ShadowControls },
  { label: 'Curve', propName: 'curve', Controls: CurveControls },
];

export default function TextEffectsTab() {
  const { layer } = useLayerEditor();
  const [selectedEffect, setSelectedEffect] = useState(EFFECTS[0]);
  const options = EFFECTS.map((effect) => ({
    value: effect,
    label: effect.label,
    icon: layer.props[effect.propName] ? 'checkmark' : undefined,
  }));

  return (
    <>
      <View className="-mx-4">
        <ChipRow options={options} value={selectedEffect} onChange={setSelectedEffect} />
      </View>
      <selectedEffect.Controls />
    </>
  );
}
