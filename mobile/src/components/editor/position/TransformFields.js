import { Platform, View } from 'react-native';

import { LAYER_SCALE_RANGE } from '../../../constants/limits';
import useLayerEditor from '../../../hooks/useLayerEditor';
import NumberField from '../NumberField';

// The numeric keypad of iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export default function TransformFields() {
  const { layer, previewLayer, commitPreview } = useLayerEditor();
  return (
    <View className="flex-row gap-3">
      <NumberField
        label="Scale (%)"
        keyboardType="decimal-pad"
        value={layer.scale * 100}
        min={LAYER_SCALE_RANGE.min * 100}
        max={LAYER_SCALE_RANGE.max * 100}
        onChange={(percentage) => previewLayer({ scale: percentage / 100 })}
        onCommit={commitPreview}
      />
      <NumberField
        label="Angle (°)"
        keyboardType={SIGNED_KEYBOARD_TYPE}
        value={layer.rotation}
        min={-360}
        max={360}
        onChange={(rotation) => previewLayer({ rotation })}
        onCommit={commitPreview}
      />
    </View>
  );
}
