import { BEBAS_NEUE, DM_MONO } from '../fonts';

const ORANGE = '#F26B21';
const BLACK = '#17120F';
const CREAM = '#FFF1DA';
const GROOVE = { shape: 'ellipse', fill: null, stroke: '#3D332C', strokeWidth: 3 };
const TITLE = { ...BEBAS_NEUE, lineHeight: 0.9 };
const DETAIL = { ...DM_MONO, size: 29, lineHeight: 1.4, color: BLACK };

export default {
  id: 'jazz-night',
  title: 'Jazz night',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: ORANGE,
      elements: [
        { shape: 'ellipse', box: [220, -110, 930, 930], fill: BLACK },
        { ...GROOVE, box: [250, -80, 870, 870] },
        { ...GROOVE, box: [280, -50, 810, 810] },
        { ...GROOVE, box: [310, -20, 750, 750] },
        { ...GROOVE, box: [340, 10, 690, 690] },
        { shape: 'ellipse', box: [378, 48, 614, 614], fill: CREAM },
        { frame: 'circle', box: [390, 60, 590, 590], filter: 'mono', placeholderColor: '#F7C894' },
        { text: 'SIDE A\nVOL. 12', box: [64, 60, 140, 84], ...DETAIL },
        {
          text: 'LATE NIGHT',
          box: [66, 850, 600, 130],
          ...TITLE,
          size: 140,
          letterSpacing: 9,
          color: BLACK,
        },
        { text: 'JAZZ', box: [62, 975, 600, 360], ...TITLE, size: 400, color: CREAM },
        { text: 'FRI 14 MAY', box: [680, 998, 340, 84], ...TITLE, size: 92, color: BLACK },
        { shape: 'rectangle', box: [680, 1098, 336, 5], fill: BLACK },
        {
          text: 'Nora Vale Quartet\nDoors 9, music 10\nThe Blue Cellar\n22 Canal Street',
          box: [680, 1124, 340, 168],
          ...DETAIL,
        },
      ],
    },
  ],
};
