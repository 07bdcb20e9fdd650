import { drawCastShadow, drawClipped, drawGrain, fillGradient } from '../painting';
import { darkenColor, lightenColor } from '../tones';

/** Fills `outline` with paper. `drawPrint` paints what is printed on it. */
export function drawPaperSurface(canvas, outline, { width, height, color }, drawPrint) {
  const tones = [lightenColor(color, 0.06), color, darkenColor(color, 0.04)];
  fillGradient(canvas, outline, [0, 0, width, height], tones);
  drawClipped(canvas, outline, () => {
    drawPrint?.();
    drawGrain(canvas, { width, height });
  });
}

/** `drawPaperSurface` over the shadow of a piece that lies flat on the page. */
export function drawPaperPiece(canvas, outline, artwork, drawPrint) {
  drawCastShadow(canvas, outline, 2.2);
  drawPaperSurface(canvas, outline, artwork, drawPrint);
}
