// Renders assets/artwork/*.svg into assets/images. A bitmap draws faster on a phone than several hundred SVG paths.
import { readFileSync } from 'node:fs';

import { launchBrowser } from './support/launchBrowser';

interface ImageSpecification {
  sourceName: string;
  outputName: string;
  width: number;
  height?: number;
  /** Restyles the SVG for this image. */
  css?: string;
}

const HIDE_BACKGROUND_CSS = 'svg > rect { display: none }';
/** Android masks an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_ICON_CSS = `${HIDE_BACKGROUND_CSS} svg { scale: 0.72 }`;
const SILHOUETTE_CSS =
  'circle { display: none } path { fill: white } path[stroke] { fill: none; stroke: white; stroke-width: 8 }';

const IMAGES: ImageSpecification[] = [
  { sourceName: 'home-hero', outputName: 'home-hero.jpg', width: 1170, height: 1140 },
  ...['dream', 'journal', 'night-istikhara', 'quran-istikhara'].map((name) => ({
    sourceName: name,
    outputName: `${name}.jpg`,
    width: 600,
  })),
  { sourceName: 'app-icon', outputName: 'icon.png', width: 1024 },
  { sourceName: 'app-icon', outputName: 'splash-icon.png', width: 512, css: HIDE_BACKGROUND_CSS },
  { sourceName: 'app-icon', outputName: 'adaptive-icon.png', width: 1024, css: ADAPTIVE_ICON_CSS },
  { sourceName: 'app-icon', outputName: 'monochrome-icon.png', width: 1024, css: ADAPTIVE_ICON_CSS + SILHOUETTE_CSS },
  {
    sourceName: 'app-icon',
    outputName: 'notification-icon.png',
    width: 96,
    css: `${HIDE_BACKGROUND_CSS} ${SILHOUETTE_CSS} svg { scale: 1.3 }`,
  },
];

async function renderImages(): Promise<void> {
  const browser = await launchBrowser();
  for (const { sourceName, outputName, width, height = width, css = '' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height } });
    const svg = readFileSync(`assets/artwork/${sourceName}.svg`, 'utf8');
    await page.setContent(`<style>body { margin: 0; overflow: hidden } svg { display: block } ${css}</style>${svg}`);
    const format = outputName.endsWith('.jpg') ? { quality: 88 } : { omitBackground: true };
    await page.screenshot({ path: `assets/images/${outputName}`, ...format });
  }
  await browser.close();
}

void renderImages();
