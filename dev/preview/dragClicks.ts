/** A finger that moves farther makes no tap. */
const MAX_TAP_DISTANCE_PX = 10;

/** A mouse drag ends in a click if its target has followed the pointer. A swipe on a phone does not. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  const options = { capture: true };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), options);
  window.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click by the keyboard.
      const distancePx = event.detail ? Math.hypot(event.x - start.x, event.y - start.y) : 0;
      if (distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
    },
    options,
  );
}
