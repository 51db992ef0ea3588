import type { Discipline, Sport } from '@/api/generated';
import { DISCIPLINE_IDS, DISCIPLINES } from '@/constants/disciplines';
import { SPORTS } from '@/constants/sports';

import type { LocalSession } from '../sessions/localSession';
import { isTooShortToUpload } from '../upload/uploadStatus';

export interface PersonalBest {
  discipline: Discipline;
  /** In SI units. */
  value: number;
  session: LocalSession;
}

/** The best session of `sport` in each discipline that has a value above 0. */
export function findPersonalBests(sessions: readonly LocalSession[], sport: Sport): PersonalBest[] {
  // As on the high scores, the earlier session wins a tie and a very short one does not count.
  const candidates = sessions
    .filter((session) => session.sport === sport && !isTooShortToUpload(session))
    .sort((first, second) => first.startedAtMs - second.startedAtMs);

  return DISCIPLINE_IDS.flatMap((discipline) => {
    let best: PersonalBest | null = null;
    for (const session of candidates) {
      const value: number = session[DISCIPLINES[discipline].metric] ?? 0;
      if (value > (best?.value ?? 0)) best = { discipline, value, session };
    }
    return best ?? [];
  });
}

/** On water, altitude, climb and ascent are GPS noise, so a best in them earns no badge. */
export function earnsBadge({ discipline, session }: PersonalBest): boolean {
  const isHorizontal = discipline === 'max_speed' || discipline === 'distance';
  return isHorizontal || SPORTS[session.sport].terrain !== 'water';
}
