import { computeOffsetM, type Coordinate } from '@/utils/geodesy';

import {
  type MapScene,
  POSITION_OUTLINE_WIDTH_PX,
  POSITION_RADIUS_PX,
  type SceneRenderer,
} from './mapScene';
import { selectScaleBar } from './scaleBar';

const MAX_SCALE_BAR_LENGTH_PX = 120;
const MARGIN_PX = 16;

type Context = CanvasRenderingContext2D;
type Point = [x: number, y: number];

function strokePath(
  context: Context,
  points: Point[],
  color: string,
  widthPx: number,
  isDashed = false,
): void {
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.setLineDash(isDashed ? [4, 8] : []);
  context.beginPath();
  for (const point of points) context.lineTo(...point);
  context.stroke();
}

function fillCircle(context: Context, centre: Point, radiusPx: number, color: string): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(...centre, radiusPx, 0, 2 * Math.PI);
  context.fill();
}

/** Squares of the scale bar's length, aligned with the bar. */
function drawGrid(context: Context, [width, height]: Point, stepPx: number, color: string): void {
  for (let x = MARGIN_PX; x < width; x += stepPx) strokePath(context, [[x, 0], [x, height]], color, 1); // prettier-ignore
  for (let y = height - MARGIN_PX; y > 0; y -= stepPx) strokePath(context, [[0, y], [width, y]], color, 1); // prettier-ignore
}

function drawScene(canvas: HTMLCanvasElement, scene: MapScene): void {
  const { clientWidth: width, clientHeight: height } = canvas;
  const context = canvas.getContext('2d');
  if (!context || width === 0) return;

  const { region, position, positionColor } = scene;
  const { colors } = scene.theme;
  const corner = {
    lat: region.lat + region.latSpanDeg / 2,
    lon: region.lon + region.lonSpanDeg / 2,
  };
  const halfExtent = computeOffsetM(region, corner);
  const metresPerPx = Math.max(
    Math.abs(halfExtent.eastM) / (width / 2 - MARGIN_PX),
    halfExtent.northM / (height / 2 - MARGIN_PX),
  );
  const project = (coordinate: Coordinate): Point => {
    const { eastM, northM } = computeOffsetM(region, coordinate);
    return [width / 2 + eastM / metresPerPx, height / 2 - northM / metresPerPx];
  };
  const scaleBar = selectScaleBar(MAX_SCALE_BAR_LENGTH_PX * metresPerPx, scene.units);
  const scaleBarLengthPx = scaleBar.lengthM / metresPerPx;

  canvas.setAttribute('aria-label', `The track, north up. One square is ${scaleBar.label}.`);
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineCap = context.lineJoin = 'round';
  context.fillStyle = scene.backgroundColor;
  context.fillRect(0, 0, width, height);
  drawGrid(context, [width, height], scaleBarLengthPx, `${colors.secondaryText}1C`);

  for (const { coordinates, color, widthPt, isDashed } of scene.polylines) {
    strokePath(context, coordinates.map(project), color, widthPt, isDashed);
  }
  const centre = project(position);
  fillCircle(context, centre, POSITION_RADIUS_PX * 2.5, `${positionColor}40`);
  fillCircle(context, centre, POSITION_RADIUS_PX + POSITION_OUTLINE_WIDTH_PX, colors.markerOutline);
  fillCircle(context, centre, POSITION_RADIUS_PX, positionColor);

  const barY = height - MARGIN_PX;
  const barEndX = MARGIN_PX + scaleBarLengthPx;
  strokePath(context, [[MARGIN_PX, barY - 6], [MARGIN_PX, barY], [barEndX, barY], [barEndX, barY - 6]], colors.text, 2); // prettier-ignore
  context.fillStyle = colors.text;
  context.font = '600 13px system-ui, sans-serif';
  context.fillText(scaleBar.label, MARGIN_PX, barY - 12);
  context.fillText('↑ N', width - MARGIN_PX - 26, MARGIN_PX + 10);
}

/** The track on a plain grid with a scale bar, for a server without a Google Maps key. */
export function createCanvasRenderer(canvas: HTMLCanvasElement): SceneRenderer {
  let lastScene: MapScene | null = null;
  canvas.setAttribute('role', 'img');
  new ResizeObserver(() => lastScene && drawScene(canvas, lastScene)).observe(canvas);
  return (scene) => {
    lastScene = scene;
    drawScene(canvas, scene);
  };
}
