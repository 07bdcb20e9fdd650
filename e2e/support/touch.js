/** Touch gestures, which Playwright lacks. Points are `{ x, y }` in CSS pixels of the viewport. */

function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/**
 * Presses, moves once per frame, and releases.
 *
 * @param {(progress: number) => { x: number, y: number }[]} getTouchPoints One point per finger,
 *   for a `progress` from 0 to 1.
 * @param {{ stepCount?: number, beforeRelease?: Function }} [options]
 */
async function performTouch(page, getTouchPoints, options = {}) {
  const { stepCount = 12, beforeRelease } = options;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });

  await dispatchTouch('touchStart', getTouchPoints(0));
  for (let step = 1; step <= stepCount; step += 1) {
    await dispatchTouch('touchMove', getTouchPoints(step / stepCount));
    await waitForFrame(page);
  }
  await beforeRelease?.();
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

function performDrag(page, start, end, options) {
  const getTouchPoints = (progress) => [
    { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
  ];
  return performTouch(page, getTouchPoints, options);
}

/** Two fingers start `radius` from `center`, spread by `scale` and turn clockwise by `degrees`. */
function performPinch(page, center, { radius = 40, scale = 1, degrees = 0, ...options }) {
  function getTouchPoints(progress) {
    const distance = radius * (1 + (scale - 1) * progress);
    const angle = (degrees * progress * Math.PI) / 180;
    return [-distance, distance].map((offset) => ({
      x: center.x + offset * Math.cos(angle),
      y: center.y + offset * Math.sin(angle),
    }));
  }
  return performTouch(page, getTouchPoints, options);
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

module.exports = { getCenter, performDrag, performPinch };
