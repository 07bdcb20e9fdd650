import { CancellationError, UserFacingError } from '../utils/errors';

// Both platforms refuse writes before the available space reaches zero.
const LOW_SPACE_BYTES = 50 * 1024 * 1024;

/**
 * Runs `task`, and reports its failure as "Not enough space" if the disk is nearly full.
 * The file system has no error code for a full disk.
 */
export async function runStorageWrite(fileSystem, task) {
  try {
    return await task();
  } catch (error) {
    if (error instanceof UserFacingError || error instanceof CancellationError) throw error;
    const availableBytes = await fileSystem.getAvailableBytes();
    if (availableBytes >= LOW_SPACE_BYTES) throw error;
    throw new UserFacingError(`Write failed with availableBytes=${availableBytes}`, {
      title: 'Not enough space',
      description: 'Free up some space on your phone, then try again.',
      code: 'not_enough_space',
      cause: error,
    });
  }
}

/** Names the project, because the message also shows on Home and in place of another project. */
export function createSaveError(project, cause) {
  const isDiskFull = cause.code === 'not_enough_space';
  const advice = isDiskFull
    ? 'Free up some space or delete another project, and they’ll be saved.'
    : 'Snipfold keeps trying while it’s open.';
  return new UserFacingError(`Saving project ${project.id} failed: ${cause.message}`, {
    title: isDiskFull ? cause.title : 'Couldn’t save',
    description: `Your latest changes to “${project.title}” aren’t saved yet. ${advice}`,
    code: isDiskFull ? cause.code : 'save_failed',
    cause,
  });
}

export function createProjectNotFoundError(projectId) {
  return new UserFacingError(`Project ${projectId} has no manifest`, {
    title: 'Project not found',
    description: 'It may have been deleted, or it is on another phone.',
    code: 'project_not_found',
  });
}

export function createCorruptProjectError(projectId) {
  return new UserFacingError(`No revision of project ${projectId} can be parsed`, {
    title: 'This project can’t be opened',
    description: 'Its files are damaged.',
    code: 'corrupt_project',
  });
}

export function createCorruptPageError(projectId, pageId) {
  return new UserFacingError(`Page ${pageId} of project ${projectId} is missing or corrupt`, {
    title: 'A page can’t be opened',
    description: 'Its file is missing or damaged.',
    code: 'corrupt_page',
  });
}
