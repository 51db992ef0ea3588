import type { DeviceServices } from '@/device/deviceServices';
import type { ReadonlyObservable } from '@/utils/observableValue';
import type { Fix } from '@/utils/trackPoint';

import type { Account } from '../account/account';
import { BatteryMonitor } from '../battery/batteryMonitor';
import { LivePublisher } from '../live/livePublisher';
import { LiveTransport } from '../live/liveTransport';
import type { RequestQueue } from '../requests/requestQueue';
import type { Preferences } from '../settings/preferences';
import type { SettingsService } from '../settings/settingsService';
import type { Database } from '../storage/database';
import { findLocationProblem, LocationMonitor } from './locationMonitor';
import { Recorder } from './recorder';

/** iOS delivers a fix every second. Without a new point, the follow-up work keeps this pace. */
const FOLLOW_UP_INTERVAL_MS = 5000;

export const STORAGE_FULL_NOTICE = {
  title: 'Storage is full',
  body: 'Your track so far is safe. Free up some space to keep the rest.',
};

export const INTERRUPTION_NOTICE = {
  title: 'Recording and Live are paused',
  body: 'There was no GPS for over 30 minutes. Open Gustline to continue or save.',
};

interface TrackingDependencies {
  device: DeviceServices;
  database: Database;
  account: Account;
  requestQueue: RequestQueue;
  settings: SettingsService;
  preferences: ReadonlyObservable<Preferences>;
  isOnline: ReadonlyObservable<boolean>;
  deleteSession(sessionId: string): Promise<void>;
  ensureRestored(): Promise<void>;
  reportFailure(error: unknown): void;
}

/** Everything between a GPS fix and a published position. */
export function createTrackingServices(dependencies: TrackingDependencies) {
  const { device, database, requestQueue, settings, preferences, reportFailure } = dependencies;
  const { clock } = device;

  const locationMonitor = new LocationMonitor(device.location);
  const recorder = new Recorder(dependencies);
  const batteryMonitor = new BatteryMonitor({
    device,
    getThresholdPct: () => settings.state.get().batteryWarnPct,
  });
  const livePublisher = new LivePublisher({
    clock,
    database,
    files: device.files,
    requestQueue,
    reportFailure,
    recording: recorder.state,
    transport: new LiveTransport({
      ...dependencies,
      clock,
      batteryLevelPct: batteryMonitor.levelPct,
    }),
  });

  let lastFollowUpMs = -Infinity;
  let isStorageNoticeShown = false;

  async function notifyIfStorageIsFull(): Promise<void> {
    const wasShown = isStorageNoticeShown;
    isStorageNoticeShown = recorder.state.get()?.hasUnsavedPoints ?? false;
    if (isStorageNoticeShown && !wasShown) {
      await device.notifications.showNotification(STORAGE_FULL_NOTICE);
    }
  }

  /** Returns the number of fixes that became points. */
  async function recordFixes(fixes: Fix[]): Promise<number> {
    const isInterrupted = () => recorder.state.get()?.isInterrupted;
    const wasInterrupted = isInterrupted();
    const isLive = livePublisher.state.get()?.isEnabled;
    const addedPointCount = await recorder.addFixes(fixes, { isLive });
    if (isInterrupted() && !wasInterrupted) {
      await device.notifications.showNotification(INTERRUPTION_NOTICE).catch(reportFailure);
    }
    return addedPointCount;
  }

  /** The position waits for other requests only while a pending restriction holds it back. */
  async function sendLiveUpdates(): Promise<void> {
    // The first failure has been reported, and a full disk must not stop Live.
    await livePublisher.storeChanges().catch(() => undefined);
    await livePublisher.sendUnqueuedEnd().catch(reportFailure);
    const isRestricted = await settings.hasPendingRestriction();
    if (isRestricted) await requestQueue.flushUrgent();
    await livePublisher.publishNewestPosition();
    if (!isRestricted) await requestQueue.flushUrgent();
  }

  /** The location task's handler. Each step is awaited: the runtime may end when it returns. */
  async function handleFixes(fixes: Fix[]): Promise<void> {
    await dependencies.ensureRestored();
    locationMonitor.addFixes(fixes);
    const addedPointCount = await recordFixes(fixes);

    const timeMs = clock.getTimeMs();
    if (addedPointCount === 0 && Math.abs(timeMs - lastFollowUpMs) < FOLLOW_UP_INTERVAL_MS) return;
    lastFollowUpMs = timeMs;
    await notifyIfStorageIsFull().catch(reportFailure);
    await batteryMonitor.checkLevel().catch(reportFailure);
    await sendLiveUpdates();
  }

  async function restoreTracking(): Promise<void> {
    await recorder.restoreState();
    await livePublisher.restoreState();
    await batteryMonitor.restoreState();
  }

  /** Location access can change while the app is away, and the task can have died. */
  async function resumeTracking(): Promise<void> {
    await recorder.changeSport(preferences.get().sport).catch(reportFailure);
    const access = await locationMonitor.refreshAccess();
    if (!recorder.state.get() || !findLocationProblem(access)) await recorder.synchronizeTask();
  }

  preferences.subscribe(({ sport }) => {
    const recording = recorder.state.get();
    if (recording && recording.session.sport !== sport) resumeTracking().catch(reportFailure);
  });

  return {
    locationMonitor,
    recorder,
    batteryMonitor,
    livePublisher,
    handleFixes,
    sendLiveUpdates,
    restoreTracking,
    resumeTracking,
  };
}
