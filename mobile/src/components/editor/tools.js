import { createNewText } from '../../document/newLayers';
import { insertNewLayers } from '../../store/layerThunks';
import CoverSheet from '../book/CoverSheet';
import CollageSheet from '../collage/CollageSheet';
import PaletteSheet from '../palettes/PaletteSheet';
import ResizeSheet from '../resize/ResizeSheet';
import DecorationSheet from '../scrapbook/DecorationSheet';
import PaperSheet from '../scrapbook/PaperSheet';
import BackgroundSheet from './background/BackgroundSheet';
import DrawSheet from './DrawSheet';
import ImageSheet from './ImageSheet';
import AddQrCodeSheet from './link/AddQrCodeSheet';
import AddShapeSheet from './shape/AddShapeSheet';
import StickerSheet from './sticker/StickerSheet';
import TextSheet from './text/TextSheet';

function addText({ dispatch, openPanel }) {
  dispatch(insertNewLayers((page, project) => [createNewText(page, project)]));
  openPanel(TextSheet);
}

/** The toolbar's commands. See `Command` in commands.js. */
export const TOOLS = {
  text: { label: 'Text', icon: 'text-outline', run: addText },
  image: { label: 'Image', icon: 'image-outline', Panel: ImageSheet },
  shape: { label: 'Shape', icon: 'shapes-outline', Panel: AddShapeSheet },
  sticker: { label: 'Sticker', icon: 'happy-outline', Panel: StickerSheet },
  draw: { label: 'Draw', icon: 'brush-outline', Panel: DrawSheet },
  background: { label: 'Background', icon: 'color-fill-outline', Panel: BackgroundSheet },
  paper: { label: 'Paper', icon: 'document-outline', Panel: PaperSheet },
  decoration: { label: 'Decorate', icon: 'flower-outline', Panel: DecorationSheet },
  collage: { label: 'Collage', icon: 'grid-outline', Panel: CollageSheet },
  palette: { label: 'Palettes', icon: 'color-palette-outline', Panel: PaletteSheet },
  resize: { label: 'Resize', icon: 'resize-outline', Panel: ResizeSheet },
  qrCode: { label: 'QR code', icon: 'qr-code-outline', Panel: AddQrCodeSheet },
  cover: {
    label: 'Cover',
    icon: 'book-outline',
    isAvailable: ({ pageIndex }) => pageIndex === 0,
    Panel: CoverSheet,
  },
};

const DEFAULT_TOOL_ORDER = [
  'text',
  'image',
  'shape',
  'sticker',
  'draw',
  'background',
  'collage',
  'palette',
  'decoration',
  'paper',
  'qrCode',
  'resize',
];

function putToolsFirst(toolIds) {
  return [...new Set([...toolIds, ...DEFAULT_TOOL_ORDER])];
}

/** The ids of the toolbar's tools, by project type. */
export const TOOL_ORDER = {
  poster: DEFAULT_TOOL_ORDER,
  scrapbook: putToolsFirst(['paper', 'decoration', 'collage', 'image', 'text', 'sticker', 'draw']),
  book: putToolsFirst(['cover']),
};
