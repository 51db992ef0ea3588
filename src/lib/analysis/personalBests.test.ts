import { createLocalSession } from '../sessions/localSession';
import { earnsBadge, findPersonalBests } from './personalBests';

const createSession = (id, { startedAtMs = 0, ...fields }) =>
  createLocalSession({
    id,
    ownerId: null,
    sport: 'kite',
    title: id,
    pointCount: 100,
    startedAtMs,
    endedAtMs: startedAtMs + 600_000,
    ...fields,
  });

const findHolders = (sessions) =>
  Object.fromEntries(
    findPersonalBests(sessions, 'kite').map((best) => [best.discipline, best.session.id]),
  );

test('finds the best session of each discipline that has a value', () => {
  const sessions = [
    createSession('fast', { maxSpeedMs: 15, distanceM: 1000 }),
    createSession('far', { maxSpeedMs: 10, distanceM: 9000 }),
  ];

  expect(findHolders(sessions)).toEqual({ max_speed: 'fast', distance: 'far' });
});

test('ignores other sports', () => {
  expect(findHolders([createSession('ride', { sport: 'bike', maxSpeedMs: 20 })])).toEqual({});
});

test('gives a tie to the earlier session', () => {
  const sessions = [
    createSession('later', { startedAtMs: 1e9, maxSpeedMs: 15 }),
    createSession('earlier', { maxSpeedMs: 15 }),
  ];

  expect(findHolders(sessions)).toEqual({ max_speed: 'earlier' });
});

test('ignores a session that is too short to upload', () => {
  expect(findHolders([createSession('short', { endedAtMs: 40_000, maxSpeedMs: 15 })])).toEqual({});
});

test.each([
  ['kite', 'max_speed', true],
  ['kite', 'max_altitude', false],
  ['paragliding', 'max_altitude', true],
])('a %s best in %s earns a badge: %s', (sport, discipline, expected) => {
  expect(earnsBadge({ discipline, session: createSession('best', { sport }) })).toBe(expected);
});
