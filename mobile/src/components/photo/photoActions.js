import { hasPhoto, isEmptyFrame } from '../../document/photoFrames';
import CutoutSheet from './CutoutSheet';
import FrameSheet from './FrameSheet';
import { openImageEditor, pickFramePhotos } from './photoCommands';

const isImage = ({ layers }) => layers.length === 1 && layers[0].kind === 'image';
const isPhoto = (target) => isImage(target) && hasPhoto(target.layers[0]);
const isCutout = (target) => isPhoto(target) && target.layers[0].props.bgRemoved;

/** The context bar's commands for one image layer. See `Command` in editor/commands.js. */
export const PHOTO_ACTIONS = [
  {
    label: 'Add photo',
    icon: 'image-outline',
    isAvailable: (target) => isImage(target) && isEmptyFrame(target.layers[0]),
    isDefault: true,
    run: pickFramePhotos,
  },
  {
    label: 'Edit',
    icon: 'options-outline',
    isAvailable: isPhoto,
    isDefault: true,
    run: openImageEditor,
  },
  {
    label: 'Remove BG',
    icon: 'sparkles-outline',
    isAvailable: (target) => isPhoto(target) && !isCutout(target),
    Panel: CutoutSheet,
  },
  { label: 'Cut-out', icon: 'cut-outline', isAvailable: isCutout, Panel: CutoutSheet },
  { label: 'Frame', icon: 'scan-outline', isAvailable: isImage, Panel: FrameSheet },
  { label: 'Replace', icon: 'swap-horizontal-outline', isAvailable: isPhoto, run: pickFramePhotos },
];
