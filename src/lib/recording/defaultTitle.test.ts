import { createDefaultTitle } from './defaultTitle';

it.each([
  ['kite', 18, 'Evening kite'],
  ['paragliding', 12, 'Afternoon flight'],
  ['bike', 5, 'Morning ride'],
  ['other', 23, 'Night session'],
])('names a %s session started at %i:00 local time "%s"', (sport, hour, expected) => {
  expect(createDefaultTitle(sport, new Date(2026, 5, 1, hour).getTime())).toBe(expected);
});
