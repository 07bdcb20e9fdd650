import { listSwapTargets } from '../../document/collage';
import { isDecoration } from '../../document/decorationLayers';
import {
  areLayersAtBack,
  areLayersAtFront,
  bringLayersForward,
  sendLayersBackward,
} from '../../document/layerOrder';
import { SHAPES } from '../../document/layerSchema';
import { isQrCode } from '../../document/qrCodeLayer';
import { copySelection, pasteLayers } from '../../store/clipboardThunks';
import {
  deleteLayers,
  duplicateSelection,
  editSelection,
  setLayersLocked,
} from '../../store/layerThunks';
import SwapSheet from '../collage/SwapSheet';
import { PHOTO_ACTIONS } from '../photo/photoActions';
import DecorationColorSheet from '../scrapbook/DecorationColorSheet';
import DrawSheet from './DrawSheet';
import LinkSheet from './link/LinkSheet';
import QrCodeSheet from './link/QrCodeSheet';
import OpacitySheet from './OpacitySheet';
import PositionSheet from './position/PositionSheet';
import ShapeSheet from './shape/ShapeSheet';
import TextSheet from './text/TextSheet';

/** Returns an `isAvailable` that holds for a selection of one layer that satisfies `predicate`. */
function isSingle(predicate) {
  return ({ layers }) => layers.length === 1 && predicate(layers[0]);
}

const isText = isSingle(({ kind }) => kind === 'text');
const isShape = isSingle(({ props }) => SHAPES.includes(props.shape));

async function copyLayers({ dispatch, toast }) {
  await dispatch(copySelection());
  toast.showToast({ tone: 'success', title: 'Copied. Paste it in any design.' });
}

function lockLayers({ dispatch, toast, layers }) {
  const layerIds = layers.map((layer) => layer.id);
  dispatch(setLayersLocked(layerIds, true));
  toast.showToast({ title: 'Locked. Unlock it in Layers.' });
}

export const PASTE_ACTION = {
  label: 'Paste',
  icon: 'clipboard-outline',
  isAvailable: ({ canPaste }) => canPaste,
  run: ({ dispatch }) => dispatch(pasteLayers()),
};

/** The context bar's commands, in order after the default one. See `Command` in commands.js. */
export const LAYER_ACTIONS = [
  {
    label: 'Duplicate',
    icon: 'duplicate-outline',
    run: ({ dispatch }) => dispatch(duplicateSelection()),
  },
  {
    label: 'Delete',
    icon: 'trash-outline',
    run: ({ dispatch, layers }) => dispatch(deleteLayers(layers)),
  },
  { label: 'Edit', icon: 'create-outline', isAvailable: isText, isDefault: true, Panel: TextSheet },
  {
    label: 'Font',
    icon: 'text-outline',
    isAvailable: isText,
    run: ({ openPanel }) => openPanel(TextSheet, { initialTabId: 'font' }),
  },
  {
    label: 'Color',
    icon: 'color-palette-outline',
    isAvailable: isText,
    run: ({ openPanel }) => openPanel(TextSheet, { initialTabId: 'color' }),
  },
  {
    label: 'Edit',
    icon: 'create-outline',
    isAvailable: isShape,
    isDefault: true,
    Panel: ShapeSheet,
  },
  {
    label: 'Edit',
    icon: 'brush-outline',
    isAvailable: isSingle(({ kind }) => kind === 'drawing'),
    isDefault: true,
    run: ({ openPanel }) => openPanel(DrawSheet),
  },
  {
    label: 'Edit',
    icon: 'create-outline',
    isAvailable: isSingle(isQrCode),
    isDefault: true,
    Panel: QrCodeSheet,
  },
  {
    label: 'Color',
    icon: 'color-palette-outline',
    isAvailable: isSingle(isDecoration),
    isDefault: true,
    Panel: DecorationColorSheet,
  },
  ...PHOTO_ACTIONS,
  {
    label: 'Swap',
    icon: 'shuffle-outline',
    isAvailable: ({ layers, page }) =>
      layers.length === 1 && listSwapTargets(page, layers[0]).length > 0,
    Panel: SwapSheet,
  },
  { label: 'Opacity', icon: 'water-outline', Panel: OpacitySheet },
  { label: 'Position', icon: 'move-outline', Panel: PositionSheet },
  {
    label: 'Bring forward',
    icon: 'arrow-up-outline',
    isDisabled: ({ layers, page }) => areLayersAtFront(layers, page),
    run: ({ dispatch }) => dispatch(editSelection(bringLayersForward)),
  },
  {
    label: 'Send back',
    icon: 'arrow-down-outline',
    isDisabled: ({ layers }) => areLayersAtBack(layers),
    run: ({ dispatch }) => dispatch(editSelection(sendLayersBackward)),
  },
  {
    label: 'Select several',
    icon: 'checkmark-done-outline',
    isAvailable: ({ page }) => page.layers.length > 1,
    run: ({ startMultiSelect }) => startMultiSelect(),
  },
  {
    label: 'Link',
    icon: 'link-outline',
    isAvailable: ({ layers }) => layers.length === 1,
    Panel: LinkSheet,
  },
  { label: 'Copy', icon: 'copy-outline', run: copyLayers },
  PASTE_ACTION,
  { label: 'Lock', icon: 'lock-closed-outline', run: lockLayers },
];
