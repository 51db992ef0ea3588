import { generateFixes } from '../../../dev/scenarios/scenarios';
import { createThumbnailPolyline, decodeThumbnailPolyline } from './thumbnailPolyline';

const encodeAndDecode = (points) => decodeThumbnailPolyline(createThumbnailPolyline(points));

test('keeps between 50 and 100 points of a long kite session', () => {
  const { length } = encodeAndDecode(
    generateFixes('kite', { startTimeMs: 0, durationS: 4 * 3600 }),
  );

  expect(length).toBeGreaterThanOrEqual(50);
  expect(length).toBeLessThanOrEqual(100);
});

test('keeps every point of a short track', () => {
  const points = [
    { lat: -16.8, lon: 179.9995 },
    { lat: -16.8, lon: -179.9995 },
  ];

  expect(encodeAndDecode(points)).toEqual(points);
});

test('keeps the turn of a track that runs along the 180° meridian', () => {
  const points = Array.from({ length: 400 }, (_, index) => ({
    lat: -16.8 + 0.0001 * Math.min(index, 400 - index),
    lon: index % 2 === 0 ? 179.99999 : -179.99999,
  }));

  expect(encodeAndDecode(points).map(({ lat }) => lat)).toContain(-16.78);
});

test('is empty for a session without points', () => {
  expect(createThumbnailPolyline([])).toBe('');
});
