import { FREDOKA, FREDOKA_BOLD, PACIFICO } from '../fonts';

const NIGHT = '#232A66';
const MOON = '#FFE08A';
const NIGHT_SKY = { type: 'gradient', color: '#1A1F52', endColor: '#4B3F94' };
const STAR = { shape: 'star', fill: MOON };
const STORY = { ...FREDOKA, size: 52, lineHeight: 1.35, align: 'center', color: NIGHT };
const SHOUT = { ...FREDOKA_BOLD, size: 104, lineHeight: 1, align: 'center' };

export default {
  id: 'storybook',
  title: 'Bedtime story',
  type: 'book',
  width: 1080,
  height: 1080,
  pages: [
    {
      coverStyle: 'hard',
      spineColor: '#F2994A',
      background: NIGHT_SKY,
      elements: [
        { shape: 'ellipse', box: [255, 365, 630, 630], fill: MOON, opacity: 0.18 },
        {
          frame: 'circle',
          box: [310, 420, 520, 520],
          border: 'plain',
          borderColor: MOON,
          borderWidth: 16,
          placeholderColor: '#FFEFC0',
        },
        { shape: 'ellipse', box: [-260, 900, 1000, 420], fill: '#2E7D6B' },
        { shape: 'ellipse', box: [420, 930, 1000, 420], fill: '#48A07F' },
        {
          text: 'Pip and the',
          box: [170, 70, 800, 110],
          ...PACIFICO,
          size: 80,
          align: 'center',
          color: '#FFFFFF',
        },
        { text: 'Missing Moon', box: [110, 195, 920, 130], ...SHOUT, size: 128, color: MOON },
        { ...STAR, box: [150, 430, 64, 62], rotation: -12 },
        { ...STAR, box: [930, 400, 48, 46], rotation: 14 },
        { ...STAR, box: [950, 680, 70, 68] },
        { ...STAR, box: [160, 720, 36, 34] },
        { sticker: 'nature/owl', box: [830, 800, 170, 170] },
      ],
    },
    {
      background: '#FFF3D9',
      elements: [
        {
          frame: 'arch',
          box: [250, 80, 580, 640],
          border: 'plain',
          borderColor: '#F2994A',
          placeholderColor: '#B9BDEF',
        },
        { shape: 'line', box: [190, 715, 700, 36], fill: '#C96F2A' },
        {
          text: 'Every night, Pip said good night to the moon. But one Tuesday, the moon was not there.',
          box: [140, 800, 800, 216],
          ...STORY,
        },
      ],
    },
    {
      background: '#D3EEDC',
      elements: [
        { frame: 'torn', box: [-40, -40, 620, 1160], placeholderColor: '#93CDAA' },
        {
          text: 'Pip looked in the woods. “Have you seen the moon?”',
          box: [600, 130, 440, 216],
          ...STORY,
        },
        { sticker: 'nature/owl', box: [680, 420, 280, 280] },
        { text: '“Who?”', box: [600, 750, 440, 106], ...SHOUT, color: '#1F6B52', rotation: -5 },
        { text: 'said the owl.', box: [600, 880, 440, 72], ...STORY },
      ],
    },
    {
      background: '#DDE6FF',
      elements: [
        {
          text: 'So Pip climbed the tallest hill, took the deepest breath, and blew.',
          box: [90, 70, 900, 144],
          ...STORY,
        },
        {
          frame: 'rounded',
          cornerRadius: 70,
          box: [110, 270, 860, 540],
          rotation: -2,
          placeholderColor: '#A9BCF2',
        },
        { sticker: 'travel/cloud', box: [800, 200, 250, 250] },
        { sticker: 'travel/cloud', box: [20, 660, 220, 220] },
        {
          text: 'WHOOOOSH!',
          box: [110, 865, 860, 160],
          ...SHOUT,
          size: 112,
          letterSpacing: 6,
          color: '#4B3F94',
          curve: -0.04,
        },
      ],
    },
    {
      background: NIGHT_SKY,
      elements: [
        { sticker: 'travel/crescent-moon', box: [800, 70, 210, 210] },
        { ...STAR, box: [110, 130, 60, 58], rotation: -12 },
        { ...STAR, box: [910, 480, 44, 42] },
        {
          frame: 'heart',
          box: [250, 130, 560, 510],
          border: 'plain',
          borderColor: MOON,
          borderWidth: 14,
          rotation: -5,
          placeholderColor: '#FFEFC0',
        },
        {
          text: 'The moon had only been asleep under a cloud. And soon, so was Pip.',
          box: [90, 710, 900, 144],
          ...STORY,
          color: '#FFFFFF',
        },
        {
          text: 'The end',
          box: [290, 900, 500, 110],
          ...PACIFICO,
          size: 84,
          align: 'center',
          color: MOON,
        },
      ],
    },
  ],
};
