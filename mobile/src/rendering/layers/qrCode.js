import createQrCode from 'qrcode-generator';

import { createCenteredRect } from '../../document/geometry';
import { drawPathData, drawRect, recordPicture } from '../skiaObjects';

// The blank margin, in modules, that the QR standard requires.
export const QUIET_ZONE = 4;

function formatModules(code) {
  const moduleCount = code.getModuleCount();
  let pathData = '';
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (code.isDark(row, column)) pathData += `M${column} ${row}h1v1h-1Z`;
    }
  }
  return pathData;
}

/** Returns the symbol's side in modules, and its dark modules as SVG path data in that unit. */
export function encodeQrCode(qrText) {
  // Type number 0 selects the smallest symbol that holds the data.
  const code = createQrCode(0, 'M');
  // The library takes one byte per character, so it is given the UTF-8 bytes.
  code.addData(String.fromCharCode(...new TextEncoder().encode(qrText)));
  code.make();
  return { moduleCount: code.getModuleCount(), pathData: formatModules(code) };
}

function recordQrCode({ qrText, w, h, fill }) {
  const { moduleCount, pathData } = encodeQrCode(qrText);
  const moduleSize = Math.min(w, h) / (moduleCount + 2 * QUIET_ZONE);
  const bounds = createCenteredRect(w, h);
  return recordPicture(bounds, (canvas) => {
    drawRect(canvas, bounds, { color: '#FFFFFF' });
    canvas.scale(moduleSize, moduleSize);
    canvas.translate(-moduleCount / 2, -moduleCount / 2);
    drawPathData(canvas, pathData, { color: fill });
  });
}

export function drawQrCode(canvas, props, { pictures }) {
  canvas.drawPicture(pictures.getEntry(props, () => ({ picture: recordQrCode(props) })).picture);
}
