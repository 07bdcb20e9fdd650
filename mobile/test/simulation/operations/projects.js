import { MAX_TITLE_LENGTH } from '../../../src/constants/limits';
import { PAGE_PRESETS } from '../../../src/constants/presets';
import { createBlankPages, newProjectSchema } from '../../../src/document/newProject';
import { PROJECT_TYPES } from '../../../src/document/projectSchema';
import { clearImageCache } from '../../../src/storage/storageUsage';
import { exportFile } from '../../../src/store/exportThunks';
import { importProject } from '../../../src/store/importThunks';
import {
  openProject,
  releaseProject,
  retainProject,
  saveOpenProject,
} from '../../../src/store/openProjectThunks';
import {
  addProject,
  deleteProject,
  duplicateProject,
  renameProject,
  updateShareInfo,
} from '../../../src/store/projectThunks';
import { resizeProject } from '../../../src/store/resizeThunks';
import { createFromTemplate, createPhotoBook } from '../../../src/store/templateThunks';
import { listTemplates } from '../../../src/templates';
import THEMES from '../../../src/templates/themes';

// Each restart reads every project back, so their number bounds the test's duration.
const MAX_PROJECT_COUNT = 5;

const pickTitle = (random) => random.pickText(MAX_TITLE_LENGTH).trim();

export const waitForAutosave = () => jest.advanceTimersByTimeAsync(2000);

const creationOperations = {
  createBlankProject({ dispatch, random }) {
    const project = newProjectSchema.parse({
      type: random.pickItem(PROJECT_TYPES),
      title: pickTitle(random),
      width: String(random.pickInteger(100, 4000)),
      height: String(random.pickInteger(100, 4000)),
      background: random.pickColor(),
    });
    return dispatch(addProject({ project, pages: createBlankPages(project) }));
  },
  async createFromTemplate({ dispatch, pickPhotoUris, random }) {
    const template = random.pickItem(listTemplates(random.pickItem(PROJECT_TYPES)));
    await dispatch(createFromTemplate(template, await pickPhotoUris(random.pickInteger(0, 3))));
  },
  async createPhotoBook({ dispatch, pickPhotoUris, random }) {
    const uris = await pickPhotoUris(random.pickInteger(1, 6));
    await dispatch(
      createPhotoBook({ title: pickTitle(random), theme: random.pickItem(THEMES), uris }),
    );
  },
};

const copyOperations = {
  duplicateProject: ({ dispatch, projectIds, random }) =>
    dispatch(duplicateProject(random.pickItem(projectIds))),
  resizeProject: ({ dispatch, projectIds, random }) =>
    dispatch(resizeProject(random.pickItem(projectIds), random.pickItem(PAGE_PRESETS))),
  async exportAndImportProject({ dispatch, projectIds, random }) {
    const { uri } = await dispatch(exportFile(random.pickItem(projectIds), { format: 'lambook' }));
    await dispatch(importProject(uri));
  },
};

const libraryOperations = {
  openProject: ({ dispatch, projectIds, random }) =>
    dispatch(openProject(random.pickItem(projectIds))),
  renameProject: ({ dispatch, projectIds, random }) =>
    dispatch(renameProject(random.pickItem(projectIds), pickTitle(random))),
  startSharing: ({ dispatch, projectIds, random }) =>
    dispatch(updateShareInfo(random.pickItem(projectIds), { status: 'uploading' })),
  clearImageCache: ({ device }) => clearImageCache(device.fileSystem),
};

const saveOperations = {
  waitForAutosave,
  moveToBackground: ({ dispatch }) => dispatch(saveOpenProject()),
};

function leaveProject({ dispatch, project }) {
  dispatch(retainProject(project.id));
  return dispatch(releaseProject(project.id));
}

const hasProjects = ({ projectIds }) => projectIds.length > 0;
const canAddProject = ({ projectIds }) => projectIds.length < MAX_PROJECT_COUNT;

export default [
  { weight: 3, isAvailable: canAddProject, operations: creationOperations },
  {
    weight: 3,
    isAvailable: (context) => hasProjects(context) && canAddProject(context),
    operations: copyOperations,
  },
  { weight: 2, isAvailable: hasProjects, operations: libraryOperations },
  {
    weight: 20,
    isAvailable: (context) => hasProjects(context) && !context.project,
    operations: { openProjectFromHome: libraryOperations.openProject },
  },
  {
    weight: 5,
    isAvailable: ({ projectIds }) => projectIds.length > 3,
    operations: {
      deleteProject: ({ dispatch, projectIds, random }) =>
        dispatch(deleteProject(random.pickItem(projectIds))),
    },
  },
  { weight: 12, isAvailable: ({ project }) => project, operations: saveOperations },
  { weight: 3, isAvailable: ({ project }) => project, operations: { leaveProject } },
];
