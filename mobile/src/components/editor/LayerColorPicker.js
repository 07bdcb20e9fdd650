import useLayerEditor from '../../hooks/useLayerEditor';
import ColorPicker from '../color/ColorPicker';

/** The `ColorPicker` for one color prop of the selected layer. */
export default function LayerColorPicker({ propName, ...pickerProps }) {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  return (
    <ColorPicker
      isLabelHidden
      value={layer.props[propName]}
      onChange={(color) => previewProps({ [propName]: color })}
      onCommit={commitPreview}
      {...pickerProps}
    />
  );
}
