import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { describeSkippedPhotos } from '../utils/photoLabels';
import useShowProject from './useShowProject';
import useToast from './useToast';

/**
 * Returns a function that runs a thunk of store/templateThunks with progress and Cancel, reports
 * skipped photos, and opens the new project. It never rejects: a failure is shown.
 */
export default function useCreateFromPhotos() {
  const dispatch = useDispatch();
  const showProject = useShowProject();
  const { runWithProgress } = useDialog();
  const { runWithErrorToast, showToast } = useToast();

  return ({ progressTitle, pickedCount, createThunk }) =>
    runWithErrorToast(async () => {
      const result = await runWithProgress(progressTitle, (taskOptions) =>
        dispatch(createThunk(taskOptions)),
      );
      if (result.photos.length < pickedCount) showToast(describeSkippedPhotos(result, pickedCount));
      await showProject(result.summary);
    });
}
