import { useDispatch } from 'react-redux';

import { useEditor } from '../../../context/EditorContext';
import { createNewShape } from '../../../document/newLayers';
import useToast from '../../../hooks/useToast';
import { insertNewLayers } from '../../../store/layerThunks';
import ToolSheet from '../ToolSheet';
import ShapeGrid from './ShapeGrid';
import ShapeSheet from './ShapeSheet';

export default function AddShapeSheet() {
  const dispatch = useDispatch();
  const { openPanel } = useEditor();
  const { runWithErrorToast } = useToast();

  function addShape(shape) {
    dispatch(insertNewLayers((page, project) => [createNewShape(page, project, shape)]));
    openPanel(ShapeSheet);
  }

  return (
    <ToolSheet title="Add a shape">
      <ShapeGrid onSelect={(shape) => runWithErrorToast(() => addShape(shape))} />
    </ToolSheet>
  );
}
