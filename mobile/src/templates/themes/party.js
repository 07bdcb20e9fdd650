import { FREDOKA_BOLD } from '../fonts';

const PINK = '#E8337C';
const YELLOW = '#FFE27A';

export default {
  id: 'party',
  label: 'Party',
  cover: {
    coverStyle: 'hard',
    spineColor: PINK,
    background: YELLOW,
    elements: [
      { decoration: 'confetti', box: [70, 50, 260, 220], color: PINK },
      { decoration: 'confetti', box: [780, 760, 247, 209], color: PINK },
      {
        frame: 'circle',
        box: [170, 150, 740, 740],
        border: 'plain',
        borderWidth: 22,
        placeholderColor: '#FFB9D2',
      },
      { decoration: 'sparkles', box: [820, 70, 170, 170], color: '#47208C' },
    ],
  },
  title: {
    box: [110, 1000, 860, 270],
    ...FREDOKA_BOLD,
    size: 150,
    lineHeight: 1,
    align: 'center',
    color: '#47208C',
  },
  backgrounds: ['#FFD9E6', '#CDEFE3', YELLOW, '#DED3FF'],
  frameProps: { border: 'plain', borderWidth: 12 },
  margin: 60,
  gap: 28,
  cornerRadius: 40,
};
