import { sortByReadingOrder, sortByStackingOrder } from './areaOrder.js';
import { formatPageName } from './views.js';

/** The margin that a note's badge needs beside its area, as a fraction of the page. */
const BADGE_MARGIN = 0.03;

export function hasLink(area) {
  return Boolean(area.url) || Number.isInteger(area.pageIndex);
}

/** Returns `text` unchanged when it has a malformed escape, such as a stray `%`. */
function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns where a link leads, in the reader's words: a host, an email address or a page. */
export function describeLink(area) {
  if (!area.url) return formatPageName(area.pageIndex);
  const { host, pathname } = Object.assign(document.createElement('a'), { href: area.url });
  return host || decodePercentEscapes(pathname);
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

/** Returns the style that centers an element on `area`, at the area's size and rotation. */
function getAreaStyle(area, { width, height }) {
  return {
    left: `${(100 * area.x) / width}%`,
    top: `${(100 * area.y) / height}%`,
    width: `${(100 * area.width) / width}%`,
    height: `${(100 * area.height) / height}%`,
    translate: '-50% -50%',
    rotate: `${area.rotation}deg`,
  };
}

/** Returns the link or note button that covers a layer of the page. */
function createControl(area, { width, height }) {
  const control = area.note ? createNoteButton(area) : createLink(area);
  const right = (area.x + area.width / 2) / width;
  const top = (area.y - area.height / 2) / height;
  control.className = 'area';
  control.classList.toggle('is-at-page-edge', Math.min(top, 1 - right) < BADGE_MARGIN);
  control.title = area.note ? 'Show note' : describeLink(area);
  control.setAttribute('aria-label', area.label.trim() || control.title);
  return control;
}

/** Returns an element that forwards clicks to `control`. page.css sets its minimum size. */
function createTouchTarget(control) {
  const touchTarget = document.createElement('span');
  touchTarget.className = 'touch-target';
  touchTarget.setAttribute('aria-hidden', 'true');
  touchTarget.addEventListener('click', () => control.click());
  return touchTarget;
}

/**
 * Returns a control and a touch target for each area, in reading order. Smaller controls stack above
 * larger ones, and every touch target stacks below all the controls.
 */
export function createAreaElements(areas, manifest) {
  const stackingOrder = sortByStackingOrder(areas);
  return sortByReadingOrder(areas, manifest.readingDirection).flatMap((area) => {
    const control = createControl(area, manifest);
    const touchTarget = createTouchTarget(control);
    const style = getAreaStyle(area, manifest);
    const zIndex = stackingOrder.indexOf(area);
    Object.assign(control.style, style, { zIndex });
    Object.assign(touchTarget.style, style, { zIndex: zIndex - areas.length });
    return [touchTarget, control];
  });
}
