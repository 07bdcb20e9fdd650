import fs from 'node:fs';
import path from 'node:path';

import { ERROR_MESSAGES } from './errorMessages';

const OPENAPI_PATH = path.join(__dirname, '../../../backend/openapi.json');

test('every error code of the server has a message', () => {
  const { ErrorResponse } = JSON.parse(fs.readFileSync(OPENAPI_PATH, 'utf8')).components.schemas;

  const missingCodes = ErrorResponse.properties.code.enum.filter((code) => !ERROR_MESSAGES[code]);

  expect(missingCodes).toEqual([]);
});
