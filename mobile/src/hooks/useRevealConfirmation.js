import { useDialog } from '../context/DialogContext';
import { formatPageName } from '../document/bookPages';
import { CancellationError } from '../utils/errors';

const MAX_LISTED_WORD_COUNT = 8;

function formatWords(revealedWords) {
  const labels = revealedWords
    .slice(0, MAX_LISTED_WORD_COUNT)
    .map(({ word, pageIndex }) => `“${word}” (${formatPageName(pageIndex)})`);
  const remainingCount = revealedWords.length - labels.length;
  return labels.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}

/** Returns `writeSharePackage`'s `confirmRevealedWords`. Cancel rejects with CancellationError. */
export default function useRevealConfirmation() {
  const { chooseOption } = useDialog();

  return async function confirmRevealedWords(revealedWords) {
    const isConfirmed = await chooseOption({
      title: 'Share notes and links with covered words?',
      message: `They give away ${formatWords(revealedWords)}. Keep quiz answers, and leave out anything private.`,
      options: [
        { label: 'Leave them out', value: false },
        { label: 'Keep them', value: true, variant: 'secondary' },
      ],
    });
    if (isConfirmed === null) throw new CancellationError();
    return isConfirmed;
  };
}
