import { nanoid } from '@reduxjs/toolkit';

import { deleteSession } from '../api/services/accountService';

// A revocation token can only end its session, so it needs no secure storage.
const KEY_PREFIX = 'pendingRevocation:';

export const queueRevocation =
  ({ serverUrl, revocationToken }) =>
  (dispatch, getState, { device }) =>
    device.keyValueStore.setItem(
      KEY_PREFIX + nanoid(),
      JSON.stringify({ serverUrl, revocationToken }),
    );

/** Resolves to whether the session has ended. An `unauthorized` token has already expired. */
async function tryDeleteSession(apiClient, revocation) {
  try {
    await deleteSession(apiClient, revocation);
    return true;
  } catch (error) {
    return error.code === 'unauthorized';
  }
}

/** A revocation whose server cannot be reached stays queued for the next call. */
export const sendQueuedRevocations =
  () =>
  async (dispatch, getState, { apiClient, device: { keyValueStore } }) => {
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    for (const key of keys) {
      // Null if a concurrent call has sent it.
      const revocation = JSON.parse(await keyValueStore.getItem(key));
      const hasEnded = revocation && (await tryDeleteSession(apiClient, revocation));
      if (hasEnded) await keyValueStore.removeItem(key);
    }
  };
