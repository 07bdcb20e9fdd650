import { DECORATIONS } from '../../constants/decorations';
import { createCenteredRect } from '../../document/geometry';
import { loadStickerCategory } from '../../generated/stickers';
import { drawDecoration } from '../scrapbook/decorations';
import { drawPathData, recordPicture } from '../skiaObjects';

function recordSticker({ width, height, paths }) {
  const picture = recordPicture({ x: 0, y: 0, width, height }, (canvas) => {
    for (const { d, fill, opacity, evenOdd } of paths) {
      drawPathData(canvas, d, { color: fill, opacity, evenOdd });
    }
  });
  return { picture };
}

/** An id that the catalog lacks, as in a file from a later release, draws nothing. */
function drawCatalogSticker(canvas, { stickerId, w, h }, pictures) {
  const [categoryId, name] = stickerId.split('/');
  const stickers = loadStickerCategory(categoryId);
  if (!Object.hasOwn(stickers, name)) return;
  const sticker = stickers[name];
  canvas.save();
  canvas.translate(-w / 2, -h / 2);
  canvas.scale(w / sticker.width, h / sticker.height);
  canvas.drawPicture(pictures.getEntry(sticker, () => recordSticker(sticker)).picture);
  canvas.restore();
}

function drawSticker(canvas, props, { pictures }) {
  if (Object.hasOwn(DECORATIONS, props.stickerId)) drawDecoration(canvas, props, pictures);
  else drawCatalogSticker(canvas, props, pictures);
}

export default {
  drawContent: drawSticker,
  getBounds: ({ w, h }) => createCenteredRect(w, h),
  getOverflow: ({ w, h }) => 0.1 * Math.max(w, h),
};
