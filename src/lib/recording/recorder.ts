import { Mutex } from 'async-mutex';

import type { Sport } from '@/api/generated';
import type { DeviceServices } from '@/device/deviceServices';
import { ObservableValue } from '@/utils/observableValue';
import type { Fix, TrackPoint } from '@/utils/trackPoint';

import { createLocalSession, type LocalSession } from '../sessions/localSession';
import { getRecordingSession, insertSession, updateSession } from '../sessions/sessionRepository';
import { createThumbnailPolyline } from '../sessions/thumbnailPolyline';
import { insertTrackPoints, listRecordedPoints } from '../sessions/trackPointRepository';
import { selectPoints } from '../statistics/pointFilter';
import { isStorageFullError, type Database } from '../storage/database';
import { createDefaultTitle } from './defaultTitle';
import { getLastActivityMs, type Recording } from './recording';
import { RecordingBuffer } from './recordingBuffer';

/** After a longer gap the phone may be at home, so the recording waits for the user's choice. */
const MAX_GAP_MS = 30 * 60_000;
/** A last point further in the future means a changed clock, so the gap is unknown. */
const MAX_LAST_POINT_LEAD_MS = 30_000;

interface RecorderDependencies {
  device: Pick<DeviceServices, 'clock' | 'location' | 'lifecycle' | 'crashReporter'> & {
    system: Pick<DeviceServices['system'], 'createUuid'>;
  };
  database: Database;
  /** Removes a session with its points and photos. */
  deleteSession(sessionId: string): Promise<void>;
}

/**
 * Turns fixes into the points of the running session. Operations run one at a time, because task
 * callbacks overlap, and the first one restores the session from SQLite.
 */
export class Recorder {
  readonly state = new ObservableValue<Recording | null>(null);
  private readonly mutex = new Mutex();
  private buffer: RecordingBuffer | null = null;
  private isRestored = false;
  /** The newest fix, however inaccurate, or the Start or Continue that came after it. */
  private lastActivityMs = 0;

  constructor(private readonly dependencies: RecorderDependencies) {}

  restoreState(): Promise<void> {
    return this.runExclusive(async () => undefined);
  }

  /** Does nothing while a session runs. Leaves no session behind if the task cannot start. */
  startRecording(sport: Sport, ownerId: string | null): Promise<void> {
    const { device, database } = this.dependencies;
    return this.runExclusive(async () => {
      if (this.buffer) return;
      const startedAtMs = device.clock.getTimeMs();
      const session = { id: device.system.createUuid(), sport, startedAtMs };
      const title = createDefaultTitle(sport, startedAtMs);
      // The task comes first: if the insert fails or the process dies, its first batch stops it.
      await device.location.startTask(sport);
      await insertSession(database, createLocalSession({ ...session, ownerId, title }));
      this.lastActivityMs = startedAtMs;
      this.setBuffer(new RecordingBuffer(session, []));
    });
  }

  /** Starts or stops the location task to match the session. */
  synchronizeTask(): Promise<void> {
    const { location, lifecycle } = this.dependencies.device;
    return this.runExclusive(async () => {
      if (!this.buffer || this.buffer.isInterrupted) await location.stopTask();
      else if (lifecycle.isForeground()) await location.startTask(this.buffer.session.sport);
    });
  }

  /**
   * Returns the number of fixes that became points. With `isLive`, a long gap without any fix
   * interrupts the session as a late relaunch does, since the process may have been suspended.
   */
  addFixes(fixes: readonly Fix[], { isLive = false } = {}): Promise<number> {
    return this.runExclusive(async () => {
      const { buffer } = this;
      const longestGapMs = this.advanceLastActivity(fixes);
      if (buffer && isLive && longestGapMs > MAX_GAP_MS) {
        buffer.isInterrupted = true;
        this.setBuffer(buffer);
      }
      if (!buffer || buffer.isInterrupted) {
        await this.dependencies.device.location.stopTask();
        return 0;
      }
      const points = selectPoints(fixes, buffer.getLastPoint(), buffer.session.startedAtMs);
      if (points.length === 0) return 0;

      await this.storePoints(buffer, points);
      buffer.addPoints(points, this.dependencies.device.clock.getTimeMs());
      this.setBuffer(buffer);
      return points.length;
    });
  }

  continueRecording(): Promise<void> {
    return this.runExclusive(async () => {
      const { buffer } = this;
      if (!buffer?.isInterrupted) return;
      const { location, clock } = this.dependencies.device;
      await location.startTask(buffer.session.sport);
      this.lastActivityMs = Math.max(this.lastActivityMs, clock.getTimeMs());
      buffer.isInterrupted = false;
      this.setBuffer(buffer);
    });
  }

