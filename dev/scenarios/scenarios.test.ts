import { computeDistanceM } from '@/utils/geodesy';

import { parseFixesCsv } from './fixesCsv';
import { generateFixes, HOME_SPOT } from './scenarios';

const ONE_HOUR = { startTimeMs: 0, durationS: 3600 };

describe('generateFixes', () => {
  test('gives the same fixes for the same seed', () => {
    expect(generateFixes('kite', ONE_HOUR)).toEqual(generateFixes('kite', ONE_HOUR));
  });

  test('keeps a kiter within 900 m of the spot', () => {
    const distancesM = generateFixes('kite', ONE_HOUR).map((fix) =>
      computeDistanceM(HOME_SPOT, fix),
    );
    expect(Math.max(...distancesM)).toBeLessThan(900);
  });

  test.each(['kite', 'flight', 'ride', 'hike'])('reports speeds that match the %s path', (name) => {
    const fixes = generateFixes(name, { ...ONE_HOUR, intervalS: 1 }).slice(1);
    const reportedM = fixes.reduce((sum, fix) => sum + fix.speedMs, 0);
    const pathM = fixes.slice(1).reduce((sum, fix, i) => sum + computeDistanceM(fixes[i], fix), 0);
    expect(Math.abs(pathM / reportedM - 1)).toBeLessThan(0.15);
  });
});

describe('parseFixesCsv', () => {
  const HEADER = 't,lat,lon,altM,accuracyM,speedMs\n';

  test('reads an empty cell as unknown', () => {
    expect(parseFixesCsv(`${HEADER}1970-01-01T00:00:05Z,46,7,,4,\n`)).toEqual([
      {
        timestampMs: 5000,
        lat: 46,
        lon: 7,
        altM: null,
        accuracyM: 4,
        speedMs: null,
        courseDeg: null,
      },
    ]);
  });

  test('names the row and column of an invalid cell', () => {
    expect(() => parseFixesCsv(`${HEADER}1970-01-01T00:00:05Z,north,7,,,\n`)).toThrow(
      'data row 1 has a missing or invalid lat',
    );
  });
});
