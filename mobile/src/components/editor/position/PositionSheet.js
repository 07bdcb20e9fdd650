import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getShortSide } from '../../../document/geometry';
import { updateLayer } from '../../../document/layerOperations';
import {
  areLayersAtBack,
  areLayersAtFront,
  bringLayersToFront,
  sendLayersToBack,
} from '../../../document/layerOrder';
import { getFillTransform } from '../../../document/placement';
import {
  alignLayers,
  ALIGNMENTS,
  nudgeLayers,
  transformAroundCenter,
} from '../../../document/transform';
import useRenderResources from '../../../hooks/useRenderResources';
import { getLayerBounds } from '../../../rendering';
import {
  selectCurrentPage,
  selectOpenProject,
  selectSelectedLayers,
} from '../../../store/editorSlice';
import { editPage } from '../../../store/editThunks';
import { editSelection } from '../../../store/layerThunks';
import { AppText, Chip, GlyphButton, NudgeButtons, ScrollRow } from '../../common';
import ToolSheet from '../ToolSheet';
import TransformFields from './TransformFields';

// A fraction of the page's short side: about one point on a phone that shows the whole page.
const NUDGE_STEP = 0.004;

// Several layers have no single scale or angle, so they change in steps.
const GROUP_TRANSFORMS = [
  { label: 'Smaller', change: { scale: 1 / 1.1 } },
  { label: 'Larger', change: { scale: 1.1 } },
  { label: 'Turn left', change: { rotation: -15 } },
  { label: 'Turn right', change: { rotation: 15 } },
];

function ButtonGroup({ label, children }) {
  return (
    <View role="group" aria-label={label} className="gap-1">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <View className="flex-row justify-around rounded-control bg-background">{children}</View>
    </View>
  );
}

function AlignButtons({ label, onAlign }) {
  return (
    <ButtonGroup label={label}>
      {ALIGNMENTS.map((alignment) => (
        <GlyphButton
          key={alignment}
          glyph={`align-${alignment}`}
          label={`Align ${alignment}`}
          onPress={() => onAlign(alignment)}
        />
      ))}
    </ButtonGroup>
  );
}

export default function PositionSheet() {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const currentPage = useSelector(selectCurrentPage);
  const layers = useSelector(selectSelectedLayers);
  const resources = useRenderResources(project, currentPage);
  const getBounds = (layer) => getLayerBounds(layer, resources);
  const isGroup = layers.length > 1;

  function alignSelection(alignment, pageSize) {
    const options = { getBounds, pageSize };
    dispatch(editSelection((page, layerIds) => alignLayers(page, layerIds, alignment, options)));
  }

  function nudgeSelection({ x, y }) {
    const step = Math.ceil(getShortSide(project) * NUDGE_STEP);
    const delta = { x: x * step, y: y * step };
    dispatch(editSelection((page, layerIds) => nudgeLayers(page, layerIds, delta)));
  }

  function transformSelection(change) {
    dispatch(
      editSelection((page, layerIds) => transformAroundCenter(page, layerIds, change, getBounds)),
    );
  }

  function fillPage({ id, props }) {
    dispatch(editPage((page) => updateLayer(page, id, getFillTransform(props, project))));
  }

  return (
    <ToolSheet title="Position">
      {isGroup && <AlignButtons label="Align to each other" onAlign={alignSelection} />}
      <AlignButtons
        label="Align to page"
        onAlign={(alignment) => alignSelection(alignment, project)}
      />
      <ButtonGroup label="Nudge">
        <NudgeButtons labelPrefix="Nudge" onNudge={nudgeSelection} />
      </ButtonGroup>
      {!isGroup && <TransformFields key={layers[0].id} />}
      <ScrollRow className="gap-2">
        {isGroup &&
          GROUP_TRANSFORMS.map(({ label, change }) => (
            <Chip key={label} label={label} onPress={() => transformSelection(change)} />
          ))}
        <Chip
          label="To front"
          disabled={areLayersAtFront(layers, currentPage)}
          onPress={() => dispatch(editSelection(bringLayersToFront))}
        />
        <Chip
          label="To back"
          disabled={areLayersAtBack(layers)}
          onPress={() => dispatch(editSelection(sendLayersToBack))}
        />
        {!isGroup && layers[0].kind === 'image' && (
          <Chip label="Fill page" onPress={() => fillPage(layers[0])} />
        )}
      </ScrollRow>
    </ToolSheet>
  );
}
