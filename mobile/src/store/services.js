import { createApiClient } from '../api/client';

/**
 * Returns the stateful objects that live outside Redux.
 *
 * @param {object} options
 * @param {object} options.device The adapters from `src/device`, or their stand-ins.
 * @param {{ defaultUrl: string | null, allowsHttp: boolean }} options.serverConfig
 * @param {() => string | null} options.getServerUrl
 */
export function createServices({ device, serverConfig, getServerUrl }) {
  const apiClient = createApiClient({ getServerUrl, allowsHttp: serverConfig.allowsHttp });
  return { device, serverConfig, getServerUrl, apiClient };
}
