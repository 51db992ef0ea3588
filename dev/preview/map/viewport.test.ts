import { createRegionAround } from '@/utils/geodesy';

import { fitViewport, getVisibleRegion, projectCoordinate, zoomViewport } from './viewport';

const AREA = { centre: { x: 200, y: 300 }, width: 400, height: 600 };
const REGION = createRegionAround({ lat: 46, lon: 7 }, 2000);

test('shows all of the region that it fits', () => {
  const visibleRegion = getVisibleRegion(fitViewport(REGION, AREA), AREA);

  expect(visibleRegion.lonSpanDeg).toBeCloseTo(REGION.lonSpanDeg, 6);
  expect(visibleRegion.latSpanDeg).toBeGreaterThan(REGION.latSpanDeg);
});

test('keeps the focus in place while zooming', () => {
  const viewport = fitViewport(REGION, AREA);
  const coordinate = { lat: 46.004, lon: 7.006 };
  const focus = projectCoordinate(viewport, AREA, coordinate);

  const zoomed = projectCoordinate(zoomViewport(viewport, AREA, focus, 4), AREA, coordinate);

  expect(zoomed).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});
