import { nanoid } from '@reduxjs/toolkit';

import { rewriteAssetPaths } from '../../document/assetPaths';
import { getCover } from '../../document/bookPages';
import { replaceLayers } from '../../document/layerOperations';

const DEFAULT_FRAME_SIDE = 400;

/** Without a box, a photo shows its crop at one layer pixel per pixel of the image in the file. */
function fillPhotoSizes(props, { width, height, originalSize }) {
  const cropSides = [props.crop.w * originalSize.width, props.crop.h * originalSize.height];
  const [boxWidth, boxHeight] = props.rotation90 % 2 === 0 ? cropSides : cropSides.reverse();
  return {
    ...props,
    originalPath: props.originalPath ?? props.currentPath,
    sourceWidth: width,
    sourceHeight: height,
    w: props.w ?? boxWidth,
    h: props.h ?? boxHeight,
  };
}

function fillImageSizes(layer, photosByPath) {
  if (layer.kind !== 'image') return layer;
  const props = layer.props.currentPath
    ? fillPhotoSizes(layer.props, photosByPath.get(layer.props.currentPath))
    : { w: DEFAULT_FRAME_SIDE, h: DEFAULT_FRAME_SIDE, ...layer.props };
  return { ...layer, props };
}

/** Returns copies with new ids, and a map from the old ids to the new ones. */
function assignNewIds(items) {
  const copies = items.map((item) => ({ ...item, id: nanoid() }));
  return { copies, newIds: new Map(items.map(({ id }, index) => [id, copies[index].id])) };
}

/** A link to a page that the file does not have is dropped. */
function remapPageLink(layer, newPageIds) {
  if (layer.link?.type !== 'page') return layer;
  const pageId = newPageIds.get(layer.link.pageId);
  return { ...layer, link: pageId ? { type: 'page', pageId } : null };
}

/** The id of a deleted layer stays, because `layerIds` and `cells` correspond by index. */
function remapCollage(collage, newLayerIds) {
  if (!collage) return null;
  return { ...collage, layerIds: collage.layerIds.map((id) => newLayerIds.get(id) ?? id) };
}

function convertPage(page, newPageIds, photosByPath) {
  const { copies, newIds } = assignNewIds(page.layers);
  const layers = copies
    .sort((first, second) => first.z - second.z)
    .map((layer) => fillImageSizes(remapPageLink(layer, newPageIds), photosByPath));
  return rewriteAssetPaths(
    replaceLayers({ ...page, collage: remapCollage(page.collage, newIds) }, layers),
    (path) => photosByPath.get(path).path,
  );
}

const fillCover = (page) => ({ ...page, ...getCover(page) });

/**
 * Returns a file's pages as a new project holds them: new ids, local asset paths, contiguous `z`
 * and every image size.
 *
 * @param {Map<string, object>} photosByPath By path in the file: the stored asset's `path`, `width`
 *   and `height`, and the `originalSize` of the image in the file.
 */
export function createImportedPages({ project, pages }, photosByPath) {
  const { copies, newIds } = assignNewIds(pages);
  return copies
    .map((page) => convertPage(page, newIds, photosByPath))
    .map((page, index) => (project.type === 'book' && index === 0 ? fillCover(page) : page));
}
