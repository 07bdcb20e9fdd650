import { CurlRenderer } from './curlRenderer.js';
import { getElement } from './dom.js';
import { clamp, interpolate } from './math.js';
import { Page } from './page.js';
import { createViews, getPageIndexes } from './views.js';

/** A spread is used only when its pages are at least this fraction of a single page's size. */
const MIN_SPREAD_SCALE = 0.68;
const RETAINED_VIEW_DISTANCE = 3;
const MAX_STACK_PIXELS = 7;
/** Without a verso side to land on, a leaf fades out over this last fraction of its turn. */
const FADE_FRACTION = 0.12;

/**
 * Displays the book, at rest or in mid-turn. Resting pages are plain images, so they are as sharp
 * as the browser can draw them and cost no frames. Leaf `n` lies between views `n` and `n + 1`.
 */
export class Book {
  element = getElement('book');
  manifest;
  views = [];
  isSpread = false;
  #pages = [];
  #viewIndex = 0;
  #leaf = null;
  #curlRenderer = new CurlRenderer(getElement('curl'));

  constructor() {
    this.element.addEventListener('imagesettle', ({ target }) => {
      this.#preloadAdjacentViews();
      const isOnLeaf = ['front', 'back'].includes(target.dataset.slot);
      if (isOnLeaf && !this.#leaf.isRigid) this.#showSoftLeaf();
    });
    addEventListener('online', () => this.loadView(this.#viewIndex));
  }

  /** 1 for a left-to-right book, -1 for a right-to-left book. */
  get direction() {
    return this.manifest.readingDirection === 'rtl' ? -1 : 1;
  }

  /** The bounds of the recto side, in viewport coordinates. */
  get pageBounds() {
    return this.element.getBoundingClientRect();
  }

  get spineX() {
    return this.direction === 1 ? this.pageBounds.left : this.pageBounds.right;
  }

  setManifest(manifest) {
    this.manifest = manifest;
    this.#pages.forEach((page) => page.unloadImage());
    this.#pages = manifest.pages.map((_, pageIndex) => new Page(manifest, pageIndex));
    this.element.replaceChildren(...this.#pages.map((page) => page.element));
    const { style, dataset } = document.body;
    style.setProperty('--page-ratio', manifest.width / manifest.height);
    style.setProperty('--spine-color', manifest.spineColor);
    dataset.direction = manifest.readingDirection;
    dataset.cover = manifest.coverStyle;
  }

  /** Chooses between single pages and spreads. The call invalidates earlier view indexes. */
  updateLayout() {
    const { clientWidth, clientHeight } = this.element.parentElement;
    const { width, height, pages } = this.manifest;
    const singleWidth = Math.min(clientWidth, (clientHeight * width) / height);
    const fitsSpread = clientWidth / 2 >= MIN_SPREAD_SCALE * singleWidth;
    this.isSpread = pages.length > 1 && clientWidth > clientHeight && fitsSpread;
    this.views = createViews(pages.length, this.isSpread);
    this.element.classList.toggle('is-spread', this.isSpread);
    this.#pages.forEach(({ element }, pageIndex) => {
      element.classList.toggle('is-cover', this.#isClosed(this.findViewIndex(pageIndex)));
    });
  }

  findViewIndex(pageIndex) {
    return this.isSpread ? Math.ceil(pageIndex / 2) : pageIndex;
  }

  isHardLeaf(leafIndex) {
    const isCover = this.#isClosed(leafIndex) || this.#isClosed(leafIndex + 1);
    return isCover && this.manifest.coverStyle === 'hard';
  }

  /** Requests the images of a view, and frees those that are far from it. */
  loadView(viewIndex) {
    this.#viewIndex = viewIndex;
    this.views.forEach((_, index) => {
      if (Math.abs(index - viewIndex) <= RETAINED_VIEW_DISTANCE) return;
      const hiddenPages = this.#getPages(index).filter((page) => page.element.hidden);
      hiddenPages.forEach((page) => page.unloadImage());
    });
    this.#getPages(viewIndex).forEach((page) => page.loadImage());
    this.#preloadAdjacentViews();
  }

  showView(viewIndex) {
    this.#leaf = null;
    this.#curlRenderer.hideLeaf();
    delete this.element.dataset.turn;
    this.#assignSlots(this.views[viewIndex]);
    this.#setProperties(this.#getShape(viewIndex));
    const openPages = this.#getPages(viewIndex);
    for (const page of this.#pages) page.element.inert = !openPages.includes(page);
    this.loadView(viewIndex);
  }

  /** Lifts a leaf whose front is in the earlier of two views and whose back is in the later. */
  showLeaf(startViewIndex, endViewIndex) {
    const earlierIndex = Math.min(startViewIndex, endViewIndex);
    const laterIndex = Math.max(startViewIndex, endViewIndex);
    const { verso, recto: front } = this.views[earlierIndex];
    const { verso: back, recto } = this.views[laterIndex];
    const isHard = this.isHardLeaf(earlierIndex) || this.isHardLeaf(laterIndex - 1);
    const isRigid = isHard || !this.#curlRenderer.prepareContext();
    // In a spread, a backward turn is the mirror image of a forward turn. A single page unrolls.
    const isMirrored = this.isSpread && endViewIndex < startViewIndex;
    this.#leaf = { earlierIndex, laterIndex, front, back, isRigid, isMirrored };
    this.element.dataset.turn = isRigid ? 'rigid' : 'soft';
    this.#assignSlots({ verso, recto, front, back });
    if (!isRigid) this.#showSoftLeaf();
  }

  /** @param {import('./curlGeometry.js').Pose} pose */
  drawLeaf(pose) {
    const { progress } = pose;
    const earlierShape = this.#getShape(this.#leaf.earlierIndex);
    const laterShape = this.#getShape(this.#leaf.laterIndex);
    const opacity = this.isSpread ? 1 : clamp((1 - progress) / FADE_FRACTION, 0, 1);
    const properties = { '--progress': progress, '--leaf-opacity': opacity };
    for (const name of Object.keys(earlierShape)) {
      properties[name] = interpolate(earlierShape[name], laterShape[name], progress);
    }
    this.#setProperties(properties);
    if (this.#leaf.isRigid) return;
    const { pageBounds, direction } = this;
    const { isMirrored } = this.#leaf;
    this.#curlRenderer.drawLeaf(isMirrored ? { ...pose, progress: 1 - progress } : pose, {
      pageBounds,
      spineX: this.spineX,
      direction: isMirrored ? -direction : direction,
      opacity,
    });
  }

  #getPages(viewIndex) {
    const view = this.views[viewIndex];
    return view ? getPageIndexes(view).map((pageIndex) => this.#pages[pageIndex]) : [];
  }

  #isClosed(viewIndex) {
    return viewIndex === 0 || this.views[viewIndex].recto === null;
  }

  /** Returns the custom properties of book.css that differ between views. */
  #getShape(viewIndex) {
    const { verso, recto } = this.views[viewIndex];
    const leafCount = this.views.length - 1;
    const leafPixels = Math.min(1.5, MAX_STACK_PIXELS / leafCount);
    return {
      '--shift': (verso === null ? 0 : 0.5) + (recto === null ? 0.5 : 0),
      '--openness': this.#isClosed(viewIndex) ? 0 : 1,
      '--verso-stack': Math.max(0, viewIndex - 1) * leafPixels,
      '--recto-stack': (leafCount - viewIndex) * leafPixels,
    };
  }

  #setProperties(properties) {
    for (const [name, value] of Object.entries(properties)) {
      this.element.style.setProperty(name, value);
    }
  }

