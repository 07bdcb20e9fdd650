import { ARCHIVO_BLACK, BEBAS_NEUE, CAVEAT_BOLD, DM_MONO, PLAYFAIR_ITALIC } from '../fonts';

const BLACK = '#151318';
const PINK = '#FF4FA0';
const YELLOW = '#F4F13B';
const TORN = { frame: 'torn', border: 'plain', borderWidth: 14, contrast: 0.15 };
const CUTOUT = { size: 104, lineHeight: 1, align: 'center', color: BLACK };

export default {
  id: 'concert-night',
  title: 'Concert night',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'recycled', color: '#1C1922' },
      elements: [
        { decoration: 'torn-note', box: [330, 190, 740, 640], color: PINK, rotation: 7 },
        { ...TORN, box: [80, 260, 800, 560], rotation: -4, placeholderColor: '#B7A2EE' },
        {
          ...TORN,
          box: [600, 790, 410, 480],
          filter: 'mono',
          rotation: 5,
          placeholderColor: '#C9C5CF',
        },
        {
          text: 'BEST',
          box: [70, 95, 330, 106],
          ...ARCHIVO_BLACK,
          ...CUTOUT,
          highlightColor: YELLOW,
          rotation: -7,
        },
        {
          text: 'night',
          box: [452, 125, 270, 106],
          ...PLAYFAIR_ITALIC,
          ...CUTOUT,
          highlightColor: '#FFFFFF',
          rotation: 4,
        },
        {
          text: 'EVER',
          box: [780, 95, 220, 122],
          ...BEBAS_NEUE,
          ...CUTOUT,
          size: 120,
          highlightColor: '#5FE6E0',
          rotation: -5,
        },
        { decoration: 'star-doodle', box: [880, 560, 160, 160], color: YELLOW, rotation: 14 },
        { decoration: 'ticket', box: [60, 850, 490, 220], color: YELLOW, rotation: -6 },
        {
          text: 'THE PAPER MOONS',
          box: [97, 922, 324, 56],
          ...BEBAS_NEUE,
          ...CUTOUT,
          size: 51,
          rotation: -6,
        },
        {
          text: '9 JULY · FRONT ROW',
          box: [102, 980, 324, 28],
          ...DM_MONO,
          ...CUTOUT,
          size: 25,
          rotation: -6,
        },
        {
          text: 'Lost my voice by the\nthird song. Worth it.',
          box: [70, 1135, 490, 132],
          ...CAVEAT_BOLD,
          size: 60,
          lineHeight: 1.08,
          color: '#FFFFFF',
          rotation: -3,
        },
      ],
    },
  ],
};
