import { generateFixes } from '../../../dev/scenarios/scenarios';
import { createThumbnailPolyline, decodeThumbnailPolyline } from './thumbnailPolyline';

const roundTrip = (points) => decodeThumbnailPolyline(createThumbnailPolyline(points));

test('keeps between 50 and 100 points of a long kite session', () => {
  const { length } = roundTrip(generateFixes('kite', { startTimeMs: 0, durationS: 4 * 3600 }));

  expect(length).toBeGreaterThanOrEqual(50);
  expect(length).toBeLessThanOrEqual(100);
});

test('keeps every point of a short track', () => {
  const points = [
    { lat: -16.8, lon: 179.9995 },
    { lat: -16.8, lon: -179.9995 },
  ];

  expect(roundTrip(points)).toEqual(points);
});

test('is empty for a session without points', () => {
  expect(createThumbnailPolyline([])).toBe('');
});
