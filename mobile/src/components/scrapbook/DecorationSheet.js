import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { DECORATION_CATEGORIES, DECORATIONS } from '../../constants/decorations';
import { PAPERS } from '../../constants/papers';
import { createNewDecoration } from '../../document/decorationLayers';
import { createLayer } from '../../document/factories';
import { getLayerName } from '../../document/layerNames';
import useToast from '../../hooks/useToast';
import { selectOpenProject } from '../../store/editorSlice';
import { insertNewLayers } from '../../store/layerThunks';
import { ChipRow, Touchable } from '../common';
import ToolSheet from '../editor/ToolSheet';
import LayerThumbnail from '../thumbnails/LayerThumbnail';

const MIN_CELL_WIDTH = 88;
const CELL_INSET = 16;
// The artwork is drawn for paper, in the dark theme too.
const TILE_STYLE = { backgroundColor: PAPERS.recycled.color };
const CATEGORY_OPTIONS = DECORATION_CATEGORIES.map(({ id, label }) => ({ value: id, label }));
const SAMPLE_LAYERS = Object.entries(DECORATIONS).map(([stickerId, { width, height }]) =>
  createLayer('sticker', { stickerId, w: width, h: height }),
);

export default function DecorationSheet({ onClose }) {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const { runWithErrorToast } = useToast();
  const [categoryId, setCategoryId] = useState(DECORATION_CATEGORIES[0].id);
  const [gridWidth, setGridWidth] = useState(0);
  const cellWidth = Math.floor(gridWidth / Math.floor(gridWidth / MIN_CELL_WIDTH));
  const samples = SAMPLE_LAYERS.filter(
    ({ props }) => DECORATIONS[props.stickerId].categoryId === categoryId,
  );

  function addDecoration(stickerId) {
    dispatch(insertNewLayers((page) => [createNewDecoration(page, project, stickerId)]));
    onClose();
  }

  return (
    <ToolSheet title="Decorations" hasFixedHeight>
      <ChipRow options={CATEGORY_OPTIONS} value={categoryId} onChange={setCategoryId} />
      <ScrollView key={categoryId} contentContainerClassName="px-3 pb-3">
        <View
          className="flex-row flex-wrap"
          onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
        >
          {gridWidth >= MIN_CELL_WIDTH &&
            samples.map((layer) => (
              <View key={layer.id} className="p-1" style={{ width: cellWidth }}>
                <Touchable
                  label={getLayerName(layer)}
                  onPress={() => runWithErrorToast(() => addDecoration(layer.props.stickerId))}
                >
                  <View className="rounded-control p-1" style={TILE_STYLE}>
                    <LayerThumbnail project={project} layer={layer} size={cellWidth - CELL_INSET} />
                  </View>
                </Touchable>
              </View>
            ))}
        </View>
      </ScrollView>
    </ToolSheet>
  );
}
