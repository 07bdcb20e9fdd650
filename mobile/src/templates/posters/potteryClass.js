import { DM_SERIF, MONTSERRAT, MONTSERRAT_BOLD } from '../fonts';

const CLAY = '#A5452A';
const CREAM = '#FBEBD7';
const SAND = '#F3C58F';
const LABEL = { ...MONTSERRAT_BOLD, size: 28, letterSpacing: 6 };

export default {
  id: 'pottery-class',
  title: 'Pottery class',
  type: 'poster',
  width: 1920,
  height: 1080,
  pages: [
    {
      background: CLAY,
      elements: [
        { shape: 'ellipse', box: [1560, 110, 240, 240], fill: SAND },
        { frame: 'arch', box: [940, 130, 500, 770], placeholderColor: '#E7B995' },
        { frame: 'arch', box: [1470, 400, 350, 500], placeholderColor: '#B9BC94' },
        { shape: 'rectangle', box: [0, 900, 1920, 180], fill: '#3A2119' },
        {
          text: 'A SIX-WEEK COURSE FOR BEGINNERS',
          box: [110, 130, 820, 36],
          ...LABEL,
          color: SAND,
        },
        {
          text: 'Hands\nin clay',
          box: [102, 205, 800, 460],
          ...DM_SERIF,
          size: 250,
          lineHeight: 0.9,
          color: CREAM,
        },
        {
          text: 'Learn to throw, trim and glaze, and take home four pots of your own. Aprons provided.',
          box: [110, 725, 800, 104],
          ...MONTSERRAT,
          size: 33,
          lineHeight: 1.5,
          color: CREAM,
        },
        {
          text: 'Tuesdays, 6 to 8 pm',
          box: [110, 958, 560, 64],
          ...DM_SERIF,
          size: 50,
          color: CREAM,
        },
        { text: 'Kiln Yard Studio', box: [940, 958, 500, 64], ...DM_SERIF, size: 50, color: CREAM },
        { shape: 'line', box: [1470, 950, 350, 80], fill: SAND },
        {
          text: 'BOOK A WHEEL',
          box: [1470, 972, 350, 36],
          ...LABEL,
          letterSpacing: 3,
          align: 'center',
          color: '#3A2119',
        },
      ],
    },
  ],
};
