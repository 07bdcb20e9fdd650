import { useDispatch, useSelector } from 'react-redux';

import { useEditor } from '../../context/EditorContext';
import { editRedone, editUndone, selectCanRedo, selectCanUndo } from '../../store/editorSlice';
import { IconButton } from '../common';
import LayersSheet from './layers/LayersSheet';

/** The top bar's Undo, Redo and Layers. */
export default function PageButtons() {
  const dispatch = useDispatch();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  const { panel, openPanel, closePanel } = useEditor();
  const areLayersOpen = panel?.Component === LayersSheet;

  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!canUndo}
        onPress={() => dispatch(editUndone())}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!canRedo}
        onPress={() => dispatch(editRedone())}
      />
      <IconButton
        icon="layers-outline"
        label="Layers"
        isSelected={areLayersOpen}
        onPress={() => (areLayersOpen ? closePanel() : openPanel(LayersSheet))}
      />
    </>
  );
}
