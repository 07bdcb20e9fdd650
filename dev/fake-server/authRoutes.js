const { randomInt } = require('node:crypto');

const { ApiError } = require('./errors');
const { authenticateRequest, generateToken, getBearerToken, listOwnedShares } = require('./store');

function parseEmail(input) {
  const email = String(input).trim().toLowerCase();
  if (!/^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(email)) {
    throw new ApiError(422, 'invalid_email', 'email is not a valid address');
  }
  return email;
}

function addAuthRoutes(router, { store, events, onSignInCode }) {
  router.post('/auth/request', (request, response) => {
    const email = parseEmail(request.body?.email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    store.codesByEmail.set(email, code);
    onSignInCode(email, code);
    response.sendStatus(204);
  });

  router.post('/auth/verify', (request, response) => {
    const email = parseEmail(request.body?.email);
    if (String(request.body.code).replace(/[\s-]/g, '') !== store.codesByEmail.get(email)) {
      throw new ApiError(400, 'invalid_code', 'code is incorrect or already used');
    }
    store.codesByEmail.delete(email);
    const token = generateToken();
    const revocationToken = generateToken();
    store.emailsBySessionToken.set(token, email);
    store.sessionTokensByRevocationToken.set(revocationToken, token);
    response.json({ token, revocationToken });
  });

  router.delete('/auth/session', (request, response) => {
    const sessionToken =
      store.sessionTokensByRevocationToken.get(getBearerToken(request)) ??
      authenticateRequest(store, request).sessionToken;
    store.emailsBySessionToken.delete(sessionToken);
    response.sendStatus(204);
  });

  router.delete('/account', (request, response) => {
    const { email } = authenticateRequest(store, request);
    for (const share of listOwnedShares(store, email)) {
      store.shares.delete(share);
      events.disconnectViewers(share, { type: 'removed' });
    }
    for (const [sessionToken, sessionEmail] of store.emailsBySessionToken) {
      if (sessionEmail === email) store.emailsBySessionToken.delete(sessionToken);
    }
    response.sendStatus(204);
  });
}

module.exports = { addAuthRoutes };
