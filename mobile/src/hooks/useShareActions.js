import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { formatShareOwner } from '../document/shareInfo';
import { resetWebLink } from '../store/linkResetThunks';
import { changeShareAccess, findForeignShare, stopSharing } from '../store/shareThunks';
import { shareProject } from '../store/shareUploadThunks';
import { CancellationError } from '../utils/errors';
import useFontConfirmation from './useFontConfirmation';
import useRevealConfirmation from './useRevealConfirmation';
import useSignInGate from './useSignInGate';
import useToast from './useToast';

const PASSCODE_LENGTH_RANGE = { min: 4, max: 64 };
const LINKS_REWRITTEN_DESCRIPTION =
  'Its own links and QR codes now use it. Update the shared book so readers get them.';

/** Sharing commands with their dialogs. Each signs in if needed, and shows a failure in a toast. */
export default function useShareActions() {
  const dispatch = useDispatch();
  const { confirmAction, promptText, runWithProgress } = useDialog();
  const { runWithErrorToast, showToast } = useToast();
  const runSignedIn = useSignInGate();
  const confirmFonts = useFontConfirmation('Share anyway');
  const confirmRevealedWords = useRevealConfirmation();

  const runCommand = (thunk, successTitle) =>
    runWithErrorToast(async () => {
      await runSignedIn(() => dispatch(thunk));
      showToast({ tone: 'success', title: successTitle });
    });

  async function confirmNewLink(projectId) {
    const share = await dispatch(findForeignShare(projectId));
    if (!share) return;
    const isConfirmed = await confirmAction({
      title: 'Another account shared this book',
      message: `Its link will keep showing the earlier version. To update or close that link, sign in as ${formatShareOwner(share)}.`,
      confirmLabel: 'Create a new link',
    });
    if (!isConfirmed) throw new CancellationError();
  }

  function shareBook(projectId, { includesLayers }) {
    async function uploadBook(taskOptions) {
      await confirmNewLink(projectId);
      await confirmFonts(projectId, {}, taskOptions);
      await dispatch(
        shareProject(projectId, { includesLayers, confirmRevealedWords, ...taskOptions }),
      );
    }
    return runWithErrorToast(() => runSignedIn(() => runWithProgress('Sharing', uploadBook)));
  }

  async function requestPasscode(projectId, rejectedText) {
    const { min, max } = PASSCODE_LENGTH_RANGE;
    const passcode = await promptText({
      title: 'Set a passcode',
      message: 'Readers will need it to open the book. Send it to them yourself.',
      label: 'Passcode',
      initialValue: rejectedText,
      error: rejectedText && `Use at least ${min} characters.`,
      maxLength: max,
      autoCapitalize: 'none',
      autoCorrect: false,
    });
    if (!passcode) return;
    if ([...passcode].length < min) await requestPasscode(projectId, passcode);
    else await runCommand(changeShareAccess(projectId, { passcode }), 'Passcode set');
  }

  const removePasscode = (projectId) =>
    runCommand(changeShareAccess(projectId, { passcode: null }), 'Passcode removed');

  async function requestLinkReset(projectId) {
    const isConfirmed = await confirmAction({
      title: 'Reset the link?',
      message: 'The book gets a new link. The old one stops working, in QR codes and embeds too.',
      confirmLabel: 'Reset link',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithErrorToast(async () => {
      const changedPageCount = await runSignedIn(() => dispatch(resetWebLink(projectId)));
      const description = changedPageCount > 0 ? LINKS_REWRITTEN_DESCRIPTION : undefined;
      showToast({ tone: 'success', title: 'The book has a new link', description });
    });
  }

  async function requestStopSharing(projectId, title) {
    const isConfirmed = await confirmAction({
      title: `Stop sharing “${title}”?`,
      message:
        'Its link stops working and it’s removed from your drive. Nothing on this phone is deleted.',
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (isConfirmed) await runCommand(stopSharing(projectId), 'No longer shared');
  }

  return { removePasscode, requestLinkReset, requestPasscode, requestStopSharing, shareBook };
}
