export { drawBackground } from './background';
export { decodeImage, encodeImage, renderImage } from './images';
export { listInteractiveAreas } from './interactiveAreas';
export {
  drawLayer,
  findLayerAtPoint,
  getLayerBounds,
  getLayerPaintBounds,
  isPointOnLayer,
} from './layers';
export { encodePage, renderLayerImage, renderPageImage } from './offscreen';
export { drawPage } from './page';
export { drawPageNumber, listPageNumberLayers } from './pageNumber';
export { listFullSizeRequests, listScreenRequests } from './photo/photoRequests';
export { getSourceMatrix } from './photo/sourceMatrix';
export { createRenderer } from './renderer';
export { applyTransform } from './skiaObjects';
export { drawStroke } from './strokes';
export { getFontSignature, listMissingFonts, loadFonts } from './text/fontRegistry';
