import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromiumPath } from '../chromium';

const NAVY = '#182D49';
const GOLD = '#E9AD14';
const WHITE = '#FFFFFF';
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/icons');

interface IconSpecification {
  name: string;
  sizePx: number;
  /** The mark's width as a fraction of `sizePx`. */
  markScale: number;
  color: string;
  background?: string;
}

// Android's launcher keeps a circle of 66/108 of an adaptive icon, and it draws
// the monochrome and notification icons from their alpha channel alone.
const ICONS: IconSpecification[] = [
  {
    name: 'app-icon',
    sizePx: 1024,
    markScale: 0.84,
    color: GOLD,
    background: NAVY,
  },
  { name: 'adaptive-foreground', sizePx: 1024, markScale: 0.56, color: GOLD },
  { name: 'adaptive-monochrome', sizePx: 1024, markScale: 0.56, color: WHITE },
  { name: 'splash', sizePx: 1024, markScale: 0.84, color: GOLD },
  { name: 'notification', sizePx: 96, markScale: 1.15, color: WHITE },
];

function buildHtml(svg: string, icon: IconSpecification): string {
  return `<style>
    html { color: ${icon.color}; background: ${icon.background ?? 'none'}; overflow: hidden }
    svg { position: fixed; left: 50%; top: 50%; translate: -50% -50%; width: ${icon.markScale * 100}vw }
  </style>${svg}`;
}

async function generateIcons(): Promise<void> {
  const svg = readFileSync(path.join(__dirname, 'sprout.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildHtml(svg, icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${icon.name}.png`),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
