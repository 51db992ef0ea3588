import { findRescueCountry } from './rescueCountry';

test.each([
  ['Lake Silvaplana', 46.449, 9.793, 'Switzerland', '112'],
  ['the Stubai valley', 47.11, 11.31, 'Austria', '112'],
  ['Lake Annecy', 45.85, 6.17, 'France', '112'],
  ['the sea 2 km off Tarifa', 36.05, -5.68, 'Spain', '112'],
  ['Fuerteventura', 28.13, -14.24, 'Spain', '112'],
  ['Sardinia', 41.19, 9.32, 'Italy', '112'],
  ['Tiree', 56.5, -6.88, 'United Kingdom', '999'],
  ['Maui', 20.93, -156.36, 'USA', '911'],
  ['Squamish', 49.69, -123.18, 'Canada', '911'],
  ['Perth', -31.95, 115.75, 'Australia', '000'],
  ['Wanaka', -44.69, 169.13, 'New Zealand', '111'],
  ['Cumbuco', -3.62, -38.73, 'Brazil', '193'],
  ['Cape Town', -33.8, 18.46, 'South Africa', '112'],
  ['Hardangervidda', 60.42, 7.7, 'Norway', '112'],
  ['Sylt', 54.9, 8.29, 'Germany', '112'],
])('finds the country of %s', (_location, lat, lon, name, generalNumber) => {
  expect(findRescueCountry({ lat, lon })).toMatchObject({ name, generalNumber });
});

test('names a country without listed numbers and uses 112 there', () => {
  expect(findRescueCountry({ lat: 38.73, lon: -9.47 })).toEqual({
    name: 'Portugal',
    generalNumber: '112',
  });
});

test("does not apply a country's numbers to an overseas territory", () => {
  const grandCayman = { lat: 19.33, lon: -81.2 };
  expect(findRescueCountry(grandCayman)).toEqual({ name: 'Cayman Islands', generalNumber: '112' });
});

test('finds no country on the open sea', () => {
  expect(findRescueCountry({ lat: 30, lon: -45 })).toBeNull();
});
