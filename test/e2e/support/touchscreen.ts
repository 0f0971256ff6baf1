const MOVE_STEP_COUNT = 8;

/** The point at the given fractions of the width and height of `locator`. */
export async function locatePoint(locator, xFraction = 0.5, yFraction = 0.5) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xFraction, y: y + height * yFraction };
}

/** Multi-touch input through the DevTools protocol, for a page opened with `hasTouch`. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  /** Each path is one finger's `[from, to]`. */
  async function moveFingers(...paths) {
    for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = paths.map(([from, to]) => ({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      }));
      await dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', points);
    }
    await dispatchTouch('touchEnd', []);
  }

  return {
    dragBy: (from, deltaX, deltaY) =>
      moveFingers([from, { x: from.x + deltaX, y: from.y + deltaY }]),
    pinchAt: ({ x, y }, fromSpan, toSpan) =>
      moveFingers(
        ...[-0.5, 0.5].map((side) => [
          { x: x + side * fromSpan, y },
          { x: x + side * toSpan, y },
        ]),
      ),
    // The events are queued together, so that load cannot stretch the interval between the taps.
    doubleTapAt: (point) =>
      Promise.all([
        dispatchTouch('touchStart', [point]),
        dispatchTouch('touchEnd', []),
        dispatchTouch('touchStart', [point]),
        dispatchTouch('touchEnd', []),
      ]),
  };
}
