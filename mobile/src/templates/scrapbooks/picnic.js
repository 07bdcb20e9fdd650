import { CAVEAT_BOLD, DM_SERIF, MONTSERRAT_BOLD } from '../fonts';

const RED = '#B92B27';
const GREEN = '#2F5D34';
const PLATE = { frame: 'circle', border: 'plain', borderWidth: 28, shadow: true };

export default {
  id: 'picnic',
  title: 'Sunday picnic',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'gingham', color: '#F2AFA6' },
      elements: [
        { ...PLATE, box: [80, 380, 560, 560], placeholderColor: '#BFDDA8' },
        { ...PLATE, box: [715, 370, 290, 290], placeholderColor: '#FBDF94' },
        { ...PLATE, box: [210, 990, 280, 280], placeholderColor: '#B7DCE8' },
        { decoration: 'classic-label', box: [130, 55, 820, 260], color: '#FFFBF0' },
        {
          text: 'Sunday picnic',
          box: [170, 100, 740, 120],
          ...DM_SERIF,
          size: 104,
          lineHeight: 1.1,
          align: 'center',
          color: RED,
        },
        {
          text: 'UNDER THE BIG OAK',
          box: [240, 228, 600, 32],
          ...MONTSERRAT_BOLD,
          size: 24,
          letterSpacing: 6,
          align: 'center',
          color: GREEN,
        },
        { decoration: 'torn-note', box: [610, 810, 420, 470], color: '#FFFBF0', rotation: 4 },
        {
          text: 'In the basket',
          box: [675, 875, 320, 60],
          ...DM_SERIF,
          size: 48,
          color: RED,
          rotation: 4,
        },
        {
          text: 'warm baguette\nfar too much cheese\nNana’s lemonade\nthe first strawberries\none uninvited wasp',
          box: [660, 945, 350, 280],
          ...CAVEAT_BOLD,
          size: 43,
          lineHeight: 1.28,
          color: GREEN,
          rotation: 4,
        },
        { decoration: 'floral-tape', box: [730, 785, 220, 56], color: '#8DBB7B', rotation: -2 },
        { sticker: 'food/strawberry', box: [45, 1140, 130, 130], rotation: -12 },
        { decoration: 'daisy', box: [50, 340, 150, 150] },
        { decoration: 'daisy', box: [930, 650, 110, 110] },
      ],
    },
  ],
};
