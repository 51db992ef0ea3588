import type { LocationAccess, LocationService, Unsubscribe } from '@/device/deviceServices';
import { ObservableValue } from '@/utils/observableValue';
import type { Fix } from '@/utils/trackPoint';

import { hasValidCoordinate } from '../statistics/pointFilter';

/** Approximate fixes are good enough to show, but not to record. */
function canReadLocation({ permission }: LocationAccess): boolean {
  return permission !== 'undetermined' && permission !== 'denied';
}

export type LocationProblem = 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

/** What prevents recording, or null. */
export function findLocationProblem(access: LocationAccess): LocationProblem | null {
  if (!access.areServicesEnabled) return 'servicesOff';
  const { permission } = access;
  return permission === 'foreground' || permission === 'always' ? null : permission;
}

/** The phone's location access and its latest fix, however inaccurate, recording or not. */
export class LocationMonitor {
  /** Null until it has been read. */
  readonly access = new ObservableValue<LocationAccess | null>(null);
  readonly latestFix = new ObservableValue<Fix | null>(null);
  private watcherCount = 0;
  private stopWatching: Unsubscribe | null = null;

  constructor(private readonly location: LocationService) {}

  async refreshAccess(): Promise<LocationAccess> {
    return this.applyAccess(await this.location.getAccess());
  }

  async requestForegroundPermission(): Promise<LocationAccess> {
    return this.applyAccess(await this.location.requestForegroundPermission());
  }

  async requestBackgroundPermission(): Promise<LocationAccess> {
    return this.applyAccess(await this.location.requestBackgroundPermission());
  }

  /** Keeps `latestFix` current. All callers share one subscription to the receiver. */
  watchFixes(): Unsubscribe {
    this.watcherCount += 1;
    this.updateSubscription();
    return () => {
      this.watcherCount -= 1;
      this.updateSubscription();
    };
  }

  addFixes(fixes: readonly Fix[]): void {
    let latest = this.latestFix.get();
    for (const fix of fixes.filter(hasValidCoordinate)) {
      if (!latest || fix.timestampMs >= latest.timestampMs) latest = fix;
    }
    this.latestFix.set(latest);
  }

  private async applyAccess(access: LocationAccess): Promise<LocationAccess> {
    const previous = this.access.get();
    const isUnchanged =
      previous?.permission === access.permission &&
      previous.areServicesEnabled === access.areServicesEnabled;
    if (isUnchanged) return previous;

    this.access.set(access);
    // A subscription keeps the accuracy that was granted when it began.
    this.stopWatching?.();
    this.stopWatching = null;
    this.updateSubscription();

    if (canReadLocation(access)) {
      const cachedFix = await this.location.getLastKnownFix();
      if (cachedFix) this.addFixes([cachedFix]);
    } else {
      this.latestFix.set(null);
    }
    return access;
  }

  private updateSubscription(): void {
    const access = this.access.get();
    if (this.watcherCount > 0 && access?.areServicesEnabled && canReadLocation(access)) {
      this.stopWatching ??= this.location.watchFixes((fix) => {
        // Not compared by time: after the clock is set back, new fixes have earlier timestamps.
        if (hasValidCoordinate(fix)) this.latestFix.set(fix);
      });
    } else {
      this.stopWatching?.();
      this.stopWatching = null;
    }
  }
}
