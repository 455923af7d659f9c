import { expect } from '@playwright/test';

function isOpaque(element) {
  for (let node = element; node; node = node.parentElement) {
    if (getComputedStyle(node).opacity !== '1') return false;
  }
  return true;
}

/** Waits until the screen that shows `text` has faded in, which is slow under `page.clock`. */
export async function waitForTransition(page, text) {
  await expect.poll(() => page.getByText(text).evaluate(isOpaque)).toBe(true);
}
