import { DECORATIONS } from '../../../src/constants/decorations';
import { MAX_LAYER_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../src/constants/limits';
import { createNewDecoration } from '../../../src/document/decorationLayers';
import {
  bringLayersForward,
  bringLayersToFront,
  sendLayersBackward,
  sendLayersToBack,
} from '../../../src/document/layerOrder';
import { SHAPES } from '../../../src/document/layerSchema';
import { parseLinkUrl } from '../../../src/document/links';
import { createNewShape, createNewSticker, createNewText } from '../../../src/document/newLayers';
import { createNewQrCode } from '../../../src/document/qrCodeLayer';
import {
  alignLayers,
  ALIGNMENTS,
  createDelta,
  getEnclosingBox,
  getScaleFactorRange,
} from '../../../src/document/transform';
import { commitStroke, commitTransform } from '../../../src/store/canvasThunks';
import { selectCanPaste } from '../../../src/store/clipboardSlice';
import { copySelection, pasteLayers } from '../../../src/store/clipboardThunks';
import { editRedone, editUndone, layersSelected } from '../../../src/store/editorSlice';
import { insertLayers } from '../../../src/store/editThunks';
import {
  deleteLayers,
  duplicateSelection,
  editSelection,
  setLayersLocked,
} from '../../../src/store/layerThunks';

const ORDER_CHANGES = [
  bringLayersForward,
  bringLayersToFront,
  sendLayersBackward,
  sendLayersToBack,
];

const insertionOperations = {
  addText: ({ dispatch, page, project }) => dispatch(insertLayers([createNewText(page, project)])),
  addShape: ({ dispatch, page, project, random }) =>
    dispatch(insertLayers([createNewShape(page, project, random.pickItem(SHAPES))])),
  addSticker: ({ dispatch, page, project }) =>
    dispatch(insertLayers([createNewSticker(page, project, 'activities/balloon')])),
  addDecoration({ dispatch, page, project, random }) {
    const stickerId = random.pickItem(Object.keys(DECORATIONS));
    dispatch(insertLayers([createNewDecoration(page, project, stickerId)]));
  },
  addQrCode: ({ dispatch, project }) =>
    dispatch(insertLayers([createNewQrCode(project, parseLinkUrl('example.com'))])),
  drawStroke({ dispatch, project, random }) {
    const points = Array.from({ length: random.pickInteger(1, 12) }, () =>
      random.pickPoint(project),
    );
    dispatch(
      commitStroke({
        tool: random.pickItem(['brush', 'eraser']),
        color: random.pickColor(),
        size: random.pickInteger(1, 100),
        opacity: random.pickNumber(0, 1),
        points: points.flatMap(({ x, y }) => [x, y]),
      }),
    );
  },
};

const historyOperations = {
  undoEdits({ dispatch, random }) {
    for (let count = random.pickInteger(1, 3); count > 0; count--) dispatch(editUndone());
  },
  undoAndRedoEdits({ dispatch, random }) {
    const stepCount = random.pickInteger(1, 10);
    for (let count = stepCount; count > 0; count--) dispatch(editUndone());
    for (let count = stepCount; count > 0; count--) dispatch(editRedone());
  },
  redoEdit: ({ dispatch }) => dispatch(editRedone()),
};

const layerListOperations = {
  selectLayer: ({ dispatch, page, random }) =>
    dispatch(layersSelected([random.pickItem(page.layers).id])),
  selectLayers({ dispatch, page, random }) {
    const layers = random.pickItems(page.layers, random.pickInteger(1, page.layers.length));
    dispatch(layersSelected(layers.map(({ id }) => id)));
  },
  toggleLock({ dispatch, page, random }) {
    const { id, locked } = random.pickItem(page.layers);
    dispatch(setLayersLocked([id], !locked));
  },
};

const selectionOperations = {
  pinchSelection({ dispatch, getBounds, layerIds, layers, project, random }) {
    const { min, max } = getScaleFactorRange(layers);
    const delta = createDelta({
      pivot: getEnclosingBox(layers, getBounds),
      target: random.pickPoint(project),
      scale: random.pickNumber(min, max),
      rotation: random.pickNumber(-180, 180),
    });
    dispatch(commitTransform(layerIds, delta));
  },
  typeTransform: ({ changeLayer, random }) =>
    changeLayer({
      scale: random.pickNumber(5, 2000) / 100,
      rotation: random.pickNumber(-360, 360),
    }),
  alignSelection({ changePage, getBounds, layerIds, project, random }) {
    const options = { getBounds, pageSize: random.pickItem([project, undefined]) };
    changePage((page) => alignLayers(page, layerIds, random.pickItem(ALIGNMENTS), options));
  },
  editLayerFields: ({ changeLayer, pageIds, random }) =>
    changeLayer({
      name: random.pickText(MAX_LAYER_NAME_LENGTH),
      note: random.pickText(MAX_NOTE_LENGTH),
      opacity: random.pickNumber(0, 1),
      visible: random.pickBoolean(0.8),
      link: random.pickItem([
        null,
        { type: 'url', url: parseLinkUrl('example.com/café menu') },
        { type: 'page', pageId: random.pickItem(pageIds) },
      ]),
    }),
  reorderSelection: ({ dispatch, random }) =>
    dispatch(editSelection(random.pickItem(ORDER_CHANGES))),
  duplicateSelection: ({ dispatch }) => dispatch(duplicateSelection()),
  deleteLayer: ({ dispatch, layer }) => dispatch(deleteLayers([layer])),
  copySelection: ({ dispatch }) => dispatch(copySelection()),
};

export default [
  { weight: 4, isAvailable: ({ page }) => page, operations: insertionOperations },
  { weight: 4, isAvailable: ({ page }) => page, operations: historyOperations },
  {
    weight: 8,
    isAvailable: ({ page }) => page?.layers.length > 0,
    operations: layerListOperations,
  },
  { weight: 8, isAvailable: ({ layer }) => layer, operations: selectionOperations },
  {
    weight: 10,
    isAvailable: ({ page, state }) => page && selectCanPaste(state),
    operations: { pasteLayers: ({ dispatch }) => dispatch(pasteLayers()) },
  },
];
