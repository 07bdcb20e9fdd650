import { countFrames } from '../../templates/buildTemplate';
import { formatPhotoCount } from '../../utils/photoLabels';
import { formatPageCount } from '../../utils/projectLabels';

/** Returns a caption such as `3 photos` or `5 pages · 7 photos`. */
export function formatTemplateCaption({ type, pages }) {
  const photoLabel = formatPhotoCount(countFrames(pages));
  return type === 'book' ? `${formatPageCount(pages.length)} · ${photoLabel}` : photoLabel;
}
