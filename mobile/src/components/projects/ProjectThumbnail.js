import { Image } from 'expo-image';

import useProjectThumbnail from '../../hooks/useProjectThumbnail';
import { fitImageSize } from '../../utils/imageSize';
import ThumbnailCard from '../thumbnails/ThumbnailCard';
import BookCover from './BookCover';

const FADE_DURATION_MS = 120;

/** A project's first page at its own aspect ratio, within `maxWidth` × `maxHeight` points. */
export default function ProjectThumbnail({ summary, maxWidth, maxHeight }) {
  const source = useProjectThumbnail(summary);
  const size = fitImageSize(summary, { width: maxWidth, height: maxHeight });
  const image = (
    <Image
      source={source}
      recyclingKey={summary.id}
      cachePolicy="memory"
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      style={{ ...size, backgroundColor: summary.background }}
    />
  );

  if (summary.type !== 'book') {
    return <ThumbnailCard>{image}</ThumbnailCard>;
  }
  const { coverStyle, spineColor, readingDirection } = summary;
  return (
    <BookCover
      coverStyle={coverStyle}
      spineColor={spineColor}
      readingDirection={readingDirection}
      {...size}
    >
      {image}
    </BookCover>
  );
}
