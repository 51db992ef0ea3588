import type { TrackPoint } from '@/utils/trackPoint';

// The stored format: per point, six little-endian 64-bit floats in the order below, with NaN for an
// unknown value. Changing it needs a migration.
const VALUES_PER_POINT = 6;

export function packTrack(points: readonly TrackPoint[]): Uint8Array {
  const values = new Float64Array(points.length * VALUES_PER_POINT);
  points.forEach(({ timestampMs, lat, lon, altM, accuracyM, speedMs }, index) => {
    const pointValues = [timestampMs, lat, lon, altM ?? NaN, accuracyM ?? NaN, speedMs ?? NaN];
    values.set(pointValues, index * VALUES_PER_POINT);
  });
  return new Uint8Array(values.buffer);
}

export function unpackTrack(bytes: Uint8Array): TrackPoint[] {
  // A copy, because `bytes` may be an unaligned view into a larger buffer.
  const values = new Float64Array(new Uint8Array(bytes).buffer);
  const points: TrackPoint[] = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_POINT) {
    points.push({
      timestampMs: values[offset] ?? NaN,
      lat: values[offset + 1] ?? NaN,
      lon: values[offset + 2] ?? NaN,
      altM: replaceNaNWithNull(values[offset + 3]),
      accuracyM: replaceNaNWithNull(values[offset + 4]),
      speedMs: replaceNaNWithNull(values[offset + 5]),
    });
  }
  return points;
}

function replaceNaNWithNull(value = NaN): number | null {
  return Number.isNaN(value) ? null : value;
}
