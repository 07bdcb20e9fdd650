import { createAreaElements } from './areas.js';
import { cloneTemplate } from './dom.js';
import { getPageUrl } from './shareUrls.js';
import { formatPageName } from './views.js';

function createDescription(description) {
  const element = document.createElement('div');
  element.setAttribute('role', 'img');
  element.setAttribute('aria-label', description);
  return element;
}

/** One page's element: its image, its text for screen readers, its links and its notes. */
export class Page {
  element = cloneTemplate('page-template');
  #image = null;
  #imageUrl;
  #name;

  constructor(manifest, pageIndex) {
    const { text, descriptions, areas } = manifest.pages[pageIndex];
    this.#imageUrl = getPageUrl(pageIndex, manifest.version);
    this.#name = formatPageName(pageIndex);
    this.element.dataset.index = pageIndex;
    this.element.querySelector('.page-text p').textContent = text;
    this.element.querySelector('.page-text').append(...descriptions.map(createDescription));
    this.element.querySelector('.areas').append(...createAreaElements(areas, manifest));
    this.element.querySelector('.retry').addEventListener('click', () => this.loadImage());
  }

  get isLoading() {
    return this.element.dataset.status === 'loading';
  }

  get loadedImage() {
    return this.element.dataset.status === 'loaded' ? this.#image : null;
  }

  /** Requests a missing or failed image. A bubbling `imagesettle` event reports the outcome. */
  loadImage() {
    if (this.isLoading || this.loadedImage) return;
    this.unloadImage();
    const image = Object.assign(new Image(), { alt: this.#name, draggable: false });
    const settleImage = (status) => {
      if (image !== this.#image) return;
      this.element.dataset.status = status;
      this.element.dispatchEvent(new Event('imagesettle', { bubbles: true }));
    };
    image.addEventListener('load', () => settleImage('loaded'));
    image.addEventListener('error', () => settleImage('failed'));
    image.src = this.#imageUrl;
    this.#image = image;
    this.element.dataset.status = 'loading';
    this.element.querySelector('.page-content').prepend(image);
  }

  /** Frees the decoded image, and cancels its request if that is pending. */
  unloadImage() {
    this.#image?.removeAttribute('src');
    this.#image?.remove();
    this.#image = null;
    delete this.element.dataset.status;
  }
}
