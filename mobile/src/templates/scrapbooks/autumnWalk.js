import { PLAYFAIR_ITALIC, SPECIAL_ELITE } from '../fonts';

const BARK = '#3E2C1E';
const RUST = '#A2461D';
const TORN = {
  frame: 'torn',
  border: 'plain',
  borderColor: '#FFFCF3',
  borderWidth: 16,
  shadow: true,
};
const TYPED = { ...SPECIAL_ELITE, size: 31, lineHeight: 1.55, color: BARK };

export default {
  id: 'autumn-walk',
  title: 'Field notes',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'recycled', color: '#EBE0CB' },
      elements: [
        { ...TORN, box: [-40, -40, 1160, 700], rotation: -2, placeholderColor: '#E5B279' },
        { decoration: 'fern', box: [880, 880, 180, 360], color: '#6B7A3C', rotation: 14 },
        { ...TORN, box: [650, 550, 360, 430], rotation: 5, placeholderColor: '#BAC291' },
        { decoration: 'plain-tape', box: [750, 510, 200, 54], color: '#C9A36B', rotation: 2 },
        {
          text: 'FIELD NOTES, 23 OCTOBER',
          box: [70, 735, 520, 44],
          ...TYPED,
          size: 28,
          letterSpacing: 2,
          color: RUST,
        },
        {
          text: 'Into the\nwoods',
          box: [66, 780, 540, 262],
          ...PLAYFAIR_ITALIC,
          size: 136,
          lineHeight: 0.95,
          color: BARK,
        },
        {
          text: 'Mist until ten, then gold all day. We counted four kinds of mushroom, lost the path twice and came home with pockets full of chestnuts.',
          box: [70, 1075, 610, 200],
          ...TYPED,
        },
        { decoration: 'leaf-sprig', box: [750, 1010, 126, 270], color: RUST, rotation: -14 },
        { decoration: 'plain-tape', box: [770, 1205, 220, 48], color: '#C9A36B', rotation: -10 },
      ],
    },
  ],
};
