import { colord } from 'colord';

import { WHITE } from '../../constants/swatches';
import { createCenteredRect } from '../../document/geometry';
import { getEllipseOutline } from '../outlines';
import { drawPathData } from '../skiaObjects';
import { drawInsideMask, getMaskOutline } from './masks';

const BUTTON_LIGHTNESS = 26;
// In a unit square around the origin.
const HILLS = [
  { darkening: 0.07, pathData: 'M-.5 .3C-.2 .36 0 .1 .22 .12S.42 .18 .5 .22V.5H-.5Z' },
  { darkening: 0.14, pathData: 'M-.5 .24C-.3 .12 -.14 .22 .04 .31S.36 .4 .5 .36V.5H-.5Z' },
];

/** Stands in for a photo that is loading or unreadable. */
export function drawPhotoPlaceholder(canvas, props) {
  drawPathData(canvas, getMaskOutline(props), { color: props.placeholderColor });
}

export function drawEmptyFrame(canvas, props, project) {
  const tone = colord(props.placeholderColor);
  drawPhotoPlaceholder(canvas, props);
  drawInsideMask(canvas, props, () => {
    canvas.scale(props.w, props.h);
    for (const { darkening, pathData } of HILLS) {
      const color = tone.darken(darkening).desaturate(darkening).toHex();
      drawPathData(canvas, pathData, { color });
    }
  });
  const diameter = Math.min(0.3 * Math.min(props.w, props.h), 0.12 * project.width);
  const armLength = 0.22 * diameter;
  drawPathData(canvas, getEllipseOutline(createCenteredRect(diameter, diameter)), {
    color: colord({ ...tone.desaturate(0.1).toHsl(), l: BUTTON_LIGHTNESS }).toHex(),
  });
  drawPathData(canvas, `M${-armLength} 0H${armLength}M0 ${-armLength}V${armLength}`, {
    color: WHITE,
    strokeWidth: 0.08 * diameter,
  });
}
