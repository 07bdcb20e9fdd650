// URIs are derived at each use and never stored, because an iOS update moves the app's directories.

export function joinUri(directoryUri, ...names) {
  return [directoryUri, ...names.map(encodeURIComponent)].join('/');
}

/** `projects/<project id>/` holds a project's manifests, `pages/` and `assets/`. */
export function getProjectsUri(fileSystem, ...names) {
  return joinUri(fileSystem.documentDirectory, 'projects', ...names);
}

/** `images/<project id>/` holds a project's `proxies/` and `thumbnails/`, which can be regenerated. */
export function getImageCacheUri(fileSystem, ...names) {
  return joinUri(fileSystem.cacheDirectory, 'images', ...names);
}

export function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}
