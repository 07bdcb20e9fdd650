const { ApiError } = require('./errors');
const { readShareUpload } = require('./shareUpload');
const { authenticateRequest, generateToken, listOwnedShares } = require('./store');
const { createUploadParser } = require('./uploads');

const QUOTA_BYTES = 2 * 1024 ** 3;

const parseUpload = createUploadParser(['book', 'pages', 'annotations'], {
  maxBytes: 200 * 1024 ** 2,
  tooLargeCode: 'upload_too_large',
});

function sumSizeBytes(shares) {
  return shares.reduce((total, share) => total + share.sizeBytes, 0);
}

function createShare(ownerEmail, projectId) {
  const fileId = `f_${generateToken()}`;
  return { ownerEmail, projectId, fileId, token: generateToken(), passcode: null, accessKey: null };
}

function parsePasscode(input) {
  if (input === null) return null;
  const passcode = String(input).trim();
  if (passcode.length < 4 || passcode.length > 64) {
    throw new ApiError(422, 'invalid_request', 'passcode must have 4 to 64 characters');
  }
  return passcode;
}

/** The routes with which an account manages its shares. */
function addShareRoutes(router, { store, events, publicUrl }) {
  function findOwnedShare(request) {
    const { email } = authenticateRequest(store, request);
    return listOwnedShares(store, email).find(
      (share) => share.projectId === request.params.projectId,
    );
  }

  function summarizeShare(share) {
    const { projectId, fileId, sizeBytes, updatedAt, accessKey } = share;
    return {
      projectId,
      fileId,
      webLink: `${publicUrl}/v/${share.token}`,
      title: share.manifest.title,
      pageCount: share.pageImages.length,
      sizeBytes,
      updatedAt,
      hasPasscode: share.passcode !== null,
      accessKey,
      // This server has no connection limit, so it never checks the key.
      presenterKey: 'unused',
    };
  }

  router.get('/shares', (request, response) => {
    const shares = listOwnedShares(store, authenticateRequest(store, request).email);
    response.json({
      shares: shares.sort((left, right) => right.updatedAt - left.updatedAt).map(summarizeShare),
      usedBytes: sumSizeBytes(shares),
      quotaBytes: QUOTA_BYTES,
    });
  });

  router.put('/shares/:projectId', parseUpload, async (request, response) => {
    const { email } = authenticateRequest(store, request);
    const content = await readShareUpload(request);
    const share = findOwnedShare(request) ?? createShare(email, request.params.projectId);
    const otherShares = listOwnedShares(store, email).filter((candidate) => candidate !== share);
    if (sumSizeBytes([...otherShares, content]) > QUOTA_BYTES) {
      throw new ApiError(413, 'quota_exceeded', `The account's quota is ${QUOTA_BYTES} bytes`);
    }

    store.shares.add(Object.assign(share, content));
    events.broadcastEvent(share, { type: 'updated', version: share.manifest.version });
    const { fileId, webLink } = summarizeShare(share);
    response.json({ fileId, webLink });
  });

  router.patch('/shares/:projectId', (request, response) => {
    const share = findOwnedShare(request);
    if (!share) throw new ApiError(404, 'share_not_found', 'The share does not exist');
    const { passcode, resetLink } = request.body ?? {};

    if (passcode !== undefined) share.passcode = parsePasscode(passcode);
    if (resetLink) share.token = generateToken();
    if (passcode !== undefined || resetLink) {
      share.accessKey = share.passcode === null ? null : generateToken();
    }
    if (passcode || resetLink) {
      events.disconnectViewers(share, { type: resetLink ? 'removed' : 'locked' });
    }
    response.json(summarizeShare(share));
  });

  router.delete('/shares/:projectId', (request, response) => {
    const share = findOwnedShare(request);
    if (share) {
      store.shares.delete(share);
      events.disconnectViewers(share, { type: 'removed' });
    }
    response.sendStatus(204);
  });
}

module.exports = { addShareRoutes };
