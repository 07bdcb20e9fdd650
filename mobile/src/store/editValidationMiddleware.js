import { findPageError } from '../document/pageValidation';
import { UserFacingError } from '../utils/errors';
import { pageEdited, pagePreviewed } from './editorSlice';
import { reportError } from './toastSlice';

function getEditedPage(action) {
  if (pageEdited.match(action)) return action.payload.page;
  return pagePreviewed.match(action) ? action.payload : null;
}

function createInvalidEditError(page, cause) {
  return new UserFacingError(`The edit of page ${page.id} violates the page schema`, {
    title: 'That change can’t be made',
    description: 'Something would be too large, too small or too far from the page.',
    code: 'invalid_edit',
    cause,
  });
}

/** Refuses an edit that breaks the page schema, because every later save of the page would fail. */
export const editValidationMiddleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const page = getEditedPage(action);
    const error = page && findPageError(page);
    return error ? dispatch(reportError(createInvalidEditError(page, error))) : next(action);
  };
