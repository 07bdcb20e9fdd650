import { useSelector } from 'react-redux';

import ImageEditor from '../../components/imageeditor/ImageEditor';
import { isFramed } from '../../document/crop';
import { hasPhoto } from '../../document/photoFrames';
import useLayerEditor from '../../hooks/useLayerEditor';
import { selectCurrentPage } from '../../store/editorSlice';

/** Edits the photo that is selected in the Editor, which keeps the project open underneath. */
export default function ImageEditorScreen({ route }) {
  const { toolId, keepsFrame = false } = route.params ?? {};
  const { layer } = useLayerEditor();
  const collage = useSelector((state) => selectCurrentPage(state)?.collage);

  // The selection can change while this screen slides out.
  if (!layer || !hasPhoto(layer)) return null;
  const isInCollage = collage?.layerIds.includes(layer.id);
  return (
    <ImageEditor
      layer={layer}
      initialToolId={toolId}
      isFrameInitiallyKept={keepsFrame || isInCollage || isFramed(layer.props)}
    />
  );
}
