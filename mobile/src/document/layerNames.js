export const SHAPE_LABELS = {
  rectangle: 'Rectangle',
  'rounded-rectangle': 'Rounded rectangle',
  ellipse: 'Ellipse',
  triangle: 'Triangle',
  star: 'Star',
  line: 'Line',
  arrow: 'Arrow',
  'qr-code': 'QR code',
};

function getStickerName(stickerId) {
  const words = stickerId.split('/').at(-1).replaceAll('-', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Returns the name that the user gave the layer, or else one that describes its content. */
export function getLayerName({ name, kind, props }) {
  if (name) return name;
  switch (kind) {
    case 'text':
      return props.text.replace(/\s+/g, ' ').trim() || 'Text';
    case 'image':
      return props.currentPath ? 'Photo' : 'Empty frame';
    case 'shape':
      return SHAPE_LABELS[props.shape];
    case 'sticker':
      return getStickerName(props.stickerId);
    default:
      return 'Drawing';
  }
}
