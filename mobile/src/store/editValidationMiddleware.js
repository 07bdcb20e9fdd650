import { findEditError } from '../document/pageValidation';
import { UserFacingError } from '../utils/errors';
import { pageEdited, pagePreviewed, selectPage } from './editorSlice';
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
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const page = getEditedPage(action);
    const error = page && findEditError(page, selectPage(getState(), page.id));
    return error ? dispatch(reportError(createInvalidEditError(page, error))) : next(action);
  };