  /**
   * Recomputes the statistics once, since the limits depend on the sport. An interrupted session
   * keeps its sport: a choice made hours later is meant for the next session.
   */
  changeSport(sport: Sport): Promise<void> {
    return this.runExclusive(async () => {
      const { buffer } = this;
      if (!buffer || buffer.isInterrupted || buffer.session.sport === sport) return;
      const session = { ...buffer.session, sport };
      const title = createDefaultTitle(sport, session.startedAtMs);
      const points = await this.writeSession(buffer, () => ({ sport, title }));
      this.setBuffer(new RecordingBuffer(session, points));
    });
  }

  /** Returns the saved session's ID. If the write fails, the recording continues. */
  saveRecording(): Promise<string | null> {
    return this.runExclusive(async () => {
      const { buffer } = this;
      if (!buffer) return null;
      const recording = buffer.createSnapshot();
      const lastActivityMs = getLastActivityMs(recording);
      const stoppedAtMs = this.dependencies.device.clock.getTimeMs();
      await this.writeSession(buffer, (points) => ({
        ...recording.statistics,
        status: 'saved',
        // The GPS clock can lead the phone's.
        endedAtMs: buffer.isInterrupted ? lastActivityMs : Math.max(stoppedAtMs, lastActivityMs),
        thumbnailPolyline: createThumbnailPolyline(points),
      }));
      await this.finishRecording();
      return buffer.session.id;
    });
  }

  discardRecording(): Promise<void> {
    return this.runExclusive(async () => {
      if (!this.buffer) return;
      await this.dependencies.deleteSession(this.buffer.session.id);
      await this.finishRecording();
    });
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (!this.isRestored) await this.restoreRecording();
      return operation();
    });
  }

  private async restoreRecording(): Promise<void> {
    const { device, database } = this.dependencies;
    const session = await getRecordingSession(database);
    if (session) {
      const { id, sport, startedAtMs } = session;
      const points = await listRecordedPoints(database, id);
      const buffer = new RecordingBuffer({ id, sport, startedAtMs }, points);
      this.lastActivityMs = getLastActivityMs(buffer.createSnapshot());
      const gapMs = device.clock.getTimeMs() - this.lastActivityMs;
      buffer.isInterrupted = gapMs > MAX_GAP_MS || gapMs < -MAX_LAST_POINT_LEAD_MS;
      this.setBuffer(buffer);
    }
    this.isRestored = true;
  }

  /** Returns the longest interval that ends at one of `fixes`, in milliseconds. */
  private advanceLastActivity(fixes: readonly Fix[]): number {
    let longestGapMs = 0;
    for (const timeMs of fixes.map((fix) => fix.timestampMs).sort((a, b) => a - b)) {
      longestGapMs = Math.max(longestGapMs, timeMs - this.lastActivityMs);
      this.lastActivityMs = Math.max(this.lastActivityMs, timeMs);
    }
    return longestGapMs;
  }

  /** Points that cannot be written stay in memory and are written with the next ones. */
  private async storePoints(buffer: RecordingBuffer, points: TrackPoint[]): Promise<void> {
    const { device, database } = this.dependencies;
    const wasFailing = buffer.unsavedPoints.length > 0;
    buffer.unsavedPoints = buffer.unsavedPoints.concat(points);
    try {
      await insertTrackPoints(database, buffer.session.id, buffer.unsavedPoints);
      buffer.unsavedPoints = [];
    } catch (error) {
      if (!wasFailing && !isStorageFullError(error)) device.crashReporter.reportError(error);
    }
  }

  /** Writes the unsaved points and the session's changes atomically, and returns the whole track. */
  private writeSession(
    { session, unsavedPoints }: RecordingBuffer,
    createChanges: (points: TrackPoint[]) => Partial<LocalSession>,
  ): Promise<TrackPoint[]> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      await insertTrackPoints(transaction, session.id, unsavedPoints);
      const points = await listRecordedPoints(transaction, session.id);
      await updateSession(transaction, session.id, createChanges(points));
      return points;
    });
  }

  private async finishRecording(): Promise<void> {
    const { location, crashReporter } = this.dependencies.device;
    this.setBuffer(null);
    // The session has ended either way, and the task's next batch stops it again.
    await location.stopTask().catch((error) => crashReporter.reportError(error));
  }

  private setBuffer(buffer: RecordingBuffer | null): void {
    this.buffer = buffer;
    this.state.set(buffer?.createSnapshot() ?? null);
  }
}
