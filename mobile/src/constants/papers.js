/** By `paperId`. `color` is the default; a paper's pattern is derived from any color. */
export const PAPERS = {
  kraft: { label: 'Kraft', color: '#CDAA7D' },
  recycled: { label: 'Recycled', color: '#EFE8DA' },
  grid: { label: 'Grid', color: '#FBFAF5' },
  dots: { label: 'Dots', color: '#FBF6EA' },
  lined: { label: 'Lined', color: '#FFFDF6' },
  linen: { label: 'Linen', color: '#E9E1D3' },
  cork: { label: 'Cork', color: '#C4935A' },
  watercolor: { label: 'Watercolor', color: '#F6DDD5' },
  chalkboard: { label: 'Chalkboard', color: '#2C3A36' },
  gingham: { label: 'Gingham', color: '#F3C9C4' },
  stripes: { label: 'Stripes', color: '#CFE3E4' },
  terrazzo: { label: 'Terrazzo', color: '#F7F0E6' },
};
