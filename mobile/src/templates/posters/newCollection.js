import { MONTSERRAT, MONTSERRAT_BOLD, PLAYFAIR, PLAYFAIR_ITALIC } from '../fonts';

const BROWN = '#33261D';
const TITLE = { size: 156, lineHeight: 1.1, letterSpacing: -3, color: BROWN };
const LABEL = { ...MONTSERRAT, size: 24, letterSpacing: 7, color: BROWN };
const MAT = { border: 'plain', borderColor: '#EDE4D8', borderWidth: 16 };

export default {
  id: 'new-collection',
  title: 'New collection',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: '#EDE4D8',
      elements: [
        { text: 'MAISON ALDER', box: [80, 66, 400, 32], ...LABEL, ...MONTSERRAT_BOLD },
        { text: 'COLLECTION 07', box: [600, 66, 400, 32], ...LABEL, align: 'right' },
        { frame: 'none', box: [360, 140, 640, 780], placeholderColor: '#CDB79E' },
        { frame: 'none', box: [80, 430, 340, 400], ...MAT, placeholderColor: '#B98B6B' },
        {
          text: 'Wool, linen and\nleather, made in\nsmall batches.',
          box: [80, 140, 260, 132],
          ...PLAYFAIR_ITALIC,
          size: 31,
          lineHeight: 1.4,
          color: BROWN,
        },
        { text: 'The Autumn', box: [74, 940, 930, 176], ...PLAYFAIR, ...TITLE },
        { text: 'Edit', box: [80, 1104, 400, 176], ...PLAYFAIR_ITALIC, ...TITLE, color: '#96482A' },
        { shape: 'rectangle', box: [420, 1214, 150, 2], fill: BROWN },
        {
          text: '20% OFF FOR MEMBERS\nUNTIL 30 SEPTEMBER',
          box: [580, 1174, 420, 82],
          ...LABEL,
          letterSpacing: 4,
          lineHeight: 1.7,
          align: 'right',
        },
      ],
    },
  ],
};
