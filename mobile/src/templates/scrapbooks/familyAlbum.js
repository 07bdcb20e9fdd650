import { CAVEAT, PLAYFAIR } from '../fonts';

const GOLD = '#D5B679';
const CHALK = '#F3EBDA';
const PRINT = {
  filter: 'sepia',
  border: 'plain',
  borderColor: CHALK,
  borderWidth: 16,
  placeholderColor: '#CDB99A',
};
const CORNER = { decoration: 'photo-corner', color: GOLD };
const CAPTION = { ...CAVEAT, size: 44, lineHeight: 1.05, align: 'center', color: CHALK };

export default {
  id: 'family-album',
  title: 'Family album',
  type: 'scrapbook',
  width: 1080,
  height: 1080,
  pages: [
    {
      background: { type: 'paper', paperId: 'linen', color: '#2E2723' },
      elements: [
        { frame: 'none', box: [96, 96, 540, 420], ...PRINT },
        { ...CORNER, box: [72, 72, 80, 80] },
        { ...CORNER, box: [580, 72, 80, 80], rotation: 90 },
        { ...CORNER, box: [580, 460, 80, 80], rotation: 180 },
        { ...CORNER, box: [72, 460, 80, 80], rotation: 270 },
        { text: 'All of us at the lake, summer of ’68', box: [76, 552, 580, 48], ...CAPTION },
        { frame: 'circle', box: [736, 110, 256, 340], ...PRINT, borderColor: GOLD, borderWidth: 8 },
        { text: 'Grandma Rose', box: [714, 478, 300, 48], ...CAPTION },
        {
          frame: 'none',
          box: [640, 650, 350, 270],
          ...PRINT,
          border: 'stamp',
          borderWidth: 20,
          rotation: 4,
        },
        { text: 'The lane to the farm', box: [620, 962, 370, 48], ...CAPTION, rotation: 4 },
        {
          text: 'Where we\ncome from',
          box: [76, 680, 530, 226],
          ...PLAYFAIR,
          size: 96,
          lineHeight: 1.1,
          color: GOLD,
        },
        { shape: 'rectangle', box: [80, 928, 90, 3], fill: GOLD },
        {
          text: 'THE HARPER FAMILY',
          box: [80, 958, 480, 36],
          ...PLAYFAIR,
          size: 28,
          letterSpacing: 7,
          color: CHALK,
        },
      ],
    },
  ],
};
