import { formatPageName } from './views.js';

/** The margin that a note's badge needs beside its area, as a fraction of the page. */
const BADGE_MARGIN = 0.03;

export function hasLink(area) {
  return Boolean(area.url) || Number.isInteger(area.pageIndex);
}

/** Returns where a link leads, in the reader's words: a host, an email address or a page. */
export function describeLink(area) {
  if (!area.url) return formatPageName(area.pageIndex);
  const { host, pathname } = Object.assign(document.createElement('a'), { href: area.url });
  return host || pathname;
}

/** A link to another page dispatches a bubbling `pagelink` event whose detail is the index. */
export function createLink(area) {
  const link = document.createElement('a');
  link.draggable = false;
  if (area.url) {
    return Object.assign(link, { href: area.url, target: '_blank', rel: 'noopener noreferrer' });
  }
  link.href = `?page=${area.pageIndex}`;
  link.addEventListener('click', (event) => {
    if (event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    link.dispatchEvent(new CustomEvent('pagelink', { bubbles: true, detail: area.pageIndex }));
  });
  return link;
}

/** The button dispatches a bubbling `noteopen` event whose detail is `area`. */
function createNoteButton(area) {
  const button = document.createElement('button');
  button.setAttribute('aria-haspopup', 'dialog');
  button.addEventListener('click', () => {
    button.dispatchEvent(new CustomEvent('noteopen', { bubbles: true, detail: area }));
  });
  return button;
}

/** Returns the link or note button that covers a layer of the page. */
export function createAreaElement(area, { width, height }) {
  const element = area.note ? createNoteButton(area) : createLink(area);
  const left = (area.x - area.width / 2) / width;
  const right = (area.x + area.width / 2) / width;
  const top = (area.y - area.height / 2) / height;
  element.className = 'area';
  element.classList.toggle('is-at-page-edge', Math.min(top, 1 - right) < BADGE_MARGIN);
  element.title = area.note ? 'Show note' : describeLink(area);
  element.setAttribute('aria-label', area.label.trim() || element.title);
  Object.assign(element.style, {
    left: `${100 * left}%`,
    top: `${100 * top}%`,
    width: `${(100 * area.width) / width}%`,
    height: `${(100 * area.height) / height}%`,
    rotate: `${area.rotation}deg`,
  });
  return element;
}
