import { buildTemplate } from '../../templates/buildTemplate';
import { fitImageSize } from '../../utils/imageSize';
import BookCover from '../projects/BookCover';
import PageThumbnail from '../thumbnails/PageThumbnail';
import ThumbnailCard from '../thumbnails/ThumbnailCard';

// Thumbnails are cached by page identity, so each template is built once.
const contentByTemplate = new WeakMap();

function getContent(template) {
  if (!contentByTemplate.has(template)) contentByTemplate.set(template, buildTemplate(template));
  return contentByTemplate.get(template);
}

/** A page of a template at its own aspect ratio, within `maxWidth` × `maxHeight` points. */
export default function TemplateThumbnail({
  template,
  pageIndex = 0,
  maxWidth = Infinity,
  maxHeight = Infinity,
}) {
  const { project, pages } = getContent(template);
  const page = pages[pageIndex];
  const size = fitImageSize(project, { width: maxWidth, height: maxHeight });
  const image = <PageThumbnail project={project} page={page} width={size.width} />;

  if (page.coverStyle) {
    return (
      <BookCover coverStyle={page.coverStyle} spineColor={page.spineColor} {...size}>
        {image}
      </BookCover>
    );
  }
  return <ThumbnailCard>{image}</ThumbnailCard>;
}
