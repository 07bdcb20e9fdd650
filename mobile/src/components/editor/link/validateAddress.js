import { MAX_QR_TEXT_LENGTH } from '../../../constants/limits';
import { extractLinkUrl } from '../../../document/typedLinks';

/** Returns `{ url }` for the text of an address field, or `{ error }` in the user's words. */
export function validateAddress(text, { isForQrCode }) {
  const url = extractLinkUrl(text);
  if (!url) return { error: 'Use one web address like example.com, or one email address.' };
  if (isForQrCode && url.length > MAX_QR_TEXT_LENGTH) {
    return { error: `A QR code holds up to ${MAX_QR_TEXT_LENGTH} characters.` };
  }
  return { url };
}
