import fc from 'fast-check';

import { packTrack, unpackTrack } from './packedTrack';

const POINT = { timestampMs: 1, lat: 2, lon: 3, altM: 4, accuracyM: null, speedMs: 6 };

test('restores every value exactly', () => {
  const value = fc.double({ noNaN: true });
  const point = fc.record({
    timestampMs: fc.maxSafeNat(),
    lat: value,
    lon: value,
    altM: fc.option(value),
    accuracyM: fc.option(value),
    speedMs: fc.option(value),
  });
  fc.assert(
    fc.property(fc.array(point), (points) => {
      expect(unpackTrack(packTrack(points))).toEqual(points);
    }),
    { seed: 11 },
  );
});

test('keeps the stored format', () => {
  const bytes = Buffer.from(packTrack([POINT]));

  const values = [0, 8, 16, 24, 32, 40].map((offset) => bytes.readDoubleLE(offset));

  expect(values).toEqual([1, 2, 3, 4, NaN, 6]);
});

test('reads an unaligned view into a larger buffer', () => {
  const view = Uint8Array.of(0, ...packTrack([POINT]), 0).subarray(1, -1);

  expect(unpackTrack(view)).toEqual([POINT]);
});
