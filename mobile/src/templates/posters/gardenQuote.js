import { DM_MONO, INSTRUMENT, INSTRUMENT_ITALIC } from '../fonts';

const CREAM = '#F4EEDC';
const LIME = '#CFE37B';
const QUOTE = { size: 132, lineHeight: 1, letterSpacing: -2 };

export default {
  id: 'garden-quote',
  title: 'Words to keep',
  type: 'poster',
  width: 1080,
  height: 1080,
  pages: [
    {
      background: '#12332A',
      elements: [
        {
          text: 'WORDS TO KEEP',
          box: [90, 84, 500, 32],
          ...DM_MONO,
          size: 26,
          letterSpacing: 5,
          color: LIME,
        },
        {
          text: 'NO. 14',
          box: [690, 84, 300, 32],
          ...DM_MONO,
          size: 26,
          letterSpacing: 5,
          align: 'right',
          color: LIME,
        },
        { shape: 'rectangle', box: [90, 138, 900, 2], fill: '#4A6B5C' },
        {
          text: '“Nothing in the\ngarden blooms\nall year.',
          box: [90, 205, 900, 400],
          ...INSTRUMENT,
          ...QUOTE,
          color: CREAM,
        },
        {
          text: 'Why should you?”',
          box: [90, 606, 900, 134],
          ...INSTRUMENT_ITALIC,
          ...QUOTE,
          color: LIME,
        },
        { frame: 'circle', box: [90, 820, 170, 170], placeholderColor: '#A9C79B' },
        { text: 'Imani Okafor', box: [292, 852, 480, 62], ...INSTRUMENT, size: 50, color: CREAM },
        {
          text: 'Gardener and writer',
          box: [292, 918, 480, 34],
          ...DM_MONO,
          size: 26,
          color: '#A9C79B',
        },
        { decoration: 'fern', box: [830, 770, 175, 350], color: '#4E8562', rotation: 16 },
      ],
    },
  ],
};
