import type { DeviceServices } from '@/device/deviceServices';
import { ObservableValue } from '@/utils/observableValue';

import { StoredValue } from '../storage/storedValue';
import { type BatterySeverity, evaluateBatteryLevel } from './batteryWarning';

interface BatteryMonitorDependencies {
  device: Pick<DeviceServices, 'battery' | 'preferenceStorage' | 'notifications'>;
  getThresholdPct(): number;
}

/** Polled, because Android reports level changes only in the foreground and only twice. */
export class BatteryMonitor {
  readonly levelPct = new ObservableValue<number | null>(null);
  /** The toast of the latest warning, until the app is in the foreground to show it. */
  readonly pendingToast = new ObservableValue<string | null>(null);
  private readonly stored: StoredValue<{ warnedSeverity: BatterySeverity }>;

  constructor(private readonly dependencies: BatteryMonitorDependencies) {
    this.stored = new StoredValue(dependencies.device.preferenceStorage, 'battery', {
      warnedSeverity: 'none' as BatterySeverity,
    });
  }

  restoreState(): Promise<void> {
    return this.stored.load();
  }

  async checkLevel(): Promise<void> {
    const { device, getThresholdPct } = this.dependencies;
    const levelPct = await device.battery.getLevelPct();
    this.levelPct.set(levelPct);
    if (levelPct === null) return;

    const previous = this.stored.get().warnedSeverity;
    const { warnedSeverity, warning } = evaluateBatteryLevel(levelPct, getThresholdPct(), previous);
    if (warnedSeverity === previous) return;

    this.pendingToast.set(warning && `${warning.title}. ${warning.body}`);
    await Promise.all([
      this.stored.update({ warnedSeverity }),
      warning && device.notifications.showNotification(warning),
    ]);
  }
}
