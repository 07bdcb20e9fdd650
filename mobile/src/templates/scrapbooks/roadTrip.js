import { BEBAS_NEUE, SPECIAL_ELITE } from '../fonts';

const INK = '#33271C';
const RED = '#B5372A';
const STAMP = {
  frame: 'none',
  border: 'stamp',
  borderColor: '#FFFBF0',
  borderWidth: 28,
  shadow: true,
};
const TYPED = { ...SPECIAL_ELITE, color: INK };

export default {
  id: 'road-trip',
  title: 'Road trip',
  type: 'scrapbook',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: { type: 'paper', paperId: 'kraft', color: '#CDAA7D' },
      elements: [
        {
          text: 'ROAD TRIP',
          box: [70, 55, 760, 210],
          ...BEBAS_NEUE,
          size: 210,
          lineHeight: 1,
          letterSpacing: 4,
          color: INK,
        },
        { decoration: 'paper-plane', box: [810, 80, 225, 135], color: INK },
        { ...STAMP, box: [100, 310, 780, 470], rotation: -2, placeholderColor: '#A9C7BD' },
        { decoration: 'postmark', box: [740, 255, 320, 170], color: RED, rotation: 12 },
        { decoration: 'graph-scrap', box: [60, 860, 440, 420], color: '#FAF5E6', rotation: -3 },
        {
          text: 'THE LOG\n1,240 miles\n6 motels\n3 wrong turns\n1 perfect pie',
          box: [115, 915, 350, 320],
          ...TYPED,
          size: 41,
          lineHeight: 1.55,
          rotation: -3,
        },
        { decoration: 'paper-clip', box: [400, 830, 48, 136], rotation: 8 },
        { ...STAMP, box: [590, 750, 400, 380], rotation: 5, placeholderColor: '#E9B98F' },
        { decoration: 'luggage-tag', box: [590, 1135, 400, 160], color: RED, rotation: -6 },
        {
          text: 'Coast road\nAugust',
          box: [690, 1166, 280, 98],
          ...TYPED,
          size: 40,
          align: 'center',
          color: '#FFFBF0',
          rotation: -6,
        },
      ],
    },
  ],
};
