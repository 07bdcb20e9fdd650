/** Returns the distinct asset paths that the page's background and layers refer to. */
export function listAssetPaths(page) {
  const layerPaths = page.layers
    .filter((layer) => layer.kind === 'image')
    .flatMap(({ props }) => [props.originalPath, props.currentPath]);
  return [...new Set([page.background?.path, ...layerPaths].filter(Boolean))];
}

export function listBookAssetPaths(pages) {
  return [...new Set(pages.flatMap(listAssetPaths))];
}

/** @param {(path: string) => string} getNewPath */
export function rewriteLayerAssetPaths(layer, getNewPath) {
  if (layer.kind !== 'image') return layer;
  const { originalPath, currentPath } = layer.props;
  return {
    ...layer,
    props: {
      ...layer.props,
      originalPath: originalPath && getNewPath(originalPath),
      currentPath: currentPath && getNewPath(currentPath),
    },
  };
}

/** @param {(path: string) => string} getNewPath */
export function rewriteAssetPaths(page, getNewPath) {
  const { background } = page;
  return {
    ...page,
    background: background?.path
      ? { ...background, path: getNewPath(background.path) }
      : background,
    layers: page.layers.map((layer) => rewriteLayerAssetPaths(layer, getNewPath)),
  };
}
