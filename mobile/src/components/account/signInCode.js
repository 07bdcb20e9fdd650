export const CODE_LENGTH = 6;

/** Keeps the digits of typed or pasted text, in any script; the server reads them all. */
export function extractCode(text) {
  return (text.match(/\p{Nd}/gu) ?? []).slice(0, CODE_LENGTH).join('');
}
