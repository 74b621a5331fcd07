// Renders assets/logo.svg to the icon and splash images that app.config.js names.
const fs = require('node:fs/promises');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromium } = require('./findChromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

// `extent` is the side of the rendered square in SVG units; the mark is 760 units wide.
// Android shows the central 66/108 of an adaptive icon under every mask.
const IMAGES = [
  { fileName: 'icon.png', variant: '', pixels: 1024, extent: 1024 },
  { fileName: 'adaptive-icon.png', variant: 'dark', pixels: 432, extent: 1480 },
  { fileName: 'monochrome-icon.png', variant: 'monochrome', pixels: 432, extent: 1580 },
  { fileName: 'notification-icon.png', variant: 'monochrome', pixels: 96, extent: 800 },
  { fileName: 'splash-dark.png', variant: 'dark', pixels: 640, extent: 800 },
  { fileName: 'splash-light.png', variant: 'light', pixels: 640, extent: 800 },
];

async function renderAssets() {
  const logo = await fs.readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.setContent(`<body style="margin: 0">${logo}</body>`);
    for (const { fileName, variant, pixels, extent } of IMAGES) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.locator('svg').evaluate(
        (svg, attributes) => {
          svg.setAttribute('class', attributes.variant);
          svg.setAttribute('viewBox', attributes.viewBox);
        },
        { variant, viewBox: [-extent / 2, -extent / 2, extent, extent].join(' ') },
      );
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderAssets();
