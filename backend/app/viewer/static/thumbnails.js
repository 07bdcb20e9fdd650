import { createLink } from './areas.js';
import { closeOnBackdropClick, getElement } from './dom.js';
import { getThumbnailUrl } from './shareUrls.js';
import { formatPageName, getPageIndexes } from './views.js';

export function createThumbnail(manifest, pageIndex) {
  return Object.assign(new Image(), {
    className: 'thumbnail',
    alt: '',
    loading: 'lazy',
    src: getThumbnailUrl(pageIndex, manifest.version),
  });
}

/** Returns a list item that links to a page, with its thumbnail, its name and `extraElements`. */
export function createPageItem(manifest, pageIndex, ...extraElements) {
  const name = document.createElement('strong');
  name.textContent = formatPageName(pageIndex);
  const link = createLink({ pageIndex });
  link.append(createThumbnail(manifest, pageIndex), name, ...extraElements);
  const item = document.createElement('li');
  item.append(link);
  return item;
}

export function bindThumbnails({ book, turner }) {
  const dialog = getElement('pages-dialog');
  const list = getElement('page-grid');
  closeOnBackdropClick(dialog);

  getElement('show-pages').addEventListener('click', () => {
    const { manifest } = book;
    list.replaceChildren(...manifest.pages.map((_, index) => createPageItem(manifest, index)));
    const links = list.querySelectorAll('a');
    for (const pageIndex of getPageIndexes(book.views[turner.viewIndex])) {
      links[pageIndex].setAttribute('aria-current', 'page');
    }
    dialog.showModal();
    // scrollIntoView would also scroll the page that embeds the viewer.
    const currentLink = links[turner.pageIndex];
    list.scrollTop = currentLink.offsetTop - (list.clientHeight - currentLink.offsetHeight) / 2;
    currentLink.focus({ preventScroll: true });
  });
}
