import { parseStoredJson } from './json';
import { summarySchema } from './manifest';

const KEY_PREFIX = 'project:';

/**
 * A cache of project summaries, so that Home reads no manifest. Each project has its own key, so no
 * value grows with the number of projects. The manifests are authoritative and rebuild any entry,
 * so no operation here rejects.
 */
export function createProjectIndex(keyValueStore) {
  async function readEntries() {
    const keys = await keyValueStore.getAllKeys();
    const indexKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
    return indexKeys.length > 0 ? keyValueStore.multiGet(indexKeys) : [];
  }

  return {
    deleteSummary: (projectId) => keyValueStore.removeItem(KEY_PREFIX + projectId).catch(() => {}),
    async readSummaries() {
      const entries = await readEntries().catch(() => []);
      return entries.map(([, text]) => parseStoredJson(text, summarySchema)).filter(Boolean);
    },
    writeSummary: (summary) =>
      keyValueStore.setItem(KEY_PREFIX + summary.id, JSON.stringify(summary)).catch(() => {}),
  };
}
