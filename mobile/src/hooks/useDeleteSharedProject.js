import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { deleteProject } from '../store/projectThunks';
import { stopSharing } from '../store/shareThunks';
import useSignInGate from './useSignInGate';
import useToast from './useToast';

/** Returns Delete for a shared project. If its link cannot be closed as asked, the project stays. */
export default function useDeleteSharedProject() {
  const dispatch = useDispatch();
  const { chooseOption } = useDialog();
  const { runWithErrorToast } = useToast();
  const runSignedIn = useSignInGate();

  return async function requestSharedDelete({ id, title }) {
    const choice = await chooseOption({
      title: `Delete “${title}”?`,
      message:
        'It will be removed from this phone. You can’t undo this. If you keep its link, you can stop sharing later in Settings.',
      options: [
        { label: 'Delete and stop sharing', value: { stopsSharing: true }, variant: 'danger' },
        { label: 'Delete and keep link', value: { stopsSharing: false }, variant: 'dangerText' },
      ],
    });
    if (!choice) return;
    await runWithErrorToast(async () => {
      if (choice.stopsSharing) await runSignedIn(() => dispatch(stopSharing(id)));
      await dispatch(deleteProject(id));
    });
  };
}
