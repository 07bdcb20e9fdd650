import { createApiError } from '../api/client';
import { checkServer, createSession, requestSignInCode } from '../api/services/accountService';
import { parseServerUrl } from '../document/links';
import { queueRevocation, sendQueuedRevocations } from './revocationThunks';
import { selectSettings, settingsChanged } from './settingsSlice';

// The value is `{ serverUrl, token, revocationToken, email }` as JSON.
const SESSION_KEY = 'driveSession';

export const selectDriveAccount = (state) => selectSettings(state).driveAccount;

export const normalizeEmail = (text) => text.trim().toLowerCase();

/** Resolves to the session for the current server, or to null. */
const readSession =
  () =>
  async (dispatch, getState, { device, getServerUrl }) => {
    // The iOS keychain outlives a reinstall, so a stored token alone does not mean signed in.
    if (!selectDriveAccount(getState())) return null;
    const session = JSON.parse(await device.secureStore.getItem(SESSION_KEY));
    return session?.serverUrl === getServerUrl() ? session : null;
  };

export const clearSession =
  () =>
  async (dispatch, getState, { device }) => {
    await device.secureStore.removeItem(SESSION_KEY);
    dispatch(settingsChanged({ driveAccount: null }));
  };

/**
 * Runs `task(session)`. Without a session, or when the server refuses it, the user is signed out
 * and the rejection's code is `unauthorized`.
 */
export const runWithSession = (task) => async (dispatch) => {
  try {
    const session = await dispatch(readSession());
    if (!session) throw createApiError('unauthorized');
    return await task(session);
  } catch (error) {
    if (error.code === 'unauthorized') await dispatch(clearSession());
    throw error;
  }
};

export const sendSignInCode =
  (email) =>
  (dispatch, getState, { apiClient }) =>
    requestSignInCode(apiClient, { email: normalizeEmail(email) });

export const connectAccount =
  (typedEmail, code) =>
  async (dispatch, getState, { apiClient, device }) => {
    const email = normalizeEmail(typedEmail);
    const session = await createSession(apiClient, { email, code });
    await device.secureStore.setItem(SESSION_KEY, JSON.stringify({ ...session, email }));
    dispatch(settingsChanged({ driveAccount: { email, connectedAt: new Date().toISOString() } }));
  };

/** Deletes the session token at once. Offline, its revocation waits for a connection. */
export const disconnectAccount = () => async (dispatch) => {
  const session = await dispatch(readSession());
  await dispatch(clearSession());
  if (!session) return;
  await dispatch(queueRevocation(session));
  await dispatch(sendQueuedRevocations());
};

/** Disconnects and switches to the server at `address`, or with null to the build's default. */
export const changeServer =
  (address, taskOptions) =>
  async (dispatch, getState, { apiClient, getServerUrl, serverConfig }) => {
    let serverUrl = serverConfig.defaultUrl;
    if (address !== null) {
      serverUrl = parseServerUrl(address);
      if (!serverUrl) throw createApiError('invalid_server_url');
      await checkServer(apiClient, serverUrl, taskOptions);
    }
    if (serverUrl !== getServerUrl()) await dispatch(disconnectAccount());
    const isDefault = serverUrl === serverConfig.defaultUrl;
    dispatch(settingsChanged({ customServerUrl: isDefault ? null : serverUrl }));
  };
