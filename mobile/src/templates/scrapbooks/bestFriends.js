import { CAVEAT_BOLD, DM_SERIF } from '../fonts';

const CHERRY = '#B8123E';
const BLACK = '#211A1D';
const BOOTH = { frame: 'none', filter: 'mono', rotation: -4, placeholderColor: '#DDD3D6' };

export default {
  id: 'best-friends',
  title: 'Best friends',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'dots', color: '#FFC6D9' },
      elements: [
        {
          frame: 'heart',
          box: [460, 430, 550, 500],
          border: 'plain',
          borderWidth: 18,
          shadow: true,
          rotation: 7,
          placeholderColor: '#F795B2',
        },
        { shape: 'rectangle', box: [70, 110, 340, 1130], fill: BLACK, rotation: -4 },
        { ...BOOTH, box: [66, 136, 294, 310] },
        { ...BOOTH, box: [89, 466, 294, 310] },
        { ...BOOTH, box: [112, 796, 294, 310] },
        {
          text: 'us, always',
          box: [124, 1140, 300, 60],
          ...CAVEAT_BOLD,
          size: 58,
          lineHeight: 1,
          align: 'center',
          color: '#FFFFFF',
          rotation: -4,
        },
        { decoration: 'heart-tape', box: [80, 70, 240, 62], color: CHERRY, rotation: -9 },
        {
          text: 'best\nfriends',
          box: [430, 70, 600, 300],
          ...DM_SERIF,
          size: 176,
          lineHeight: 0.85,
          align: 'center',
          color: CHERRY,
          outlineColor: '#FFFFFF',
          outlineWidth: 12,
          rotation: 3,
        },
        { decoration: 'sparkles', box: [910, 50, 130, 130], color: CHERRY },
        { decoration: 'sticky-note', box: [515, 965, 340, 340], color: '#FFF3A8', rotation: -4 },
        {
          text: 'Ten years, a thousand voice notes and not one secret kept.',
          box: [540, 1030, 290, 216],
          ...CAVEAT_BOLD,
          size: 48,
          lineHeight: 1.1,
          align: 'center',
          color: BLACK,
          rotation: -4,
        },
        { sticker: 'food/cherries', box: [870, 1000, 170, 170], rotation: 10 },
      ],
    },
  ],
};
