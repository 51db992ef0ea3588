import { themes } from './theme';

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first) + 0.05, computeLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_ON_SURFACE = [
  ...['text', 'secondaryText', 'accent', 'warning', 'danger', 'bronze'].flatMap((text) =>
    ['canvas', 'card', 'raised'].map((surface) => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onRescue', 'rescue'],
  ['warning', 'warningSurface'],
  ['danger', 'dangerSurface'],
];

test.each(Object.values(themes))('keeps text contrast at 4.5:1 in $name', ({ colors }) => {
  const weakPairs = TEXT_ON_SURFACE.filter(
    ([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5,
  );
  expect(weakPairs).toEqual([]);
});
