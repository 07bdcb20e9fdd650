import { useDispatch, useSelector } from 'react-redux';

import { MAX_LAYERS_PER_PAGE } from '../../constants/limits';
import { createNewPhotos } from '../../document/newLayers';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import useToast from '../../hooks/useToast';
import { selectCurrentPage } from '../../store/editorSlice';
import { insertNewLayers } from '../../store/layerThunks';
import { SheetMessage } from '../common';
import EmptyFrameRow from '../photo/EmptyFrameRow';
import PhotoSourceButtons from './PhotoSourceButtons';
import ToolSheet from './ToolSheet';

export default function ImageSheet({ onClose }) {
  const dispatch = useDispatch();
  const { pickPhotos } = usePhotoPicker();
  const { runWithErrorToast } = useToast();
  const layerCount = useSelector((state) => selectCurrentPage(state).layers.length);
  const maxCount = MAX_LAYERS_PER_PAGE - layerCount;

  async function addPhotos(source) {
    const photos = await pickPhotos({ source, allowsMultiple: true, maxCount });
    if (photos.length === 0) return;
    dispatch(insertNewLayers((page, project) => createNewPhotos(page, project, photos)));
    onClose();
  }

  return (
    <ToolSheet title="Add photos">
      {maxCount > 0 ? (
        <>
          <PhotoSourceButtons onSelect={(source) => runWithErrorToast(() => addPhotos(source))} />
          <EmptyFrameRow onAdded={onClose} />
        </>
      ) : (
        <SheetMessage>
          This page is full. Delete one of its {MAX_LAYERS_PER_PAGE} layers to add a photo.
        </SheetMessage>
      )}
    </ToolSheet>
  );
}
