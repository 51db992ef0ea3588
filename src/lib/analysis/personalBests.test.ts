import { createSqlConnection } from '../../../dev/device/sqlConnection';
import { createLocalSession } from '../sessions/localSession';
import { insertSession } from '../sessions/sessionRepository';
import { Database } from '../storage/database';
import { qualifiesForBadge, listPersonalBests } from './personalBests';

const createSession = (id, { startedAtMs = 0, ...fields }) =>
  createLocalSession({
    id,
    ownerId: null,
    sport: 'kite',
    status: 'saved',
    title: id,
    pointCount: 100,
    startedAtMs,
    endedAtMs: startedAtMs + 600_000,
    ...fields,
  });

async function listBestSessionIds(sessions) {
  const database = new Database(createSqlConnection);
  for (const session of sessions) await insertSession(database, session);
  const bests = await listPersonalBests(database, null, 'kite');
  return Object.fromEntries(bests.map((best) => [best.discipline, best.session.id]));
}

test('finds the best session of each discipline that has a value', async () => {
  const sessions = [
    createSession('fast', { maxSpeedMs: 15, distanceM: 1000 }),
    createSession('far', { maxSpeedMs: 10, distanceM: 9000 }),
  ];

  expect(await listBestSessionIds(sessions)).toEqual({ max_speed: 'fast', distance: 'far' });
});

test('ignores other sports', async () => {
  expect(
    await listBestSessionIds([createSession('ride', { sport: 'bike', maxSpeedMs: 20 })]),
  ).toEqual({});
});

test("ignores another account's sessions", async () => {
  expect(
    await listBestSessionIds([createSession('other', { ownerId: 'other', maxSpeedMs: 20 })]),
  ).toEqual({});
});

test('gives a tie to the earlier session', async () => {
  const sessions = [
    createSession('later', { startedAtMs: 1e9, maxSpeedMs: 15 }),
    createSession('earlier', { maxSpeedMs: 15 }),
  ];

  expect(await listBestSessionIds(sessions)).toEqual({ max_speed: 'earlier' });
});

test('ignores a session that is too short to upload', async () => {
  expect(
    await listBestSessionIds([createSession('short', { endedAtMs: 40_000, maxSpeedMs: 15 })]),
  ).toEqual({});
});

test.each([
  ['kite', 'max_speed', true],
  ['kite', 'max_altitude', false],
  ['paragliding', 'max_altitude', true],
])('a %s best in %s earns a badge: %s', (sport, discipline, expected) => {
  expect(qualifiesForBadge({ discipline, session: createSession('best', { sport }) })).toBe(
    expected,
  );
});
