import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { useDevice } from '../context/ServicesContext';
import { importProject } from '../store/importThunks';
import useShowProject from './useShowProject';
import useToast from './useToast';

/** Both functions show progress, open the new project, and report a failure in a toast. */
export default function useImportProject() {
  const dispatch = useDispatch();
  const { documentPicker } = useDevice();
  const { runWithProgress } = useDialog();
  const { runWithErrorToast, showToast } = useToast();
  const showProject = useShowProject();

  const importFile = (uri) =>
    runWithErrorToast(async () => {
      const summary = await runWithProgress('Importing', (taskOptions) =>
        dispatch(importProject(uri, taskOptions)),
      );
      showToast({ tone: 'success', title: 'Added to your projects' });
      await showProject(summary);
    });

  async function pickAndImportFile() {
    const file = await runWithErrorToast(() => documentPicker.pickFile());
    if (file) await importFile(file.uri);
  }

  return { importFile, pickAndImportFile };
}
