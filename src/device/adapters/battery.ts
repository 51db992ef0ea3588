import { getBatteryLevelAsync } from 'expo-battery';

import type { BatteryService } from '../deviceServices';

export const batteryService: BatteryService = {
  async getLevelPct() {
    // A 32-bit fraction, or -1 when unknown.
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
