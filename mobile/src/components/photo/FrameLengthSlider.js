import { getMaxFrameLength } from '../../document/frameFormatting';
import useLayerEditor from '../../hooks/useLayerEditor';
import { SliderRow } from '../common';

const STEP_COUNT = 100;

/**
 * Sets a length of the selected photo's frame, on a scale that suits the size of the photo.
 *
 * @param {object} props
 * @param {object} [props.enablingChanges] Given while the length has no effect. The slider then
 *   shows 0, and a drag applies these changes too.
 */
export default function FrameLengthSlider({ label, propName, enablingChanges }) {
  const { layer, previewProps, commitPreview } = useLayerEditor();
  const maxLength = getMaxFrameLength(layer.props, propName);
  return (
    <SliderRow
      label={label}
      value={enablingChanges ? 0 : Math.round((STEP_COUNT * layer.props[propName]) / maxLength)}
      min={0}
      max={STEP_COUNT}
      onChange={(step) =>
        previewProps({ ...enablingChanges, [propName]: (maxLength * step) / STEP_COUNT })
      }
      onCommit={commitPreview}
    />
  );
}
