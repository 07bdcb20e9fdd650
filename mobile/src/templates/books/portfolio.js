import { ARCHIVO_BLACK, DM_MONO } from '../fonts';

const BLACK = '#111111';
const WHITE = '#FAFAF8';
const ORANGE = '#FF4D14';
const PHOTO = { frame: 'none', placeholderColor: '#D4D4D0' };
const HEADING = { ...ARCHIVO_BLACK, size: 96, lineHeight: 0.95, letterSpacing: -4, color: BLACK };
const CAPTION = { ...DM_MONO, size: 27, lineHeight: 1.5, color: BLACK };

export default {
  id: 'portfolio',
  title: 'Portfolio',
  type: 'book',
  width: 1080,
  height: 1350,
  pages: [
    {
      coverStyle: 'soft',
      spineColor: BLACK,
      background: WHITE,
      elements: [
        {
          text: 'Noor\nHaddad',
          box: [92, 80, 900, 372],
          ...HEADING,
          size: 200,
          lineHeight: 0.92,
          letterSpacing: -10,
        },
        { shape: 'ellipse', box: [900, 100, 100, 100], fill: ORANGE },
        { ...PHOTO, box: [400, 520, 680, 830] },
        { text: 'Selected\nphotographs', box: [100, 512, 270, 84], ...CAPTION },
        { text: '2023–2027', box: [100, 1230, 270, 42], ...CAPTION },
      ],
    },
    {
      background: WHITE,
      elements: [
        { text: 'About', box: [80, 76, 300, 42], ...CAPTION },
        {
          text: 'I photograph\nquiet places\nand the people\nwho keep them.',
          box: [76, 170, 930, 372],
          ...HEADING,
        },
        { ...PHOTO, box: [80, 680, 460, 590], filter: 'mono' },
        { shape: 'rectangle', box: [600, 680, 80, 10], fill: ORANGE },
        {
          text: 'Based in Marseille.\nEditorial, portrait\nand travel work for\nmagazines, architects\nand small hotels.',
          box: [600, 1066, 400, 206],
          ...CAPTION,
        },
      ],
    },
    {
      background: BLACK,
      elements: [
        { ...PHOTO, box: [0, 0, 1080, 1020], placeholderColor: '#9A9A96' },
        { text: '01', box: [76, 1090, 200, 94], ...HEADING, color: ORANGE },
        { text: 'Low tide', box: [396, 1090, 600, 94], ...HEADING, color: WHITE },
        {
          text: 'A winter on the Atlantic coast',
          box: [400, 1210, 600, 42],
          ...CAPTION,
          color: WHITE,
        },
      ],
    },
    {
      background: WHITE,
      elements: [
        { text: '02', box: [76, 80, 200, 94], ...HEADING, color: ORANGE },
        { text: 'Still life', box: [396, 80, 600, 94], ...HEADING },
        { ...PHOTO, box: [400, 240, 600, 440] },
        { ...PHOTO, box: [80, 720, 440, 550] },
        { ...PHOTO, box: [560, 720, 440, 320] },
        {
          text: 'Ordinary things,\nin the hour when\nthe light is best.',
          box: [560, 1148, 440, 124],
          ...CAPTION,
        },
      ],
    },
    {
      background: ORANGE,
      elements: [
        { text: 'Contact', box: [80, 76, 300, 42], ...CAPTION },
        {
          text: 'Let’s\nwork\ntogether.',
          box: [72, 330, 940, 520],
          ...HEADING,
          size: 180,
          letterSpacing: -8,
        },
        { shape: 'rectangle', box: [80, 1130, 920, 5], fill: BLACK },
        {
          text: 'noor@example.com\nBooking from September',
          box: [80, 1168, 700, 104],
          ...CAPTION,
          size: 34,
        },
        { shape: 'arrow', box: [870, 1185, 130, 70], fill: BLACK },
      ],
    },
  ],
};
