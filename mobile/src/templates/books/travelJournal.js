import { DM_MONO, DM_SERIF, MONTSERRAT } from '../fonts';

const SEA = '#0F4C5C';
const SAND = '#F8F1E3';
const CORAL = '#C9482B';
const PHOTO = { frame: 'none', placeholderColor: '#9CCFD3' };
const STAMP = { frame: 'none', border: 'stamp', borderWidth: 26, placeholderColor: '#F3C99B' };
const HEADING = { ...DM_SERIF, size: 104, lineHeight: 1, color: SEA };
const LABEL = { ...DM_MONO, size: 28, letterSpacing: 4, color: CORAL };
const BODY = { ...MONTSERRAT, size: 32, lineHeight: 1.55, color: SEA };

export default {
  id: 'travel-journal',
  title: 'Travel journal',
  type: 'book',
  width: 1080,
  height: 1350,
  pages: [
    {
      coverStyle: 'hard',
      spineColor: CORAL,
      background: SEA,
      elements: [
        { ...PHOTO, box: [0, 0, 1080, 900] },
        { text: 'TEN DAYS, ONE SMALL CAR', box: [140, 965, 600, 36], ...LABEL, color: '#F3C99B' },
        { text: 'Portugal', box: [132, 1005, 880, 220], ...HEADING, size: 216, color: SAND },
        { text: 'From Porto to the Algarve', box: [140, 1240, 600, 52], ...BODY, color: SAND },
        { decoration: 'postmark', box: [740, 810, 320, 170], color: SAND, rotation: -10 },
      ],
    },
    {
      background: SAND,
      elements: [
        { text: 'DAYS 1–3', box: [90, 90, 400, 36], ...LABEL },
        { text: 'Porto, on foot', box: [86, 135, 900, 110], ...HEADING },
        { ...PHOTO, box: [90, 290, 900, 700] },
        {
          text: 'Every street goes uphill, even on the way back. We crossed the bridge at sunset, ate sardines off a paper plate and agreed to throw away the itinerary.',
          box: [90, 1050, 900, 200],
          ...BODY,
        },
      ],
    },
    {
      background: CORAL,
      elements: [
        { ...STAMP, box: [110, 120, 660, 470], rotation: -4 },
        { ...STAMP, box: [470, 680, 500, 540], rotation: 4 },
        { decoration: 'postmark', box: [700, 400, 320, 170], color: SAND, rotation: 8 },
        { text: 'Wish\nyou\nwere\nhere', box: [90, 750, 320, 420], ...HEADING, color: SAND },
      ],
    },
    {
      background: SAND,
      elements: [
        { ...PHOTO, box: [0, 0, 600, 1350] },
        { text: 'DAYS 4–9', box: [650, 90, 360, 36], ...LABEL },
        { text: 'The\nslow\ncoast', box: [646, 140, 380, 316], ...HEADING },
        {
          text: 'Cold water, warm bread and a new favorite beach every afternoon.',
          box: [650, 500, 350, 200],
          ...BODY,
        },
        { ...PHOTO, box: [650, 840, 350, 420], placeholderColor: '#F3C99B' },
      ],
    },
    {
      background: SEA,
      elements: [
        { text: 'DAY 10', box: [90, 90, 400, 36], ...LABEL, color: '#F3C99B' },
        { text: 'The final count', box: [86, 135, 900, 110], ...HEADING, color: SAND },
        {
          text: '812\n14\n31',
          box: [90, 300, 190, 360],
          ...HEADING,
          size: 96,
          lineHeight: 1.25,
          align: 'right',
          color: '#F3C99B',
        },
        {
          text: 'kilometers driven\nswims before breakfast\ncustard tarts, no regrets',
          box: [320, 308, 660, 360],
          ...BODY,
          size: 40,
          lineHeight: 3,
          color: SAND,
        },
        { ...PHOTO, box: [0, 730, 1080, 620] },
      ],
    },
  ],
};
