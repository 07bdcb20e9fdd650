import { View } from 'react-native';

import { WHITE } from '../../constants/swatches';
import { getOutlineChanges } from '../../document/frameFormatting';
import useLayerEditor from '../../hooks/useLayerEditor';
import ColorPicker from '../color/ColorPicker';
import { SwitchRow } from '../common';
import FrameLengthSlider from './FrameLengthSlider';

/** The sticker outline and the drop shadow of the selected photo. */
export default function OutlineControls() {
  const { layer, editProps, previewProps, commitPreview } = useLayerEditor();
  const { outlineColor, shadow } = layer.props;
  return (
    <View>
      <SwitchRow label="Shadow" value={shadow} onChange={(value) => editProps({ shadow: value })} />
      <FrameLengthSlider
        label="Outline"
        propName="outlineWidth"
        enablingChanges={outlineColor ? undefined : { outlineColor: WHITE }}
      />
      <ColorPicker
        label="Outline color"
        isLabelHidden
        allowsNone
        value={outlineColor}
        onChange={(color) => previewProps(getOutlineChanges(layer.props, color))}
        onCommit={commitPreview}
      />
    </View>
  );
}
