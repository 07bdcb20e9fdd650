import { CAVEAT_BOLD, DM_MONO, FREDOKA_BOLD } from '../fonts';

const INK = '#2B2420';
const PRINT = { frame: 'none', border: 'plain', borderWidth: 16, shadow: true };

export default {
  id: 'pet-profile',
  title: 'Meet the pet',
  type: 'scrapbook',
  width: 1080,
  height: 1080,
  pages: [
    {
      background: { type: 'paper', paperId: 'cork', color: '#C4935A' },
      elements: [
        { decoration: 'label-strip', box: [60, 60, 640, 120], color: '#17635C', rotation: -2 },
        {
          text: 'MEET BISCUIT',
          box: [80, 78, 600, 84],
          ...DM_MONO,
          size: 68,
          letterSpacing: 6,
          align: 'center',
          color: '#FFFFFF',
          rotation: -2,
        },
        { ...PRINT, box: [85, 260, 490, 620], rotation: -3, placeholderColor: '#B5D6B2' },
        { decoration: 'push-pin', box: [280, 190, 80, 96], color: '#E0402F' },
        { ...PRINT, box: [670, 220, 330, 320], rotation: 6, placeholderColor: '#F5D391' },
        { decoration: 'thumbtack', box: [826, 192, 52, 52], color: '#2F7FD0' },
        { decoration: 'torn-note', box: [580, 600, 460, 410], color: '#FFFBEF', rotation: 3 },
        {
          text: 'Age: 2 and a half\nLoves: socks, puddles\nFears: the vacuum\nBest trick: looking\nvery, very sorry',
          box: [630, 665, 390, 300],
          ...CAVEAT_BOLD,
          size: 48,
          color: INK,
          rotation: 3,
        },
        { decoration: 'push-pin', box: [790, 562, 80, 96], color: '#F2B61C' },
        { decoration: 'scalloped-seal', box: [50, 790, 240, 240], color: '#FFCF3F' },
        {
          text: 'GOOD\nDOG',
          box: [85, 858, 170, 104],
          ...FREDOKA_BOLD,
          size: 50,
          lineHeight: 1,
          align: 'center',
          color: INK,
          rotation: -12,
        },
        { sticker: 'nature/paw-prints', box: [380, 915, 130, 130], rotation: 50 },
        { sticker: 'people/bone', box: [860, 40, 130, 130], rotation: 20 },
      ],
    },
  ],
};
