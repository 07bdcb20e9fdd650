const { ApiError } = require('./errors');
const { getReadableShare, getShareByToken } = require('./store');

/** The routes with which anyone who has a link reads the share. */
function addReaderRoutes(router, { store }) {
  function getRequestedShare(request) {
    return getReadableShare(store, request.params.token, request.query.key);
  }

  router.post('/shares/:token/unlock', (request, response) => {
    const share = getShareByToken(store, request.params.token);
    if (share.passcode !== null && share.passcode !== String(request.body?.passcode).trim()) {
      throw new ApiError(403, 'invalid_passcode', 'passcode is incorrect');
    }
    response.json({ accessKey: share.accessKey ?? '' });
  });

  router.get('/shares/:token/manifest', (request, response) => {
    response.json(getRequestedShare(request).manifest);
  });

  router.get('/shares/:token/pages/:index', (request, response) => {
    const { pageImages, manifest } = getRequestedShare(request);
    const { index } = request.params;
    const { version = manifest.version } = request.query;
    const pageImage = pageImages[Number(index)];
    if (!pageImage || version !== manifest.version) {
      throw new ApiError(
        404,
        'page_not_found',
        `No page for index=${index} and version=${version}`,
      );
    }
    response.type('jpeg').send(pageImage);
  });

  router.get('/shares/:token/book', (request, response) => {
    const { book, manifest } = getRequestedShare(request);
    response.attachment(`${manifest.title}.lambook`).send(book);
  });

  router.get('/v/:token', (request, response) => {
    getShareByToken(store, request.params.token);
    response.sendFile('viewer.html', { root: __dirname });
  });
}

module.exports = { addReaderRoutes };
