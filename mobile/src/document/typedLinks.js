// Reads a link from typed or pasted text. A stored link goes through `parseLinkUrl` alone.
import { parseLinkUrl } from './links';

const REPEATED_SCHEME_PATTERN = /^(https?:\/\/)+(?=https?:\/\/)/i;
// A path can end in punctuation, as in `/wiki/Martin_Luther_King_Jr.`.
const ADDRESS_WITH_PATH_PATTERN = /^(https?:\/\/)?[\w.-]+(:\d+)?\/\S*[^\s,;]$/i;
const OUTER_PUNCTUATION_PATTERN = /^[("'“‘«]+|[.,;:!?)"'”’»]+$/g;
const UNCLOSED_PARENTHESIS_PATTERN = /\([^)]*$/;
const EXPLICIT_ADDRESS_PATTERN = /^(https?:\/\/|www\.)|^[^/]+@/i;
// Expo's `URL` has no Punycode, so a hostname keeps its non-ASCII characters on the phone.
const HOSTNAME_PATTERN = /^[\w\u00c0-\uffff-]+(\.[\w\u00c0-\uffff-]+)*\.?$|^\[[\da-f:]+\]$/;
const RECIPIENT_PATTERN = /^[^@;()]+@(.+\..+)$/;

function trimPunctuation(word) {
  const address = word.replace(OUTER_PUNCTUATION_PATTERN, '');
  const endsInParenthesis =
    UNCLOSED_PARENTHESIS_PATTERN.test(address) && word.includes(`${address})`);
  return endsInParenthesis ? `${address})` : address;
}

function splitWords(text) {
  if (ADDRESS_WITH_PATH_PATTERN.test(text)) return [text];
  return text
    .split(/[\s<>]+/)
    .map(trimPunctuation)
    .filter(Boolean);
}

function isValidRecipient(recipient) {
  const match = RECIPIENT_PATTERN.exec(recipient);
  // `URL` percent-encodes the non-ASCII characters of a `mailto` domain.
  return match !== null && HOSTNAME_PATTERN.test(match[1].replaceAll('%', ''));
}

/** Detects the typing errors that `URL` accepts. `parseLinkUrl(address)` must not be null. */
function isWellFormedAddress(address) {
  const { protocol, username, hostname, pathname } = new URL(parseLinkUrl(address));
  if (protocol === 'mailto:') return pathname.split(',').every(isValidRecipient);
  // `URL` expands `3` to the IPv4 address 0.0.0.3.
  const isExpandedNumber = /^[\d.]+$/.test(hostname) && !address.includes(hostname);
  // As in `https://example.comhttps://example.com`.
  const hasSchemeInHostname = /https?$/.test(hostname);
  return HOSTNAME_PATTERN.test(hostname) && !username && !isExpandedNumber && !hasSchemeInHostname;
}

/** Returns the URL of the one web or email address in `text`, or null for none or several. */
export function extractLinkUrl(text) {
  const words = splitWords(text.trim().replace(REPEATED_SCHEME_PATTERN, ''));
  // A number such as the 3 of "Lesson 3" is not a second address.
  const addresses = words.filter((word) => Number.isNaN(Number(word)) && parseLinkUrl(word));
  if (addresses.length !== 1) return null;
  const [address] = addresses;
  // `my school.com` is a mistyped address, not a sentence about school.com.
  if (words.length > 1 && !EXPLICIT_ADDRESS_PATTERN.test(address)) return null;
  return isWellFormedAddress(address) ? parseLinkUrl(address) : null;
}
