// A browser scrolls to a focused field, which displaces a sheet that is still sliding in.
const { focus } = HTMLElement.prototype;
HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
  focus.call(this, { preventScroll: true, ...options });
};

// A browser can scroll an `overflow: hidden` view to reveal an element; a phone cannot. A scroll
// view with `scrollEnabled={false}` is told apart by its `touch-action`.
function resetHiddenOverflowScroll({ target }) {
  if (target === document || target.scrollTop === 0) return;
  const { overflowY, touchAction } = getComputedStyle(target);
  if (overflowY === 'hidden' && touchAction !== 'none') target.scrollTop = 0;
}
document.addEventListener('scroll', resetHiddenOverflowScroll, { capture: true });
