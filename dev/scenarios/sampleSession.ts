import type { Sport } from '@/api/generated';
import { SPORTS } from '@/constants/sports';
import { selectPoints } from '@/lib/statistics/pointFilter';
import type { Fix } from '@/utils/trackPoint';

import { generateFixes, type ScenarioName, SCENARIOS } from './scenarios';

export interface SampleSessionOptions {
  /** Default: `kite`. */
  scenario?: ScenarioName;
  /** Default: 1,800. */
  durationS?: number;
  seed?: number;
  /** Default: the session ended 10 minutes ago. */
  startTimeMs?: number;
  /** Used in place of a scenario, with their own timestamps. */
  fixes?: Fix[];
  /** Default: the scenario's. */
  sport?: Sport;
  title?: string;
}

/** A finished session, to store on the preview's phone or to upload. */
export function createSampleSession(options: SampleSessionOptions, currentTimeMs: number) {
  const { scenario = 'kite', durationS = 1800, seed, sport = SCENARIOS[scenario].sport } = options;
  const { startTimeMs = currentTimeMs - (durationS + 600) * 1000 } = options;
  const fixes = options.fixes ?? generateFixes(scenario, { startTimeMs, durationS, seed });
  const startedAtMs = fixes[0]?.timestampMs ?? startTimeMs;
  return {
    sport,
    title: options.title ?? `${SPORTS[sport].label} session`,
    startedAtMs,
    endedAtMs: fixes.at(-1)?.timestampMs ?? startTimeMs,
    points: selectPoints(fixes, null, startedAtMs),
  };
}
