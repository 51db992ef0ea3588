import type {
  BatteryService,
  CompassReading,
  CompassService,
  LifecycleService,
  NetworkService,
} from '@/device/deviceServices';
import { ObservableValue } from '@/utils/observableValue';

export class FakeBatteryService implements BatteryService {
  levelPct: number | null = 90;

  async getLevelPct(): Promise<number | null> {
    return this.levelPct;
  }
}

export class FakeCompassService implements CompassService {
  hasMagnetometer = true;
  readonly reading = new ObservableValue<CompassReading>({
    headingDeg: 0,
    needsCalibration: false,
  });

  async isAvailable(): Promise<boolean> {
    return this.hasMagnetometer;
  }

  watchHeading(listener: (reading: CompassReading) => void): () => void {
    if (this.hasMagnetometer) listener(this.reading.get());
    return this.reading.subscribe(listener);
  }
}

/** What the phone reports about its connection; it does not stop requests. */
export class FakeNetworkService implements NetworkService {
  readonly isOnline = new ObservableValue(true);

  watchOnline(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline.get());
    return this.isOnline.subscribe(listener);
  }
}

export class FakeLifecycleService implements LifecycleService {
  readonly foreground = new ObservableValue(true);

  isForeground(): boolean {
    return this.foreground.get();
  }

  watchForeground(listener: (isForeground: boolean) => void): () => void {
    return this.foreground.subscribe(listener);
  }
}
