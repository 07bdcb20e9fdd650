import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useDialog } from '../../context/DialogContext';
import useBackButton from '../../hooks/useBackButton';
import {
  editRedone,
  editUndone,
  selectCanRedo,
  selectCanUndo,
  selectCurrentPage,
} from '../../store/editorSlice';
import { editPage } from '../../store/editThunks';
import { AppText, Button, IconButton } from '../common';

/** Undo and Redo use the page's history, but reach only the steps that were made on this screen. */
export default function ImageEditorTopBar() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const canUndo = useSelector(selectCanUndo);
  const canRedo = useSelector(selectCanRedo);
  const page = useSelector(selectCurrentPage);
  const [initialPage] = useState(page);
  const [hasUndone, setHasUndone] = useState(false);
  const hasChanges = page !== initialPage;

  function undoEdit() {
    setHasUndone(true);
    dispatch(editUndone());
  }

  async function cancelEditing() {
    if (hasChanges) {
      const isConfirmed = await confirmAction({
        title: 'Discard your changes?',
        message: 'The photo goes back to how it was.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      // A link can open another project while the dialog is showing.
      if (!isConfirmed || !navigation.isFocused()) return;
      dispatch(editPage(() => initialPage));
    }
    navigation.goBack();
  }
  useBackButton(cancelEditing);

  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton icon="close" label="Cancel" onPress={cancelEditing} />
      <AppText variant="subheading" role="heading" numberOfLines={1} className="mx-1 flex-1">
        Photo
      </AppText>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!hasChanges || !canUndo}
        onPress={undoEdit}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={!hasUndone || !canRedo}
        onPress={() => dispatch(editRedone())}
      />
      <Button label="Done" variant="accent" className="ml-1" onPress={() => navigation.goBack()} />
    </View>
  );
}
