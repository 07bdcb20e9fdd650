import { CAVEAT_BOLD } from '../fonts';

const KRAFT = { type: 'paper', paperId: 'kraft', color: '#CDAA7D' };
const PRINT = { border: 'plain', borderWidth: 16, shadow: true };

export default {
  id: 'keepsake',
  label: 'Keepsake',
  cover: {
    coverStyle: 'hard',
    spineColor: '#8C3B2A',
    background: KRAFT,
    elements: [
      { decoration: 'fern', box: [830, 700, 200, 400], rotation: 16 },
      {
        frame: 'none',
        box: [180, 150, 720, 720],
        ...PRINT,
        borderWidth: 26,
        rotation: -3,
        placeholderColor: '#B9D3C2',
      },
      { decoration: 'striped-tape', box: [380, 85, 320, 80], color: '#E4704F', rotation: -6 },
      { decoration: 'torn-strip', box: [115, 960, 850, 300], color: '#FFFAEE', rotation: 2 },
    ],
  },
  title: {
    box: [175, 1005, 730, 210],
    ...CAVEAT_BOLD,
    size: 160,
    lineHeight: 1,
    align: 'center',
    color: '#3B2A1E',
    rotation: 2,
  },
  backgrounds: [
    { type: 'paper', paperId: 'dots', color: '#F6EEDC' },
    KRAFT,
    { type: 'paper', paperId: 'grid', color: '#E3ECE4' },
  ],
  frameProps: PRINT,
  margin: 80,
  gap: 48,
  tiltAngles: [-2, 1.5, -1, 2],
  tapes: ['striped-tape', 'dotted-tape', 'plain-tape', 'gingham-tape'],
};
