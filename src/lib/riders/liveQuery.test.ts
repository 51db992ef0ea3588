import fc from 'fast-check';

import { normalizeBearing } from '@/utils/geodesy';

import { formatBoundingBox, formatOrigin } from './liveQuery';

describe('formatOrigin', () => {
  it('rounds the position to about a kilometre', () => {
    expect(formatOrigin({ lat: 46.44912, lon: -9.79271 })).toBe('46.45,-9.79');
  });
});

describe('formatBoundingBox', () => {
  it('does not reveal the centre of a close view', () => {
    const region = { lat: 46.44412, lon: 9.79271, latSpanDeg: 0.002, lonSpanDeg: 0.002 };

    expect(formatBoundingBox(region)).toBe('9.79,46.44,9.8,46.45');
  });

  it('field case 14: stays narrow across the 180° meridian', () => {
    const region = { lat: -16.805, lon: -180, latSpanDeg: 0.004, lonSpanDeg: 0.004 };

    expect(formatBoundingBox(region)).toBe('179.99,-16.81,-179.99,-16.8');
  });

  it('is the whole world when the view is wider than that', () => {
    const region = { lat: 10, lon: 40, latSpanDeg: 200, lonSpanDeg: 360 };

    expect(formatBoundingBox(region)).toBe('-180,-90,180,90');
  });

  it('contains the whole region', () => {
    const createRange = (min, max) => fc.double({ min, max, noNaN: true });
    const regions = fc.record({
      lat: createRange(-60, 60),
      lon: createRange(-180, 180),
      latSpanDeg: createRange(0.001, 60),
      lonSpanDeg: createRange(0.001, 200),
    });
    const toleranceDeg = 1e-6;

    fc.assert(
      fc.property(regions, (region) => {
        const [west, south, east, north] = formatBoundingBox(region).split(',').map(Number);
        const centreOffsetDeg = normalizeBearing(region.lon - west);
        const halfWidthDeg = region.lonSpanDeg / 2 - toleranceDeg;
        const halfHeightDeg = region.latSpanDeg / 2 - toleranceDeg;

        expect(centreOffsetDeg).toBeGreaterThan(halfWidthDeg);
        expect(normalizeBearing(east - west) - centreOffsetDeg).toBeGreaterThan(halfWidthDeg);
        expect(region.lat - south).toBeGreaterThan(halfHeightDeg);
        expect(north - region.lat).toBeGreaterThan(halfHeightDeg);
      }),
      { seed: 1 },
    );
  });
});
