import { BEBAS_NEUE } from '../fonts';

const BLACK = '#121212';
const MONO = { filter: 'mono', contrast: 0.1 };

export default {
  id: 'noir',
  label: 'Noir',
  cover: {
    coverStyle: 'hard',
    spineColor: '#3A3A3A',
    background: BLACK,
    elements: [
      { frame: 'none', box: [0, 0, 1080, 920], ...MONO, placeholderColor: '#B4B4B4' },
      { shape: 'rectangle', box: [150, 990, 110, 8], fill: '#FFFFFF' },
    ],
  },
  title: {
    box: [146, 1030, 860, 260],
    ...BEBAS_NEUE,
    size: 200,
    lineHeight: 0.95,
    letterSpacing: 4,
    color: '#FFFFFF',
  },
  backgrounds: [BLACK],
  frameProps: MONO,
  margin: 50,
  gap: 18,
  hasFullPagePhotos: true,
};
