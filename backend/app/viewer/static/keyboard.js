const PAN_STEP_PIXELS = 80;
const PAN_VECTORS = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

export function bindKeyboard({ book, turner, zoom, openSearch }) {
  const actionsByKey = {
    ArrowRight: () => turner.turnPage(book.direction),
    ArrowLeft: () => turner.turnPage(-book.direction),
    PageDown: () => turner.turnPage(1),
    PageUp: () => turner.turnPage(-1),
    ' ': (event) => turner.turnPage(event.shiftKey ? -1 : 1),
    Home: () => turner.navigateToView(0),
    End: () => turner.navigateToView(book.views.length - 1),
    '+': () => zoom.stepScale(1),
    '=': () => zoom.stepScale(1),
    '-': () => zoom.stepScale(-1),
    0: () => zoom.resetScale(),
    Escape: () => zoom.resetScale(),
    '/': openSearch,
  };

  function findAction({ key, target, altKey, ctrlKey, metaKey }) {
    if (altKey || document.querySelector('dialog[open]')) return null;
    // The browser's own search cannot find text in page images.
    if (ctrlKey || metaKey) return key === 'f' ? openSearch : null;
    if (target.matches('input') || (key === ' ' && target.matches('button'))) return null;
    if (zoom.isZoomed && key in PAN_VECTORS) {
      return () => zoom.panBy(...PAN_VECTORS[key].map((sign) => sign * PAN_STEP_PIXELS));
    }
    return actionsByKey[key];
  }

  addEventListener('keydown', (event) => {
    const action = findAction(event);
    if (!action) return;
    // The default action of these keys would scroll the page that embeds the viewer.
    event.preventDefault();
    action(event);
  });
}
