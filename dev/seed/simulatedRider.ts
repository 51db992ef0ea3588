import { randomUUID } from 'node:crypto';

import type { PublishLivePositionRequest, RiderStatus, Sport } from '@/api/generated';
import { StatisticsAccumulator } from '@/lib/statistics/statisticsAccumulator';
import type { Coordinate } from '@/utils/geodesy';
import type { Fix } from '@/utils/trackPoint';

import { type ScenarioName, SCENARIOS, streamFixes } from '../scenarios/scenarios';
import type { ApiUser } from './apiUser';

export const FIX_INTERVAL_S = 5;

export interface SimulatedRiderOptions {
  /** Default: `kite`. */
  scenario?: ScenarioName;
  /** Default: the scenario's. */
  sport?: Sport;
  seed?: number;
  origin?: Coordinate;
  /** How long the session has already run. Default: 900. */
  durationS?: number;
  /** How much of that is published, with one request per fix. Default: only the newest fix. */
  trackDurationS?: number;
  /** The age of the newest fix. Default: 0. */
  ageS?: number;
  /** Replaces values in every published position. */
  overrides?: Partial<PublishLivePositionRequest>;
}

/** Publishes a scenario as a live session, as a phone would. */
export class SimulatedRider {
  readonly sessionId = randomUUID();
  private readonly sport: Sport;
  private readonly startTimeMs: number;
  private readonly fixes: Generator<Fix, never>;
  private readonly accumulator: StatisticsAccumulator;
  private sequenceNumber = -1;

  private constructor(
    readonly user: ApiUser,
    private readonly options: SimulatedRiderOptions,
    startedAgoS: number,
  ) {
    const { scenario = 'kite', sport = SCENARIOS[scenario].sport, seed, origin } = options;
    this.sport = sport;
    this.startTimeMs = Date.now() - startedAgoS * 1000;
    this.fixes = streamFixes(scenario, { startTimeMs: this.startTimeMs, seed, origin });
    this.accumulator = new StatisticsAccumulator(sport);
  }

  static async goLive(user: ApiUser, options: SimulatedRiderOptions = {}): Promise<SimulatedRider> {
    const { durationS = 900, trackDurationS = 0, ageS = 0 } = options;
    const rider = new SimulatedRider(user, options, durationS + ageS);
    for (let remainingS = durationS; remainingS >= 0; remainingS -= FIX_INTERVAL_S) {
      if (remainingS <= trackDurationS) await rider.publishNextFix(remainingS + ageS);
      else rider.recordNextFix();
    }
    return rider;
  }

  async publishNextFix(fixAgeS = 0): Promise<Fix> {
    const fix = this.recordNextFix();
    const statistics = this.accumulator.getStatistics();
    const position: PublishLivePositionRequest = {
      ...this.accumulator.getCurrentValues(),
      sessionId: this.sessionId,
      sport: this.sport,
      startedAt: new Date(this.startTimeMs).toISOString(),
      sequenceNumber: this.sequenceNumber,
      fixAgeS,
      lat: fix.lat,
      lon: fix.lon,
      accuracyM: fix.accuracyM,
      avgSpeedMs: statistics.avgSpeedMs,
      distanceM: statistics.distanceM,
      ascentM: statistics.ascentM,
      descentM: statistics.descentM,
      maxSpeedMs: statistics.maxSpeedMs,
      maxAltM: statistics.maxAltM,
      maxClimbMs: statistics.maxClimbMs,
      batteryPct: Math.max(8, 88 - Math.floor(this.sequenceNumber / 40)),
      ...this.options.overrides,
    };
    await this.user.http.put('/live', position);
    return fix;
  }

  async setStatus(riderStatus: RiderStatus): Promise<void> {
    await this.user.http.put('/live/rider-status', { sessionId: this.sessionId, riderStatus });
  }

  async endLive(): Promise<void> {
    const params = { sessionId: this.sessionId, sequenceNumber: this.sequenceNumber };
    await this.user.http.delete('/live', { params });
  }

  private recordNextFix(): Fix {
    const fix = this.fixes.next().value;
    this.accumulator.addPoint(fix);
    this.sequenceNumber++;
    return fix;
  }
}
