const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');

module.exports = {
  BACKEND_DIRECTORY: path.join(ROOT_DIRECTORY, 'backend'),
  MOBILE_DIRECTORY: path.join(ROOT_DIRECTORY, 'mobile'),
  PREVIEW_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/preview'),
  PYTHON_PATH: path.join(ROOT_DIRECTORY, 'backend/.venv/bin/python'),
  ROOT_DIRECTORY,
  STATE_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/.state'),
};
