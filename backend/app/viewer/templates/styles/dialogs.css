dialog {
  border: 0;
  box-shadow: 0 16px 48px rgb(0 0 0 / 0.55);
}

dialog[open] {
  display: flex;
  flex-direction: column;
}

dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.thumbnail {
  display: block;
  width: 100%;
  max-height: 240px;
  aspect-ratio: var(--page-ratio);
  border-radius: 4px;
  background: var(--border);
  object-fit: contain;
}

.panel {
  inset: auto 0 0;
  width: 100%;
  max-width: none;
  height: 88%;
  max-height: none;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  color: inherit;
}

.panel::backdrop {
  background: rgb(0 0 0 / 0.45);
}

.panel header {
  padding: 12px 8px 8px 20px;
}

.panel h2 {
  font-size: 1.25rem;
}

.panel form {
  padding: 0 20px 8px;
}

.panel form p {
  padding-top: 12px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}

.panel ol {
  position: relative;
  flex: 1;
  padding: 4px 12px max(16px, env(safe-area-inset-bottom));
  overflow-y: auto;
  overscroll-behavior: contain;
  scrollbar-color: var(--ink-muted) transparent;
}

.panel li a {
  display: grid;
  padding: 8px;
  border-radius: 12px;
  outline-offset: -2px;
}

.panel li a:active {
  background: var(--border);
}

@media (hover: hover) {
  .panel li a:hover {
    background: var(--border);
  }
}

.page-grid {
  display: grid;
  grid-template-columns: repeat(
    auto-fill,
    minmax(clamp(96px, 110px * var(--page-ratio), 144px), 1fr)
  );
  align-content: start;
}

[data-direction='rtl'] .page-grid {
  direction: rtl;
}

.page-grid a {
  gap: 8px;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}

.page-grid [aria-current] {
  color: var(--accent);
}

.page-grid [aria-current] .thumbnail {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.search-results a {
  grid-template: auto 1fr / 56px minmax(0, 1fr);
  gap: 2px 14px;
  font-size: 0.875rem;
}

.search-results .thumbnail {
  grid-row: span 2;
}

.search-results span {
  display: -webkit-box;
  align-self: start;
  overflow: hidden;
  color: var(--text-muted);
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.search-results mark {
  background: none;
  color: var(--accent);
  font-weight: 700;
}

.note {
  inset: 0 auto auto 0;
  width: min(300px, 100% - 24px);
  max-height: calc(100% - 24px);
  border-top: 4px solid var(--accent);
  border-radius: 16px;
  background: var(--paper);
  color: var(--ink);
  color-scheme: light;
  overflow-wrap: anywhere;
}

.note::backdrop {
  background: rgb(0 0 0 / 0.2);
}

.note :focus-visible {
  outline-color: var(--brand);
}

.note header {
  padding-left: 16px;
}

.note h2 {
  color: var(--ink-muted);
  font-size: 0.75rem;
}

.note p {
  padding: 0 16px 16px;
  white-space: pre-wrap;
}

.note .pill {
  margin: 0 12px 12px;
}

@media (min-width: 720px) {
  .panel {
    inset: 12px 12px 12px auto;
    width: 400px;
    height: auto;
    border-radius: 24px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog[open] {
    animation: show-dialog 0.2s ease-out;
  }
}

@keyframes show-dialog {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}
