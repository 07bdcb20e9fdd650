import { useSelector } from 'react-redux';

import { useEditor } from '../../context/EditorContext';
import useProjectActions from '../../hooks/useProjectActions';
import { selectOpenProject, selectSelectedLayerIds } from '../../store/editorSlice';
import { IconButton, TopBar } from '../common';
import ExportSheet from '../export/ExportSheet';
import ModeBar from './ModeBar';
import PageButtons from './PageButtons';

export default function EditorTopBar({ eyedropper }) {
  const project = useSelector(selectOpenProject);
  const { requestRename } = useProjectActions();
  const selectedCount = useSelector((state) => selectSelectedLayerIds(state).length);
  const { isMultiSelecting, stopMultiSelect, openPanel } = useEditor();

  if (eyedropper.isActive) {
    return (
      <ModeBar
        title="Pick a color"
        hint="Touch it on the page."
        exitLabel="Cancel"
        onExit={eyedropper.cancel}
      />
    );
  }

  if (isMultiSelecting) {
    return (
      <ModeBar
        title={`${selectedCount} selected`}
        hint="Tap others."
        exitLabel="Stop selecting"
        onExit={stopMultiSelect}
      >
        <PageButtons />
      </ModeBar>
    );
  }

  return (
    <TopBar title={project.title} onRename={() => requestRename(project)}>
      <PageButtons />
      <IconButton
        icon="share-outline"
        label="Export"
        color="onAccent"
        className="ml-1 bg-accent"
        onPress={() => openPanel(ExportSheet)}
      />
    </TopBar>
  );
}
