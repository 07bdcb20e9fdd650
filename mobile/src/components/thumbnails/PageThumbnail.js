import { memo, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useThumbnailUri from '../../hooks/useThumbnailUri';
import { renderPageImage } from '../../rendering';
import ThumbnailImage from './ThumbnailImage';

function createRequest(page, resources, options) {
  const { width, height, background, showPageNumbers } = resources.project;
  return {
    subjectId: page.id,
    content: page,
    parameters: [options.width, width, height, background, showPageNumbers && options.pageIndex],
    layers: page.layers,
    format: 'jpeg',
    render: (signal) => renderPageImage(page, resources, { ...options, signal }),
  };
}

/** `width` is in points. `page` is undefined while it loads. */
function PageThumbnail({ project, page, pageIndex, width }) {
  const { renderer } = useServices();
  const request = useMemo(() => {
    const options = { width: PixelRatio.getPixelSizeForLayoutSize(width), pageIndex };
    return page && createRequest(page, renderer.getResources(project), options);
  }, [renderer, project, page, pageIndex, width]);
  const uri = useThumbnailUri(request);

  return (
    <ThumbnailImage
      uri={uri}
      subjectId={page?.id}
      width={width}
      height={(width * project.height) / project.width}
      backgroundColor={page?.background?.color ?? project.background}
    />
  );
}

export default memo(PageThumbnail);
