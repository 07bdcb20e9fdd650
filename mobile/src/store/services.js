import { createApiClient } from '../api/client';
import { fetchFont } from '../api/services/fontService';
import { createRenderer } from '../rendering';
import { createAssetStore } from '../storage/assetStore';
import { createFontCache } from '../storage/fontCache';
import { createProjectIndex } from '../storage/projectIndex';
import { createProjectRepository } from '../storage/projectRepository';
import { createSettingsStorage } from '../storage/settingsStorage';
import { createTemporaryFiles } from '../storage/temporaryFiles';
import { createThumbnailStore } from '../storage/thumbnailStore';
import { createSerialQueue } from '../utils/serialQueue';

/**
 * Returns the stateful objects that live outside Redux.
 *
 * @param {object} options
 * @param {object} options.device The adapters from `src/device`, or their stand-ins.
 * @param {{ defaultUrl: string | null, allowsHttp: boolean }} options.serverConfig
 * @param {() => string | null} options.getServerUrl
 */
export function createServices({ device, serverConfig, getServerUrl }) {
  const { fileSystem } = device;
  const apiClient = createApiClient({ getServerUrl, allowsHttp: serverConfig.allowsHttp });
  const assets = createAssetStore(device);
  const projects = createProjectRepository(fileSystem);
  const fontCache = createFontCache(device, (font) => fetchFont(apiClient, font));
  const renderer = createRenderer({
    readPhoto: assets.readOriginal,
    readPhotoProxy: assets.readProxy,
    readFont: fontCache.readFont,
    fallbackFonts: device.fallbackFonts,
  });

  return {
    apiClient,
    assets,
    device,
    fontCache,
    getServerUrl,
    projectIndex: createProjectIndex(device.keyValueStore),
    projects,
    // Orders the opening and closing of projects, and counts the screens that show each one.
    projectSession: { enqueueTask: createSerialQueue(), screenCounts: new Map() },
    renderer,
    serverConfig,
    settingsStorage: createSettingsStorage(device),
    temporaryFiles: createTemporaryFiles(fileSystem),
    thumbnails: createThumbnailStore({ fileSystem, projects, renderer }),
  };
}
