// Draws the icon and the splash image: a dial with its needle in the safe range. Run with `node scripts/draw-icons.mjs`.
import { chromium } from '@playwright/test';

import { launchOptions } from '../tests/support/chromium.js';

const dial = (scale) => `
  <g transform="translate(512 572) scale(${scale})" fill="none" stroke-width="92" stroke-linecap="round">
    <path d="M-282 103 A300 300 0 0 1 -290 -78" stroke="#E5484D"/>
    <path d="M-226 -197 A300 300 0 0 1 282 103" stroke="#fff"/>
    <path d="M0 0 L112 -134" stroke="#7FE0B5" stroke-width="60"/>
    <circle r="66" fill="#7FE0B5"/>
  </g>`;
const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="#4F5C84"/>`;

const images = { icon: ground(0) + dial(1), 'adaptive-icon': dial(0.7), splash: ground(512) + dial(0.9) };

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, shapes] of Object.entries(images)) {
  await page.setContent(
    `<body style="margin:0"><svg width="1024" height="1024" display="block">${shapes}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
