import { describeError } from './errors';

/** Returns any error in the user's words as one text, for an inline message. */
export function formatErrorText(error) {
  const { title, description } = describeError(error);
  return description ? `${title}. ${description}` : `${title}.`;
}
