import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { importWebLink } from '../store/webLinkThunks';
import { formatErrorText } from '../utils/errorText';
import useShowProject from './useShowProject';

const PASSCODE_ERROR_CODES = ['passcode_required', 'invalid_passcode'];

/** Returns a function that imports and opens a copy of the shared book at `url`. It may reject. */
export default function useOpenWebLink() {
  const dispatch = useDispatch();
  const { promptText, runWithProgress } = useDialog();
  const showProject = useShowProject();

  const promptForPasscode = (error) =>
    promptText({
      title: 'This book has a passcode',
      message: 'Don’t have it? Ask the person who shared the book.',
      label: 'Passcode',
      confirmLabel: 'Open',
      error: error.code === 'invalid_passcode' ? formatErrorText(error) : null,
      secureTextEntry: true,
      autoCapitalize: 'none',
    });

  return async function openWebLink({ url, passcode }) {
    try {
      const summary = await runWithProgress('Opening shared book', (taskOptions) =>
        dispatch(importWebLink(url, { passcode, ...taskOptions })),
      );
      await showProject(summary);
    } catch (error) {
      if (!PASSCODE_ERROR_CODES.includes(error.code)) throw error;
      const typedPasscode = await promptForPasscode(error);
      if (typedPasscode) await openWebLink({ url, passcode: typedPasscode });
    }
  };
}
