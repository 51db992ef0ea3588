import type {
  Discipline,
  HighScoreEntry,
  PersonalBest,
  ScoreList,
  ScorePeriod,
} from '@/api/generated';
import { DISCIPLINE_IDS, DISCIPLINES } from '@/constants/disciplines';
import { SPORT_IDS } from '@/constants/sports';

import { requireRow, type Handlers, type OperationRequest, type Reply } from '../operation';
import type { SessionRow, Tables } from '../tables';

const ENTRY_COUNT = 100;
const DAY_MS = 86_400_000;
const PERIODS_MS: Record<ScorePeriod, number> = {
  day: DAY_MS,
  month: 30 * DAY_MS,
  year: 365 * DAY_MS,
};

function rankSessions(
  tables: Tables,
  rows: SessionRow[],
  discipline: Discipline,
): HighScoreEntry[] {
  return rows
    .flatMap(({ userId, session, achievedAt }) => {
      const { id: sessionId, sport, [DISCIPLINES[discipline].metric]: value } = session;
      const { displayName } = requireRow(tables.users.get(userId)).user;
      return value === null
        ? []
        : { sessionId, userId, displayName, sport, discipline, value, achievedAt };
    })
    .sort((a, b) => b.value - a.value || a.achievedAt.localeCompare(b.achievedAt))
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
}

export function listPersonalBests(tables: Tables, userId: string): PersonalBest[] {
  return SPORT_IDS.flatMap((sport) => {
    const rows = tables.sessions.filter(
      (row) => row.userId === userId && row.session.sport === sport,
    );
    return DISCIPLINE_IDS.flatMap((discipline) =>
      rankSessions(tables, rows, discipline).slice(0, 1),
    ).map(({ discipline, value, sessionId, achievedAt }) => ({
      sport,
      discipline,
      value,
      sessionId,
      achievedAt,
    }));
  });
}

export const scoreHandlers = {
  listScores({ tables, timeMs, userId, parameters }: OperationRequest): Reply<ScoreList> {
    const { discipline, sport, period, scope } = parameters;
    const earliestTimeMs = period ? timeMs - PERIODS_MS[period as ScorePeriod] : -Infinity;
    const rows = tables.sessions.filter(
      (row) =>
        (!sport || row.session.sport === sport) &&
        (!scope || tables.isSelfOrFollowed(userId, row.userId)) &&
        Date.parse(row.achievedAt) >= earliestTimeMs &&
        !tables.isHidden(userId, row.userId),
    );
    const ranking = rankSessions(tables, rows, discipline as Discipline);
    return {
      body: {
        entries: ranking.slice(0, ENTRY_COUNT),
        ownBest: ranking.find((entry) => entry.userId === userId) ?? null,
      },
    };
  },
} satisfies Handlers;
