// Draws the web app's PNG icons from public/icon.svg. Run it after changing that file.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './find-browser.js';

const rounded = readFileSync('public/icon.svg', 'utf8');
// Android and iOS cut their own shape from these, and iOS would fill clear corners with black.
const square = rounded.replace(/ rx="\d+"/, '');
const ICONS = [
  ['icon-192.png', 192, rounded],
  ['icon-512.png', 512, rounded],
  ['icon-maskable.png', 512, square],
  ['apple-touch-icon.png', 180, square],
];

const browser = await chromium.launch(launchOptions());
for (const [name, size, drawing] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0">${drawing}`);
  await page.screenshot({ path: `public/${name}`, omitBackground: true });
}
await browser.close();
