import { createPositionMessage, parseRiderPosition } from './rescuePosition';

const METRIC = { units: 'metric', speedInKnots: false };
const POSITION = {
  lat: 46.44912,
  lon: 9.79271,
  altM: 1791,
  accuracyM: 4,
  timestampMs: Date.parse('2026-06-13T12:32:00Z'),
};
const PARAMETERS = { riderName: 'Mara', riderLat: '46.5', riderLon: '0', riderFixTimeMs: '1000' };

test('the message holds the time, both formats, the altitude and a map link', () => {
  expect(createPositionMessage(POSITION, METRIC).split('\n')).toEqual([
    'My position at 14:32 on 13 Jun (GMT+2):',
    '46.44912, 9.79271 (±4 m)',
    '46°26.947′ N 9°47.563′ E',
    '1,791 m above sea level',
    'https://www.google.com/maps?q=46.44912,9.79271',
  ]);
});

test("the message about another rider's position names the rider", () => {
  expect(createPositionMessage({ ...POSITION, riderName: 'Mara' }, METRIC)).toMatch(
    /^Position of Mara at/,
  );
});

test('the message uses the chosen units', () => {
  const message = createPositionMessage(POSITION, { ...METRIC, units: 'imperial' });
  expect(message).toContain('5,876 ft above sea level');
});

test("parses a rider's position without an altitude", () => {
  expect(parseRiderPosition(PARAMETERS)).toEqual({
    riderName: 'Mara',
    lat: 46.5,
    lon: 0,
    altM: null,
    accuracyM: null,
    timestampMs: 1000,
  });
});

test.each([
  { riderLat: '' },
  { riderLat: '91' },
  { riderLon: 'east' },
  { riderFixTimeMs: '1e308' },
  { riderName: undefined },
])("ignores a rider's position with %j", (changes) => {
  expect(parseRiderPosition({ ...PARAMETERS, ...changes })).toBeNull();
});
