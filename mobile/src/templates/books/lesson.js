import { DM_MONO, MONTSERRAT, MONTSERRAT_BOLD } from '../fonts';

const GREEN = '#14633F';
const LIME = '#C9EE7A';
const PAPER = '#F7FAEF';
const SUN = '#FFD54A';
const PHOTO = { frame: 'rounded', cornerRadius: 36, placeholderColor: '#BFE0A5' };
const HEADING = { ...MONTSERRAT_BOLD, size: 80, lineHeight: 1.05, letterSpacing: -2, color: GREEN };
const TERM = { ...MONTSERRAT_BOLD, size: 44, color: GREEN };
const LABEL = { ...DM_MONO, size: 28, letterSpacing: 3, color: GREEN };
const BODY = { ...MONTSERRAT, size: 34, lineHeight: 1.45, color: '#1D2B22' };
const CARD = { shape: 'rounded-rectangle', fill: '#FFFFFF' };

export default {
  id: 'lesson',
  title: 'Science lesson',
  type: 'book',
  width: 1080,
  height: 1350,
  pages: [
    {
      coverStyle: 'soft',
      spineColor: GREEN,
      background: LIME,
      elements: [
        {
          text: 'SCIENCE · UNIT 3',
          box: [110, 100, 500, 36],
          ...LABEL,
          color: LIME,
          highlightColor: GREEN,
        },
        {
          text: 'How do\nplants\ngrow?',
          box: [92, 175, 760, 480],
          ...HEADING,
          size: 164,
          lineHeight: 0.96,
          letterSpacing: -6,
        },
        { ...PHOTO, box: [100, 720, 900, 470], placeholderColor: '#8CCB8F' },
        { sticker: 'nature/sunflower', box: [710, 450, 290, 290] },
        { text: 'Ms. Rivera’s class', box: [100, 1225, 700, 56], ...TERM, size: 38 },
      ],
    },
    {
      background: '#E6F4D3',
      elements: [
        { text: 'PART 1', box: [80, 80, 400, 36], ...LABEL },
        { text: 'What a plant needs', box: [78, 125, 920, 88], ...HEADING },
        { ...PHOTO, box: [80, 260, 920, 520] },
        {
          text: 'Plants make their own food. Their leaves use the energy in light to turn water and air into sugar.',
          box: [80, 825, 920, 104],
          ...BODY,
        },
        { ...CARD, box: [80, 980, 286, 290] },
        { sticker: 'travel/sun', box: [153, 1015, 140, 140] },
        { text: 'Light', box: [80, 1180, 286, 56], ...TERM, align: 'center' },
        { ...CARD, box: [397, 980, 286, 290] },
        { sticker: 'travel/droplet', box: [470, 1015, 140, 140] },
        { text: 'Water', box: [397, 1180, 286, 56], ...TERM, align: 'center' },
        { ...CARD, box: [714, 980, 286, 290] },
        { sticker: 'travel/cloud', box: [787, 1015, 140, 140] },
        { text: 'Air', box: [714, 1180, 286, 56], ...TERM, align: 'center' },
      ],
    },
    {
      background: PAPER,
      elements: [
        { text: 'PART 2', box: [80, 80, 400, 36], ...LABEL },
        { text: 'From seed to flower', box: [78, 125, 920, 88], ...HEADING },
        { shape: 'rectangle', box: [226, 400, 8, 720], fill: GREEN },
        { ...PHOTO, frame: 'circle', box: [80, 270, 300, 300] },
        { text: '1. Seed', box: [430, 335, 570, 56], ...TERM },
        {
          text: 'Water softens the coat, and a tiny root pushes down.',
          box: [430, 400, 570, 104],
          ...BODY,
        },
        { ...PHOTO, frame: 'circle', box: [80, 620, 300, 300] },
        { text: '2. Seedling', box: [430, 685, 570, 56], ...TERM },
        {
          text: 'A shoot climbs to the light and opens its first leaves.',
          box: [430, 750, 570, 104],
          ...BODY,
        },
        { ...PHOTO, frame: 'circle', box: [80, 970, 300, 300] },
        { text: '3. Flower', box: [430, 1035, 570, 56], ...TERM },
        {
          text: 'Bees bring pollen, and the plant makes new seeds.',
          box: [430, 1100, 570, 104],
          ...BODY,
        },
      ],
    },
    {
      background: SUN,
      elements: [
        { text: 'TRY IT AT HOME', box: [80, 80, 600, 36], ...LABEL },
        { text: 'Grow a bean in a jar', box: [78, 125, 920, 88], ...HEADING },
        { text: '1\n2\n3\n4', box: [80, 260, 50, 352], ...TERM, lineHeight: 2 },
        {
          text: 'Line a jar with damp paper towel.\nTuck a dried bean against the glass.\nStand the jar by a bright window.\nTake a photo every day for a week.',
          box: [150, 260, 850, 352],
          ...BODY,
          size: 40,
          lineHeight: 2.2,
        },
        { ...PHOTO, box: [80, 670, 445, 530], placeholderColor: '#FFF1BF' },
        { text: 'DAY 1', box: [80, 1228, 445, 36], ...LABEL, align: 'center' },
        { ...PHOTO, box: [555, 670, 445, 530] },
        { text: 'DAY 7', box: [555, 1228, 445, 36], ...LABEL, align: 'center' },
      ],
    },
    {
      background: GREEN,
      elements: [
        { text: 'QUIZ', box: [80, 80, 400, 36], ...LABEL, color: LIME },
        { text: 'What did you learn?', box: [78, 125, 920, 88], ...HEADING, color: PAPER },
        { ...CARD, box: [80, 280, 920, 220], fill: PAPER },
        {
          text: 'Which three things does a plant need to make its food?',
          box: [130, 335, 820, 110],
          ...TERM,
        },
        { ...CARD, box: [80, 535, 920, 220], fill: LIME },
        {
          text: 'Which comes out of a seed first, the root or the shoot?',
          box: [130, 590, 820, 110],
          ...TERM,
        },
        { ...CARD, box: [80, 790, 920, 220], fill: SUN },
        {
          text: 'How does a bee help a flower to make new seeds?',
          box: [130, 845, 820, 110],
          ...TERM,
        },
        { decoration: 'looped-arrow', box: [450, 1100, 320, 160], color: LIME },
        { sticker: 'nature/honeybee', box: [800, 1070, 200, 200] },
      ],
    },
  ],
};
