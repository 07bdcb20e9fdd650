import { CANVAS_COLORS } from '../../constants/canvasColors';
import { OptionTile } from '../common';
import PhotoSample from './PhotoSample';

const SAMPLE_SIZE = 56;

const MASK_LABELS = {
  none: 'Rectangle',
  rounded: 'Rounded',
  circle: 'Circle',
  arch: 'Arch',
  heart: 'Heart',
  star: 'Star',
  torn: 'Torn paper',
};

const BORDER_LABELS = { none: 'None', plain: 'Plain', instant: 'Instant', stamp: 'Stamp' };

/** The choice of one `mask` or one `border`. A white border needs a gray tile to show. */
export default function FrameTile({ photo, mask, border, ...tileProps }) {
  return (
    <OptionTile
      label={mask ? MASK_LABELS[mask] : BORDER_LABELS[border]}
      backgroundColor={border && CANVAS_COLORS.checkerDark}
      {...tileProps}
    >
      <PhotoSample photo={photo} mask={mask} border={border} size={SAMPLE_SIZE} />
    </OptionTile>
  );
}
