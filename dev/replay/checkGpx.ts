// Exports each track in TRACKS_DIRECTORY as GPX and checks that gpsbabel reads the same points.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { buildGpxDocument, buildGpxTrack } from '@/lib/export/gpx';
import type { TrackPoint } from '@/utils/trackPoint';

import { parseFixesCsv } from '../scenarios/fixesCsv';
import { createSampleSession } from '../scenarios/sampleSession';
import { runCommand } from '../scripts/runCommand';
import { listRecordedTracks } from './recordedTracks';

// gpsbabel prints six decimals of a degree and one of a metre.
const COORDINATE_TOLERANCE_DEG = 1e-6;
const ALTITUDE_TOLERANCE_M = 0.06;

function readWithGpsbabel(gpx: string): Record<string, string | undefined>[] {
  const options = ['-t', '-i', 'gpx', '-f', '-', '-o', 'unicsv,utc=0', '-F', '-'];
  return parse(execFileSync('gpsbabel', options, { input: gpx, encoding: 'utf8' }), {
    columns: true,
  });
}

function isSamePoint(row: Record<string, string | undefined>, point: TrackPoint): boolean {
  const timestampMs = Date.parse(`${row.Date?.replaceAll('/', '-')}T${row.Time}Z`);
  const isSameAltitude =
    point.altM === null
      ? !row.Altitude
      : Math.abs(parseFloat(row.Altitude ?? '') - point.altM) <= ALTITUDE_TOLERANCE_M;
  return (
    timestampMs === point.timestampMs &&
    Math.abs(Number(row.Latitude) - point.lat) <= COORDINATE_TOLERANCE_DEG &&
    Math.abs(Number(row.Longitude) - point.lon) <= COORDINATE_TOLERANCE_DEG &&
    isSameAltitude
  );
}

runCommand(async () => {
  for (const { fileName, filePath, expected } of listRecordedTracks()) {
    const { sport, pointCount } = expected;
    const fixes = parseFixesCsv(readFileSync(filePath, 'utf8'));
    const { points } = createSampleSession({ fixes }, 0);
    const rows = readWithGpsbabel(
      buildGpxDocument([buildGpxTrack({ title: 'Wind & <waves>', sport }, points)]),
    );

    assert.equal(rows.length, pointCount, `${fileName}: point count differs`);
    points.forEach((point, index) => {
      const row = rows[index] ?? {};
      const details = JSON.stringify({ expected: point, actual: row });
      assert.ok(
        isSamePoint(row, point),
        `${fileName}: point at index=${index} differs: ${details}`,
      );
    });
    console.log(`${fileName}: ${pointCount} points match`);
  }
});
