@font-face {
  font-family: 'Snipfold Montserrat';
  font-weight: 700;
  font-display: swap;
  src:
    local('Montserrat Bold'),
    url('../fonts/Montserrat/bold') format('truetype');
}

:root {
  --brand: #1f5673;
  --primary: #8cc8e8;
  --accent: #ffb703;
  --on-accent: #1b1f24;
  --background: #0f1418;
  --backdrop: #090c0f;
  --surface: #1a2127;
  --border: #2c363f;
  --text: #eef2f5;
  --text-muted: #9ca9b4;
  --danger: #ff8a80;
  --live: #c0362c;
  --paper: #fbfaf6;
  --ink: #1b1f24;
  --ink-muted: #59636e;
  --spine-color: var(--brand);
  --text-font: system-ui, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  --heading-font: var(--text-font);
  color-scheme: dark;
  background: var(--backdrop);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

.has-brand-font {
  --heading-font: 'Snipfold Montserrat', var(--text-font);
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: radial-gradient(
    ellipse 75% 65% at 50% 45%,
    #232e37,
    var(--background) 75%,
    var(--backdrop) 130%
  );
  color: var(--text);
  font: 0.9375rem / 1.45 var(--text-font);
}

h1,
h2,
strong {
  font-family: var(--heading-font);
}

ol {
  list-style: none;
}

a,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.mark {
  width: 28px;
  height: 28px;
}

.icon {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  outline-offset: -2px;
}

.icon-button:active,
.icon-button[aria-pressed='true'] {
  background: rgb(140 160 175 / 0.3);
}

.icon-button[aria-disabled='true'] {
  opacity: 0.3;
  cursor: default;
}

/* The transparent border enlarges the touch target. */
.pill {
  display: inline-grid;
  place-items: center;
  min-height: 44px;
  padding: 4px 14px;
  border: 4px solid transparent;
  border-radius: 28px;
  outline-offset: -2px;
  background: var(--accent) padding-box;
  color: var(--on-accent);
  font: 700 0.8125rem / 1.2 var(--heading-font);
}

.pill:active {
  opacity: 0.75;
}

.text-field {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--ink-muted);
  border-radius: 12px;
  outline-offset: -1px;
  appearance: none;
  background: var(--background);
  color: inherit;
  /* iOS zooms in on a field with smaller text. */
  font: 1rem var(--text-font);
}

.text-field::placeholder {
  color: var(--text-muted);
}

@media (hover: hover) {
  .icon-button:hover:not(:active, [aria-disabled='true']) {
    background: rgb(140 160 175 / 0.2);
  }

  .pill:hover {
    filter: brightness(1.12);
  }
}
