import { parseWebLink } from '../document/links';

// The app's two schemes, and the form in which Expo Go passes a path on.
const APP_LINK_PATTERN =
  /^(?:(?:app|snipfold):\/*|exps?:\/\/[^/]+\/--\/)(\w+)\/?(?:\?([^#]*))?(?:#|$)/i;
const FILE_URI_PATTERN = /^(file|content):\/\//;

/**
 * Returns what a URL that opened the app asks for, or null when it asks for nothing.
 *
 * @returns {{ type: 'project', projectId } | { type: 'file', uri } | { type: 'share', url } | null}
 */
export function parseLink(url) {
  if (FILE_URI_PATTERN.test(url)) return { type: 'file', uri: url };
  if (/^https?:/i.test(url) && parseWebLink(url)) return { type: 'share', url };

  const [, action, query] = APP_LINK_PATTERN.exec(url) ?? [];
  const parameters = new URLSearchParams(query);
  switch (action?.toLowerCase()) {
    case 'open':
      // Project ids are lowercase UUIDs.
      return { type: 'project', projectId: (parameters.get('project') ?? '').trim().toLowerCase() };
    case 'import':
      return { type: 'share', url: parameters.get('url') ?? '' };
    default:
      return null;
  }
}
