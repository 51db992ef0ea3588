import type { Clock } from './deviceServices';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),

  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
