import { useStore } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { hasChangedSinceShared } from '../document/shareInfo';
import { selectProjectSummary } from '../store/librarySlice';
import { saveOpenProject } from '../store/openProjectThunks';
import { CancellationError } from '../utils/errors';
import useShareActions from './useShareActions';

/**
 * Returns a function that offers to update a shared book that has changed, before it is presented.
 * It rejects with CancellationError if the user cancels, or if the update fails.
 */
export default function useUpdateOffer() {
  const { dispatch, getState } = useStore();
  const { chooseOption } = useDialog();
  const { shareBook } = useShareActions();

  function findOutdatedShare(projectId) {
    const summary = selectProjectSummary(getState(), projectId);
    return summary?.share?.webLink && hasChangedSinceShared(summary) ? summary.share : null;
  }

  return async function offerUpdate(projectId) {
    await dispatch(saveOpenProject());
    const share = findOutdatedShare(projectId);
    if (!share) return;

    const shouldUpdate = await chooseOption({
      title: 'Changed since you shared it',
      message: 'Readers have the earlier version, so they may see other pages than you do.',
      options: [
        { label: 'Update and present', value: true },
        { label: 'Present anyway', value: false, variant: 'secondary' },
      ],
    });
    if (shouldUpdate === null) throw new CancellationError();
    if (!shouldUpdate) return;

    await shareBook(projectId, { includesLayers: share.includesLayers });
    if (findOutdatedShare(projectId)) throw new CancellationError();
  };
}
