import { DECORATIONS } from '../../constants/decorations';
import { SWATCHES } from '../../constants/swatches';
import useLayerEditor from '../../hooks/useLayerEditor';
import LayerColorPicker from '../editor/LayerColorPicker';
import ToolSheet from '../editor/ToolSheet';

export default function DecorationColorSheet() {
  const { layer } = useLayerEditor();
  const originalColor = DECORATIONS[layer.props.stickerId].color;
  const otherSwatches = SWATCHES.filter(({ color }) => color !== originalColor);

  return (
    <ToolSheet title="Color">
      <LayerColorPicker
        label="Decoration color"
        propName="color"
        value={layer.props.color ?? originalColor}
        palette={[{ name: 'Original', color: originalColor }, ...otherSwatches]}
      />
    </ToolSheet>
  );
}
