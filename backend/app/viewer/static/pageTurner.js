import { easeInOut, easeOut, prefersReducedMotion, startAnimation } from './animation.js';
import { clamp, interpolate } from './math.js';

const TURN_DURATION_MS = 720;
const MIN_DURATION_MS = 180;
const PEEK_PROGRESS = 0.07;

/**
 * Holds the reading position and animates each change of it. A `step` is 1 toward the end of the
 * book and -1 toward the cover.
 *
 * Events: `navigate` before the reader changes the position, `lift` before a leaf starts to move,
 * and `change` after the position or the layout changes.
 */
export class PageTurner extends EventTarget {
  pageIndex;
  #book;
  /** The lifted leaf: `{ step, pose, isCommitted }`, or null at rest. */
  #turn = null;
  #cancelAnimation = null;

  constructor(book, pageIndex) {
    super();
    this.#book = book;
    this.pageIndex = pageIndex;
  }

  get viewIndex() {
    return this.#book.findViewIndex(this.pageIndex);
  }

  canTurn(step) {
    return this.viewIndex + step in this.#book.views;
  }

  /** Lays the book out again, after a resize or a new manifest. */
  refreshLayout() {
    this.#book.updateLayout();
    this.pageIndex = this.#clampPageIndex(this.pageIndex);
    this.#finishTurn();
    this.dispatchEvent(new Event('change'));
  }

  /** Opens a page at the reader's request. */
  navigateToPage(pageIndex, options) {
    this.dispatchEvent(new Event('navigate'));
    this.showPage(pageIndex, options);
  }

  navigateToView(viewIndex, options) {
    const view = this.#book.views[viewIndex];
    if (view) this.navigateToPage(view.verso ?? view.recto, options);
  }

  turnPage(step) {
    this.navigateToView(this.viewIndex + step);
  }

  showPage(pageIndex, { isAnimated = true } = {}) {
    const targetPageIndex = this.#clampPageIndex(pageIndex);
    const step = this.#book.findViewIndex(targetPageIndex) - this.viewIndex;
    const isLifted = step !== 0 && isAnimated && !document.hidden && this.#liftLeaf(step, 1);
    this.pageIndex = targetPageIndex;
    if (step === 0) return;
    this.dispatchEvent(new Event('change'));
    if (!isLifted) {
      this.#finishTurn();
      return;
    }
    this.#turn.isCommitted = true;
    this.#book.loadView(this.viewIndex);
    this.#animateLeaf(1, () => this.#finishTurn());
  }

  /** Holds the leaf under the pointer. `fraction` is the completed part of the turn. */
  dragLeaf(step, { fraction, grabY, dragY }) {
    if (!this.#liftLeaf(step, grabY)) return;
    this.#drawPose({ progress: this.#convertToProgress(fraction), grabY, dragY });
  }

  /** Lifts a corner slightly, to show that it can be dragged. */
  peekLeaf(step, grabY) {
    if (this.#turn?.isCommitted || !this.#liftLeaf(step, grabY)) return;
    this.#animateLeaf(PEEK_PROGRESS);
  }

  /** Lets a dragged or peeking leaf fall back. */
  releaseLeaf() {
    if (this.#turn && !this.#turn.isCommitted) this.#animateLeaf(0, () => this.#finishTurn());
  }

  #clampPageIndex(pageIndex) {
    return clamp(pageIndex, 0, this.#book.manifest.pages.length - 1);
  }

  #convertToProgress(fraction) {
    return this.#turn.step > 0 ? fraction : 1 - fraction;
  }

  /** Starts a turn, or takes over the uncommitted one. Returns whether a leaf is lifted. */
  #liftLeaf(step, grabY) {
    if (prefersReducedMotion() || !this.canTurn(step)) return false;
    this.#cancelAnimation?.();
    if (this.#turn?.step === step && !this.#turn.isCommitted) return true;
    this.#turn = { step, isCommitted: false };
    this.dispatchEvent(new Event('lift'));
    this.#book.showLeaf(this.viewIndex, this.viewIndex + step);
    this.#drawPose({ progress: this.#convertToProgress(0), grabY, dragY: 0 });
    return true;
  }

  #drawPose(pose) {
    this.#turn.pose = pose;
    this.#book.drawLeaf(pose);
  }

  #animateLeaf(targetFraction, onFinish) {
    const { progress, grabY, dragY } = this.#turn.pose;
    const targetProgress = this.#convertToProgress(targetFraction);
    const distance = Math.abs(targetProgress - progress);
    this.#cancelAnimation?.();
    this.#cancelAnimation = startAnimation({
      durationMs: interpolate(MIN_DURATION_MS, TURN_DURATION_MS, distance),
      // A leaf that leaves the pointer is already moving.
      ease: distance > 0.9 ? easeInOut : easeOut,
      onFrame: (fraction) =>
        this.#drawPose({
          progress: interpolate(progress, targetProgress, fraction),
          grabY,
          dragY: interpolate(dragY, 0, fraction),
        }),
      onFinish,
    });
  }

  #finishTurn() {
    this.#cancelAnimation?.();
    this.#turn = null;
    this.#book.showView(this.viewIndex);
  }
}
