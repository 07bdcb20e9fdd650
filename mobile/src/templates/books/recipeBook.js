import { MONTSERRAT, MONTSERRAT_BOLD, PLAYFAIR_BOLD, PLAYFAIR_ITALIC } from '../fonts';

const TOMATO = '#C5321C';
const BASIL = '#27492D';
const BUTTER = '#FBE7A1';
const PAPER = '#FFFCF4';
const PHOTO = { frame: 'none', placeholderColor: '#F4BE96' };
const HEADING = { ...PLAYFAIR_BOLD, size: 84, lineHeight: 1.1, color: TOMATO };
const LABEL = { ...MONTSERRAT_BOLD, size: 24, letterSpacing: 5, color: BASIL };
const BODY = { ...MONTSERRAT, size: 29, lineHeight: 1.6, color: '#2B2622' };
const NOTE = { ...PLAYFAIR_ITALIC, size: 44, lineHeight: 1.4, align: 'center', color: BASIL };

export default {
  id: 'recipe-book',
  title: 'Family recipes',
  type: 'book',
  width: 1080,
  height: 1350,
  pages: [
    {
      coverStyle: 'hard',
      spineColor: TOMATO,
      background: BUTTER,
      elements: [
        {
          text: 'THE MORETTI FAMILY COOKBOOK',
          box: [140, 100, 860, 32],
          ...LABEL,
          align: 'center',
        },
        {
          text: 'Second\nHelpings',
          box: [140, 150, 860, 336],
          ...HEADING,
          size: 172,
          lineHeight: 0.96,
          align: 'center',
        },
        { shape: 'ellipse', box: [205, 550, 730, 730], fill: PAPER, stroke: BASIL, strokeWidth: 8 },
        { ...PHOTO, frame: 'circle', box: [255, 600, 630, 630] },
        { decoration: 'leaf-sprig', box: [860, 960, 154, 330], color: BASIL, rotation: 28 },
      ],
    },
    {
      background: { type: 'paper', paperId: 'gingham', color: '#CFDFC0' },
      elements: [
        { shape: 'rectangle', box: [100, 100, 880, 1150], fill: PAPER },
        { ...PHOTO, frame: 'arch', box: [290, 170, 500, 540] },
        { text: 'Pull up a chair', box: [140, 760, 800, 96], ...HEADING, align: 'center' },
        {
          text: 'Nonna never measured anything, so we followed her around with a set of scales. These are the dishes we ask for every time we come home.',
          box: [170, 890, 740, 260],
          ...NOTE,
        },
      ],
    },
    {
      background: PAPER,
      elements: [
        { ...PHOTO, box: [0, 0, 1080, 640] },
        { text: 'Sunday tomato pasta', box: [80, 690, 920, 96], ...HEADING },
        { text: 'SERVES 4 · 45 MINUTES', box: [80, 800, 920, 32], ...LABEL },
        { shape: 'rectangle', box: [80, 870, 920, 3], fill: BASIL },
        {
          text: '400 g rigatoni\n800 g ripe tomatoes\n3 cloves of garlic\n4 tbsp olive oil\nA handful of basil\nParmesan\nSalt and pepper',
          box: [80, 915, 340, 330],
          ...BODY,
          ...MONTSERRAT_BOLD,
          color: BASIL,
        },
        {
          text: 'Warm the sliced garlic in the oil. Add the chopped tomatoes, season, and simmer for half an hour. Boil the pasta, then toss it in the sauce with a splash of its water. Finish with torn basil and plenty of cheese.',
          box: [470, 918, 530, 280],
          ...BODY,
        },
      ],
    },
    {
      background: BUTTER,
      elements: [
        { ...PHOTO, box: [540, 0, 540, 860], placeholderColor: '#CFDFC0' },
        { text: 'Lemon\nyogurt\ncake', box: [80, 90, 420, 280], ...HEADING },
        { text: 'SERVES 8 · 1 HOUR', box: [80, 400, 420, 32], ...LABEL },
        {
          text: '3 eggs\n200 g sugar\n200 g plain yogurt\n120 ml olive oil\n2 lemons\n220 g flour\n2 tsp baking powder',
          box: [80, 530, 420, 330],
          ...BODY,
          ...MONTSERRAT_BOLD,
          color: BASIL,
        },
        { shape: 'rectangle', box: [80, 930, 920, 340], fill: PAPER },
        {
          text: 'Heat the oven to 180 °C. Whisk the eggs and sugar until pale, then stir in the yogurt, oil and lemon zest. Fold in the flour and baking powder. Bake in a lined loaf tin for 50 minutes, and spoon the juice over the top while the cake is still warm.',
          box: [130, 975, 820, 250],
          ...BODY,
        },
      ],
    },
    {
      background: TOMATO,
      elements: [
        { ...PHOTO, box: [160, 170, 760, 620], border: 'plain', borderColor: PAPER, rotation: -3 },
        {
          text: '“There is always room\nfor one more.”',
          box: [90, 910, 900, 220],
          ...NOTE,
          size: 86,
          lineHeight: 1.2,
          color: PAPER,
        },
        {
          text: 'NONNA LUCIA',
          box: [240, 1170, 600, 32],
          ...LABEL,
          align: 'center',
          color: BUTTER,
        },
      ],
    },
  ],
};
