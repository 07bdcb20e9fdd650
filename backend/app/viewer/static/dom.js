export function getElement(id) {
  return document.getElementById(id);
}

export function cloneTemplate(id) {
  return document.importNode(getElement(id).content.firstElementChild, true);
}

/** Unlike `disabled`, `aria-disabled` keeps the keyboard focus on the button. */
export function setDisabled(button, isDisabled) {
  button.setAttribute('aria-disabled', String(isDisabled));
}

export function closeOnBackdropClick(dialog) {
  dialog.addEventListener('click', (event) => {
    if (event.target === dialog || event.target.closest('[data-close]')) dialog.close();
  });
}
