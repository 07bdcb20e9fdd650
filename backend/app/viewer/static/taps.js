const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_SCALE = 2.5;
/** Touches within this fraction of the stage's width from its center zoom instead of turning. */
const CENTER_ZONE = 0.18;
/** In page widths. */
const CORNER_SIZE = 0.16;

function isOnControl(event) {
  return Boolean(event.target.closest('a, button, .touch-target'));
}

/** Handles the pointer without a drag: a click turns, a double tap zooms, a hover lifts a corner. */
export function bindTaps({ stage, book, turner, zoom }) {
  let isTouch = false;
  let lastTapTime = -Infinity;
  let isPeeking = false;

  function handleClick(event) {
    if (isOnControl(event)) return;
    const centerOffset = event.clientX / stage.clientWidth - 0.5;
    if (!zoom.isZoomed && !(isTouch && Math.abs(centerOffset) < CENTER_ZONE)) {
      const isOnCover = turner.viewIndex === 0 && !isTouch && event.target.closest('.page');
      turner.turnPage(isOnCover || centerOffset * book.direction >= 0 ? 1 : -1);
    } else if (event.timeStamp - lastTapTime < DOUBLE_TAP_TIMEOUT_MS) {
      zoom.setScale(zoom.isZoomed ? 1 : DOUBLE_TAP_SCALE, { x: event.clientX, y: event.clientY });
      lastTapTime = -Infinity;
    } else {
      lastTapTime = event.timeStamp;
    }
  }

  function findCorner(event) {
    if (zoom.isZoomed || isOnControl(event) || !event.target.closest('.page')) return null;
    const { top, bottom, width } = book.pageBounds;
    const x = (book.direction * (event.clientX - book.spineX)) / width;
    const edgeDistance = Math.min(event.clientY - top, bottom - event.clientY) / width;
    if (Math.abs(x) < 1 - CORNER_SIZE || edgeDistance > CORNER_SIZE) return null;
    return { step: Math.sign(x), grabY: event.clientY < (top + bottom) / 2 ? -1 : 1 };
  }

  function handleHover(event) {
    if (event.pointerType !== 'mouse' || event.buttons !== 0) return;
    const corner = findCorner(event);
    if (Boolean(corner) === isPeeking) return;
    isPeeking = Boolean(corner);
    if (corner) turner.peekLeaf(corner.step, corner.grabY);
    else turner.releaseLeaf();
  }

  // Safari's click events do not report a touch as their pointerType.
  stage.addEventListener('pointerdown', (event) => {
    isTouch = event.pointerType === 'touch';
  });
  stage.addEventListener('click', handleClick);
  stage.addEventListener('pointermove', handleHover);
  stage.addEventListener('pointerleave', handleHover);
}
