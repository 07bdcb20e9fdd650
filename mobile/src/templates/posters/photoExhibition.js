import { ARCHIVO_BLACK, MONTSERRAT, MONTSERRAT_BOLD } from '../fonts';

const BLACK = '#141414';
const RED = '#E5251B';
const TITLE = { ...ARCHIVO_BLACK, size: 250, lineHeight: 1, letterSpacing: -12, color: BLACK };
const LABEL = { ...MONTSERRAT_BOLD, size: 27, color: BLACK };
const DETAIL = { ...MONTSERRAT, size: 27, lineHeight: 1.35, color: BLACK };

export default {
  id: 'photo-exhibition',
  title: 'Photo exhibition',
  type: 'poster',
  width: 1080,
  height: 1350,
  pages: [
    {
      background: '#F1EFEA',
      elements: [
        { frame: 'none', box: [390, 340, 690, 530], filter: 'mono', placeholderColor: '#CFCDC8' },
        { shape: 'ellipse', box: [64, 395, 420, 420], fill: RED },
        { text: 'light', box: [52, 50, 700, 250], ...TITLE },
        { text: '&', box: [124, 480, 300, 250], ...TITLE, align: 'center', color: '#F1EFEA' },
        { text: 'form', box: [384, 885, 660, 250], ...TITLE },
        {
          text: 'New work by\ntwelve young\nphotographers',
          box: [776, 78, 240, 112],
          ...DETAIL,
          align: 'right',
        },
        { shape: 'rectangle', box: [64, 1150, 952, 6], fill: BLACK },
        { text: '6 March to 2 May', box: [64, 1178, 300, 36], ...LABEL },
        { text: 'Tuesday to Sunday\n10:00–18:00', box: [64, 1216, 300, 76], ...DETAIL },
        { text: 'North Hall Gallery', box: [390, 1178, 300, 36], ...LABEL },
        { text: '8 Foundry Lane\nSecond floor', box: [390, 1216, 300, 76], ...DETAIL },
        { text: 'Free entry', box: [716, 1178, 300, 36], ...LABEL },
        { text: 'Artists’ tour every\nSaturday at noon', box: [716, 1216, 300, 76], ...DETAIL },
      ],
    },
  ],
};
