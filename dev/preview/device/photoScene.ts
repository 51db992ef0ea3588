import { createRandom, type Random } from '../../scenarios/random';

export const PHOTO_WIDTH_PX = 1200;
export const PHOTO_HEIGHT_PX = 1600;

const PALETTES = [
  { sky: ['#2B6CB0', '#CDE8F5'], sea: ['#2A8FA8', '#0A3A52'], hills: '#5C7F96', kite: '#FF7A45' },
  { sky: ['#35306B', '#FFB37A'], sea: ['#B5697A', '#1B2447'], hills: '#4A3B66', kite: '#4FE0C0' },
  { sky: ['#1690B8', '#F4F1D5'], sea: ['#35BFB0', '#0B5566'], hills: '#6D9A8C', kite: '#F2D64B' },
] as const;

type Context = CanvasRenderingContext2D;

function fillBand(
  context: Context,
  top: number,
  bottom: number,
  colors: readonly [string, string],
) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, colors[0]);
  gradient.addColorStop(1, colors[1]);
  context.fillStyle = gradient;
  context.fillRect(0, top, PHOTO_WIDTH_PX, bottom - top);
}

function drawHills(context: Context, horizonY: number, color: string, random: Random) {
  const phase = random(0, 6);
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(0, horizonY);
  for (let x = 0; x <= PHOTO_WIDTH_PX; x += 10) {
    context.lineTo(x, horizonY - 70 - 50 * Math.sin(phase + x / 210) - 14 * Math.sin(x / 47));
  }
  context.lineTo(PHOTO_WIDTH_PX, horizonY);
  context.fill();
}

// The detail also brings the JPEG to several upload chunks.
function drawRipples(context: Context, horizonY: number, random: Random) {
  for (let index = 0; index < 16_000; index++) {
    const nearness = random(0, 1) ** 2;
    const y = horizonY + nearness * (PHOTO_HEIGHT_PX - horizonY);
    context.fillStyle = index % 2 ? '#FFFFFF2E' : '#00203A33';
    context.fillRect(
      random(-20, PHOTO_WIDTH_PX),
      y,
      4 + nearness * random(5, 50),
      1 + nearness * 3,
    );
  }
}

function drawKiter(context: Context, color: string, random: Random) {
  const x = random(350, 700);
  const y = random(420, 560);
  const strokePath = (path: string, strokeColor: string, width: number) => {
    context.strokeStyle = strokeColor;
    context.lineWidth = width;
    context.stroke(new Path2D(path));
  };
  context.lineCap = 'round';
  context.translate(x, y);
  strokePath('M-150 60L150 640L150 -20', '#FFFFFF99', 2);
  context.fillStyle = color;
  context.fill(new Path2D('M-150 60C-170 -130 90 -200 150 -20C70 -100 -90 -60 -150 60'));
  strokePath('M210 752q90 -6 230 22', '#FFFFFFB0', 16);
  strokePath('M150 640L196 656L186 700L156 738M186 700L190 742M120 736L220 750', '#0A1014', 15);
  strokePath('M204 630v1', '#0A1014', 30);
  context.resetTransform();
}

/** Draws a kiter at sea; `seed` picks the light and the composition. */
export function drawPhotoScene(canvas: HTMLCanvasElement, seed: number): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  const random = createRandom(seed);
  const palette = PALETTES[seed % PALETTES.length] ?? PALETTES[0];
  const horizonY = Math.round(random(860, 960));
  fillBand(context, 0, horizonY, palette.sky);
  drawHills(context, horizonY, palette.hills, random);
  fillBand(context, horizonY, PHOTO_HEIGHT_PX, palette.sea);
  drawRipples(context, horizonY, random);
  drawKiter(context, palette.kite, random);
}

/** Returns the URI of a JPEG of the scene. */
export async function createPhoto(seed: number): Promise<string> {
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH_PX;
  canvas.height = PHOTO_HEIGHT_PX;
  drawPhotoScene(canvas, seed);
  const jpeg = await fetch(canvas.toDataURL('image/jpeg', 0.98));
  return URL.createObjectURL(await jpeg.blob());
}
