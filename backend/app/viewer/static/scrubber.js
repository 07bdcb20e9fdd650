import { getElement } from './dom.js';
import { createThumbnail } from './thumbnails.js';
import { formatPosition, getPageIndexes } from './views.js';

const PREVIEW_DEBOUNCE_MS = 80;

/** A drag previews thumbnails; full pages load only on release. */
export function bindScrubber({ book, turner }) {
  const slider = getElement('scrubber');
  const preview = getElement('scrubber-preview');
  let previewTimer;

  function showPosition() {
    const position = formatPosition(book.views[slider.valueAsNumber], book.manifest.pages.length);
    const fraction = slider.valueAsNumber / Math.max(1, book.views.length - 1);
    slider.setAttribute('aria-valuetext', position);
    slider.parentElement.style.setProperty('--fraction', fraction);
    preview.querySelector('span').textContent = position;
  }

  function showPreview() {
    const thumbnails = getPageIndexes(book.views[slider.valueAsNumber]).map((pageIndex) =>
      createThumbnail(book.manifest, pageIndex),
    );
    preview.querySelector('div').replaceChildren(...thumbnails);
    preview.hidden = false;
  }

  function hidePreview() {
    clearTimeout(previewTimer);
    preview.hidden = true;
  }

  slider.addEventListener('input', () => {
    showPosition();
    clearTimeout(previewTimer);
    previewTimer = setTimeout(showPreview, PREVIEW_DEBOUNCE_MS);
  });
  slider.addEventListener('change', () => {
    turner.navigateToView(slider.valueAsNumber, { isAnimated: false });
  });
  for (const type of ['change', 'pointerup', 'pointercancel', 'blur']) {
    slider.addEventListener(type, hidePreview);
  }
  turner.addEventListener('change', () => {
    slider.max = book.views.length - 1;
    slider.value = turner.viewIndex;
    slider.disabled = book.views.length === 1;
    showPosition();
  });
}
