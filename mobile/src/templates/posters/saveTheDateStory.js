import { INSTRUMENT, INSTRUMENT_ITALIC, MONTSERRAT } from '../fonts';

const GOLD = '#E2BE84';
const IVORY = '#FBF1E6';
const LABEL = { ...MONTSERRAT, size: 30, letterSpacing: 12, align: 'center', color: GOLD };
const NAME = { ...INSTRUMENT_ITALIC, size: 220, lineHeight: 1, color: IVORY };

export default {
  id: 'save-the-date-story',
  title: 'Save the date story',
  type: 'poster',
  width: 1080,
  height: 1920,
  pages: [
    {
      background: { type: 'gradient', color: '#5C1626', endColor: '#330A15' },
      elements: [
        { text: 'SAVE THE DATE', box: [140, 190, 800, 40], ...LABEL },
        { shape: 'ellipse', box: [186, 286, 708, 888], fill: null, stroke: GOLD, strokeWidth: 3 },
        { frame: 'circle', box: [210, 310, 660, 840], placeholderColor: '#DDA9A4' },
        { decoration: 'leaf-sprig', box: [110, 820, 168, 360], color: GOLD, rotation: -32 },
        { decoration: 'sparkles', box: [820, 300, 130, 130], color: GOLD },
        { text: 'Elena', box: [150, 1190, 560, 220], ...NAME },
        { text: '&', box: [290, 1400, 140, 150], ...NAME, size: 150, color: GOLD },
        { text: 'Tomas', box: [400, 1360, 530, 220], ...NAME, align: 'right' },
        {
          text: '18 · 09 · 2027',
          box: [140, 1620, 800, 80],
          ...INSTRUMENT,
          size: 64,
          letterSpacing: 8,
          align: 'center',
          color: IVORY,
        },
        { text: 'SINTRA, PORTUGAL', box: [140, 1716, 800, 40], ...LABEL, size: 26 },
      ],
    },
  ],
};
