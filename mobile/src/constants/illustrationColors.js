/** Illustrations depict paper, so their colors are the same in both themes. */
export const ILLUSTRATION_COLORS = {
  paper: '#FFFFFF',
  cream: '#FFF4E0',
  kraft: '#E3C39B',
  blue: '#1F5673',
  navy: '#163E54',
  sky: '#BFE1F3',
  teal: '#3AA6A0',
  amber: '#FFB703',
  coral: '#F0705A',
  gray: '#C5CED6',
  shadow: '#101820',
};
