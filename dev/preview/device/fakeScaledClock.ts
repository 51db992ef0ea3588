import { FakeClock } from '../../device/fakeClock';
import { getSettings } from '../phoneState';

const TICK_INTERVAL_MS = 25;
const OFFSET_STORAGE_KEY = 'preview.clockOffsetMs';

/** Runs by itself at the `speedFactor` setting, and keeps its lead across a relaunch. */
export class FakeScaledClock extends FakeClock {
  private lastTickTimeMs = Date.now();

  constructor() {
    super(Date.now() + Number(localStorage.getItem(OFFSET_STORAGE_KEY)));
    setInterval(() => this.advanceByElapsedTime(), TICK_INTERVAL_MS);
    window.addEventListener('pagehide', () =>
      localStorage.setItem(OFFSET_STORAGE_KEY, String(this.getTimeMs() - this.lastTickTimeMs)),
    );
  }

  private advanceByElapsedTime(): void {
    const elapsedMs = Date.now() - this.lastTickTimeMs;
    this.lastTickTimeMs += elapsedMs;
    this.advanceBy(Math.round(elapsedMs * getSettings().speedFactor));
  }
}
