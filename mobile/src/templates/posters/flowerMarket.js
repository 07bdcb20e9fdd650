import { INSTRUMENT, INSTRUMENT_ITALIC, MONTSERRAT_BOLD } from '../fonts';

const GREEN = '#17452F';
const POPPY = '#C22E1C';
const TITLE = { size: 200, lineHeight: 1, letterSpacing: -4, align: 'center', color: GREEN };
const LABEL = { ...MONTSERRAT_BOLD, size: 26, letterSpacing: 7, align: 'center', color: GREEN };

export default {
  id: 'flower-market',
  title: 'Flower market',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: '#F9D3D0',
      elements: [
        { frame: 'arch', box: [210, 170, 660, 760], placeholderColor: '#B7D3AE' },
        {
          text: 'CUT AT DAWN · GONE BY NOON',
          box: [170, 76, 740, 190],
          ...LABEL,
          size: 30,
          curve: 0.285,
        },
        { text: 'EVERY SUNDAY', box: [-50, 530, 400, 40], ...LABEL, rotation: -90 },
        { text: 'APRIL TO JUNE', box: [730, 530, 400, 40], ...LABEL, rotation: 90 },
        { decoration: 'scalloped-seal', box: [740, 730, 230, 230], color: POPPY },
        {
          text: 'from\n8 am',
          box: [770, 785, 170, 120],
          ...INSTRUMENT_ITALIC,
          size: 64,
          lineHeight: 0.9,
          align: 'center',
          color: '#FFF4EC',
          rotation: 10,
        },
        { text: 'Flower Market', box: [20, 975, 1040, 200], ...INSTRUMENT, ...TITLE },
        {
          text: 'Tulips, peonies and seedlings from twenty local growers',
          box: [60, 1175, 960, 54],
          ...INSTRUMENT_ITALIC,
          size: 42,
          align: 'center',
          color: GREEN,
        },
        { text: 'OLD MILL SQUARE', box: [240, 1256, 600, 36], ...LABEL, color: POPPY },
      ],
    },
  ],
};
