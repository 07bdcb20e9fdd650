import { closeOnBackdropClick, getElement } from './dom.js';
import { searchPages } from './textSearch.js';
import { createPageItem } from './thumbnails.js';

function createExcerpt({ before, match, after }) {
  const mark = Object.assign(document.createElement('mark'), { textContent: match });
  const excerpt = Object.assign(document.createElement('span'), { dir: 'auto' });
  excerpt.append(before, mark, after);
  return excerpt;
}

function formatSummary(query, resultCount) {
  if (!query) return 'Type a word to find it in this book.';
  if (resultCount === 0) return `No pages match “${query}”. Try another word.`;
  return resultCount === 1 ? 'Found on 1 page' : `Found on ${resultCount} pages`;
}

/** Returns the function that opens the search dialog. */
export function bindSearch({ book }) {
  const dialog = getElement('search-dialog');
  const input = getElement('search-input');
  const list = getElement('search-results');

  function showResults() {
    const { manifest } = book;
    const results = searchPages(manifest.pages, input.value);
    getElement('search-summary').textContent = formatSummary(input.value.trim(), results.length);
    list.replaceChildren(
      ...results.map((result) => createPageItem(manifest, result.pageIndex, createExcerpt(result))),
    );
  }

  function openSearch() {
    showResults();
    dialog.showModal();
    input.focus({ preventScroll: true });
    input.select();
  }

  closeOnBackdropClick(dialog);
  input.addEventListener('input', showResults);
  input.form.addEventListener('submit', (event) => {
    event.preventDefault();
    list.querySelector('a')?.click();
  });
  getElement('show-search').addEventListener('click', openSearch);
  return openSearch;
}
