const path = require('node:path');

const { BACKEND_DIRECTORY } = require('../paths');
const { ApiError } = require('./errors');

const FONTS_DIRECTORY = path.join(BACKEND_DIRECTORY, 'fonts');
/** Two small fonts that the app does not bundle. Each has only the regular variant. */
const FONT_PATHS_BY_FAMILY = new Map([
  ['Chewy', 'chewy/regular.ttf'],
  ['Gochi Hand', 'gochi-hand/regular.ttf'],
]);

function addFontRoutes(router) {
  router.get('/fonts/:family/:variant', (request, response) => {
    const { family, variant } = request.params;
    if (!FONT_PATHS_BY_FAMILY.has(family) || variant !== 'regular') {
      throw new ApiError(
        404,
        'font_not_found',
        `No font for family=${family} and variant=${variant}`,
      );
    }
    response.sendFile(FONT_PATHS_BY_FAMILY.get(family), { root: FONTS_DIRECTORY });
  });
}

module.exports = { addFontRoutes };
