import { ARCHIVO_BLACK, DM_MONO, INSTRUMENT_ITALIC } from '../fonts';

const PLUM = '#35204F';
const TAG = { ...DM_MONO, size: 30, align: 'center', color: PLUM };
const TILE = { frame: 'rounded', cornerRadius: 36 };

export default {
  id: 'vision-board',
  title: 'Vision board',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'grid', color: '#F3EEFB' },
      elements: [
        { frame: 'arch', box: [60, 60, 400, 500], placeholderColor: '#C9B6F0' },
        { ...TILE, box: [490, 60, 530, 370], placeholderColor: '#FFC9A8' },
        { ...TILE, box: [60, 590, 300, 400], placeholderColor: '#B6E3CF' },
        { frame: 'circle', box: [60, 1010, 290, 290], placeholderColor: '#FFE08F' },
        { ...TILE, box: [390, 870, 630, 420], placeholderColor: '#AFD0F5' },
        {
          text: 'this is my year of',
          box: [500, 480, 500, 78],
          ...INSTRUMENT_ITALIC,
          size: 76,
          lineHeight: 1,
          align: 'center',
          color: PLUM,
        },
        {
          text: 'MORE',
          box: [390, 590, 630, 190],
          ...ARCHIVO_BLACK,
          size: 186,
          lineHeight: 1,
          letterSpacing: -5,
          align: 'center',
          color: '#6B35D9',
        },
        { decoration: 'underline', box: [470, 765, 476, 84], color: '#FF7A45' },
        {
          text: 'more open water',
          box: [100, 480, 320, 40],
          ...TAG,
          highlightColor: '#E4FF7A',
          rotation: -4,
        },
        {
          text: 'more time outside',
          box: [640, 360, 350, 40],
          ...TAG,
          highlightColor: '#FFFFFF',
          rotation: 3,
        },
        {
          text: 'slow lunches',
          box: [80, 920, 260, 40],
          ...TAG,
          highlightColor: '#FFD0E4',
          rotation: 3,
        },
        {
          text: 'more saying yes',
          box: [430, 1215, 320, 40],
          ...TAG,
          highlightColor: '#E4FF7A',
          rotation: -3,
        },
      ],
    },
  ],
};
