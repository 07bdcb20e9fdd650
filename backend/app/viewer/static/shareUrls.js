const { sharePath, accessKey } = document.body.dataset;

function buildShareUrl(path, parameters = {}) {
  const url = new URL(`${sharePath}/${path}`, location.href);
  url.search = new URLSearchParams(accessKey ? { ...parameters, key: accessKey } : parameters);
  return url.href;
}

export function getManifestUrl() {
  return buildShareUrl('manifest');
}

export function getEventsUrl() {
  return buildShareUrl('events').replace(/^http/, 'ws');
}

export function getPageUrl(pageIndex, version) {
  return buildShareUrl(`pages/${pageIndex}`, { version });
}

export function getThumbnailUrl(pageIndex, version) {
  return buildShareUrl(`thumbnails/${pageIndex}`, { version });
}
