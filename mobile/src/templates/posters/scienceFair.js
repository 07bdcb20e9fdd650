import { DM_MONO, FREDOKA, FREDOKA_BOLD } from '../fonts';

const NAVY = '#14306B';
const YELLOW = '#FFD43B';
const MINT = '#7FE7CE';
const WHITE = '#FFFFFF';
const TITLE = { ...FREDOKA_BOLD, size: 210, lineHeight: 0.95 };
const LABEL = { ...DM_MONO, size: 26, letterSpacing: 3, align: 'center', color: NAVY };
const FACT = { ...FREDOKA_BOLD, size: 48, align: 'center', color: NAVY };
const PHOTO = { frame: 'rounded', border: 'plain', borderWidth: 12, placeholderColor: '#A9CBF5' };

export default {
  id: 'science-fair',
  title: 'Science fair',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'grid', color: NAVY },
      elements: [
        {
          text: 'MAPLE GROVE SCHOOL · GRADES 3–8',
          box: [74, 70, 900, 40],
          ...DM_MONO,
          size: 30,
          letterSpacing: 3,
          color: MINT,
        },
        { text: 'Science', box: [66, 125, 800, 200], ...TITLE, color: WHITE },
        { text: 'Fair', box: [66, 320, 440, 200], ...TITLE, color: YELLOW },
        { ...PHOTO, box: [500, 400, 500, 600], rotation: 4 },
        { sticker: 'travel/rocket', box: [830, 200, 220, 220] },
        {
          text: 'Ask a question.\nTest it.\nShow us what\nyou found out!',
          box: [74, 570, 390, 250],
          ...FREDOKA,
          size: 49,
          lineHeight: 1.25,
          color: WHITE,
        },
        { sticker: 'objects/magnet', box: [80, 880, 140, 140], rotation: -15 },
        { sticker: 'objects/test-tube', box: [270, 860, 170, 170] },
        { shape: 'rounded-rectangle', box: [70, 1100, 300, 180], fill: YELLOW },
        { text: 'WHEN', box: [80, 1138, 280, 34], ...LABEL },
        { text: '18 March', box: [80, 1180, 280, 60], ...FACT },
        { shape: 'rounded-rectangle', box: [390, 1100, 300, 180], fill: MINT },
        { text: 'WHERE', box: [400, 1138, 280, 34], ...LABEL },
        { text: 'Main gym', box: [400, 1180, 280, 60], ...FACT },
        { shape: 'rounded-rectangle', box: [710, 1100, 300, 180], fill: '#FFB0C4' },
        { text: 'SIGN UP BY', box: [720, 1138, 280, 34], ...LABEL },
        { text: '1 March', box: [720, 1180, 280, 60], ...FACT },
      ],
    },
  ],
};
