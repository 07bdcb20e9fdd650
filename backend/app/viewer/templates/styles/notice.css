/* The passcode page, and the pages for a link that does not open. */
.notice {
  display: grid;
  grid-template-rows: 1fr auto;
  place-items: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px;
  text-align: center;
}

.notice main {
  display: grid;
  gap: 12px;
  width: min(100%, 360px);
}

.notice h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  text-wrap: balance;
}

.notice p {
  color: var(--text-muted);
}

.notice form {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  text-align: left;
}

.notice label,
.notice footer {
  font: 700 0.875rem var(--heading-font);
}

.notice [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.notice .field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.notice .pill {
  min-height: 56px;
  margin: 4px -4px 0;
  font-size: 0.9375rem;
}

.notice footer {
  display: flex;
  align-items: center;
  gap: 10px;
}

/* A closed book with the folded corner of the mark. */
.illustration {
  position: relative;
  display: grid;
  place-items: center;
  justify-self: center;
  width: 112px;
  height: 140px;
  margin-bottom: 20px;
  padding-left: 8px;
  border-radius: 4px 12px 12px 4px;
  background: linear-gradient(
      90deg,
      rgb(0 0 0 / 0.3),
      rgb(255 255 255 / 0.12) 5px,
      rgb(0 0 0 / 0.3) 11px,
      rgb(255 255 255 / 0.1) 13px,
      transparent
    )
    var(--brand);
  clip-path: polygon(0 0, calc(100% - 32px) 0, 100% 32px, 100% 100%, 0 100%);
}

.illustration::after {
  content: '';
  position: absolute;
  top: 0;
  right: 0;
  width: 32px;
  height: 32px;
  border-bottom-left-radius: 10px;
  background: var(--accent);
  box-shadow: -2px 3px 8px rgb(0 0 0 / 0.35);
}

.illustration .icon {
  width: 44px;
  height: 44px;
  stroke-width: 1.5;
}

@media (max-height: 520px) {
  .notice {
    grid-template-rows: 1fr;
    padding-block: 12px;
  }

  .notice h1 {
    font-size: 1.125rem;
  }

  .notice :is(.illustration, .hint, footer) {
    display: none;
  }
}
