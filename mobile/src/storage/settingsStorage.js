import { z } from 'zod';

import { runStorageWrite } from './errors';
import { parseStoredJson } from './json';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.looseObject({});

export function createSettingsStorage({ fileSystem, keyValueStore }) {
  return {
    readSettings: async () =>
      parseStoredJson(await keyValueStore.getItem(SETTINGS_KEY), settingsSchema) ?? {},
    writeSettings: (settings) =>
      runStorageWrite(fileSystem, () =>
        keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings)),
      ),
  };
}
