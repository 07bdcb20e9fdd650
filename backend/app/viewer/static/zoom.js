import { clamp } from './math.js';

const DEFAULT_MAX_SCALE = 4;
const SCALE_STEP = 1.6;

/**
 * Zooms and pans the book, and dispatches `change`. The scale changes the layout size instead of a
 * transform, so every browser draws the page from its full-resolution image.
 */
export class Zoom extends EventTarget {
  scale = 1;
  #pan = { x: 0, y: 0 };
  #book;
  #stage;

  constructor(book, stage) {
    super();
    this.#book = book;
    this.#stage = stage;
  }

  get isZoomed() {
    return this.scale > 1;
  }

  /** Large pages zoom until one image pixel covers one CSS pixel. */
  get maxScale() {
    const fittedWidth = this.#book.pageBounds.width / this.scale;
    return Math.max(DEFAULT_MAX_SCALE, Math.ceil(this.#book.manifest.width / fittedWidth));
  }

  /** Keeps the content under `focus`, a viewport point, in position. */
  setScale(scale, focus) {
    const { left, top, width, height } = this.#stage.getBoundingClientRect();
    const focusX = focus ? focus.x - left - width / 2 : 0;
    const focusY = focus ? focus.y - top - height / 2 : 0;
    const nextScale = clamp(scale, 1, this.maxScale);
    const growth = nextScale / this.scale - 1;
    this.scale = nextScale;
    this.#stage.style.setProperty('--zoom', nextScale);
    document.body.classList.toggle('is-zoomed', this.isZoomed);
    this.panBy((this.#pan.x - focusX) * growth, (this.#pan.y - focusY) * growth);
    this.dispatchEvent(new Event('change'));
  }

  /** `step` is 1 to zoom in and -1 to zoom out. */
  stepScale(step) {
    const exponent = Math.round(Math.log(this.scale) / Math.log(SCALE_STEP));
    this.setScale(SCALE_STEP ** (exponent + step));
  }

  resetScale() {
    if (this.isZoomed) this.setScale(1);
  }

  panBy(deltaX, deltaY) {
    const { width, height } = this.#book.pageBounds;
    const openPageCount = this.#book.element.querySelectorAll('.page:not([inert])').length;
    const limitX = Math.max(0, (width * openPageCount - this.#stage.clientWidth) / 2);
    const limitY = Math.max(0, (height - this.#stage.clientHeight) / 2);
    this.#pan = {
      x: clamp(this.#pan.x + deltaX, -limitX, limitX),
      y: clamp(this.#pan.y + deltaY, -limitY, limitY),
    };
    this.#stage.style.setProperty('--pan-x', `${Math.round(this.#pan.x)}px`);
    this.#stage.style.setProperty('--pan-y', `${Math.round(this.#pan.y)}px`);
  }
}
