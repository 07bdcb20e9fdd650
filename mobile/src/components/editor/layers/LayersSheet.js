import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useEditor } from '../../../context/EditorContext';
import { getBackgroundColor, getThumbnailBackdrop } from '../../../document/colors';
import { moveLayer } from '../../../document/layerOperations';
import useToast from '../../../hooks/useToast';
import { toggleLayerSelection } from '../../../store/canvasThunks';
import {
  layersSelected,
  selectCurrentPage,
  selectOpenProject,
  selectSelectedLayerIds,
} from '../../../store/editorSlice';
import { editPage } from '../../../store/editThunks';
import { SheetMessage } from '../../common';
import ReorderableList from '../../reorder/ReorderableList';
import ToolSheet from '../ToolSheet';
import LayerRow, { HANDLE_WIDTH, ROW_HEIGHT } from './LayerRow';
import LayersHeaderActions from './LayersHeaderActions';

export default function LayersSheet() {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { isMultiSelecting } = useEditor();
  const project = useSelector(selectOpenProject);
  const currentPage = useSelector(selectCurrentPage);
  const selectedLayerIds = useSelector(selectSelectedLayerIds);
  const backgroundColor = getBackgroundColor(currentPage, project);
  const rows = useMemo(() => [...currentPage.layers].reverse(), [currentPage.layers]);
  const [initialRowIndex] = useState(() =>
    rows.findIndex((layer) => selectedLayerIds.includes(layer.id)),
  );

  const selectLayer = useCallback(
    ({ id, locked }) => {
      if (locked) showToast({ title: 'Unlock this layer to change it' });
      else dispatch(isMultiSelecting ? toggleLayerSelection(id) : layersSelected([id]));
    },
    [dispatch, isMultiSelecting, showToast],
  );

  function reorderRow(fromIndex, toIndex) {
    dispatch(editPage((page) => moveLayer(page, rows[fromIndex].id, rows[toIndex].z)));
  }

  return (
    <ToolSheet title="Layers" hasFixedHeight headerActions={<LayersHeaderActions />}>
      <View className="h-px bg-border" />
      <ReorderableList
        data={rows}
        keyExtractor={(layer) => layer.id}
        cellHeight={ROW_HEIGHT}
        handleWidth={HANDLE_WIDTH}
        initialScrollIndex={initialRowIndex > 1 ? initialRowIndex - 1 : undefined}
        onReorder={reorderRow}
        ListEmptyComponent={
          <SheetMessage>
            No layers yet. Add text, a photo or a shape, and it shows here.
          </SheetMessage>
        }
        renderItem={({ item: layer, isDragged }) => (
          <LayerRow
            layer={layer}
            backdropColor={getThumbnailBackdrop(layer, backgroundColor)}
            isSelected={selectedLayerIds.includes(layer.id)}
            isDragged={isDragged}
            onSelect={selectLayer}
          />
        )}
      />
    </ToolSheet>
  );
}
