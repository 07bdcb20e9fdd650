const encode = encodeURIComponent;

export const ROUTES = {
  health: '/health',
  font: (family, variant) => `/fonts/${encode(family)}/${encode(variant)}`,
  removeBackground: '/media/remove-background',
  requestCode: '/auth/request',
  verifyCode: '/auth/verify',
  session: '/auth/session',
  account: '/account',
  shares: '/shares',
  share: (projectId) => `/shares/${encode(projectId)}`,
  sharedBook: (token) => `/shares/${encode(token)}/book`,
  unlockShare: (token) => `/shares/${encode(token)}/unlock`,
  shareEvents: (token) => `/shares/${encode(token)}/events`,
};
