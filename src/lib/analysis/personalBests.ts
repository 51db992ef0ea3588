import type { Discipline, Sport } from '@/api/generated';
import { DISCIPLINE_IDS, DISCIPLINES } from '@/constants/disciplines';
import { SPORTS } from '@/constants/sports';

import type { LocalSession } from '../sessions/localSession';
import { getBestSession } from '../sessions/sessionRepository';
import type { SqlExecutor } from '../storage/database';
import { MIN_UPLOAD_DURATION_S, MIN_UPLOAD_POINT_COUNT } from '../upload/uploadStatus';

export interface PersonalBest {
  discipline: Discipline;
  /** In SI units. */
  value: number;
  session: LocalSession;
}

/** The best session of `sport` in each discipline that has a value above 0. */
export async function listPersonalBests(
  executor: SqlExecutor,
  userId: string | null,
  sport: Sport,
): Promise<PersonalBest[]> {
  // As on the high scores, a session that is too short to upload does not count.
  const filter = {
    sport,
    minDurationS: MIN_UPLOAD_DURATION_S,
    minPointCount: MIN_UPLOAD_POINT_COUNT,
  };
  const bests: PersonalBest[] = [];
  for (const discipline of DISCIPLINE_IDS) {
    const { metric } = DISCIPLINES[discipline];
    const session = await getBestSession(executor, userId, metric, filter);
    const value = session?.[metric] ?? 0;
    if (session && value > 0) bests.push({ discipline, value, session });
  }
  return bests;
}

/** On water, altitude, climb and ascent are GPS noise, so a best in them earns no badge. */
export function qualifiesForBadge({ discipline, session }: PersonalBest): boolean {
  const isHorizontal = discipline === 'max_speed' || discipline === 'distance';
  return isHorizontal || SPORTS[session.sport].terrain !== 'water';
}
