import { chromium } from '@playwright/test';
import { BRAND_MARK_PATHS } from '../components/ui/brandMarkPaths.js';
import { LANDSCAPE_PALETTES, OVERLAY_COLORS } from '../components/ui/theme.js';
import { getChromiumLaunchOptions } from './chromium.js';

const { sky } = LANDSCAPE_PALETTES.shore;
const { accent, text } = OVERLAY_COLORS;

// Android masks an adaptive icon and a splash image to a circle, so their marks have more padding.
const ICONS = [
  { name: 'icon', size: 1024, padding: 13, background: `linear-gradient(${sky[0]}, ${sky[1]})` },
  { name: 'adaptive-icon', size: 1024, padding: 27 },
  { name: 'splash-icon', size: 600, padding: 14 },
  { name: 'notification-icon', size: 96, padding: 2, sailColor: text },
];

function buildIconHtml({ padding, background = 'transparent', sailColor = accent }) {
  const viewBoxSize = 64 + 2 * padding;
  return `<body style="margin: 0">
    <svg viewBox="${-padding} ${-padding} ${viewBoxSize} ${viewBoxSize}" style="display: block; background: ${background}">
      <path d="${BRAND_MARK_PATHS.mainsail}" fill="${sailColor}" />
      <path d="${BRAND_MARK_PATHS.foresail}" fill="${text}" />
      <path d="${BRAND_MARK_PATHS.water}" fill="none" stroke="${text}" stroke-width="3.5" stroke-linecap="round" />
    </svg>
  </body>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(buildIconHtml(icon));
  await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
}
await browser.close();
