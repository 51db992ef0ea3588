import { selectPhotoFix } from './photoFix';

const fix = { timestampMs: 0, lat: 46, lon: 7, altM: 2, accuracyM: 30, speedMs: 0, courseDeg: 0 };

test('accepts a fix that is 30 s old and accurate to 30 m', () => {
  expect(selectPhotoFix(fix, 30_000)).toBe(fix);
});

test('rejects an older fix', () => {
  expect(selectPhotoFix(fix, 30_001)).toBeNull();
});

test('rejects a less accurate fix', () => {
  expect(selectPhotoFix({ ...fix, accuracyM: 31 }, 0)).toBeNull();
});
