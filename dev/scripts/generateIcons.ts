// Draws the app's icons into assets/. The mark is a track in the shape of a G that gains speed.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { SPEED_COLORS, themes } from '@/constants/theme';

import { findChromium } from './chromium';
import { ROOT_DIRECTORY } from './paths';
import { runCommand } from './runCommand';

interface IconDefinition {
  fileName: string;
  sizePx: number;
  /** The mark's size relative to its size on the app icon. */
  scale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon and a splash icon to a circle of about two thirds of the image.
const ICONS: IconDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, scale: 1, hasBackground: true },
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.68 },
  { fileName: 'adaptive-icon-monochrome.png', sizePx: 1024, scale: 0.68, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePx: 1024, scale: 1 },
  { fileName: 'notification-icon.png', sizePx: 96, scale: 1.3, isMonochrome: true },
];

// Coordinates are in a 100 × 100 box around the origin.
const TRACK_PATH =
  'M 31 -25 H 3 C -14 -25 -27 -13 -29.5 2 C -32 16 -23 26 -8 26 C 8 26 21 18 25.5 6.5 Q 27.5 1 21.5 1 H 3';
const POSITION = { x: 1, y: 1 };
const STROKE_SAMPLE_COUNT = 600;
const { colors } = themes.dark;

/** `fraction` runs from 0 at the slowest colour to 1 at the fastest. */
function mixSpeedColor(fraction: number): string {
  const position = fraction * (SPEED_COLORS.length - 1);
  const index = Math.min(Math.floor(position), SPEED_COLORS.length - 2);
  const nextPct = (position - index) * 100;
  return `color-mix(in oklch, ${SPEED_COLORS[index]}, ${SPEED_COLORS[index + 1]} ${nextPct}%)`;
}

/** SVG has no gradient along a path, so the stroke is a row of overlapping dots that grow. */
function drawTrack(isMonochrome: boolean): string {
  return Array.from({ length: STROKE_SAMPLE_COUNT + 1 }, (_, index) => {
    const fraction = index / STROKE_SAMPLE_COUNT;
    const radius = 2.6 + 2.4 * Math.min(1, fraction * 2);
    const fill = isMonochrome ? colors.markerOutline : mixSpeedColor(fraction);
    const placement = `offset-path: path('${TRACK_PATH}'); offset-distance: ${fraction * 100}%`;
    return `<circle r="${radius}" style="fill: ${fill}; transform-box: fill-box; transform-origin: center; ${placement}"/>`;
  }).join('');
}

function drawIcon({ scale, hasBackground = false, isMonochrome = false }: IconDefinition): string {
  const centre = `cx="${POSITION.x}" cy="${POSITION.y}"`;
  return `
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
      <radialGradient id="water" cx="0.3" cy="0.15" r="1">
        <stop stop-color="${colors.mapWater}"/><stop offset="1" stop-color="${colors.canvas}"/>
      </radialGradient>
      ${hasBackground ? '<rect x="-50" y="-50" width="100" height="100" fill="url(#water)"/>' : ''}
      <g transform="scale(${scale})">
        ${drawTrack(isMonochrome)}
        <circle ${centre} r="8.5" fill="${colors.markerOutline}"/>
        ${isMonochrome ? '' : `<circle ${centre} r="5" fill="${SPEED_COLORS.at(-1)}"/>`}
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(drawIcon(icon));
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', icon.fileName),
      omitBackground: !icon.hasBackground,
    });
  }
  await browser.close();
}

runCommand(generateIcons);
