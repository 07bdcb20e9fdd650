import { UserFacingError } from '../../utils/errors';

const MAX_QUOTED_LENGTH = 40;

/** @param {string} description The cause, in the user's words. */
export function createInvalidBookError(message, description, cause) {
  return new UserFacingError(message, {
    title: 'Not a valid book file',
    description,
    code: 'invalid_book',
    cause,
  });
}

/** Quotes a name from the file, which can be of any length. */
export function quoteName(name) {
  return name.length > MAX_QUOTED_LENGTH ? `“…${name.slice(-MAX_QUOTED_LENGTH)}”` : `“${name}”`;
}
