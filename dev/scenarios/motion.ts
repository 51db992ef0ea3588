import { normalizeBearing, toRadians, wrapLongitude } from '@/utils/geodesy';

import type { Random } from './random';

/** A rider's true state, relative to the scenario's origin. */
interface Motion {
  eastM: number;
  northM: number;
  altM: number;
  /** m/s */
  speedMs: number;
  courseDeg: number;
}

/** Yields one `Motion` per second, without end. */
export type MotionModel = (random: Random) => Generator<Motion, never>;

const createMotion = (altM: number, courseDeg: number): Motion => ({
  eastM: 0,
  northM: 0,
  altM,
  speedMs: 0,
  courseDeg,
});

/** Moves for one second, easing towards `targetSpeedMs`. */
function advanceMotion(
  motion: Motion,
  targetSpeedMs: number,
  turnDeg: number,
  climbMs = 0,
): Motion {
  const speedMs = motion.speedMs + (targetSpeedMs - motion.speedMs) * 0.2;
  const courseDeg = normalizeBearing(motion.courseDeg + turnDeg);
  return {
    eastM: motion.eastM + speedMs * Math.sin(toRadians(courseDeg)),
    northM: motion.northM + speedMs * Math.cos(toRadians(courseDeg)),
    altM: motion.altM + climbMs,
    speedMs,
    courseDeg,
  };
}

/** A share of the turn from the current course to the given offset from the origin. */
function computeTurnDeg(motion: Motion, eastM: number, northM: number): number {
  const bearingDeg = (Math.atan2(eastM - motion.eastM, northM - motion.northM) * 180) / Math.PI;
  return wrapLongitude(bearingDeg - motion.courseDeg) * 0.25;
}

/** Reaches across a northerly wind with a gybe at each end, within 900 m of the origin. */
export const simulateKite: MotionModel = function* (random) {
  let motion = createMotion(1, 90);
  const cruiseSpeedMs = random(9.5, 12.5);
  for (let side = 1; ; side = -side) {
    const targetEastM = side * random(380, 680);
    const targetNorthM = motion.northM * 0.8 + random(-120, 150);
    const reachSpeedMs = cruiseSpeedMs + random(-2, 2.5);
    const gustPhase = random(0, 6);
    for (let second = 0; side * (targetEastM - motion.eastM) > 40; second++) {
      yield motion;
      const gustMs = 1.8 * Math.sin(gustPhase + second / 11) + random(-1, 1);
      const turnDeg = computeTurnDeg(motion, targetEastM, targetNorthM) + random(-4, 4);
      motion = advanceMotion(motion, reachSpeedMs + gustMs, turnDeg);
    }
    for (let second = 0; second < 12; second++) {
      yield motion;
      motion = advanceMotion(motion, 4, side * 14);
    }
  }
};

/** Circles up in drifting thermals and glides between them, along a ridge to the east. */
export const simulateFlight: MotionModel = function* (random) {
  let motion = createMotion(random(850, 1000), 70);
  for (;;) {
    const floorAltM = motion.altM - random(120, 380);
    const targetEastM = motion.eastM + 6000;
    const targetNorthM = random(-1000, 5000);
    const glideSpeedMs = random(10, 13.5);
    while (motion.altM > floorAltM) {
      yield motion;
      const turnDeg = computeTurnDeg(motion, targetEastM, targetNorthM) + random(-9, 9);
      motion = advanceMotion(motion, glideSpeedMs + random(-2, 2), turnDeg, random(-2.2, -0.6));
    }
    const ceilingAltM = random(1350, 1900);
    const liftMs = random(1.5, 3);
    for (let second = 0; motion.altM < ceilingAltM; second++) {
      yield motion;
      const climbMs = liftMs + Math.sin(second / 13) + random(-0.5, 0.5);
      motion = advanceMotion(motion, random(8, 10), random(9, 14), climbMs);
      motion.eastM += 1.2;
      motion.northM += 0.8;
    }
  }
};

/** Follows a winding loop over hills north of the origin, slower uphill. */
export function createTrailModel(flatSpeedMs: number, loopRadiusM: number): MotionModel {
  return function* (random) {
    const phase = random(0, 6);
    const getAltM = ({ eastM, northM }: Motion) =>
      180 + northM * 0.04 + 22 * Math.sin(phase + eastM / 310) * Math.cos(northM / 420);
    let motion = createMotion(0, 90);
    motion.altM = getAltM(motion);
    let gradient = 0;
    for (let distanceM = 0; ; distanceM += motion.speedMs) {
      yield motion;
      const angle = (distanceM * 0.8 + 150) / loopRadiusM;
      const radiusM = loopRadiusM * (1 + 0.16 * Math.sin(3 * angle) + 0.06 * Math.sin(11 * angle));
      const turnDeg = computeTurnDeg(
        motion,
        radiusM * Math.sin(angle),
        loopRadiusM - radiusM * Math.cos(angle),
      );
      const targetSpeedMs = flatSpeedMs * (1 - 4 * gradient) * random(0.85, 1.15);
      const previousAltM = motion.altM;
      motion = advanceMotion(motion, targetSpeedMs, turnDeg + random(-3, 3));
      motion.altM = getAltM(motion);
      gradient = (motion.altM - previousAltM) / motion.speedMs;
    }
  };
}

export const simulateStanding: MotionModel = function* () {
  for (;;) yield createMotion(3, 0);
};
