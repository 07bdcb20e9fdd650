.viewer {
  /* The least space between the pages and the edge of the stage. */
  --margin-x: 18px;
  --margin-y: 12px;
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  overflow: hidden;
}

.viewer main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.top-bar {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 10px 6px 16px;
}

.is-zoomed .top-bar {
  z-index: 1;
  background: var(--surface);
}

.top-bar h1 {
  overflow: hidden;
  font-size: 0.9375rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.top-bar .pill {
  flex: none;
  margin-left: auto;
  padding-inline: 12px;
  background-color: var(--border);
  color: var(--text);
  font-size: 0.75rem;
}

.toolbar {
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  align-self: center;
  width: min(100% - 16px, 760px);
  margin-bottom: 8px;
  padding: 4px;
  border-radius: 26px;
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);
}

.paging,
.tools {
  display: flex;
}

.paging {
  flex: 1 0 100%;
}

[data-direction='rtl'] .paging {
  direction: rtl;
}

[data-direction='rtl'] .paging .icon {
  scale: -1 1;
}

.position {
  flex: 1 1 0;
  min-width: 0;
  padding-left: 16px;
  font: 700 0.8125rem / 1.2 var(--heading-font);
  font-variant-numeric: tabular-nums;
  text-wrap: balance;
}

.scrubber {
  --fraction: 0;
  --thumb-size: 16px;
  --thumb-offset: calc(var(--thumb-size) / 2 + (100% - var(--thumb-size)) * var(--fraction));
  position: relative;
  display: flex;
  flex: 1;
}

.scrubber::before,
.scrubber::after {
  content: '';
  position: absolute;
  inset: 20px 0;
  border-radius: 2px;
  background: var(--ink-muted);
}

.scrubber::after {
  width: var(--thumb-offset);
  background: var(--accent);
}

.scrubber input {
  z-index: 1;
  width: 100%;
  height: 44px;
  border-radius: 12px;
  outline-offset: 0;
  appearance: none;
  background: none;
  cursor: pointer;
}

.scrubber input::-webkit-slider-thumb {
  width: var(--thumb-size);
  height: var(--thumb-size);
  border-radius: 50%;
  appearance: none;
  background: var(--text);
}

.scrubber input::-moz-range-thumb {
  width: var(--thumb-size);
  height: var(--thumb-size);
  border: 0;
  border-radius: 50%;
  background: var(--text);
}

.scrubber-preview {
  position: absolute;
  bottom: 56px;
  inset-inline-start: var(--thumb-offset);
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  width: 0;
  pointer-events: none;
}

.scrubber-preview > * {
  display: flex;
  padding: 6px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--border),
    0 8px 24px rgb(0 0 0 / 0.5);
}

.scrubber-preview span {
  padding-inline: 10px;
  font: 700 0.75rem / 1 var(--heading-font);
  white-space: nowrap;
}

.scrubber-preview .thumbnail {
  width: 96px;
  max-height: 30vh;
}

.live-banner {
  z-index: 1;
  display: flex;
  align-items: center;
  align-self: center;
  gap: 10px;
  margin: 4px 8px 0;
  padding-left: 10px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);
  font-size: 0.8125rem;
}

.live-banner strong {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--live);
  color: #fff;
  font-size: 0.75rem;
  text-transform: uppercase;
}

.live-banner.is-disconnected strong {
  background: var(--ink-muted);
}

.live-banner button {
  min-height: 44px;
  padding: 0 16px 0 10px;
  border-radius: 22px;
  outline-offset: -2px;
  color: var(--accent);
  font: 700 0.8125rem var(--heading-font);
}

.live-banner button:active {
  opacity: 0.7;
}

.toast {
  position: fixed;
  z-index: 2;
  bottom: min(128px, 30%);
  align-self: center;
  pointer-events: none;
}

.toast:not(:empty) {
  padding: 10px 18px;
  border-radius: 22px;
  background: var(--brand);
  box-shadow: 0 8px 24px rgb(0 0 0 / 0.5);
}

@media (min-width: 560px) {
  .viewer {
    --margin-x: 32px;
    --margin-y: 18px;
  }

  .toolbar {
    margin-block: 4px 14px;
  }

  .paging {
    flex-basis: 0;
  }

  .position {
    flex: none;
    min-width: 7.5rem;
    margin-right: 6px;
    padding: 4px 12px 4px 0;
    border-right: 1px solid var(--border);
    text-align: center;
  }
}

@media (max-height: 480px) {
  .viewer {
    --margin-y: 10px;
  }

  .top-bar {
    padding-block: 0;
  }

  .toolbar {
    margin-block: 0 2px;
    padding-block: 0;
  }
}

/* On a landscape phone, the live banner stands beside the book, and the title bar collapses. */
@media (min-width: 560px) and (max-height: 480px) {
  .is-live {
    --margin-x: 18px;
    --banner-width: 7rem;
    --banner-inset: 8px;
  }

  .is-live .top-bar {
    height: 1px;
    opacity: 0;
    pointer-events: none;
  }

  .is-live .top-bar :not(h1) {
    display: none;
  }

  .is-live .stage {
    margin-right: calc(var(--banner-width) + var(--banner-inset));
  }

  .live-banner {
    position: absolute;
    top: var(--margin-y);
    right: calc(var(--banner-inset) + env(safe-area-inset-right));
    flex-direction: column;
    gap: 4px;
    width: var(--banner-width);
    margin: 0;
    padding: 12px 8px 0;
    font-size: 0.75rem;
    text-align: center;
  }

  .live-banner button {
    width: 100%;
    padding: 0;
  }
}

.is-embedded {
  --margin-x: 16px;
  --margin-y: 14px;
}

/* The title stays available to screen readers. */
.is-embedded .top-bar {
  height: 1px;
  padding: 0;
  opacity: 0;
  pointer-events: none;
}

.is-embedded .top-bar :not(h1) {
  display: none;
}

.is-embedded .toolbar {
  flex-wrap: nowrap;
  width: 100%;
  margin: 0;
  padding: 0;
  border-radius: 0;
  box-shadow: none;
}

.is-embedded .paging {
  flex-basis: 0;
}

@media (max-width: 599px) {
  .is-embedded :is(.scrubber, #zoom-in),
  .is-embedded:not(.is-zoomed) #zoom-out,
  .is-embedded.is-zoomed #show-pages {
    display: none;
  }

  .is-embedded .paging {
    flex: none;
  }

  .is-embedded .position {
    flex: 1;
    padding: 0 4px;
    border: 0;
    font-size: 0.75rem;
    text-align: left;
  }
}

@media (max-width: 339px) {
  .is-embedded #show-search {
    display: none;
  }
}
