import { selectScaleBar } from './scaleBar';

test.each([
  [340, 'metric', '200 m', 200],
  [1000, 'metric', '1 km', 1000],
  [73_000, 'metric', '50 km', 50_000],
  [340, 'imperial', '1,000 ft', 304.8],
  [4000, 'imperial', '2 mi', 3218.688],
])('fits a round length into %d m in %s units', (maxLengthM, units, label, lengthM) => {
  expect(selectScaleBar(maxLengthM, units)).toEqual({ label, lengthM: expect.closeTo(lengthM) });
});
