import { createLink, describeLink, hasLink } from './areas.js';
import { closeOnBackdropClick, getElement } from './dom.js';
import { clamp } from './math.js';

const MARGIN_PIXELS = 12;

function createNoteLink(area) {
  const link = createLink(area);
  link.className = 'pill';
  link.textContent = `${area.url ? 'Open' : 'Go to'} ${describeLink(area)}`;
  return link;
}

/** Positions `dialog` below `anchor`, or above it when it does not fit, inside the viewport. */
function positionDialog(dialog, anchor) {
  const { left, right, top, bottom } = anchor.getBoundingClientRect();
  const { offsetWidth, offsetHeight } = dialog;
  const maxLeft = innerWidth - offsetWidth - MARGIN_PIXELS;
  const maxTop = innerHeight - offsetHeight - MARGIN_PIXELS;
  const fitsBelow = bottom + MARGIN_PIXELS <= maxTop;
  const preferredTop = fitsBelow ? bottom + MARGIN_PIXELS : top - MARGIN_PIXELS - offsetHeight;
  dialog.style.left = `${clamp((left + right - offsetWidth) / 2, MARGIN_PIXELS, maxLeft)}px`;
  dialog.style.top = `${clamp(preferredTop, MARGIN_PIXELS, maxTop)}px`;
}

export function bindNotes({ turner }) {
  const dialog = getElement('note-dialog');
  closeOnBackdropClick(dialog);
  turner.addEventListener('change', () => dialog.close());
  addEventListener('noteopen', ({ target, detail: area }) => {
    getElement('note-text').textContent = area.note;
    getElement('note-link').replaceChildren(...(hasLink(area) ? [createNoteLink(area)] : []));
    dialog.showModal();
    positionDialog(dialog, target);
  });
}
