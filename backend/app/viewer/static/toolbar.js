import { getElement, setDisabled } from './dom.js';
import { formatPosition } from './views.js';

function bindTurnButtons(book, turner) {
  const [previousButton, nextButton] = [getElement('previous'), getElement('next')];
  previousButton.addEventListener('click', () => turner.turnPage(-1));
  nextButton.addEventListener('click', () => turner.turnPage(1));
  turner.addEventListener('change', () => {
    setDisabled(previousButton, !turner.canTurn(-1));
    setDisabled(nextButton, !turner.canTurn(1));
    const view = book.views[turner.viewIndex];
    getElement('position').textContent = formatPosition(view, book.manifest.pages.length);
  });
}

function bindZoomButtons(zoom) {
  const [zoomInButton, zoomOutButton] = [getElement('zoom-in'), getElement('zoom-out')];
  zoomInButton.addEventListener('click', () => zoom.stepScale(1));
  zoomOutButton.addEventListener('click', () => zoom.stepScale(-1));
  zoom.addEventListener('change', () => {
    setDisabled(zoomInButton, zoom.scale >= zoom.maxScale);
    setDisabled(zoomOutButton, !zoom.isZoomed);
  });
}

function bindFullScreenButton() {
  const button = getElement('full-screen');
  button.hidden = !document.fullscreenEnabled;
  button.addEventListener('click', () => {
    if (document.fullscreenElement) document.exitFullscreen();
    else document.documentElement.requestFullscreen();
  });
  document.addEventListener('fullscreenchange', () => {
    button.setAttribute('aria-pressed', String(Boolean(document.fullscreenElement)));
  });
}

export function bindToolbar({ book, turner, zoom }) {
  bindTurnButtons(book, turner);
  bindZoomButtons(zoom);
  bindFullScreenButton();
}
