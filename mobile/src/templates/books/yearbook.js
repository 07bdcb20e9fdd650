import { BEBAS_NEUE, CAVEAT, CAVEAT_BOLD, MONTSERRAT_BOLD } from '../fonts';

const MAROON = '#7A1428';
const GOLD = '#F7BE38';
const CREAM = '#FFF8EA';
const PHOTO = { frame: 'none', placeholderColor: '#F0C9A0' };
const PORTRAIT = { ...PHOTO, frame: 'arch', placeholderColor: '#E7B4B4' };
const AWARD = {
  ...PHOTO,
  frame: 'circle',
  border: 'plain',
  borderColor: MAROON,
  borderWidth: 10,
  placeholderColor: '#FCE9C4',
};
const HEADING = {
  ...BEBAS_NEUE,
  size: 150,
  lineHeight: 1,
  letterSpacing: 3,
  align: 'center',
  color: MAROON,
};
const NAME = { ...MONTSERRAT_BOLD, size: 30, align: 'center', color: MAROON };
const AWARD_TITLE = { ...HEADING, size: 76, letterSpacing: 1, align: 'left' };

export default {
  id: 'yearbook',
  title: 'Class yearbook',
  type: 'book',
  width: 1080,
  height: 1350,
  pages: [
    {
      coverStyle: 'hard',
      spineColor: GOLD,
      background: MAROON,
      elements: [
        {
          text: 'RIVERSIDE HIGH SCHOOL',
          box: [140, 90, 860, 40],
          ...NAME,
          letterSpacing: 10,
          color: CREAM,
        },
        {
          text: 'CLASS OF',
          box: [140, 150, 860, 152],
          ...HEADING,
          letterSpacing: 24,
          color: CREAM,
        },
        {
          text: '2027',
          box: [140, 295, 860, 362],
          ...HEADING,
          size: 400,
          lineHeight: 0.9,
          letterSpacing: 2,
          color: GOLD,
        },
        { shape: 'star', box: [160, 425, 74, 70], fill: CREAM },
        { shape: 'star', box: [906, 425, 74, 70], fill: CREAM },
        { shape: 'rectangle', box: [0, 890, 1080, 50], fill: GOLD },
        { shape: 'rectangle', box: [0, 970, 1080, 50], fill: GOLD },
        {
          ...PHOTO,
          box: [170, 690, 800, 550],
          border: 'plain',
          borderColor: CREAM,
          borderWidth: 16,
        },
      ],
    },
    {
      background: CREAM,
      elements: [
        { text: 'MEET THE CLASS', box: [80, 90, 920, 152], ...HEADING },
        { ...PORTRAIT, box: [80, 300, 286, 380] },
        { text: 'Amara Bello', box: [80, 700, 286, 40], ...NAME },
        { ...PORTRAIT, box: [397, 300, 286, 380] },
        { text: 'Jonas Berg', box: [397, 700, 286, 40], ...NAME },
        { ...PORTRAIT, box: [714, 300, 286, 380] },
        { text: 'Mei Chen', box: [714, 700, 286, 40], ...NAME },
        { ...PORTRAIT, box: [80, 800, 286, 380] },
        { text: 'Diego Cruz', box: [80, 1200, 286, 40], ...NAME },
        { ...PORTRAIT, box: [397, 800, 286, 380] },
        { text: 'Priya Nair', box: [397, 1200, 286, 40], ...NAME },
        { ...PORTRAIT, box: [714, 800, 286, 380] },
        { text: 'Sam Walker', box: [714, 1200, 286, 40], ...NAME },
      ],
    },
    {
      background: GOLD,
      elements: [
        { text: 'MOST LIKELY TO', box: [80, 90, 920, 152], ...HEADING },
        { ...AWARD, box: [90, 310, 440, 440] },
        { text: 'RUN THE\nCOUNTRY', box: [590, 425, 420, 154], ...AWARD_TITLE },
        { text: 'Priya Nair', box: [590, 590, 420, 40], ...NAME, align: 'left' },
        { ...AWARD, box: [550, 800, 440, 440] },
        {
          text: 'BE LATE TO\nTHE REUNION',
          box: [70, 915, 420, 154],
          ...AWARD_TITLE,
          align: 'right',
        },
        { text: 'Jonas Berg', box: [70, 1080, 420, 40], ...NAME, align: 'right' },
      ],
    },
    {
      background: MAROON,
      elements: [
        { ...PHOTO, box: [0, 0, 1080, 620] },
        { text: 'WHAT A YEAR', box: [80, 665, 920, 152], ...HEADING, color: GOLD },
        {
          text: 'One trophy, two snow days and a sold-out musical',
          box: [80, 818, 920, 40],
          ...NAME,
          color: CREAM,
        },
        { ...PHOTO, box: [80, 920, 445, 350] },
        { ...PHOTO, box: [555, 920, 445, 350] },
      ],
    },
    {
      background: { type: 'paper', paperId: 'dots', color: CREAM },
      elements: [
        { text: 'SIGN HERE', box: [80, 90, 920, 152], ...HEADING },
        {
          text: 'Thanks for sharing your\nnotes and your fries.\nMei',
          box: [90, 330, 620, 240],
          ...CAVEAT_BOLD,
          size: 64,
          color: '#1F4E9E',
          rotation: -5,
        },
        { decoration: 'star-doodle', box: [790, 340, 170, 170], color: GOLD },
        {
          text: 'Same table, same time,\nten years from now?\nDiego',
          box: [400, 660, 600, 240],
          ...CAVEAT,
          size: 64,
          align: 'right',
          color: MAROON,
          rotation: 4,
        },
        { decoration: 'heart-doodle', box: [130, 700, 160, 144], color: MAROON, rotation: -10 },
        {
          text: 'We actually made it!\nAmara',
          box: [130, 1030, 600, 170],
          ...CAVEAT_BOLD,
          size: 68,
          color: '#1E6B4A',
          rotation: -3,
        },
        { decoration: 'paper-plane', box: [720, 1070, 250, 150], color: MAROON },
      ],
    },
  ],
};
