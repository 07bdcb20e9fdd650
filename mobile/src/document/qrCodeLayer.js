import { CHARCOAL } from '../constants/swatches';
import { createLayer } from './factories';
import { getShortSide } from './placement';

// A fraction of the page's short side.
const QR_CODE_SIDE = 0.32;

export const isQrCode = ({ props }) => props.shape === 'qr-code';

export function createNewQrCode(project, qrText) {
  const side = Math.round(getShortSide(project) * QR_CODE_SIDE);
  const props = { shape: 'qr-code', qrText, w: side, h: side, fill: CHARCOAL };
  return createLayer('shape', props, { x: project.width / 2, y: project.height / 2 });
}
