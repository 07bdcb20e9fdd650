/*
 * Everything is laid out for a left-to-right book, with .book as the box of the recto page.
 * A right-to-left book is mirrored as a whole, and each page's content is mirrored back.
 */
.stage {
  --zoom: 1;
  --pan-x: 0px;
  --pan-y: 0px;
  --direction: 1;
  position: relative;
  flex: 1;
  container-type: size;
  outline: none;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

[data-direction='rtl'] .stage {
  --direction: -1;
}

/* A vertical swipe scrolls the embedding page. */
.is-embedded:not(.is-zoomed) .stage {
  touch-action: pan-y;
}

.book {
  --column-count: 1;
  --shift: 0;
  --openness: 0;
  --fitted-width: min(
    (100cqw - 2 * var(--margin-x)) / var(--column-count),
    (100cqh - 2 * var(--margin-y)) * var(--page-ratio)
  );
  --page-width: calc(var(--fitted-width) * var(--zoom));
  --page-height: calc(var(--page-width) / var(--page-ratio));
  --board-width: calc(clamp(4px, var(--fitted-width) * 0.016, 8px) * var(--zoom));
  position: absolute;
  top: calc(50% - var(--page-height) / 2);
  left: calc(50% - var(--page-width) / 2);
  width: var(--page-width);
  height: var(--page-height);
  translate: calc(var(--pan-x) + 100% * var(--shift) * var(--direction)) var(--pan-y);
  cursor: pointer;
}

/* An even width keeps the spine on a pixel boundary. */
@supports (width: round(down, 1px, 2px)) {
  .book {
    --page-width: round(down, var(--fitted-width) * var(--zoom), 2px);
  }
}

.book.is-spread {
  --column-count: 2;
}

.is-zoomed .book {
  cursor: grab;
}

[data-direction='rtl'] :is(.book, .page-content) {
  scale: -1 1;
}

.page,
.sheet,
.page-content,
.page-content > img,
.page-error {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.page-content > img {
  pointer-events: none;
}

.page-content {
  overflow: hidden;
  /* Unlike `hidden`, `clip` cannot be scrolled by the focus of a link at the page's edge. */
  overflow: clip;
  background: var(--paper);
  color: transparent;
}

.page::before,
.page::after,
.sheet::before,
.sheet::after {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

/* --side is 1 where the outer edge is the right one. */
.page {
  --side: 1;
  --stack: calc(var(--recto-stack) * var(--zoom) * 1px);
  --overhang: calc(var(--board-width) * var(--openness));
}

.page:is([data-slot='verso'], [data-slot='back']) {
  --side: -1;
  --stack: calc(var(--verso-stack) * var(--zoom) * 1px);
  left: -100%;
}

/* The book's shadow, and a hard cover's board. */
.page::before {
  content: '';
  z-index: -1;
  right: calc(-1 * var(--stack));
  box-shadow:
    0 2px 6px rgb(0 0 0 / 0.4),
    0 18px 44px rgb(0 0 0 / 0.5);
}

[data-cover='hard'] .page::before {
  inset: calc(-1 * var(--overhang)) calc(-1 * var(--overhang) - var(--stack))
    calc(-1 * var(--overhang)) 0;
  border-radius: 0 4px 4px 0;
  background: linear-gradient(90deg, rgb(0 0 0 / 0.5), rgb(0 0 0 / 0.08) 4%) var(--spine-color);
}

/* A closed book shows only the outer edge of its other board. */
[data-cover='hard'] .page.is-cover::before {
  inset: 0 calc(-1.5 * var(--stack)) 0 0;
}

/* The edges of the leaves below. */
.sheet::before {
  content: '';
  right: calc(-1 * var(--stack));
  background: repeating-linear-gradient(270deg, #b9b4a8 0 0.5px, #efece3 0.5px 1.5px);
  clip-path: polygon(
    calc(100% - var(--stack)) 0,
    100% calc(var(--stack) * 0.6),
    100% calc(100% - var(--stack) * 0.6),
    calc(100% - var(--stack)) 100%
  );
}

.page::before,
.sheet::before {
  transform: scaleX(var(--side));
  transform-origin: calc(var(--page-width) / 2);
}

/* The gutter. Its stops equal GUTTER_STOPS in leafFaces.js. */
.sheet::after {
  content: '';
  background-image: linear-gradient(
    calc(90deg * var(--side)),
    rgb(0 0 0 / 0.24),
    rgb(0 0 0 / 0.11) 2%,
    rgb(0 0 0 / 0.035) 6%,
    transparent 12%
  );
}

/* The hinge and the bevel of a hard cover. */
[data-cover='hard'] .page.is-cover .sheet::after {
  background-image: linear-gradient(
    calc(90deg * var(--side)),
    rgb(0 0 0 / 0.14),
    rgb(255 255 255 / 0.16) 0.8%,
    transparent 1.8%,
    rgb(0 0 0 / 0.24) 3%,
    rgb(255 255 255 / 0.18) 3.6%,
    transparent 5.5%
  );
  box-shadow:
    inset 0 1px 1px rgb(255 255 255 / 0.3),
    inset 0 -1px 2px rgb(0 0 0 / 0.3);
}

/* The spine of a hard cover. The verso side of an open spread hides it. */
[data-cover='hard'] .page:is([data-slot='recto'], [data-slot='verso'])::after {
  content: '';
  z-index: -2;
  inset: calc(-1 * var(--overhang)) 100% calc(-1 * var(--overhang)) auto;
  width: calc(var(--board-width) * 1.8);
  border-radius: 100% 0 0 100% / 5px;
  background: linear-gradient(
      90deg,
      rgb(0 0 0 / 0.5),
      rgb(255 255 255 / 0.2) 55%,
      rgb(0 0 0 / 0.15)
    )
    var(--spine-color);
  transform: scaleX(var(--side));
  transform-origin: calc(100% + var(--page-width) / 2);
}

/* A soft leaf is drawn on the canvas. Its pages stay in position for pointer events. */
[data-turn='soft'] .page:is([data-slot='front'], [data-slot='back']) {
  opacity: 0;
}

.curl {
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.book[data-turn='rigid'] {
  --angle: calc(var(--progress) * 100deg);
  perspective: calc(5 * max(var(--page-width), var(--page-height)));
  perspective-origin: calc(50% - 100% * var(--shift));
}

.book.is-spread[data-turn='rigid'] {
  --angle: calc(var(--progress) * 180deg);
}

[data-turn='rigid'] .page:is([data-slot='front'], [data-slot='back']) {
  --stack: 0px;
  z-index: 2;
  backface-visibility: hidden;
  opacity: var(--leaf-opacity);
  transform: rotateY(calc(90deg - 90deg * var(--side) - var(--angle)));
  transform-origin: calc(50% - 50% * var(--side));
}

[data-turn='rigid'] .page:is([data-slot='front'], [data-slot='back']) .sheet::after {
  background-color: rgb(0 0 0 / calc(0.38 - 0.38 * cos(var(--angle)) * var(--side)));
}

/* The board's outer edge widens as the cover turns toward the reader. */
[data-turn='rigid'] .page:is([data-slot='front'], [data-slot='back'])::before {
  --edge-width: calc(var(--board-width) * clamp(0, 0.7 * tan(var(--angle)) * var(--side), 6));
  box-shadow: var(--edge-width) 0 var(--spine-color);
}

/* The shadow that a rigid leaf casts on the page below it. */
[data-turn='rigid'] .page:is([data-slot='recto'], [data-slot='verso']) .page-content::before {
  --reach: calc(100% * cos(var(--angle)) * var(--side));
  content: '';
  position: absolute;
  z-index: 1;
  inset: 0;
  opacity: var(--leaf-opacity);
  background: linear-gradient(
    calc(90deg * var(--side) * var(--direction)),
    rgb(0 0 0 / 0.5) var(--reach),
    rgb(0 0 0 / 0.16) calc(var(--reach) + 28% * sin(var(--angle))),
    transparent calc(var(--reach) + 60% * sin(var(--angle)))
  );
}
