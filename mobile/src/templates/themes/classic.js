import { PLAYFAIR } from '../fonts';

const NAVY = '#1E3350';
const IVORY = '#FBF8F1';
const GOLD = '#D8B873';

export default {
  id: 'classic',
  label: 'Classic',
  cover: {
    coverStyle: 'hard',
    spineColor: '#14233A',
    background: NAVY,
    elements: [
      { shape: 'rectangle', box: [115, 110, 850, 830], fill: null, stroke: GOLD, strokeWidth: 3 },
      { frame: 'none', box: [139, 134, 802, 782], placeholderColor: '#BFD0E4' },
      { shape: 'rectangle', box: [490, 1250, 100, 3], fill: GOLD },
    ],
  },
  title: {
    box: [115, 990, 850, 220],
    ...PLAYFAIR,
    size: 130,
    lineHeight: 1.1,
    align: 'center',
    color: IVORY,
  },
  backgrounds: [IVORY],
  margin: 70,
  gap: 22,
  hasFullPagePhotos: true,
};
