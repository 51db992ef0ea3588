import { buildArtworkLines } from './trackLines';
import { buildTrackShapePaths } from './trackShapePaths';

const FRAME = { width: 100, height: 60, padding: 10 };
const drawPath = (...coordinates) =>
  buildTrackShapePaths(buildArtworkLines(coordinates), FRAME)[0].path;

test('fits a track into the frame with north up', () => {
  expect(drawPath({ lat: 46, lon: 7 }, { lat: 46.01, lon: 7 })).toBe('M50.0,50.0L50.0,10.0');
});

test('crosses the 180° meridian the short way', () => {
  expect(drawPath({ lat: -16.8, lon: 179.9995 }, { lat: -16.8, lon: -179.9995 })).toBe(
    'M10.0,30.0L90.0,30.0',
  );
});

test('centres a track that never moves', () => {
  expect(drawPath({ lat: 46, lon: 7 }, { lat: 46, lon: 7 })).toBe('M50.0,30.0L50.0,30.0');
});
