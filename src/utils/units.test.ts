import { formatMeasurement, joinMeasurement } from './units';

const METRIC = { units: 'metric', speedInKnots: false };
const IMPERIAL = { units: 'imperial', speedInKnots: false };

const formatText = (...parameters) => joinMeasurement(formatMeasurement(...parameters));

test.each([
  ['speed', 10, '36.0 km/h', '22.4 mph'],
  ['distance', 1609.34, '1.61 km', '1.00 mi'],
  ['altitude', 1420, '1,420 m', '4,659 ft'],
  ['climb', 2.54, '2.5 m/s', '500 ft/min'],
  ['range', 200, '200 m', '656 ft'],
  ['range', 999.6, '1.00 km', '0.62 mi'],
])('converts %s %d to %s and %s', (quantity, siValue, metric, imperial) => {
  expect(formatText(quantity, siValue, METRIC)).toBe(metric);
  expect(formatText(quantity, siValue, IMPERIAL)).toBe(imperial);
});

test('shows speed in knots in either unit system', () => {
  expect(formatText('speed', 10, { ...IMPERIAL, speedInKnots: true })).toBe('19.4 kn');
});

test.each([null, NaN, Infinity])('shows %p as a dash', (siValue) => {
  expect(formatText('speed', siValue, METRIC)).toBe('–');
});

test.each([
  [2.1, '+2.1 m/s'],
  [-1, '−1.0 m/s'],
  [-0.04, '0.0 m/s'],
])('shows a climb of %d as %s', (climbMs, expected) => {
  expect(formatText('signedClimb', climbMs, METRIC)).toBe(expected);
});

test('drops one decimal in compact form', () => {
  expect(formatText('speed', 14.5, METRIC, { isCompact: true })).toBe('52 km/h');
});
