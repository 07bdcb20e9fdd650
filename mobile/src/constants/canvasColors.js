// These are drawn over the user's artwork, which does not change with the theme.
export const CANVAS_COLORS = {
  selection: '#1685C8',
  dropTarget: '#1685C859',
  guide: '#E5308F',
  handle: '#FFFFFF',
  handleIcon: '#1B1F24',
  halo: '#FFFFFF99',
  shadow: '#00000033',
  croppedArea: '#00000099',
  checkerLight: '#D9DEE3',
  checkerDark: '#BCC3CB',
};
