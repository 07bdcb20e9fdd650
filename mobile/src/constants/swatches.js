export const WHITE = '#FFFFFF';
export const CHARCOAL = '#1B1F24';

/** The backdrop of a style sample for text that lies over a photo. */
export const PHOTO_PLACEHOLDER_COLOR = '#59636E';

/** The color picker's palette. `name` is read by screen readers. */
export const SWATCHES = [
  { name: 'White', color: WHITE },
  { name: 'Charcoal', color: CHARCOAL },
  { name: 'Red', color: '#E63946' },
  { name: 'Amber', color: '#FFB703' },
  { name: 'Green', color: '#2E9E5B' },
  { name: 'Blue', color: '#2F6FED' },
  { name: 'Purple', color: '#7B4FD6' },
  { name: 'Pink', color: '#FF6FA5' },
  { name: 'Orange', color: '#FB7A24' },
  { name: 'Teal', color: '#14A3A3' },
  { name: 'Cream', color: '#FFF4E0' },
  { name: 'Lemon', color: '#FFF0A3' },
  { name: 'Peach', color: '#FFD3B6' },
  { name: 'Blush', color: '#FFD6E0' },
  { name: 'Lavender', color: '#DDD2FA' },
  { name: 'Sky', color: '#C8E7FA' },
  { name: 'Mint', color: '#CDEFD9' },
  { name: 'Deep blue', color: '#1F5673' },
  { name: 'Navy', color: '#14213D' },
  { name: 'Forest', color: '#1F4D3A' },
  { name: 'Wine', color: '#7A1F3D' },
  { name: 'Brown', color: '#7A5235' },
  { name: 'Gray', color: '#8D99A6' },
  { name: 'Black', color: '#000000' },
];

/** A new shape takes the first of these that stands out from what is behind it. */
export const SHAPE_COLORS = ['#FFB703', '#1F5673', WHITE];

export const GRADIENTS = [
  { name: 'Sunset', color: '#FFB703', endColor: '#F0436E' },
  { name: 'Ocean', color: '#5BD1D7', endColor: '#1F4FA3' },
  { name: 'Candy', color: '#FFD6E0', endColor: '#C3B1F7' },
  { name: 'Midnight', color: '#14213D', endColor: '#6A2C91' },
  { name: 'Meadow', color: '#F4F7B4', endColor: '#4DBE8A' },
  { name: 'Sand', color: '#FFF4E0', endColor: '#F5B98F' },
  { name: 'Morning', color: '#A9DAF7', endColor: '#FFFFFF' },
  { name: 'Ember', color: '#1B1F24', endColor: '#B3261E' },
];
