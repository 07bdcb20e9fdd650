import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'react-redux';

import { ColorSourceContext } from '../../context/ColorSourceContext';
import { EditorContext } from '../../context/EditorContext';
import { listPageColors } from '../../document/colors';
import useEditorController from '../../hooks/useEditorController';
import useEyedropper from '../../hooks/useEyedropper';
import useSideSheetWidth from '../../hooks/useSideSheetWidth';
import { selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import EditorCanvas from '../canvas/EditorCanvas';
import { Screen } from '../common';
import ExportSheet from '../export/ExportSheet';
import ResizeSheet from '../resize/ResizeSheet';
import EditorBottomBars from './EditorBottomBars';
import EditorTopBar from './EditorTopBar';

// These dim the canvas instead of moving it.
const MODAL_PANELS = [ExportSheet, ResizeSheet];

function getCanvasMode({ isDrawing, isMultiSelecting }, eyedropper) {
  if (eyedropper.isActive) return 'eyedropper';
  if (isDrawing) return 'draw';
  return isMultiSelecting ? 'multiSelect' : 'select';
}

/** Edits the current page of the open project. */
export default function Editor() {
  const { getState } = useStore();
  const controller = useEditorController();
  const { panel, brush, closePanel } = controller;
  const eyedropper = useEyedropper(panel);
  const sheetTop = useSharedValue(useWindowDimensions().height);

  const isToolSheetOpen = panel !== null && !MODAL_PANELS.includes(panel.Component);
  const sideSheetWidth = useSideSheetWidth();
  const isSideSheetOpen = isToolSheetOpen && sideSheetWidth > 0;

  const canvasBrush = useMemo(() => {
    if (!brush) return undefined;
    const { sizes, ...settings } = brush;
    return { ...settings, size: sizes[brush.tool] };
  }, [brush]);

  const colorSource = {
    getPageColors: () =>
      listPageColors(selectCurrentPage(getState()), selectOpenProject(getState())),
    startEyedropper: eyedropper.start,
  };

  return (
    <EditorContext value={{ ...controller, sheetTop }}>
      <ColorSourceContext value={colorSource}>
        <Screen className="bg-canvasBackdrop">
          <EditorTopBar eyedropper={eyedropper} />
          <View className="flex-1" style={{ marginRight: isSideSheetOpen ? sideSheetWidth : 0 }}>
            <EditorCanvas
              mode={getCanvasMode(controller, eyedropper)}
              brush={canvasBrush}
              sheetTop={sheetTop}
              isSheetOpen={isToolSheetOpen && !isSideSheetOpen}
              onLayerDoubleTap={controller.runDefaultAction}
              onEmptyFrameTap={controller.runDefaultAction}
              onColorPicked={eyedropper.finish}
            />
          </View>
          {!isSideSheetOpen && (
            <EditorBottomBars
              isHidden={panel !== null}
              onRunTool={controller.runTool}
              onRunAction={controller.runCommand}
            />
          )}
          {panel && <panel.Component {...panel.props} onClose={closePanel} />}
        </Screen>
      </ColorSourceContext>
    </EditorContext>
  );
}
