import { createNewText } from '../../document/newLayers';
import { insertNewLayers } from '../../store/layerThunks';
import CoverSheet from '../book/CoverSheet';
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
  qrCode: { label: 'QR code', icon: 'qr-code-outline', Panel: AddQrCodeSheet },
  cover: {
    label: 'Cover',
    icon: 'book-outline',
    isAvailable: ({ pageIndex }) => pageIndex === 0,
    Panel: CoverSheet,
  },
};

/** The ids of the toolbar's tools, by project type. */
export const TOOL_ORDER = {
  poster: ['text', 'image', 'shape', 'sticker', 'draw', 'background', 'qrCode'],
  scrapbook: ['image', 'text', 'sticker', 'draw', 'shape', 'background', 'qrCode'],
  book: ['cover', 'text', 'image', 'shape', 'sticker', 'draw', 'background', 'qrCode'],
};
