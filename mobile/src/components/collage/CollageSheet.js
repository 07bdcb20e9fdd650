import { useDispatch, useSelector } from 'react-redux';

import { addCollagePhotos, listArrangeableLayers, shuffleCollage } from '../../document/collage';
import { MAX_COLLAGE_PHOTOS } from '../../document/collageLayouts';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import useToast from '../../hooks/useToast';
import { selectCurrentPage, selectOpenProject } from '../../store/editorSlice';
import { editPage } from '../../store/editThunks';
import { AppText, Button, IconButton } from '../common';
import ToolSheet from '../editor/ToolSheet';
import CollageControls from './CollageControls';

export default function CollageSheet() {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const photoCount = useSelector((state) => listArrangeableLayers(selectCurrentPage(state)).length);
  const { pickPhotos } = usePhotoPicker();
  const { runWithErrorToast } = useToast();
  const maxCount = MAX_COLLAGE_PHOTOS - photoCount;

  async function addPhotos() {
    const photos = await pickPhotos({ allowsMultiple: true, maxCount });
    if (photos.length === 0) return;
    await runWithErrorToast(() =>
      dispatch(editPage((page) => addCollagePhotos(page, project, photos))),
    );
  }

  if (photoCount === 0) {
    return (
      <ToolSheet title="Collage">
        <AppText color="textMuted" className="mb-2">
          Pick up to {MAX_COLLAGE_PHOTOS} photos. They get a layout that suits their shapes.
        </AppText>
        <Button label="Choose photos" icon="images-outline" onPress={addPhotos} />
      </ToolSheet>
    );
  }

  const headerActions = (
    <>
      <Button
        label="Shuffle"
        icon="shuffle"
        variant="text"
        disabled={photoCount === 1}
        onPress={() => dispatch(editPage((page) => shuffleCollage(page, project)))}
      />
      <IconButton
        icon="add-circle-outline"
        label="Add photos"
        color="primary"
        disabled={maxCount === 0}
        onPress={addPhotos}
      />
    </>
  );

  return (
    <ToolSheet title="Collage" headerActions={headerActions}>
      <CollageControls />
      {photoCount > 1 && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {maxCount === 0 && `A collage holds ${MAX_COLLAGE_PHOTOS} photos. `}
          In a layout, drag a photo onto another to swap.
        </AppText>
      )}
    </ToolSheet>
  );
}
