import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { updateFrameProps } from '../../document/collageEdits';
import { getMaxFrameLength } from '../../document/frameFormatting';
import useLayerEditor from '../../hooks/useLayerEditor';
import { selectOpenProject } from '../../store/editorSlice';
import { previewPage } from '../../store/editThunks';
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
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const { layer, commitPreview } = useLayerEditor();
  // A collage photo shrinks as its border grows, which must not change the scale during a drag.
  const [initialProps] = useState(layer.props);
  const maxLength = getMaxFrameLength(initialProps, propName);
  const fraction = Math.min(layer.props[propName] / maxLength, 1);

  function previewStep(step) {
    const changes = { ...enablingChanges, [propName]: (maxLength * step) / STEP_COUNT };
    dispatch(previewPage((page) => updateFrameProps(page, project, layer.id, changes)));
  }

  return (
    <SliderRow
      label={label}
      value={enablingChanges ? 0 : Math.round(STEP_COUNT * fraction)}
      min={0}
      max={STEP_COUNT}
      onChange={previewStep}
      onCommit={commitPreview}
    />
  );
}
