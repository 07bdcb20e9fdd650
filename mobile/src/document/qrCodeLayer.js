import { CHARCOAL } from '../constants/swatches';
import { createLayer } from './factories';
import { getShortSide } from './geometry';

// A fraction of the page's short side.
const QR_CODE_SIDE = 0.32;

export const isQrCode = ({ props }) => props.shape === 'qr-code';

/** It is also a link, because a reader cannot scan the screen that shows it. */
export function createNewQrCode(project, qrText) {
  const side = Math.round(getShortSide(project) * QR_CODE_SIDE);
  const props = { shape: 'qr-code', qrText, w: side, h: side, fill: CHARCOAL };
  const link = { type: 'url', url: qrText };
  return createLayer('shape', props, { x: project.width / 2, y: project.height / 2, link });
}

/** Returns the layer's changes for a new address. Its link follows, unless the user removed it. */
export function getQrCodeChanges({ props, link }, qrText) {
  return {
    props: { ...props, qrText },
    link: link && { type: 'url', url: qrText },
  };
}
