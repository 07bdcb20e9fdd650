import { linkUrlSchema } from './valueSchemas';

// A digit after the colon makes it a port, as in `example.com:8080`.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/:]+\.[^\s@/:]+$/;
const DOTTED_HOST_PATTERN = /^[^.]+(\.[^.]+)+\.?$/;
const WEB_LINK_PATH_PATTERN = /^(.*)\/v\/([\w-]+)\/?$/;

/** Returns a URL for text as people type it, or null. Without a scheme, it is HTTPS. */
function parseTypedUrl(text) {
  const trimmedText = text.trim();
  try {
    return new URL(SCHEME_PATTERN.test(trimmedText) ? trimmedText : `https://${trimmedText}`);
  } catch {
    return null;
  }
}

const isWebUrl = (url) => url?.protocol === 'http:' || url?.protocol === 'https:';

/** Returns the `http`, `https` or `mailto` URL for a typed web or email address, or null. */
export function parseLinkUrl(text) {
  const trimmedText = text.trim();
  const address = EMAIL_PATTERN.test(trimmedText) ? `mailto:${trimmedText}` : trimmedText;
  const url = parseTypedUrl(address);
  if (!url) return null;
  // A bare word is more likely a mistake than an intranet host.
  if (!SCHEME_PATTERN.test(address) && !DOTTED_HOST_PATTERN.test(url.hostname)) return null;
  return linkUrlSchema.safeParse(url.href).data ?? null;
}

/** Returns the shortest text that `parseLinkUrl` turns into `url`. */
export function formatLinkUrl(url) {
  const withoutScheme = url.replace(/^(https:\/\/|mailto:)/, '');
  const candidates = [withoutScheme.replace(/\/$/, ''), withoutScheme];
  return candidates.find((text) => parseLinkUrl(text) === url) ?? url;
}

/** Returns `{ serverUrl, token }` for a shared book's `<server>/v/<token>` link, or null. */
export function parseWebLink(text) {
  const url = parseTypedUrl(text);
  const match = isWebUrl(url) && WEB_LINK_PATH_PATTERN.exec(url.pathname);
  return match ? { serverUrl: url.origin + match[1], token: match[2] } : null;
}

/** Returns a server's base URL, without a trailing slash, or null. A web link names its server. */
export function parseServerUrl(text) {
  const url = parseTypedUrl(text);
  if (!isWebUrl(url) || url.username) return null;
  return parseWebLink(text)?.serverUrl ?? url.origin + url.pathname.replace(/\/+$/, '');
}

export function formatServerUrl(serverUrl) {
  return serverUrl.replace(/^https:\/\//, '');
}
