import { ARCHIVO_BLACK } from '../fonts';

const RED = '#DD2C1B';
const WHITE = '#FFFFFF';

export default {
  id: 'magazine',
  label: 'Magazine',
  cover: {
    coverStyle: 'soft',
    spineColor: '#151515',
    background: RED,
    elements: [{ frame: 'none', box: [0, 400, 1080, 950], placeholderColor: '#F3D2C4' }],
  },
  title: {
    box: [96, 50, 920, 310],
    ...ARCHIVO_BLACK,
    size: 160,
    lineHeight: 0.95,
    letterSpacing: -2,
    color: WHITE,
  },
  backgrounds: [WHITE],
  margin: 14,
  gap: 14,
  hasFullPagePhotos: true,
};
