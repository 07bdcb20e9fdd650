import { MONTSERRAT_BOLD, PLAYFAIR, PLAYFAIR_BOLD, PLAYFAIR_ITALIC } from '../fonts';

const BLUE = '#1D3F9E';
const RULE = { shape: 'rectangle', fill: null, stroke: BLUE };
const HEADING = { ...MONTSERRAT_BOLD, size: 23, letterSpacing: 6, color: '#C8401F' };
const DISHES = { ...PLAYFAIR, size: 31, lineHeight: 1.85, color: BLUE };
const PRICES = { ...DISHES, ...PLAYFAIR_BOLD, align: 'right' };
const NOTE = { ...PLAYFAIR_ITALIC, size: 30, align: 'center', color: BLUE };

export default {
  id: 'brunch-menu',
  title: 'Brunch menu',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: '#FDF8EC',
      elements: [
        { ...RULE, box: [36, 36, 1008, 1278], strokeWidth: 8 },
        { ...RULE, box: [54, 54, 972, 1242], strokeWidth: 2 },
        { text: 'CAFÉ MARGUERITE', box: [240, 108, 600, 30], ...HEADING, align: 'center' },
        { text: 'Brunch', box: [140, 136, 800, 210], ...NOTE, size: 190, lineHeight: 1.1 },
        {
          frame: 'circle',
          box: [250, 380, 580, 400],
          border: 'plain',
          borderColor: BLUE,
          borderWidth: 6,
          placeholderColor: '#F5D58C',
        },
        { text: 'Sat\n& Sun', box: [90, 540, 130, 76], ...NOTE },
        { text: 'Nine\nto two', box: [860, 540, 130, 76], ...NOTE },
        { text: 'SAVORY', box: [110, 850, 380, 30], ...HEADING },
        {
          text: 'Eggs Florentine\nMushrooms on toast\nGreen shakshuka\nSmoked trout bagel\nCroque madame',
          box: [110, 892, 320, 290],
          ...DISHES,
        },
        { text: '12\n11\n13\n14\n12', box: [440, 892, 60, 290], ...PRICES },
        { shape: 'rectangle', box: [539, 850, 2, 324], fill: BLUE },
        { text: 'SWEET', box: [580, 850, 380, 30], ...HEADING },
        {
          text: 'Ricotta pancakes\nBrioche French toast\nHoney and fig granola\nCardamom bun\nLemon tart',
          box: [580, 892, 325, 290],
          ...DISHES,
        },
        { text: '11\n12\n8\n5\n6', box: [910, 892, 60, 290], ...PRICES },
        { text: 'Your second coffee is on us', box: [140, 1216, 800, 40], ...NOTE },
      ],
    },
  ],
};
