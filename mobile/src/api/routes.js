import axios from 'axios';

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

/** Returns the URL for a request that axios does not send. Null `params` values are left out. */
export function buildUrl(serverUrl, path, params) {
  return axios.getUri({ url: serverUrl + path, params });
}
