import { useDispatch } from 'react-redux';

import { MAX_TITLE_LENGTH } from '../constants/limits';
import { useDialog } from '../context/DialogContext';
import { deleteProject, duplicateProject, renameProject } from '../store/projectThunks';
import useDeleteSharedProject from './useDeleteSharedProject';
import useToast from './useToast';

/** Rename, Duplicate and Delete with their dialogs. Each takes a project or its summary. */
export default function useProjectActions() {
  const dispatch = useDispatch();
  const { confirmAction, promptText, runWithProgress } = useDialog();
  const { runWithErrorToast, showToast } = useToast();
  const requestSharedDelete = useDeleteSharedProject();

  async function requestRename(project) {
    const title = await promptText({
      title: 'Rename project',
      label: 'Title',
      initialValue: project.title,
      maxLength: MAX_TITLE_LENGTH,
    });
    if (title) await runWithErrorToast(() => dispatch(renameProject(project.id, title)));
  }

  async function requestDuplicate(project) {
    const copy = await runWithErrorToast(() =>
      runWithProgress('Duplicating', (options) => dispatch(duplicateProject(project.id, options))),
    );
    if (copy) showToast({ tone: 'success', title: `Created “${copy.title}”` });
  }

  async function requestDelete(project) {
    if (project.share?.webLink) {
      await requestSharedDelete(project);
      return;
    }
    const isConfirmed = await confirmAction({
      title: `Delete “${project.title}”?`,
      message: 'It will be removed from this phone. You can’t undo this.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runWithErrorToast(() => dispatch(deleteProject(project.id)));
  }

  return { requestDelete, requestDuplicate, requestRename };
}
