import { parseWebLink } from './links';
import { isQrCode } from './qrCodeLayer';

/** Only the token changes, so a query such as `?page=4` stays. */
function replaceInUrl(url, oldWebLink, newWebLink) {
  const target = parseWebLink(url);
  const { serverUrl, token } = parseWebLink(oldWebLink);
  if (target?.serverUrl !== serverUrl || target.token !== token) return url;
  return url.replace(`/v/${token}`, `/v/${parseWebLink(newWebLink).token}`);
}

function replaceInLayer(layer, oldWebLink, newWebLink) {
  const { link, props } = layer;
  let newLayer = layer;
  if (link?.type === 'url') {
    const url = replaceInUrl(link.url, oldWebLink, newWebLink);
    if (url !== link.url) newLayer = { ...newLayer, link: { ...link, url } };
  }
  if (isQrCode(layer)) {
    const qrText = replaceInUrl(props.qrText, oldWebLink, newWebLink);
    if (qrText !== props.qrText) newLayer = { ...newLayer, props: { ...props, qrText } };
  }
  return newLayer;
}

/** Points the links and QR codes for `oldWebLink` at `newWebLink`. Returns `page` if it has none. */
export function replaceWebLink(page, oldWebLink, newWebLink) {
  const layers = page.layers.map((layer) => replaceInLayer(layer, oldWebLink, newWebLink));
  return layers.some((layer, index) => layer !== page.layers[index]) ? { ...page, layers } : page;
}
