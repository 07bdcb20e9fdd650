import { ARCHIVO_BLACK, DM_MONO, MONTSERRAT_BOLD } from '../fonts';

const BLUE = '#1B35E0';
const YELLOW = '#FFE534';
const WHITE = '#FFFFFF';
const TITLE = { text: 'SALE', ...ARCHIVO_BLACK, size: 178, lineHeight: 0.9, letterSpacing: -4 };
const OUTLINED = { ...TITLE, color: BLUE, outlineColor: WHITE, outlineWidth: 3 };
const BADGE = { ...ARCHIVO_BLACK, lineHeight: 0.9, align: 'center', color: BLUE, rotation: -10 };

export default {
  id: 'weekend-sale',
  title: 'Weekend sale',
  type: 'poster',
  width: 1080,
  height: 1080,
  pages: [
    {
      background: BLUE,
      elements: [
        { frame: 'none', box: [600, 0, 480, 960], placeholderColor: '#FFB3C7' },
        {
          text: 'THIS WEEKEND ONLY',
          box: [56, 60, 520, 44],
          ...DM_MONO,
          size: 34,
          letterSpacing: 6,
          color: WHITE,
        },
        { ...OUTLINED, box: [48, 135, 550, 162] },
        { ...TITLE, box: [48, 297, 550, 162], color: YELLOW },
        { ...OUTLINED, box: [48, 459, 550, 162] },
        {
          text: 'Jackets, denim,\nsneakers and all\nthe rest of it.',
          box: [56, 770, 390, 140],
          ...MONTSERRAT_BOLD,
          size: 36,
          lineHeight: 1.25,
          color: WHITE,
        },
        { shape: 'ellipse', box: [450, 625, 300, 300], fill: YELLOW },
        { text: '40%\nOFF', box: [470, 690, 260, 170], ...BADGE, size: 92 },
        { shape: 'rectangle', box: [0, 960, 1080, 120], fill: WHITE },
        {
          text: 'IN STORE AND ONLINE · CODE WEEKEND40',
          box: [56, 998, 830, 44],
          ...DM_MONO,
          size: 34,
          color: BLUE,
        },
        { shape: 'arrow', box: [904, 996, 120, 48], fill: BLUE },
      ],
    },
  ],
};
