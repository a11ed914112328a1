// Renders every image in assets/images/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { palettes } from '@/ui/palettes';

import playwrightConfig from '../playwright.config';

interface IconSpec {
  fileName: string;
  size: number;
  /** The width of the mark's view box, relative to `size`. */
  markScale: number;
  background?: 'square' | 'rounded';
  isMonochrome?: boolean;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');

// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 1, background: 'square' },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', size: 1024, markScale: ADAPTIVE_SCALE, isMonochrome: true },
  { fileName: 'notification-icon.png', size: 96, markScale: 1.25, isMonochrome: true },
  { fileName: 'splash.png', size: 1024, markScale: 1, background: 'rounded' },
  { fileName: 'logo.png', size: 288, markScale: 1, background: 'rounded' },
];

function buildHtml(markSvg: string, { markScale, background, isMonochrome }: IconSpec): string {
  return `
    <style>
      main {
        position: fixed;
        inset: 0;
        background: ${background ? palettes.light.primary : 'none'};
        border-radius: ${background === 'rounded' ? '26%' : '0'};
      }
      svg {
        scale: ${markScale};
        filter: ${isMonochrome ? 'brightness(0) invert(1)' : 'none'};
      }
    </style>
    <main>${markSvg}</main>`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
      await page.setContent(buildHtml(markSvg, icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, 'images', icon.fileName),
        // The App Store rejects an icon with an alpha channel.
        omitBackground: icon.background !== 'square',
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
