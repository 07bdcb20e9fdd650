const sharedColors = {
  brand: '#1F5673',
  accent: '#FFB703',
  onAccent: '#1B1F24',
  stage: '#101418',
  onStage: '#EEF2F5',
  shadow: '#000000',
  scrim: '#00000080',
};

export const lightColors = {
  ...sharedColors,
  primary: '#1F5673',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3EEF4',
  background: '#F6F7F9',
  surface: '#FFFFFF',
  canvasBackdrop: '#E4E8EC',
  border: '#DDE2E7',
  text: '#1B1F24',
  textMuted: '#59636E',
  danger: '#C0362C',
  dangerTint: '#FDEEEC',
  success: '#1E7B45',
  successTint: '#E8F5ED',
};

export const darkColors = {
  ...sharedColors,
  primary: '#8CC8E8',
  onPrimary: '#0B2230',
  primaryTint: '#1E3442',
  background: '#0F1418',
  surface: '#1A2127',
  canvasBackdrop: '#090C0F',
  border: '#2C363F',
  text: '#EEF2F5',
  textMuted: '#9CA9B4',
  danger: '#FF8A80',
  dangerTint: '#3A2020',
  success: '#6FD39A',
  successTint: '#173125',
};
