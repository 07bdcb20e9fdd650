import { createCenteredRect } from '../../document/geometry';
import { lightColors } from '../../styles/colors';
import { getEllipseOutline } from '../outlines';
import { drawPathData } from '../skiaObjects';
import { drawInsideMask, getMaskOutline } from './masks';

const BACKDROP_COLOR = '#DCE7EE';
// In a unit square around the origin.
const HILLS = [
  { color: '#C6D7E2', pathData: 'M-.5 .3C-.2 .36 0 .1 .22 .12S.42 .18 .5 .22V.5H-.5Z' },
  { color: '#AFC6D5', pathData: 'M-.5 .24C-.3 .12 -.14 .22 .04 .31S.36 .4 .5 .36V.5H-.5Z' },
];

/** Stands in for a photo that is loading or unreadable. */
export function drawPhotoPlaceholder(canvas, props) {
  drawPathData(canvas, getMaskOutline(props), { color: BACKDROP_COLOR });
}

export function drawEmptyFrame(canvas, props, project) {
  drawPhotoPlaceholder(canvas, props);
  drawInsideMask(canvas, props, () => {
    canvas.scale(props.w, props.h);
    for (const { color, pathData } of HILLS) drawPathData(canvas, pathData, { color });
  });
  const diameter = Math.min(0.3 * Math.min(props.w, props.h), 0.12 * project.width);
  const armLength = 0.22 * diameter;
  drawPathData(canvas, getEllipseOutline(createCenteredRect(diameter, diameter)), {
    color: lightColors.primary,
  });
  drawPathData(canvas, `M${-armLength} 0H${armLength}M0 ${-armLength}V${armLength}`, {
    color: lightColors.onPrimary,
    strokeWidth: 0.08 * diameter,
  });
}
