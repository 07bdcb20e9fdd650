import { downloadBook, unlockShare } from '../api/services/shareService';
import { formatServerUrl, parseServerUrl, parseWebLink } from '../document/links';
import { runWithTemporaryFiles } from '../formats/temporaryScope';
import { UserFacingError } from '../utils/errors';
import { importProject } from './importThunks';

/** Any web page can open the app with a link, so a link never chooses the host to contact. */
function parseOwnWebLink(url, ownServerUrl) {
  const link = parseWebLink(url);
  if (!link) {
    throw new UserFacingError('url is not of the form <server>/v/<token>', {
      title: 'This isn’t a link to a book',
      description: 'Ask for the link again.',
      code: 'invalid_link',
    });
  }
  if (!ownServerUrl || link.serverUrl !== parseServerUrl(ownServerUrl)) {
    throw new UserFacingError(`serverUrl=${link.serverUrl} is not the configured server`, {
      title: 'This book is on another server',
      description: `Read it in your browser, or set the server to ${formatServerUrl(link.serverUrl)} in Settings.`,
      code: 'foreign_server',
    });
  }
  return link;
}

/**
 * Downloads the book at a web link, and resolves to the summary of its imported copy. A protected
 * book rejects with the code `passcode_required`, or `invalid_passcode`.
 */
export const importWebLink =
  (url, { passcode, signal, onProgress } = {}) =>
  async (dispatch, getState, { apiClient, device, getServerUrl, temporaryFiles }) => {
    const link = parseOwnWebLink(url, getServerUrl());
    const access = passcode && (await unlockShare(apiClient, link.token, { passcode }, { signal }));

    return runWithTemporaryFiles(temporaryFiles, async (createUri) => {
      const uri = await createUri('book.lambook');
      await downloadBook(device.fileSystem, { ...link, ...access }, uri, {
        signal,
        onProgress: (fraction) => onProgress?.(fraction / 2, 'Downloading'),
      });
      const reportProgress = (fraction) => onProgress?.((1 + fraction) / 2, 'Saving your copy');
      return dispatch(importProject(uri, { signal, onProgress: reportProgress }));
    });
  };
