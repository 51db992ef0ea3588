import type { Clock } from '@/device/deviceServices';

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private timeMs = Date.parse('2026-06-13T12:00:00Z')) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  schedule(callback: () => void, delayMs: number): () => void {
    const timer = { dueAtMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Jumps forward, then calls each timer that is due, once. */
  advanceBy(durationMs: number): void {
    this.timeMs += durationMs;
    for (const timer of [...this.timers].sort((a, b) => a.dueAtMs - b.dueAtMs)) {
      if (timer.dueAtMs <= this.timeMs && this.timers.delete(timer)) timer.callback();
    }
  }

  /** What the death of the process does to its timers. */
  clearTimers(): void {
    this.timers.clear();
  }
}
