import {
  addCollagePhotos,
  listArrangeableLayers,
  listSwapTargets,
  MAX_CORNER_RADIUS,
  MAX_GAP,
  restyleCollage,
  shuffleCollage,
} from '../../../src/document/collage';
import {
  getCropChanges,
  getCropRect,
  getCropResetChanges,
  getOrientedSize,
  getRotationChanges,
} from '../../../src/document/crop';
import { resizeCropRect, setCropAspectRatio, zoomCropRect } from '../../../src/document/cropRect';
import { addMaskStroke, getRevertChanges } from '../../../src/document/cutout';
import {
  getBorderChanges,
  getMaskChanges,
  getOutlineChanges,
} from '../../../src/document/frameFormatting';
import { getShortSide } from '../../../src/document/geometry';
import { BORDERS, FILTERS, MASKS } from '../../../src/document/layerSchema';
import { createNewPhotos } from '../../../src/document/newLayers';
import { createNewFrame, fillFrames, hasPhoto } from '../../../src/document/photoFrames';
import { getFillTransform } from '../../../src/document/placement';
import { dropCollagePhoto } from '../../../src/store/canvasThunks';
import { removeBackground } from '../../../src/store/cutoutThunks';
import { insertLayers } from '../../../src/store/editThunks';

const pickCropMode = (random) => ({ keepsFrame: random.pickBoolean() });

const insertionOperations = {
  async addPhotos({ dispatch, page, pickPhotos, project, random }) {
    const photos = await pickPhotos(random.pickInteger(1, 3));
    dispatch(insertLayers(createNewPhotos(page, project, photos)));
  },
  addFrame: ({ dispatch, page, project, random }) =>
    dispatch(insertLayers([createNewFrame(page, project, { mask: random.pickItem(MASKS) })])),
  async addCollagePhotos({ changePage, pickPhotos, project, random }) {
    const photos = await pickPhotos(random.pickInteger(1, 3));
    changePage((page) => addCollagePhotos(page, project, photos));
  },
};

const frameOperations = {
  async replacePhoto({ changePage, layer, pickPhotos }) {
    const photos = await pickPhotos(1);
    changePage((page) => fillFrames(page, [layer.id], photos));
  },
  styleFrame: ({ changeProps, layer: { props }, random }) =>
    changeProps({
      ...getMaskChanges(props, random.pickItem(MASKS), props),
      ...getBorderChanges(props, random.pickItem(BORDERS), random.pickColor()),
      ...getOutlineChanges(props, random.pickItem([null, random.pickColor()])),
    }),
  fillPage: ({ changeLayer, layer, project }) =>
    changeLayer(getFillTransform(layer.props, project)),
};

const imageEditorOperations = {
  dragCropHandle({ changeProps, layer, project, random }) {
    const photoSize = getOrientedSize(layer.props);
    const drag = {
      direction: { x: random.pickItem([-1, 1]), y: random.pickItem([-1, 0, 1]) },
      offset: random.pickPoint(photoSize),
      keepsAspectRatio: random.pickBoolean(),
    };
    const rect = resizeCropRect(getCropRect(layer.props), drag, photoSize);
    changeProps(getCropChanges(layer, rect, project, { keepsFrame: false }));
  },
  setCropRatio({ changeProps, layer, project, random }) {
    const aspectRatio = random.pickItem([1, 4 / 5, 16 / 9]);
    const rect = setCropAspectRatio(
      getCropRect(layer.props),
      aspectRatio,
      getOrientedSize(layer.props),
    );
    changeProps(getCropChanges(layer, rect, project, { keepsFrame: false }));
  },
  zoomCrop({ changeProps, layer, project, random }) {
    const zoom = random.pickNumber(1, 5);
    const rect = zoomCropRect(getCropRect(layer.props), zoom, getOrientedSize(layer.props));
    changeProps(getCropChanges(layer, rect, project, { keepsFrame: true }));
  },
  rotatePhoto: ({ changeProps, layer, random }) =>
    changeProps(getRotationChanges(layer.props, pickCropMode(random))),
  resetCrop: ({ changeProps, layer, project, random }) =>
    changeProps(getCropResetChanges(layer, project, pickCropMode(random))),
  adjustPhoto: ({ changeProps, random }) =>
    changeProps({
      brightness: random.pickNumber(-1, 1),
      filter: random.pickItem(FILTERS),
      filterStrength: random.pickNumber(0, 1),
      flipped: random.pickBoolean(),
    }),
  erasePhoto({ changePage, layer, random }) {
    const { x, y } = random.pickPoint(getCropRect(layer.props));
    const tool = random.pickItem(['erase', 'restore']);
    const stroke = { tool, size: random.pickNumber(0.1, 100), points: [x, y] };
    changePage((page) => addMaskStroke(page, layer.id, stroke));
  },
  toggleCutout: ({ changeProps, dispatch, layer: { id, props } }) =>
    props.bgRemoved ? changeProps(getRevertChanges(props)) : dispatch(removeBackground(id)),
};

const collageOperations = {
  shuffleCollage: ({ changePage, project }) => changePage((page) => shuffleCollage(page, project)),
  restyleCollage({ changePage, project, random }) {
    const pickLength = (fraction) =>
      random.pickInteger(0, Math.floor(fraction * getShortSide(project)));
    const style = { gap: pickLength(MAX_GAP), cornerRadius: pickLength(MAX_CORNER_RADIUS) };
    changePage((page) => restyleCollage(page, project, style));
  },
};

function swapPhotos({ dispatch, layer, page, random }) {
  dispatch(dropCollagePhoto(layer.id, random.pickItem(listSwapTargets(page, layer)).id));
}

export default [
  { weight: 3, isAvailable: ({ page }) => page, operations: insertionOperations },
  { weight: 10, isAvailable: ({ layer }) => layer?.kind === 'image', operations: frameOperations },
  {
    weight: 15,
    isAvailable: ({ layer }) => layer && hasPhoto(layer),
    operations: imageEditorOperations,
  },
  {
    weight: 3,
    isAvailable: ({ page }) => page && listArrangeableLayers(page).length > 0,
    operations: collageOperations,
  },
  {
    weight: 20,
    isAvailable: ({ layer, page }) => layer && listSwapTargets(page, layer).length > 0,
    operations: { swapPhotos },
  },
];
