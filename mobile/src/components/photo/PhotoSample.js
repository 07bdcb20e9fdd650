import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createLayer } from '../../document/factories';
import { selectOpenProject } from '../../store/editorSlice';
import LayerThumbnail from '../thumbnails/LayerThumbnail';

const SAMPLE_FRAME = { w: 100, h: 100, cornerRadius: 20, borderWidth: 12 };
const NO_PHOTO = { originalPath: null, currentPath: null };

/**
 * A square thumbnail of a photo with one `mask`, `border` or `filter`, for an `OptionTile`. It is
 * drawn again only when the photo or its crop changes.
 *
 * @param {object} props
 * @param {object} [props.photo] An image layer's props. Without it, the sample is an empty frame.
 */
export default function PhotoSample({ photo = NO_PHOTO, size, mask, border, filter }) {
  const project = useSelector(selectOpenProject);
  const { originalPath, currentPath, sourceWidth, sourceHeight } = photo;
  const { crop, rotation90, flipped, maskStrokes } = photo;

  const source = useMemo(
    () => ({ originalPath, currentPath, sourceWidth, sourceHeight, maskStrokes }),
    [originalPath, currentPath, sourceWidth, sourceHeight, maskStrokes],
  );
  const layer = useMemo(() => {
    const options = { crop, rotation90, flipped, mask, border, filter };
    return createLayer('image', { ...SAMPLE_FRAME, ...source, ...options }, { id: 'sample' });
  }, [source, crop, rotation90, flipped, mask, border, filter]);

  return <LayerThumbnail project={project} layer={layer} size={size} />;
}
