import { DM_MONO, MONTSERRAT_BOLD_ITALIC } from '../fonts';

const BLACK = '#0E0F0C';
const LIME = '#D4FF2E';
const TITLE = { ...MONTSERRAT_BOLD_ITALIC, size: 310, lineHeight: 0.9, letterSpacing: -14 };
const FIGURE = { ...MONTSERRAT_BOLD_ITALIC, size: 92, letterSpacing: -3, color: '#FFFFFF' };
const LABEL = { ...DM_MONO, size: 30, letterSpacing: 2, color: LIME };

export default {
  id: 'run-club-story',
  title: 'Run club story',
  type: 'poster',
  width: 1080,
  height: 1920,
  pages: [
    {
      background: BLACK,
      elements: [
        {
          frame: 'none',
          box: [0, 0, 1080, 960],
          filter: 'mono',
          contrast: 0.15,
          placeholderColor: '#9DA394',
        },
        { shape: 'rectangle', box: [-40, 880, 1160, 200], fill: BLACK, rotation: -6 },
        { shape: 'rectangle', box: [-40, 820, 1160, 90], fill: LIME, rotation: -6 },
        {
          text: 'ALL PACES / NO FEES / COFFEE AFTER',
          box: [30, 840, 1020, 50],
          ...LABEL,
          size: 40,
          align: 'center',
          color: BLACK,
          rotation: -6,
        },
        { text: 'RUN', box: [60, 990, 760, 280], ...TITLE, color: LIME },
        { shape: 'arrow', box: [810, 1060, 190, 130], fill: LIME, rotation: -45 },
        { text: 'CLUB', box: [50, 1250, 960, 280], ...TITLE, color: '#FFFFFF' },
        { shape: 'rectangle', box: [70, 1560, 940, 3], fill: '#4A4F40' },
        { text: 'EVERY', box: [70, 1596, 280, 38], ...LABEL },
        { text: 'SAT', box: [70, 1634, 280, 112], ...FIGURE },
        { text: 'PARK GATE', box: [400, 1596, 280, 38], ...LABEL },
        { text: '7:30', box: [400, 1634, 280, 112], ...FIGURE },
        { text: 'DISTANCE', box: [730, 1596, 280, 38], ...LABEL },
        { text: '5 KM', box: [730, 1634, 280, 112], ...FIGURE },
      ],
    },
  ],
};
