import { getBatteryLevelAsync } from 'expo-battery';

import { batteryService } from './battery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.200000003, 20],
  [0.189999998, 19],
  [0, 0],
  [-1, null],
])('the level %d is %p percent', async (level, expected) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await batteryService.getLevelPct()).toBe(expected);
});
