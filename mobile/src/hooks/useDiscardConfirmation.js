import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialog } from '../context/DialogContext';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `hasInput`, going back asks before it discards a project that is being set up. */
export default function useDiscardConfirmation(hasInput) {
  const navigation = useNavigation();
  const { confirmAction } = useDialog();

  const confirmDiscard = () =>
    confirmAction({
      title: 'Discard this project?',
      message: 'It hasn’t been created yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  usePreventRemove(hasInput, async ({ data: { action } }) => {
    const isGoingBack = BACK_ACTION_TYPES.includes(action.type);
    if (!isGoingBack || (await confirmDiscard())) navigation.dispatch(action);
  });
}
