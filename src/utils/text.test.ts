import { getInitials } from './text';

test.each([
  ['mara  lindqvist berg', 'ML'],
  ['Åsa', 'Å'],
  ['山田 太郎', '山太'],
  ['🪁 Kite Kid', 'KK'],
  ['🪁🪁🪁', '🪁'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
