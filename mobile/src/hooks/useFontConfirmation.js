import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { findUnavailableFonts } from '../store/exportThunks';
import { CancellationError } from '../utils/errors';

/**
 * Returns a function that takes the arguments of `findUnavailableFonts`, and asks whether to go on
 * without a font. It rejects with CancellationError if the user declines.
 */
export default function useFontConfirmation(confirmLabel) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();

  return async function confirmFonts(projectId, settings, taskOptions) {
    const families = await dispatch(findUnavailableFonts(projectId, settings, taskOptions));
    if (families.length === 0) return;
    const isConfirmed = await confirmAction({
      title: 'Font unavailable',
      message: `${families.join(', ')} couldn’t be downloaded, so that text will be in the default font.`,
      confirmLabel,
    });
    if (!isConfirmed) throw new CancellationError();
  };
}
