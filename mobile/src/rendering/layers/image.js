import { PAGE_SIDE_RANGE } from '../../constants/limits';
import { expandRect } from '../../document/geometry';
import { getBorderBounds } from '../../document/photoBorders';
import { drawBorder } from '../photo/borders';
import { drawPhotoPixels } from '../photo/photoPixels';
import { drawEmptyFrame, drawPhotoPlaceholder } from '../photo/placeholders';
import { drawWithOutline } from '../photo/stickerOutline';
import { drawWithShadow, getShadowExtent } from '../shadow';

const getOutlineWidth = (props) => (props.outlineColor ? props.outlineWidth : 0);

function getShadow({ w, h }) {
  // The cap bounds the cost of the blur.
  const side = Math.min(w, h, PAGE_SIDE_RANGE.max);
  return { offsetX: 0, offsetY: 0.02 * side, sigma: 0.022 * side, color: '#00000066' };
}

function getOverflow(props) {
  return 1.25 * getOutlineWidth(props) + (props.shadow ? getShadowExtent(getShadow(props)) : 0);
}

function drawFramedPhoto(canvas, props, { getPhoto, project }) {
  drawBorder(canvas, props);
  if (!props.currentPath) drawEmptyFrame(canvas, props, project);
  else if (getPhoto(props.currentPath)) drawPhotoPixels(canvas, props, getPhoto);
  else drawPhotoPlaceholder(canvas, props);
}

function drawImage(canvas, props, resources) {
  const paintBounds = expandRect(getBorderBounds(props), getOverflow(props));
  const drawPhoto = () => drawFramedPhoto(canvas, props, resources);
  const drawOutlinedPhoto = () => {
    if (getOutlineWidth(props) > 0) drawWithOutline(canvas, paintBounds, props, drawPhoto);
    else drawPhoto();
  };
  if (props.shadow) drawWithShadow(canvas, paintBounds, getShadow(props), drawOutlinedPhoto);
  else drawOutlinedPhoto();
}

export default { drawContent: drawImage, getBounds: getBorderBounds, getOverflow };
