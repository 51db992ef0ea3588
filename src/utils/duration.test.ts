import { formatAge, formatElapsedTime } from './duration';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [2892, '48:12'],
  [3909, '1:05:09'],
])('shows %d s of elapsed time as %s', (durationS, expected) => {
  expect(formatElapsedTime(durationS)).toBe(expected);
});

test.each([
  [-2, '0 s'],
  [59, '59 s'],
  [90, '1 min'],
  [7200, '2 h'],
  [7500, '2 h 5 min'],
  [260_000, '3 days'],
])('shows an age of %d s as %s', (ageS, expected) => {
  expect(formatAge(ageS)).toBe(expected);
});
