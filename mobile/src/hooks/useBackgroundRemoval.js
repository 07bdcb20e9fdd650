import { useDispatch } from 'react-redux';

import { useDialog } from '../context/DialogContext';
import { getRevertChanges } from '../document/cutout';
import { removeBackground } from '../store/cutoutThunks';
import useIsOnline from './useIsOnline';
import useLayerEditor from './useLayerEditor';
import useToast from './useToast';

/** Works on the selected photo. `startRemoval` shows its own spinner, Cancel and error toast. */
export default function useBackgroundRemoval() {
  const dispatch = useDispatch();
  const { layer, editProps } = useLayerEditor();
  const { runWithProgress } = useDialog();
  const { runWithErrorToast } = useToast();

  function startRemoval() {
    return runWithErrorToast(() =>
      runWithProgress('Removing the background', (options) =>
        dispatch(removeBackground(layer.id, options)),
      ),
    );
  }

  return {
    isOnline: useIsOnline(),
    isRemoved: layer.props.bgRemoved,
    startRemoval,
    revertRemoval: () => editProps(getRevertChanges(layer.props)),
  };
}
