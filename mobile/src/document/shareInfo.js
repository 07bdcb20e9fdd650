import { formatServerUrl } from './links';

/**
 * A project's share status. The link's fields are absent until an upload has succeeded, and stay
 * when a later upload fails, because the link then still serves the earlier version.
 *
 * @typedef {object} ShareInfo
 * @property {'uploading' | 'shared' | 'failed'} status
 * @property {string | null} error In the user's words.
 * @property {string} [driveFileId]
 * @property {string} [webLink]
 * @property {string} [uploadedAt]
 * @property {string} [projectUpdatedAt] The `updatedAt` of the version that the link serves.
 * @property {boolean} [includesLayers]
 * @property {boolean} [hasPasscode]
 * @property {string} [serverUrl]
 * @property {string} [ownerEmail]
 */

export function hasChangedSinceShared({ share, updatedAt }) {
  return share.projectUpdatedAt !== updatedAt;
}

export function isShareOwner(share, { serverUrl, email }) {
  return share?.serverUrl === serverUrl && share.ownerEmail === email;
}

export function isForeignShare(share, session) {
  return Boolean(share?.webLink) && !isShareOwner(share, session);
}

export function formatShareOwner({ ownerEmail, serverUrl }) {
  return `${ownerEmail} on ${formatServerUrl(serverUrl)}`;
}
