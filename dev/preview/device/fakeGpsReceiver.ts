import type { Clock, LocationAccess } from '@/device/deviceServices';
import type { Fix } from '@/utils/trackPoint';

import { FakeLocationService } from '../../device/fakeLocationService';
import { shiftFixes, streamFixes } from '../../scenarios/scenarios';
import { createLocalStorageValue } from '../localStorageValue';
import { getSettings, loadedTrack, updateSettings, watchSetting } from '../phoneState';

const POLL_INTERVAL_MS = 100;
const APPROXIMATE_ACCURACY_M = 2000;

function createFixIterator(startTimeMs: number): Iterator<Fix, undefined> {
  const { gpsSource } = getSettings();
  if (gpsSource === 'none') return [].values();
  if (gpsSource === 'track') return shiftFixes(loadedTrack.get(), startTimeMs).values();
  return streamFixes(gpsSource, { startTimeMs, intervalS: 1 });
}

function storeAccess(access: LocationAccess): LocationAccess {
  updateSettings({ locationPermission: access.permission });
  return access;
}

/** Plays the `gpsSource` setting against the clock. After a relaunch the rider has moved on. */
export class FakeGpsReceiver extends FakeLocationService {
  private readonly startTimeMs = createLocalStorageValue<number | null>('preview.gpsStartMs', null);
  private fixes: Iterator<Fix, undefined> = [].values();
  private nextFix: Fix | undefined;

  constructor(private readonly clock: Clock) {
    super();
    this.applySettings();
    this.startSource(this.startTimeMs.get() ?? clock.getTimeMs());
    watchSetting('locationPermission', () => this.applySettings());
    watchSetting('areLocationServicesEnabled', () => this.applySettings());
    watchSetting('isPromptAccepted', () => this.applySettings());
    watchSetting('gpsSource', () => this.startSource(clock.getTimeMs()));
    loadedTrack.subscribe(() => this.startSource(clock.getTimeMs()));
    setInterval(() => this.deliverDueFixes(), POLL_INTERVAL_MS);
  }

  override async requestForegroundPermission(): Promise<LocationAccess> {
    return storeAccess(await super.requestForegroundPermission());
  }

  override async requestBackgroundPermission(): Promise<LocationAccess> {
    return storeAccess(await super.requestBackgroundPermission());
  }

  /** Resolves when the location task has handled every fix up to the clock's time. */
  deliverDueFixes(): Promise<void> {
    return this.emitFixes(this.takeDueFixes());
  }

  private applySettings(): void {
    const { locationPermission, areLocationServicesEnabled, isPromptAccepted } = getSettings();
    this.access = {
      permission: locationPermission,
      areServicesEnabled: areLocationServicesEnabled,
    };
    this.foregroundAnswer = isPromptAccepted ? 'foreground' : 'denied';
    this.backgroundAnswer = isPromptAccepted ? 'always' : 'foreground';
  }

  private startSource(startTimeMs: number): void {
    this.startTimeMs.set(startTimeMs);
    this.fixes = createFixIterator(startTimeMs);
    this.nextFix = this.fixes.next().value;
    this.lastKnownFix = this.takeDueFixes().at(-1) ?? this.lastKnownFix;
  }

  private takeDueFixes(): Fix[] {
    const fixes: Fix[] = [];
    while (this.nextFix && this.nextFix.timestampMs <= this.clock.getTimeMs()) {
      fixes.push(this.nextFix);
      this.nextFix = this.fixes.next().value;
    }
    return this.access.permission === 'approximate'
      ? fixes.map((fix) => ({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M }))
      : fixes;
  }
}
