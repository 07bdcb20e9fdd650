const { randomBytes } = require('node:crypto');

const { ApiError } = require('./errors');

function createStore() {
  return {
    codesByEmail: new Map(),
    emailsBySessionToken: new Map(),
    sessionTokensByRevocationToken: new Map(),
    shares: new Set(),
  };
}

function generateToken() {
  return randomBytes(16).toString('base64url');
}

function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
}

/** Returns `{ email, sessionToken }` for the request's bearer token. */
function authenticateRequest(store, request) {
  const sessionToken = getBearerToken(request);
  const email = store.emailsBySessionToken.get(sessionToken);
  if (!email) throw new ApiError(401, 'unauthorized', 'The bearer token is missing or invalid');
  return { email, sessionToken };
}

function listOwnedShares(store, email) {
  return [...store.shares].filter((share) => share.ownerEmail === email);
}

function getShareByToken(store, token) {
  const share = [...store.shares].find((candidate) => candidate.token === token);
  if (!share) throw new ApiError(404, 'share_not_found', 'The share does not exist');
  return share;
}

function getReadableShare(store, token, key) {
  const share = getShareByToken(store, token);
  if (share.accessKey !== null && share.accessKey !== key) {
    throw new ApiError(403, 'passcode_required', 'key is missing or no longer valid');
  }
  return share;
}

module.exports = {
  authenticateRequest,
  createStore,
  generateToken,
  getBearerToken,
  getReadableShare,
  getShareByToken,
  listOwnedShares,
};
