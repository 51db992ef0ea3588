import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { SqlExecutor } from '../storage/database';
import type { LocalSession } from './localSession';
import { listVisibleSessions, sumVisibleSessions, type SessionTotals } from './sessionRepository';

export interface SessionMonth {
  /** The month's first instant in the phone's time zone. */
  startMs: number;
  /** Of the whole month, also where the page ends inside it. */
  totals: SessionTotals;
  sessions: LocalSession[];
}

export interface SessionPage {
  months: SessionMonth[];
  hasMore: boolean;
}

/** The newest `limit` sessions, grouped by month. Reads no track points and no older sessions. */
export async function readSessionPage(
  executor: SqlExecutor,
  userId: string | null,
  limit: number,
): Promise<SessionPage> {
  const sessions = await listVisibleSessions(executor, userId, limit + 1);
  const months: SessionMonth[] = [];
  for (const session of sessions.slice(0, limit)) {
    const month = months.at(-1);
    if (month && session.startedAtMs >= month.startMs) {
      month.sessions.push(session);
    } else {
      const startMs = startOfMonth(session.startedAtMs).getTime();
      const endMs = addMonths(startMs, 1).getTime();
      const totals = await sumVisibleSessions(executor, userId, startMs, endMs);
      months.push({ startMs, totals, sessions: [session] });
    }
  }
  return { months, hasMore: sessions.length > limit };
}
