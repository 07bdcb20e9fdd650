import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { canShowPanel, listLayerActions, selectCommandTarget } from '../components/editor/commands';
import DrawSheet from '../components/editor/DrawSheet';
import { useDialog } from '../context/DialogContext';
import { createDefaultBrush } from '../document/newLayers';
import { layersSelected, previewCommitted, selectSelectedLayerIds } from '../store/editorSlice';
import usePhotoPicker from './usePhotoPicker';
import useToast from './useToast';

/** Holds the Editor's own state (the open panel, the brush, multi-select) and runs its commands. */
export default function useEditorController() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const { pickPhotos } = usePhotoPicker();
  // `{ Component, props }`
  const [panel, setPanel] = useState(null);
  // Null until the first drawing, so that its color suits the background at that time.
  const [brush, setBrush] = useState(null);
  const [isMultiSelecting, setIsMultiSelecting] = useState(false);

  const hasSelection = useSelector((state) => selectSelectedLayerIds(state).length > 0);
  const isPanelStale = useSelector(
    (state) => panel !== null && !canShowPanel(panel.Component, selectCommandTarget(state)),
  );
  if (isPanelStale) setPanel(null);
  if (isMultiSelecting && !hasSelection) setIsMultiSelecting(false);

  // In an effect, so that a panel's own cleanup can still add to its last undo step.
  useEffect(() => {
    dispatch(previewCommitted());
  }, [dispatch, panel]);

  function openPanel(Component, props) {
    if (Component === DrawSheet) {
      const { page, project } = selectCommandTarget(getState());
      setBrush(brush ? { ...brush, tool: 'brush' } : createDefaultBrush(page, project));
    }
    setPanel({ Component, props });
  }

  function closePanel() {
    setPanel(null);
  }

  function runCommand({ Panel, run }) {
    if (Panel) return openPanel(Panel);
    closePanel();
    return toast.runWithErrorToast(() =>
      run({
        ...selectCommandTarget(getState()),
        dispatch,
        navigation,
        dialog,
        toast,
        pickPhotos,
        openPanel,
        startMultiSelect: () => setIsMultiSelecting(true),
      }),
    );
  }

  function runTool(tool) {
    setIsMultiSelecting(false);
    // With no selection, the canvas shows the whole page above the sheet. Draw needs the selection
    // to continue a drawing.
    if (tool.Panel !== DrawSheet) dispatch(layersSelected([]));
    runCommand(tool);
  }

  function runDefaultAction() {
    const actions = listLayerActions(selectCommandTarget(getState()));
    const defaultAction = actions.find((action) => action.isDefault);
    if (defaultAction) runCommand(defaultAction);
  }

  return {
    panel,
    openPanel,
    closePanel,
    brush,
    setBrush,
    isDrawing: panel?.Component === DrawSheet,
    isMultiSelecting,
    stopMultiSelect: () => setIsMultiSelecting(false),
    runCommand,
    runTool,
    runDefaultAction,
  };
}
