/* What lies on a page: its loading and error states, links and notes. */
[data-status='loading'] .page-content::after {
  content: '';
  position: absolute;
  inset: calc(50% - 14px);
  border: 3px solid var(--brand);
  border-top-color: transparent;
  border-radius: 50%;
  opacity: 0;
  animation: spin 0.9s 0.5s linear infinite;
}

@keyframes spin {
  from {
    opacity: 1;
  }

  to {
    opacity: 1;
    rotate: 1turn;
  }
}

.page-error {
  display: none;
  place-content: center;
  justify-items: center;
  gap: 8px;
  color: var(--ink);
  text-align: center;
}

[data-status='failed'] .page-error {
  display: grid;
}

[data-status='failed'] img,
.page:not([data-status='loaded']) .areas {
  display: none;
}

/* The stacking context keeps a touch target's negative z-index above the page. */
.areas {
  isolation: isolate;
}

.area {
  position: absolute;
  border-radius: 4px;
  transition: background-color 0.15s;
}

.touch-target {
  position: absolute;
}

@media (any-pointer: coarse) {
  .touch-target {
    min-width: 44px;
    min-height: 44px;
  }
}

.page:not([inert]) .area {
  animation: highlight-area 1.8s ease-in-out;
}

@keyframes highlight-area {
  20%,
  55% {
    background-color: rgb(255 183 3 / 0.28);
    box-shadow:
      0 0 0 2px var(--accent),
      0 0 0 3px rgb(0 0 0 / 0.35);
  }
}

.area:active,
.touch-target:active + .area {
  background-color: rgb(255 183 3 / 0.35);
}

/* Two rings, so that the focus shows on any artwork. */
.area:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 0;
  box-shadow: 0 0 0 5px var(--ink);
}

/* The badge of a note. */
button.area::after {
  content: 'i';
  position: absolute;
  top: -10px;
  right: -10px;
  width: 18px;
  border-radius: 50%;
  background: var(--accent);
  box-shadow:
    0 0 0 1.5px #fff,
    0 1px 5px 1px rgb(0 0 0 / 0.4);
  color: var(--on-accent);
  font: 700 12px / 18px var(--heading-font);
}

button.area.is-at-page-edge::after {
  top: calc(50% - 9px);
  right: calc(50% - 9px);
}

@media (hover: hover) {
  .area:hover {
    background-color: rgb(255 183 3 / 0.2);
  }
}

@media (prefers-reduced-motion: reduce) {
  [data-status='loading'] .page-content::after {
    opacity: 1;
    animation: none;
  }
}
