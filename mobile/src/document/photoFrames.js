// An image layer is a frame (box, mask, border, outline, shadow, colors) and the photo in it.
import { createLayer } from './factories';
import { FULL_CROP } from './layerSchema';

export function isEmptyFrame({ kind, props }) {
  return kind === 'image' && !props.currentPath;
}

export function hasPhoto({ kind, props }) {
  return kind === 'image' && Boolean(props.currentPath);
}

/** @param {object} props At least `w` and `h`. */
export function createEmptyFrame(props, fields) {
  return createLayer('image', { originalPath: null, currentPath: null, ...props }, fields);
}

/**
 * Returns the layer with `photo` centered in its frame. What applied to the previous photo's pixels
 * is reset; the frame and the filter stay.
 *
 * @param {{ path: string, width: number, height: number }} photo
 */
export function fillFrame(layer, photo) {
  return {
    ...layer,
    props: {
      ...layer.props,
      originalPath: photo.path,
      currentPath: photo.path,
      sourceWidth: photo.width,
      sourceHeight: photo.height,
      crop: FULL_CROP,
      rotation90: 0,
      flipped: false,
      bgRemoved: false,
      maskStrokes: [],
      description: '',
    },
  };
}
