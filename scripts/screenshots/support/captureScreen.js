import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const LAYOUT_DELAY_MS = 350;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// The last variant matches the Playwright configuration, so the page ends as it began.
const VARIANTS = [
  { directory: 'small-light', ...SMALL_PHONE, colorScheme: 'light' },
  { directory: 'small-dark', ...SMALL_PHONE, colorScheme: 'dark' },
  { directory: 'dark', ...REGULAR_PHONE, colorScheme: 'dark' },
  { directory: 'light', ...REGULAR_PHONE, colorScheme: 'light' },
];

// A browser has no system text size. This applies 200%, with the caps of Text and the tab bar.
function enlargeText() {
  function getFontScale(element, fontSize) {
    if (element.closest('[role=tab]')) return 1.2;
    if (fontSize >= 38) return 1.3;
    if (fontSize >= 30) return 1.5;
    return fontSize >= 22 ? 1.7 : 2;
  }
  const measurements = [...document.querySelectorAll('[dir=auto], input, textarea')]
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        cssText: element.style.cssText,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
  for (const { element, fontSize, lineHeight } of measurements) {
    const fontScale = getFontScale(element, fontSize);
    element.style.fontSize = `${fontSize * fontScale}px`;
    element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
  return measurements;
}

function restoreText(measurements) {
  for (const { element, cssText } of measurements) element.style.cssText = cssText;
}

async function writeScreenshot(page, directory, name) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
}

/** Writes `screenshots/<variant>/<name>.png` for each variant, and checks the screen with axe. */
export async function captureScreen(page, name) {
  const session = await page.context().newCDPSession(page);
  for (const { directory, viewport, insets, colorScheme } of VARIANTS) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, directory, name);
  }

  const measurements = await page.evaluateHandle(enlargeText);
  await writeScreenshot(page, 'large-text', name);
  await measurements.evaluate(restoreText);

  // A phone scrolls by touch and by screen reader, so a scroll view needs no keyboard focus.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    // A phone detaches an inactive tab, which a browser only hides from screen readers.
    .exclude('[aria-hidden=true]')
    .withTags(WCAG_TAGS)
    .disableRules('scrollable-region-focusable');
  const { violations } = await axe.analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(problems, `axe violations on ${name}`).toEqual([]);
}
