import { listBookAssetPaths } from '../../document/assetPaths';
import { getCoverScale } from '../../document/geometry';
import { getSourceScale } from '../../rendering/photo/sourceMatrix';
import { throwIfCancelled } from '../../utils/errors';
import { findImageExtension, readImageSize } from '../imageHeader';

const usesAsset = ({ kind, props }, path) =>
  kind === 'image' && (props.currentPath === path || props.originalPath === path);

const replaceSourceSize = (props, { width, height }) => ({
  ...props,
  sourceWidth: width,
  sourceHeight: height,
});

/** Returns the most page pixels that one pixel of the image covers, on any page. */
function getRequiredScale({ project, pages }, path, imageSize) {
  const isBackground = pages.some((page) => page.background?.path === path);
  const layerScales = pages
    .flatMap((page) => page.layers.filter((layer) => usesAsset(layer, path)))
    .map((layer) => layer.scale * getSourceScale(replaceSourceSize(layer.props, imageSize)));
  return Math.max(isBackground ? getCoverScale(imageSize, project) : 0, ...layerScales);
}

/** Resolves to `{ uri, width, height }`, or to null when the original should be kept. */
async function resamplePhoto({ fileSystem, imageManipulator }, content, path, createUri) {
  const originalUri = content.getAssetUri(path);
  const bytes = await fileSystem.readBytes(originalUri);
  const imageSize = readImageSize(bytes);
  const scale = imageSize ? getRequiredScale(content, path, imageSize) : 1;
  if (scale >= 1) return null;

  const maxSide = Math.ceil(scale * Math.max(imageSize.width, imageSize.height));
  const format = findImageExtension(bytes) === 'jpg' ? 'jpeg' : 'png';
  const [photo] = await imageManipulator.convertImage(originalUri, [{ maxSide, format }]);
  const uri = await createUri(`photo.${format}`);
  await fileSystem.moveFile(photo.uri, uri);
  return (await fileSystem.getFileSize(uri)) < bytes.length ? { ...photo, uri } : null;
}

/**
 * Resolves to a book's content whose photos have no more pixels than its pages show.
 *
 * @param {(fileName: string) => Promise<string>} createUri Names the files of the smaller copies.
 */
export async function resamplePhotos(device, content, createUri, { signal, onProgress } = {}) {
  const paths = listBookAssetPaths(content.pages);
  const photosByPath = new Map();
  for (const [index, path] of paths.entries()) {
    throwIfCancelled(signal);
    onProgress?.(index / paths.length, `Resizing photo ${index + 1} of ${paths.length}`);
    photosByPath.set(path, await resamplePhoto(device, content, path, createUri));
  }

  function updateSourceSize(layer) {
    const photo = layer.kind === 'image' && photosByPath.get(layer.props.currentPath);
    return photo ? { ...layer, props: replaceSourceSize(layer.props, photo) } : layer;
  }

  return {
    project: content.project,
    pages: content.pages.map((page) => ({ ...page, layers: page.layers.map(updateSourceSize) })),
    getAssetUri: (path) => photosByPath.get(path)?.uri ?? content.getAssetUri(path),
  };
}
