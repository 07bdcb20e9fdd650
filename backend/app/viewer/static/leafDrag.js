import { clamp } from './math.js';

/** In page widths. */
const COMMIT_DISTANCE = 0.3;
/** In CSS pixels per millisecond. */
const FLICK_VELOCITY = 0.25;
const FLICK_TIMEOUT_MS = 120;

/** Converts one pointer's movement into a page turn. Points are `{ x, y, time }`. */
export class LeafDrag {
  #book;
  #turner;
  #step;
  #start;
  #last;
  #velocity = 0;
  #pageWidth;
  #grabY;
  /** From the first point to the leaf's outer edge, in page widths. */
  #edgeGap;
  /** The sign of the x movement that advances the turn. */
  #sign;

  constructor(book, turner, start, point) {
    const { top, width, height } = book.pageBounds;
    this.#book = book;
    this.#turner = turner;
    this.#start = start;
    this.#last = start;
    this.#sign = point.x < start.x ? -1 : 1;
    this.#step = -this.#sign * book.direction;
    this.#pageWidth = width;
    this.#grabY = clamp((2 * (start.y - top)) / height - 1, -1, 1);
    this.#edgeGap = clamp(1 + (this.#sign * (start.x - book.spineX)) / width, 0, 1);
  }

  moveTo(point) {
    const elapsedMs = Math.max(1, point.time - this.#last.time);
    this.#velocity = (this.#sign * (point.x - this.#last.x)) / elapsedMs;
    this.#last = point;
    if (!this.#turner.canTurn(this.#step)) return;
    this.#turner.dragLeaf(this.#step, {
      fraction: clamp(this.#getFraction(), 0, 1),
      grabY: this.#grabY,
      dragY: (point.y - this.#start.y) / this.#pageWidth,
    });
  }

  /** Completes the turn after a flick or a long drag, and otherwise lets the leaf fall back. */
  releaseAt(time) {
    const isFlick =
      time - this.#last.time < FLICK_TIMEOUT_MS && Math.abs(this.#velocity) > FLICK_VELOCITY;
    const isComplete = isFlick ? this.#velocity > 0 : this.#getDistance() > COMMIT_DISTANCE;
    if (isComplete) this.#turner.turnPage(this.#step);
    else this.#turner.releaseLeaf();
  }

  #getDistance() {
    return (this.#sign * (this.#last.x - this.#start.x)) / this.#pageWidth;
  }

  #getFraction() {
    const distance = this.#getDistance();
    // The outer edge of these single leaves is off screen for half the turn, so the fold follows.
    const followsFold = this.#step < 0 || this.#book.isHardLeaf(this.#turner.viewIndex);
    if (!this.#book.isSpread && followsFold) return distance;
    // The outer edge moves at double speed until it reaches the pointer; it travels two pages.
    return (distance + Math.min(distance, this.#edgeGap)) / 2;
  }
}
