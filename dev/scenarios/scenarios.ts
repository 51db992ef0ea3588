import type { Sport } from '@/api/generated';
import { type Coordinate, offsetCoordinate } from '@/utils/geodesy';
import type { Fix } from '@/utils/trackPoint';

import {
  createTrailModel,
  type MotionModel,
  simulateFlight,
  simulateKite,
  simulateStanding,
} from './motion';
import { createRandom } from './random';

/** On the water off Tarifa, Spain. The preview's map draws the coast about 1 km to the north. */
export const HOME_SPOT: Coordinate = { lat: 36.0551, lon: -5.6952 };

interface Scenario {
  label: string;
  sport: Sport;
  origin: Coordinate;
  simulate: MotionModel;
  accuracyRangeM: [min: number, max: number];
}

const GOOD_ACCURACY_M: [number, number] = [2, 6];
const TRAILHEAD = offsetCoordinate(HOME_SPOT, 300, 2000);

// prettier-ignore
export const SCENARIOS = {
  kite:       { label: 'Kite: reaches and gybes',          sport: 'kite',        origin: HOME_SPOT, simulate: simulateKite, accuracyRangeM: GOOD_ACCURACY_M },
  flight:     { label: 'Paragliding: thermals and glides', sport: 'paragliding', origin: offsetCoordinate(HOME_SPOT, -2000, 5000), simulate: simulateFlight, accuracyRangeM: GOOD_ACCURACY_M },
  ride:       { label: 'Bike ride',                        sport: 'bike',        origin: TRAILHEAD, simulate: createTrailModel(7, 1800), accuracyRangeM: GOOD_ACCURACY_M },
  hike:       { label: 'Hike',                             sport: 'hike',        origin: TRAILHEAD, simulate: createTrailModel(1.4, 600), accuracyRangeM: GOOD_ACCURACY_M },
  stationary: { label: 'Standing on the beach',            sport: 'other',       origin: offsetCoordinate(HOME_SPOT, 0, 1100), simulate: simulateStanding, accuracyRangeM: GOOD_ACCURACY_M },
  poorGps:    { label: 'Poor GPS: 35 to 90 m',             sport: 'kite',        origin: HOME_SPOT, simulate: simulateKite, accuracyRangeM: [35, 90] },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export interface ScenarioOptions {
  startTimeMs: number;
  /** Default: 1. */
  seed?: number;
  /** Whole seconds between fixes. Default: 5. */
  intervalS?: number;
  /** Default: the scenario's own, near `HOME_SPOT`. */
  origin?: Coordinate;
}

const roundTo = (value: number, decimalCount: number) => Number(value.toFixed(decimalCount));

/** Yields the scenario's fixes without end. The same options give the same fixes. */
export function* streamFixes(name: ScenarioName, options: ScenarioOptions): Generator<Fix, never> {
  const scenario: Scenario = SCENARIOS[name];
  const { startTimeMs, seed = 1, intervalS = 5, origin = scenario.origin } = options;
  const random = createRandom(seed);
  const motions = scenario.simulate(random);
  for (let second = 0; ; second++) {
    const motion = motions.next().value;
    const accuracyM = random(...scenario.accuracyRangeM);
    const drawErrorM = () => random(-accuracyM, accuracyM) / 6;
    const position = offsetCoordinate(
      origin,
      motion.eastM + drawErrorM(),
      motion.northM + drawErrorM(),
    );
    const altM = motion.altM + drawErrorM();
    if (second % intervalS !== 0) continue;
    yield {
      timestampMs: startTimeMs + second * 1000,
      lat: roundTo(position.lat, 7),
      lon: roundTo(position.lon, 7),
      altM: roundTo(altM, 1),
      accuracyM: roundTo(accuracyM, 1),
      speedMs: roundTo(motion.speedMs, 2),
      courseDeg: motion.speedMs > 0 ? Math.floor(motion.courseDeg) : null,
    };
  }
}

/** The fixes from `startTimeMs` to `durationS` later, both included. */
export function generateFixes(
  name: ScenarioName,
  options: ScenarioOptions & { durationS: number },
): Fix[] {
  const endTimeMs = options.startTimeMs + options.durationS * 1000;
  const fixes: Fix[] = [];
  for (const fix of streamFixes(name, options)) {
    if (fix.timestampMs > endTimeMs) break;
    fixes.push(fix);
  }
  return fixes;
}

/** Moves `fixes` in time so that the first is at `startTimeMs`. */
export function shiftFixes(fixes: readonly Fix[], startTimeMs: number): Fix[] {
  const shiftMs = startTimeMs - (fixes[0]?.timestampMs ?? 0);
  return fixes.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + shiftMs }));
}
