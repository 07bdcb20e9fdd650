import { Book } from './book.js';
import { getElement } from './dom.js';
import { bindGestures } from './gestures.js';
import { bindKeyboard } from './keyboard.js';
import { bindNotes } from './notes.js';
import { PageTurner } from './pageTurner.js';
import { bindPresentation } from './presentation.js';
import { bindScrubber } from './scrubber.js';
import { bindSearch } from './search.js';
import { connectShareEvents } from './shareEvents.js';
import { bindShareUpdates } from './shareUpdates.js';
import { bindTaps } from './taps.js';
import { bindThumbnails } from './thumbnails.js';
import { showToast } from './toast.js';
import { bindToolbar } from './toolbar.js';
import { Zoom } from './zoom.js';

const stage = getElement('stage');
const book = new Book();
const turner = new PageTurner(book, Number(document.body.dataset.pageIndex));
const zoom = new Zoom(book, stage);
const viewer = { stage, book, turner, zoom, shareEvents: connectShareEvents() };

function closeDialog() {
  document.querySelector('dialog[open]')?.close();
}

function storePageInUrl() {
  const url = new URL(location.href);
  if (turner.pageIndex === 0) url.searchParams.delete('page');
  else url.searchParams.set('page', turner.pageIndex);
  if (url.href !== location.href) history.replaceState(null, '', url);
}

function openLinkedPage({ detail: pageIndex }) {
  closeDialog();
  turner.navigateToPage(pageIndex);
  stage.focus({ preventScroll: true });
}

function replaceManifest(manifest) {
  closeDialog();
  document.title = manifest.title;
  getElement('title').textContent = manifest.title;
  book.setManifest(manifest);
  turner.refreshLayout();
  syncWithPresenter({ isAnimated: false });
  showToast('This book was just updated');
}

book.setManifest(JSON.parse(getElement('manifest').textContent));
bindGestures(viewer);
bindTaps(viewer);
bindToolbar(viewer);
bindScrubber(viewer);
bindThumbnails(viewer);
bindNotes(viewer);
bindKeyboard({ ...viewer, openSearch: bindSearch(viewer) });
bindShareUpdates({ ...viewer, onManifest: replaceManifest });
const syncWithPresenter = bindPresentation(viewer);

addEventListener('pagelink', openLinkedPage);
turner.addEventListener('change', storePageInUrl);
turner.addEventListener('change', () => zoom.resetScale());
turner.addEventListener('lift', () => zoom.resetScale());
// The font file is larger than a page, so it is requested only after the first page.
addEventListener('imagesettle', () => document.body.classList.add('has-brand-font'), {
  once: true,
});

turner.refreshLayout();
new ResizeObserver(() => turner.refreshLayout()).observe(stage);
