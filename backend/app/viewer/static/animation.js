const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

export function prefersReducedMotion() {
  return reducedMotionQuery.matches;
}

export function easeInOut(fraction) {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

export function easeOut(fraction) {
  return Math.sin((Math.PI * fraction) / 2);
}

/** Calls `onFrame` with an eased fraction until it is 1. Returns a function that cancels it. */
export function startAnimation({ durationMs, ease, onFrame, onFinish }) {
  const startTime = performance.now();
  let frameId = requestAnimationFrame(function drawFrame() {
    const fraction = Math.min(1, (performance.now() - startTime) / durationMs);
    onFrame(ease(fraction));
    if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    else onFinish?.();
  });
  return () => cancelAnimationFrame(frameId);
}
