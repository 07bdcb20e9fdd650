import { View } from 'react-native';

import useLayerEditor from '../../hooks/useLayerEditor';
import { IconButton, PercentageSlider } from '../common';

const ADJUSTMENT_LABELS = {
  brightness: 'Brightness',
  contrast: 'Contrast',
  saturation: 'Saturation',
};

const formatSigned = (value) => (value > 0 ? `+${value}` : String(value));

export default function AdjustControls() {
  const { layer, editProps, previewProps, commitPreview } = useLayerEditor();
  return (
    <View className="gap-1 pt-1">
      {Object.entries(ADJUSTMENT_LABELS).map(([propName, label]) => (
        <View key={propName} className="-mr-2 flex-row items-center">
          <View className="flex-1">
            <PercentageSlider
              label={label}
              value={layer.props[propName]}
              min={-1}
              formatValue={formatSigned}
              onChange={(value) => previewProps({ [propName]: value })}
              onCommit={commitPreview}
            />
          </View>
          <IconButton
            label={`Reset ${label.toLowerCase()}`}
            icon="close-circle-outline"
            color="textMuted"
            disabled={layer.props[propName] === 0}
            onPress={() => editProps({ [propName]: 0 })}
          />
        </View>
      ))}
    </View>
  );
}
