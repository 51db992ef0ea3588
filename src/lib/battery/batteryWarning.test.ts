import { evaluateBatteryLevel } from './batteryWarning';

/** The levels at which a warning is given. */
function listWarnedLevels(levelsPct, thresholdPct = 20) {
  let warnedSeverity = 'none';
  return levelsPct.filter((levelPct) => {
    const result = evaluateBatteryLevel(levelPct, thresholdPct, warnedSeverity);
    warnedSeverity = result.warnedSeverity;
    return result.warning !== null;
  });
}

it('warns once below the threshold and once at 5 %', () => {
  expect(listWarnedLevels([21, 20, 19, 18, 6, 5, 4, 1])).toEqual([19, 5]);
});

it('warns when a 5 % step skips past the threshold', () => {
  expect(listWarnedLevels([30, 25, 20], 23)).toEqual([20]);
});

it('does not warn again when the level fluctuates by a step', () => {
  expect(listWarnedLevels([19, 20, 24, 19, 15, 20, 15, 5, 10, 5])).toEqual([19, 5]);
});

it('warns again after the phone was charged', () => {
  expect(listWarnedLevels([19, 5, 60, 18, 4])).toEqual([19, 5, 18, 4]);
});

it('repeats only the critical warning after a charge that stayed below the threshold', () => {
  expect(listWarnedLevels([5, 15, 14, 4])).toEqual([5, 4]);
});

it('gives one warning when the first reading is already critical', () => {
  expect(listWarnedLevels([4, 3, 6])).toEqual([4]);
});
