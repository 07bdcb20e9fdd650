/* Applies only when JavaScript is off. */
.viewer {
  position: static;
  overflow: visible;
  background: var(--background);
}

.stage,
.toolbar {
  display: none;
}

.page-list {
  align-self: center;
  width: min(100%, 720px);
  padding: 0 16px 32px;
  overflow-wrap: anywhere;
}

.page-list li {
  outline: none;
}

.page-list h2 {
  padding: 24px 0 8px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.page-list img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 4px;
}

.page-list p {
  padding-top: 12px;
  white-space: pre-wrap;
}

.page-list :is(a, summary) {
  padding-block: 12px;
  color: var(--primary);
  cursor: pointer;
}

.page-list a {
  display: block;
  text-decoration: underline;
}
