import { useSelector } from 'react-redux';

import { useEditor } from '../../context/EditorContext';
import { selectOpenProject, selectSelectedLayerIds } from '../../store/editorSlice';
import { TopBar } from '../common';
import ModeBar from './ModeBar';
import PageButtons from './PageButtons';

export default function EditorTopBar({ eyedropper }) {
  const { title } = useSelector(selectOpenProject);
  const selectedCount = useSelector((state) => selectSelectedLayerIds(state).length);
  const { isMultiSelecting, stopMultiSelect } = useEditor();

  if (eyedropper.isActive) {
    return (
      <ModeBar
        title="Pick a color"
        hint="Touch the page, then lift your finger."
        exitLabel="Cancel"
        onExit={eyedropper.cancel}
      />
    );
  }

  if (isMultiSelecting) {
    return (
      <ModeBar
        title={`${selectedCount} selected`}
        hint="Tap to add more."
        exitLabel="Stop selecting"
        onExit={stopMultiSelect}
      >
        <PageButtons />
      </ModeBar>
    );
  }

  return (
    <TopBar title={title}>
      <PageButtons />
    </TopBar>
  );
}
