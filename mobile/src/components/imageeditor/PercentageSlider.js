import useLayerEditor from '../../hooks/useLayerEditor';
import { SliderRow } from '../common';

/** Sets a prop of the selected layer that is stored as a fraction. `min` is a percentage. */
export default function PercentageSlider({ propName, ...sliderProps }) {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  return (
    <SliderRow
      value={Math.round(100 * layer.props[propName])}
      max={100}
      onChange={(percentage) => previewProps({ [propName]: percentage / 100 })}
      onCommit={commitPreview}
      {...sliderProps}
    />
  );
}
