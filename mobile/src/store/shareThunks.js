import { shallowEqual } from 'react-redux';

import { createApiError } from '../api/client';
import { deleteAccount } from '../api/services/accountService';
import { deleteShare, fetchShares, updateShare } from '../api/services/shareService';
import { formatShareOwner, isForeignShare, isShareOwner } from '../document/shareInfo';
import { UserFacingError } from '../utils/errors';
import { clearSession, runWithSession } from './accountThunks';
import { selectProjectSummaries, selectProjectSummary } from './librarySlice';
import { updateShareInfo } from './projectThunks';

export const selectShareInfo = (state, projectId) =>
  selectProjectSummary(state, projectId)?.share ?? null;

/** Returns the `ShareInfo` that follows from the server's summary of the share, or its absence. */
function mergeRemoteShare(share, remoteShare, session) {
  const isOwner = isShareOwner(share, session);
  if (!remoteShare) return isOwner ? null : share;
  return {
    ...(isOwner ? share : { status: 'shared', error: null, uploadedAt: remoteShare.updatedAt }),
    driveFileId: remoteShare.fileId,
    webLink: remoteShare.webLink,
    hasPasscode: remoteShare.hasPasscode,
    serverUrl: session.serverUrl,
    ownerEmail: session.email,
  };
}

/**
 * Resolves to the account's `ShareList`, and brings the projects' stored status in line with it.
 * Another device may have changed a share, and an interrupted upload may have completed.
 */
export const refreshShares =
  (taskOptions) =>
  (dispatch, getState, { apiClient }) =>
    dispatch(
      runWithSession(async (session) => {
        const summaries = selectProjectSummaries(getState());
        const shareList = await fetchShares(apiClient, session, taskOptions);
        for (const { id, share } of summaries) {
          const remoteShare = shareList.shares.find(({ projectId }) => projectId === id);
          const mergedShare = mergeRemoteShare(share, remoteShare, session);
          // A status that changed during the request is newer than the list.
          const isListCurrent = shallowEqual(share, selectProjectSummary(getState(), id)?.share);
          if (isListCurrent && !shallowEqual(share, mergedShare)) {
            await dispatch(updateShareInfo(id, mergedShare));
          }
        }
        return shareList;
      }),
    );

/** Resolves to the project's `ShareInfo` if its link belongs to another account, or to null. */
export const findForeignShare = (projectId) => (dispatch, getState) =>
  dispatch(
    runWithSession((session) => {
      const share = selectShareInfo(getState(), projectId);
      return isForeignShare(share, session) ? share : null;
    }),
  );

/** The server would treat another account's share as absent, and its link would stay open. */
const runAsOwner = (projectId, task) => (dispatch, getState) =>
  dispatch(
    runWithSession((session) => {
      const share = selectShareInfo(getState(), projectId);
      if (isForeignShare(share, session)) {
        throw new UserFacingError(`Another account owns the share of projectId=${projectId}`, {
          title: 'Another account shared this book',
          description: `Sign in as ${formatShareOwner(share)} first.`,
          code: 'not_owner',
        });
      }
      return task(session, share);
    }),
  );

/** @param {{ passcode?: string | null, resetLink?: boolean }} changes */
export const changeShareAccess =
  (projectId, changes) =>
  (dispatch, getState, { apiClient }) =>
    dispatch(
      runAsOwner(projectId, async (session, share) => {
        const remoteShare = await updateShare(apiClient, session, projectId, changes);
        await dispatch(updateShareInfo(projectId, mergeRemoteShare(share, remoteShare, session)));
      }),
    );

/** The project need not be on this phone. */
export const stopSharing =
  (projectId) =>
  (dispatch, getState, { apiClient }) =>
    dispatch(
      runAsOwner(projectId, async (session, share) => {
        await deleteShare(apiClient, session, projectId);
        if (share) await dispatch(updateShareInfo(projectId, null));
      }),
    );

/** Resolves to the `{ session, share }` that `openPresentation` needs. */
export const authorizePresentation = (projectId) => (dispatch) =>
  dispatch(
    runAsOwner(projectId, async (session) => {
      const { shares } = await dispatch(refreshShares());
      const share = shares.find((remoteShare) => remoteShare.projectId === projectId);
      if (!share) throw createApiError('share_not_found');
      return { session, share };
    }),
  );

/** Deletes the account with all its shares. The projects stay. */
export const deleteDriveAccount =
  () =>
  (dispatch, getState, { apiClient }) =>
    dispatch(
      runWithSession(async (session) => {
        await deleteAccount(apiClient, session);
        await dispatch(clearSession());
        for (const { id, share } of selectProjectSummaries(getState())) {
          if (isShareOwner(share, session)) await dispatch(updateShareInfo(id, null));
        }
      }),
    );
