import { isDeepStrictEqual } from 'node:util';

import { createProject } from '../../src/document/factories';
import { createProjectRepository } from '../../src/storage/projectRepository';
import { selectProjectSummary } from '../../src/store/librarySlice';

const ASSET_PATH_PATTERN = /assets\/[^"]+/g;
// The last two bytes of a JPEG file and of a PNG file.
const IMAGE_TRAILERS = ['ffd9', '6082'];

function createSnapshot({ project, pages }) {
  return JSON.parse(
    JSON.stringify({ project: { ...project, createdAt: null, updatedAt: null }, pages }),
  );
}

/** Reads through a new repository, which has no cache. Asserts that every photo is complete. */
async function readStoredContent({ device, services }, projectId) {
  const repository = createProjectRepository(device.fileSystem);
  const { project, pages: entries } = await repository.readManifest(projectId);
  const pages = await Promise.all(entries.map(({ id }) => repository.readPage(projectId, id)));
  for (const path of new Set(JSON.stringify(pages).match(ASSET_PATH_PATTERN))) {
    const bytes = await services.assets.readOriginal(projectId, path);
    expect(IMAGE_TRAILERS).toContain(Buffer.from(bytes.slice(-2)).toString('hex'));
  }
  return { project, pages };
}

/**
 * Tracks what storage may hold for each project: the content of the last completed write, or of a
 * later write that was interrupted. The content of an absent project is null.
 */
export function createStorageModel() {
  const contentsById = new Map();

  function recordAttempt(projectId, content) {
    contentsById.set(projectId, [...(contentsById.get(projectId) ?? [null]), content]);
  }

  async function recordWrite(projectId, content, write) {
    recordAttempt(projectId, content);
    const result = await write();
    contentsById.set(projectId, [content]);
    return result;
  }

  return {
    /** Wraps the repository's write methods. */
    observeRepository(repository) {
      const { buildProject, deleteProject, saveProject } = repository;

      repository.buildProject = async (buildContent) => {
        let content;
        const manifest = await buildProject(async (id) => {
          const { project, pages } = await buildContent(id);
          content = { project: createProject({ ...project, id }), pages };
          recordAttempt(id, content);
          return { project, pages };
        });
        contentsById.set(manifest.project.id, [content]);
        return manifest;
      };

      repository.saveProject = (changes) => {
        const { project, pageIds, pagesById } = changes;
        const savedPages = contentsById.get(project.id)[0].pages;
        const pages = pageIds.map(
          (id) => pagesById[id] ?? savedPages.find((page) => page.id === id),
        );
        return recordWrite(project.id, { project, pages }, () => saveProject(changes));
      };

      repository.deleteProject = (id) => recordWrite(id, null, () => deleteProject(id));
    },

    /** Asserts that a launched app lists the expected projects, and that each one opens whole. */
    async verifyProjects(app) {
      for (const [projectId, contents] of contentsById) {
        const isListed = Boolean(selectProjectSummary(app.store.getState(), projectId));
        const actual = isListed ? createSnapshot(await readStoredContent(app, projectId)) : null;
        const snapshots = contents.map((content) => content && createSnapshot(content));
        const isExpected = snapshots.some((snapshot) => isDeepStrictEqual(snapshot, actual));
        // `toEqual` is much slower, so it only prints the difference.
        if (!isExpected) expect(actual).toEqual(snapshots[0]);

        if (actual) contentsById.set(projectId, [actual]);
        else contentsById.delete(projectId);
      }
    },
  };
}
