import { createExportFileName } from './fileName';

const TIME_MS = new Date(2026, 5, 12, 17, 21).getTime();

test.each([
  ['Evening race', 'Gustline-2026-06-12-Evening-race.gpx'],
  ['../Wind & <waves>: 50%?', 'Gustline-2026-06-12-Wind-waves-50.gpx'],
  ['琵琶湖 über Ørsted', 'Gustline-2026-06-12-琵琶湖-über-Ørsted.gpx'],
  ['🪁 / \u0000', 'Gustline-2026-06-12.gpx'],
])('names the file for the title %j', (title, expected) => {
  expect(createExportFileName(title, TIME_MS, 'gpx')).toBe(expected);
});

test('stays within 255 bytes for a title of four-byte letters', () => {
  const fileName = createExportFileName('𠮷'.repeat(60), TIME_MS, 'gpx');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
