import { FREDOKA, FREDOKA_BOLD, PACIFICO } from '../fonts';

const PURPLE = '#47208C';
const PINK = '#E8337C';
const YELLOW = '#FFD23F';
const CENTERED = { align: 'center', color: PURPLE };

export default {
  id: 'birthday-party',
  title: 'Birthday party',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'gradient', color: '#DCCBFF', endColor: '#FFDDEA' },
      elements: [
        { decoration: 'bunting', box: [-20, 0, 570, 166], color: PINK, rotation: -6 },
        { decoration: 'bunting', box: [530, 0, 570, 166], color: PINK, rotation: 6 },
        { decoration: 'confetti', box: [20, 690, 230, 195], color: PINK },
        { decoration: 'confetti', box: [830, 370, 230, 195], color: PINK },
        {
          frame: 'circle',
          box: [250, 360, 580, 580],
          border: 'plain',
          borderWidth: 18,
          placeholderColor: '#FFB9D2',
        },
        {
          text: 'Mia is turning',
          box: [140, 165, 800, 260],
          ...FREDOKA_BOLD,
          ...CENTERED,
          size: 112,
          letterSpacing: 3,
          curve: 0.25,
        },
        { sticker: 'activities/balloon', box: [10, 420, 250, 250], rotation: -8 },
        { decoration: 'scalloped-seal', box: [670, 680, 300, 300], color: YELLOW },
        {
          text: '6',
          box: [720, 715, 200, 224],
          ...FREDOKA_BOLD,
          ...CENTERED,
          size: 220,
          lineHeight: 1,
          rotation: 10,
        },
        {
          text: 'Come and celebrate!',
          box: [60, 995, 960, 130],
          ...PACIFICO,
          ...CENTERED,
          size: 92,
          color: PINK,
        },
        {
          text: 'Saturday 12 June, 2 to 5 pm',
          box: [90, 1156, 900, 60],
          ...FREDOKA_BOLD,
          ...CENTERED,
          size: 48,
        },
        {
          text: 'Cake, games and a treasure hunt at 40 Cherry Lane',
          box: [70, 1226, 940, 46],
          ...FREDOKA,
          ...CENTERED,
          size: 36,
        },
      ],
    },
  ],
};
