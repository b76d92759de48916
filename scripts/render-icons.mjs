// Renders the icons, splash image and favicon from mark.svg and court.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium.cjs';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../assets');

// sizeUnits is the side of the SVG's viewBox. All layers share one centre.
const COURT = { fileName: 'court.svg', sizeUnits: 1536 };
const MARK = { fileName: 'mark.svg', sizeUnits: 1024 };
const WHITE_MARK = { ...MARK, filter: 'brightness(0) invert(1)' };

// cropUnits is the side of the centred square that is rendered. Android shows the middle 72 dp of
// a 108 dp adaptive layer, so a crop of 1536 has the same framing as the iOS crop of 1024.
const OUTPUTS = [
  { fileName: 'icon.png', layers: [COURT, MARK], cropUnits: 1024 },
  { fileName: 'adaptive-icon-background.png', layers: [COURT], cropUnits: 1536 },
  { fileName: 'adaptive-icon-foreground.png', layers: [MARK], cropUnits: 1536 },
  { fileName: 'adaptive-icon-monochrome.png', layers: [WHITE_MARK], cropUnits: 1536 },
  { fileName: 'splash-icon.png', layers: [MARK], cropUnits: 1024 },
  { fileName: '../dev/public/favicon.png', layers: [COURT, MARK], cropUnits: 768, sizePx: 48 },
];

function createLayerHtml({ fileName, sizeUnits, filter = 'none' }, cropUnits) {
  const svgBase64 = readFileSync(path.join(ASSETS_DIRECTORY, fileName), 'base64');
  return `<img src="data:image/svg+xml;base64,${svgBase64}" style="position: fixed; top: 50%;
    left: 50%; translate: -50% -50%; width: ${(sizeUnits / cropUnits) * 100}vw; filter: ${filter}">`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const { fileName, layers, cropUnits, sizePx = 1024 } of OUTPUTS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(layers.map((layer) => createLayerHtml(layer, cropUnits)).join(''));
    // An opaque screenshot is encoded without an alpha channel, as the App Store requires.
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, fileName),
      omitBackground: !layers.includes(COURT),
    });
    console.log(`assets/${fileName}: ${sizePx}x${sizePx}`);
  }
} finally {
  await browser.close();
}
