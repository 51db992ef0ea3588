import type { Locator } from '@playwright/test';

/** Drags horizontally between two fractions of the target's width. */
export async function dragAcross(target: Locator, fromFraction: number, toFraction: number) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  const { mouse } = target.page();
  await mouse.move(x + width * fromFraction, y + height / 2);
  await mouse.down();
  // A pan measures its translation from where it activates, so the first move is short.
  await mouse.move(
    x + width * fromFraction + Math.sign(toFraction - fromFraction) * 7,
    y + height / 2,
  );
  await mouse.move(x + width * toFraction, y + height / 2, { steps: 8 });
  await mouse.up();
}
