import { CAVEAT_BOLD, FREDOKA, FREDOKA_BOLD } from '../fonts';

const CHALK = '#F7F5EC';
const YELLOW = '#FFE07A';
const PINK = '#FFAFC5';
const BLUE = '#9FDDF2';
const QUESTION = { ...FREDOKA, size: 29, letterSpacing: 3, color: CHALK };
const ANSWER = { ...CAVEAT_BOLD, size: 76, lineHeight: 1 };

export default {
  id: 'school-start',
  title: 'First day of school',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'chalkboard', color: '#27403A' },
      elements: [
        {
          shape: 'rectangle',
          box: [0, 0, 1080, 1350],
          fill: null,
          stroke: '#C2935B',
          strokeWidth: 30,
        },
        {
          text: 'Leo’s first day of',
          box: [190, 75, 700, 92],
          ...ANSWER,
          size: 90,
          align: 'center',
          color: CHALK,
        },
        {
          text: '2ND GRADE',
          box: [70, 170, 940, 160],
          ...FREDOKA_BOLD,
          size: 156,
          lineHeight: 1,
          letterSpacing: 4,
          align: 'center',
          color: YELLOW,
        },
        { decoration: 'star-doodle', box: [100, 70, 100, 100], color: PINK, rotation: -12 },
        { decoration: 'sparkles', box: [880, 66, 100, 100], color: BLUE },
        {
          frame: 'none',
          box: [105, 420, 490, 660],
          border: 'plain',
          borderWidth: 16,
          shadow: true,
          rotation: -3,
          placeholderColor: '#B4DCEB',
        },
        { decoration: 'grid-tape', box: [220, 372, 230, 60], color: YELLOW, rotation: -6 },
        { text: 'I AM', box: [670, 420, 340, 36], ...QUESTION },
        { text: '7 years old', box: [670, 460, 360, 78], ...ANSWER, color: PINK },
        { text: 'MY TEACHER IS', box: [670, 600, 340, 36], ...QUESTION },
        { text: 'Ms. Rivera', box: [670, 640, 360, 78], ...ANSWER, color: BLUE },
        { text: 'I LOVE', box: [670, 780, 340, 36], ...QUESTION },
        { text: 'dinosaurs', box: [670, 820, 360, 78], ...ANSWER, color: YELLOW },
        { text: 'I WANT TO BE', box: [670, 960, 340, 36], ...QUESTION },
        { text: 'a pilot', box: [670, 1000, 360, 78], ...ANSWER, color: PINK },
        { decoration: 'ribbon', box: [230, 1150, 620, 130], color: '#D9483B' },
        {
          text: 'SEPTEMBER 7',
          box: [340, 1176, 400, 56],
          ...FREDOKA_BOLD,
          size: 46,
          letterSpacing: 3,
          align: 'center',
          color: '#FFFFFF',
        },
        { sticker: 'food/red-apple', box: [75, 1150, 130, 130], rotation: -8 },
        { sticker: 'objects/pencil', box: [880, 1155, 120, 120] },
      ],
    },
  ],
};
