import XMLBuilder from 'fast-xml-builder';

import type { Sport } from '@/api/generated';
import { wrapLongitude } from '@/utils/geodesy';
import type { TrackPoint } from '@/utils/trackPoint';

export const GPX_MIME_TYPE = 'application/gpx+xml';

// GPX 1.1 has no speed element; Garmin's extension is the one that other tools read.
const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Gustline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
`;
const DOCUMENT_END = '</gpx>\n';

/** XML 1.0 cannot hold these, even escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** About 1 cm. A fixed count also avoids exponents, which `xsd:decimal` forbids. */
const COORDINATE_DECIMAL_COUNT = 7;

const builder = new XMLBuilder({ ignoreAttributes: false, format: true, indentBy: '' });

function formatLongitude(lon: number): string {
  // The schema excludes +180, which rounding can also produce.
  const rounded = Number(lon.toFixed(COORDINATE_DECIMAL_COUNT));
  return wrapLongitude(rounded).toFixed(COORDINATE_DECIMAL_COUNT);
}

function toTrackPointElement({ timestampMs, lat, lon, altM, speedMs }: TrackPoint) {
  const hasSpeed = speedMs !== null && speedMs >= 0;
  return {
    '@_lat': lat.toFixed(COORDINATE_DECIMAL_COUNT),
    '@_lon': formatLongitude(lon),
    ele: altM?.toFixed(2),
    time: new Date(timestampMs).toISOString(),
    extensions: hasSpeed
      ? { 'gpxtpx:TrackPointExtension': { 'gpxtpx:speed': speedMs.toFixed(2) } }
      : undefined,
  };
}

/** One `<trk>` element. Tracks are built one by one, so that only one's points are in memory. */
export function buildGpxTrack(
  { title, sport }: { title: string; sport: Sport },
  points: readonly TrackPoint[],
): string {
  return builder.build({
    trk: {
      name: title.replace(NON_XML_CHARACTERS, ''),
      type: sport,
      trkseg: { trkpt: points.map(toTrackPointElement) },
    },
  });
}

/** A GPX 1.1 file around the results of `buildGpxTrack`. */
export function buildGpxDocument(trackElements: readonly string[]): string {
  return DOCUMENT_START + trackElements.join('') + DOCUMENT_END;
}
