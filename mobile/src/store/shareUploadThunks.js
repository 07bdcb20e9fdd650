import { createApiError } from '../api/client';
import { uploadShare } from '../api/services/shareService';
import { writeSharePackage } from '../formats/share/writeSharePackage';
import { runWithTemporaryFiles } from '../formats/temporaryScope';
import { runStorageWrite } from '../storage/errors';
import { CancellationError } from '../utils/errors';
import { formatErrorText } from '../utils/errorText';
import { formatBytes } from '../utils/formatBytes';
import { runWithSession } from './accountThunks';
import { saveOpenProject } from './openProjectThunks';
import { readProject, updateShareInfo } from './projectThunks';
import { refreshShares, selectShareInfo } from './shareThunks';

// The part of the progress bar that rendering takes; the upload takes the rest.
const RENDER_FRACTION = 0.5;

/** Resolves to the server's `{ fileId, webLink }`. */
function uploadBook(services, session, { project, pageIds, readPage }, options) {
  const { includesLayers, confirmRevealedWords, availableBytes, signal, onProgress } = options;
  const { fileSystem } = services.device;
  const source = { resources: services.renderer.getResources(project), pageIds, readPage };

  return runWithTemporaryFiles(services.temporaryFiles, async (createUri) => {
    const files = await runStorageWrite(fileSystem, () =>
      writeSharePackage(fileSystem, source, {
        createUri,
        includesLayers,
        confirmRevealedWords,
        signal,
        onProgress: (fraction, message) => onProgress?.(fraction * RENDER_FRACTION, message),
      }),
    );
    if (files.byteCount > availableBytes) throw createApiError('quota_exceeded');

    const reportUploadProgress = (fraction) =>
      onProgress?.(
        RENDER_FRACTION + fraction * (1 - RENDER_FRACTION),
        `Uploading ${formatBytes(files.byteCount)}`,
      );
    reportUploadProgress(0);
    const upload = { projectId: project.id, fileSystem, files };
    const taskOptions = { signal, onProgress: reportUploadProgress };
    return uploadShare(services.apiClient, session, upload, taskOptions);
  });
}

/**
 * Uploads a book, or its new version, and stores the outcome on the project. A cancellation or an
 * expired session restores the earlier status.
 *
 * @param {object} [options] Those of `writeSharePackage`, without `createUri`.
 */
export const shareProject =
  (projectId, { includesLayers = false, confirmRevealedWords, signal, onProgress } = {}) =>
  async (dispatch, getState, services) => {
    let previousShare = selectShareInfo(getState(), projectId);
    const storeStatus = (changes) =>
      dispatch(updateShareInfo(projectId, { ...previousShare, ...changes }));

    async function publishBook(session) {
      await dispatch(saveOpenProject());
      // Finds an expired session or an unreachable server before the slow rendering.
      const { shares, usedBytes, quotaBytes } = await dispatch(refreshShares({ signal }));
      const replacedShare = shares.find((share) => share.projectId === projectId);
      const availableBytes = quotaBytes - usedBytes + (replacedShare?.sizeBytes ?? 0);
      previousShare = selectShareInfo(getState(), projectId);
      await storeStatus({ status: 'uploading', error: null });

      const book = await dispatch(readProject(projectId));
      const options = { includesLayers, confirmRevealedWords, availableBytes, signal, onProgress };
      const { fileId, webLink } = await uploadBook(services, session, book, options);
      await storeStatus({
        status: 'shared',
        error: null,
        driveFileId: fileId,
        webLink,
        uploadedAt: new Date().toISOString(),
        projectUpdatedAt: book.project.updatedAt,
        includesLayers,
        hasPasscode: replacedShare?.hasPasscode ?? false,
        serverUrl: session.serverUrl,
        ownerEmail: session.email,
      });
    }

    try {
      await dispatch(runWithSession(publishBook));
    } catch (error) {
      const isFailure = !(error instanceof CancellationError) && error.code !== 'unauthorized';
      if (isFailure) await storeStatus({ status: 'failed', error: formatErrorText(error) });
      else await dispatch(updateShareInfo(projectId, previousShare));
      throw error;
    }
  };
