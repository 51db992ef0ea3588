import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { buildGpxDocument, buildGpxTrack } from './gpx';

const POINT = {
  timestampMs: Date.parse('2026-06-12T17:21:00Z'),
  lat: 46.1234567,
  lon: 7.5,
  altM: 412.5,
  accuracyM: 4,
  speedMs: 9.25,
};

const buildDocument = (title, points = [POINT]) =>
  buildGpxDocument([buildGpxTrack({ title, sport: 'kite' }, points)]);
const parseGpx = (xml) =>
  new XMLParser({ ignoreAttributes: false, parseTagValue: false, trimValues: false }).parse(xml)
    .gpx;
const exportPoint = (changes) =>
  parseGpx(buildDocument('Run', [{ ...POINT, ...changes }])).trk.trkseg.trkpt;

test('field case 18: a title with markup characters gives valid GPX and survives', () => {
  const xml = buildDocument('Wind & <waves>');

  expect(XMLValidator.validate(xml)).toBe(true);
  expect(parseGpx(xml).trk.name).toBe('Wind & <waves>');
});

test('keeps any printable title', () => {
  const titles = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom('&amp;', '<', ']]>', '"', "'") }),
  );
  fc.assert(
    fc.property(titles, (title) => {
      expect(parseGpx(buildDocument(title)).trk.name).toBe(title);
    }),
    { seed: 18 },
  );
});

test('removes characters that XML cannot hold', () => {
  expect(parseGpx(buildDocument('a\u0000b\uD800c🪁')).trk.name).toBe('abc🪁');
});

test('writes position, altitude, time and speed', () => {
  expect(exportPoint({})).toMatchObject({
    '@_lat': '46.1234567',
    '@_lon': '7.5000000',
    ele: '412.50',
    time: '2026-06-12T17:21:00.000Z',
    extensions: { 'gpxtpx:TrackPointExtension': { 'gpxtpx:speed': '9.25' } },
  });
});

test('omits an unknown altitude and speed', () => {
  const element = exportPoint({ altM: null, speedMs: null });

  expect(element).not.toHaveProperty('ele');
  expect(element).not.toHaveProperty('extensions');
});

test('writes a tiny coordinate without an exponent', () => {
  expect(exportPoint({ lat: 1e-7 })['@_lat']).toBe('0.0000001');
});

test('writes longitude 180 as -180', () => {
  expect(exportPoint({ lon: 180 })['@_lon']).toBe('-180.0000000');
});