  #assignSlots(pageIndexBySlot) {
    const slots = Object.keys(pageIndexBySlot);
    this.#pages.forEach(({ element }, pageIndex) => {
      const slot = slots.find((name) => pageIndexBySlot[name] === pageIndex);
      element.hidden = !slot;
      element.dataset.slot = slot ?? '';
    });
  }

  #showSoftLeaf() {
    const { front, back, isMirrored } = this.#leaf;
    const isRightToLeft = this.direction === -1;
    const frontFace = { image: this.#pages[front].loadedImage, isMirrored: isRightToLeft };
    const backFace =
      back === null
        ? { ...frontFace, isShowThrough: true }
        : { image: this.#pages[back].loadedImage, isMirrored: !isRightToLeft };
    const faces = isMirrored ? [backFace, frontFace] : [frontFace, backFace];
    this.#curlRenderer.showLeaf(faces, this.pageBounds);
  }

  /** Waits for the open pages, so that they have the whole connection. */
  #preloadAdjacentViews() {
    if (this.#getPages(this.#viewIndex).some((page) => page.isLoading)) return;
    [this.#viewIndex + 1, this.#viewIndex - 1]
      .flatMap((viewIndex) => this.#getPages(viewIndex))
      .filter((page) => !page.element.dataset.status)
      .forEach((page) => page.loadImage());
  }
}
