import { CAVEAT_BOLD, PACIFICO } from '../fonts';

const NAVY = '#174A63';
const CORAL = '#E4573D';
const PRINT = { frame: 'none', border: 'instant', borderWidth: 22, shadow: true };
const CAPTION = { ...CAVEAT_BOLD, size: 48, lineHeight: 1, align: 'center', color: NAVY };

export default {
  id: 'beach-day',
  title: 'Beach day',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'stripes', color: '#BFE0E4' },
      elements: [
        { decoration: 'torn-strip', box: [50, 55, 760, 230], color: '#FFF9EC', rotation: -3 },
        {
          text: 'Beach day',
          box: [80, 80, 700, 160],
          ...PACIFICO,
          size: 130,
          align: 'center',
          color: CORAL,
          rotation: -3,
        },
        { decoration: 'sun-doodle', box: [820, 40, 220, 220], color: '#F2A516' },
        { ...PRINT, box: [85, 365, 520, 480], rotation: -4, placeholderColor: '#9AD3DD' },
        { text: 'first swim of the summer', box: [105, 862, 480, 50], ...CAPTION, rotation: -4 },
        { ...PRINT, box: [680, 330, 320, 330], rotation: 6, placeholderColor: '#F7D79B' },
        { text: 'snack break', box: [670, 678, 300, 50], ...CAPTION, rotation: 6 },
        { ...PRINT, box: [610, 830, 390, 380], rotation: 4, placeholderColor: '#F8BDAA' },
        { text: 'stayed until sunset', box: [608, 1228, 360, 50], ...CAPTION, rotation: 4 },
        { decoration: 'striped-tape', box: [210, 312, 240, 60], color: CORAL, rotation: -7 },
        { decoration: 'dotted-tape', box: [720, 780, 210, 54], color: '#F6C453', rotation: 8 },
        { decoration: 'torn-note', box: [60, 1000, 470, 290], color: '#FBE8BD', rotation: 2 },
        {
          text: 'Sand in the sandwiches, salt in our hair. Nobody wanted to go home.',
          box: [95, 1055, 400, 176],
          ...CAPTION,
          size: 46,
          lineHeight: 1.25,
          rotation: 2,
        },
      ],
    },
  ],
};
