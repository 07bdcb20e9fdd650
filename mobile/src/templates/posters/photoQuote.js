import { SPECIAL_ELITE } from '../fonts';

const PAPER = '#FBF6EA';
const BLACK = '#1E1B18';
const STRIP = { ...SPECIAL_ELITE, size: 84, color: BLACK, highlightColor: PAPER };

export default {
  id: 'photo-quote',
  title: 'Photo quote',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: '#3E7C8C',
      elements: [
        { frame: 'none', box: [0, 0, 1080, 1350], placeholderColor: '#7FB8C4' },
        {
          text: 'note to self',
          box: [110, 110, 400, 44],
          ...STRIP,
          size: 34,
          color: PAPER,
          highlightColor: BLACK,
          rotation: -2,
        },
        { text: 'take the', box: [120, 790, 480, 104], ...STRIP, rotation: -3 },
        { text: 'long way home,', box: [190, 925, 760, 104], ...STRIP, rotation: 1.5 },
        {
          text: 'it has the view.',
          box: [130, 1075, 800, 104],
          ...STRIP,
          highlightColor: '#FFD447',
          rotation: -2,
        },
      ],
    },
  ],
};
