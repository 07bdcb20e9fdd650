import { INSTRUMENT_ITALIC } from '../fonts';

const SAGE = { type: 'paper', paperId: 'linen', color: '#DDE5D4' };

export default {
  id: 'botanical',
  label: 'Botanical',
  cover: {
    coverStyle: 'hard',
    spineColor: '#55704F',
    background: SAGE,
    elements: [
      {
        frame: 'arch',
        box: [195, 120, 690, 840],
        border: 'plain',
        borderWidth: 14,
        placeholderColor: '#EBD3BC',
      },
      { decoration: 'eucalyptus', box: [85, 570, 195, 416], rotation: -14 },
      { decoration: 'daisy', box: [795, 840, 160, 160] },
    ],
  },
  title: {
    box: [115, 1030, 850, 240],
    ...INSTRUMENT_ITALIC,
    size: 170,
    lineHeight: 1,
    align: 'center',
    color: '#2F462E',
  },
  backgrounds: [{ ...SAGE, color: '#F3EEE3' }, SAGE],
  frameProps: { border: 'plain', borderWidth: 12 },
  margin: 90,
  gap: 30,
};
