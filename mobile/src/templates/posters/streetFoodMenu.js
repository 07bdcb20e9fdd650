import { BEBAS_NEUE, MONTSERRAT, PACIFICO } from '../fonts';

const BLACK = '#191613';
const MUSTARD = '#FFBE1A';
const RED = '#D92D1A';
const PHOTO = { frame: 'rounded', cornerRadius: 28, placeholderColor: '#E9A66B' };
const DISH = { ...BEBAS_NEUE, size: 84, lineHeight: 1, color: '#FFF6E5' };
const PRICE = { ...DISH, align: 'right', color: MUSTARD };
const DETAIL = { ...MONTSERRAT, size: 29, lineHeight: 1.4, color: '#D9CFC0' };

export default {
  id: 'street-food-menu',
  title: 'Street food menu',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: BLACK,
      elements: [
        { shape: 'rectangle', box: [0, 0, 1080, 310], fill: MUSTARD },
        {
          text: 'HOT OFF\nTHE GRILL',
          box: [60, 42, 600, 244],
          ...BEBAS_NEUE,
          size: 140,
          lineHeight: 0.86,
          color: BLACK,
        },
        { shape: 'ellipse', box: [620, 55, 400, 200], fill: RED, rotation: -8 },
        {
          text: 'Benny’s',
          box: [640, 92, 360, 112],
          ...PACIFICO,
          size: 84,
          align: 'center',
          color: '#FFF6E5',
          rotation: -8,
        },
        { ...PHOTO, box: [60, 360, 380, 260] },
        { text: 'DOUBLE SMASH', box: [480, 400, 430, 86], ...DISH },
        { text: '12', box: [920, 400, 100, 86], ...PRICE },
        {
          text: 'Two patties, sharp cheddar, pickles and our house sauce',
          box: [480, 492, 450, 84],
          ...DETAIL,
        },
        { ...PHOTO, box: [640, 650, 380, 260] },
        { text: 'HOT HONEY', box: [60, 690, 430, 86], ...DISH },
        { text: '11', box: [500, 690, 100, 86], ...PRICE },
        {
          text: 'Buttermilk chicken, chili honey and lime slaw',
          box: [60, 782, 420, 84],
          ...DETAIL,
        },
        { ...PHOTO, box: [60, 940, 380, 260] },
        { text: 'GARDEN STACK', box: [480, 980, 430, 86], ...DISH },
        { text: '10', box: [920, 980, 100, 86], ...PRICE },
        {
          text: 'Charred halloumi, roast peppers and basil mayo',
          box: [480, 1072, 440, 84],
          ...DETAIL,
        },
        { shape: 'rectangle', box: [0, 1250, 1080, 100], fill: RED },
        {
          text: 'ADD FRIES AND A LEMONADE FOR 4',
          box: [60, 1276, 960, 54],
          ...DISH,
          size: 52,
          letterSpacing: 4,
          align: 'center',
        },
      ],
    },
  ],
};
