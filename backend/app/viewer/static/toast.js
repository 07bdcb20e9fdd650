import { getElement } from './dom.js';

const TOAST_DURATION_MS = 4000;

let hideTimer;

export function showToast(message) {
  const toast = getElement('toast');
  toast.textContent = message;
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}
