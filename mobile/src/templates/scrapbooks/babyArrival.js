import { CAVEAT, INSTRUMENT, INSTRUMENT_ITALIC, MONTSERRAT } from '../fonts';

const MOSS = '#445640';
const FIGURE = { ...INSTRUMENT, size: 62, lineHeight: 1, align: 'center', color: MOSS };
const LABEL = { ...MONTSERRAT, size: 22, letterSpacing: 5, align: 'center', color: MOSS };
const PRINT = { border: 'plain', borderWidth: 14, shadow: true };

export default {
  id: 'baby-arrival',
  title: 'Hello, baby',
  type: 'scrapbook',
  width: 1080,
  height: 1080,
  pages: [
    {
      background: { type: 'paper', paperId: 'watercolor', color: '#E1EAD9' },
      elements: [
        { decoration: 'eucalyptus', box: [10, 400, 180, 384], rotation: -16 },
        { frame: 'arch', box: [130, 100, 450, 640], ...PRINT, placeholderColor: '#F1D9C4' },
        { frame: 'circle', box: [640, 460, 280, 280], ...PRINT, placeholderColor: '#C5D6BC' },
        { decoration: 'daisy', box: [850, 630, 140, 140] },
        { decoration: 'rainbow', box: [720, 80, 182, 105], color: '#D9A07E' },
        {
          text: 'hello, little',
          box: [620, 195, 380, 76],
          ...CAVEAT,
          size: 74,
          lineHeight: 1,
          align: 'center',
          color: '#9A5B3A',
        },
        { text: 'Oliver', box: [600, 272, 420, 166], ...FIGURE, ...INSTRUMENT_ITALIC, size: 164 },
        { decoration: 'torn-strip', box: [70, 810, 940, 210], color: '#FFFDF7' },
        { text: '4 April', box: [120, 862, 260, 64], ...FIGURE },
        { text: 'AT 6:12 AM', box: [120, 936, 260, 28], ...LABEL },
        { text: '3.4 kg', box: [410, 862, 260, 64], ...FIGURE },
        { text: 'MOSTLY CHEEKS', box: [400, 936, 280, 28], ...LABEL },
        { text: '51 cm', box: [700, 862, 260, 64], ...FIGURE },
        { text: 'HEAD TO TOE', box: [700, 936, 260, 28], ...LABEL },
        { decoration: 'button', box: [56, 800, 76, 76], color: '#D9A07E' },
      ],
    },
  ],
};
