import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { themes } from '@/constants/theme';

import { GoogleMapView } from './GoogleMapView';

const mockFitToCoordinates = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createNativeView = (testID) =>
    function NativeView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        fitToCoordinates: mockFitToCoordinates,
        redraw: mockRedraw,
      }));
      return createElement('View', { testID, ...props });
    };
  return {
    __esModule: true,
    default: createNativeView('map'),
    Marker: createNativeView('marker'),
    Polyline: createNativeView('polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

const REGION = { lat: 46, lon: 9, latSpanDeg: 2, lonSpanDeg: 4 };
const MARKER = {
  id: 'mara',
  coordinate: { lat: 46, lon: 9 },
  content: <Text>Mara</Text>,
  contentKey: '47 km/h',
  accessibilityLabel: 'Mara',
};

const createMap = (props) => <GoogleMapView theme={themes.dark} region={REGION} {...props} />;
const getNativeProps = (testID) => screen.getByTestId(testID).props;

function renderReadyMap(props) {
  render(createMap(props));
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  fireEvent(screen.getByTestId('map'), 'mapReady');
  act(() => jest.runAllTimers());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("draws Google's map in the theme's colours", () => {
  render(createMap({ theme: themes.daylight }));
  expect(getNativeProps('map').provider).toBe('google');
  expect(getNativeProps('map').customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: themes.daylight.colors.mapWater }],
  });
});

test('neither pads nor moves a map that is not ready', () => {
  render(createMap({ padding: { top: 40, bottom: 200 } }));
  expect(getNativeProps('map').mapPadding).toBeUndefined();
  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test.each([
  [
    { top: 40, bottom: 200 },
    { top: 40, bottom: 200 },
  ],
  [
    { top: 108, bottom: 530 },
    { top: 22, bottom: 530 },
  ],
  [
    { top: 108, bottom: 600 },
    { top: 0, bottom: 552 },
  ],
])('limits the padding %j to %j on a map of 600 pt', (padding, expected) => {
  renderReadyMap({ padding });
  expect(getNativeProps('map').mapPadding).toEqual({ ...expected, left: 0, right: 0 });
});

test('replaces its polylines when Android creates the map again', () => {
  renderReadyMap({ polylines: [{ id: 'track', coordinates: [], color: '#4FE0C0', widthPt: 2 }] });
  const firstPolyline = screen.getByTestId('polyline');

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(firstPolyline).not.toBeOnTheScreen();
  expect(screen.getByTestId('polyline')).toBeOnTheScreen();
});

test('moves the map when the region changes, and not on other updates', () => {
  renderReadyMap();
  screen.rerender(createMap({ markers: [] }));
  screen.rerender(createMap({ region: { ...REGION, lat: 50 } }));

  expect(mockFitToCoordinates.mock.calls).toEqual([
    [
      [
        { latitude: 45, longitude: 7 },
        { latitude: 47, longitude: 11 },
      ],
      { animated: false },
    ],
    [
      [
        { latitude: 49, longitude: 7 },
        { latitude: 51, longitude: 11 },
      ],
      { animated: true },
    ],
  ]);
});

test('fits a region across 180° with valid longitudes', () => {
  renderReadyMap({ region: { ...REGION, lon: 179 } });
  expect(mockFitToCoordinates.mock.lastCall[0].map(({ longitude }) => longitude)).toEqual([
    177, -179,
  ]);
});

test.each([
  ['Android', { longitude: -179, longitudeDelta: -356 }],
  ['iOS', { longitude: 181, longitudeDelta: 4 }],
])('normalizes a visible region across 180° as %s reports it', (_platform, nativeRegion) => {
  const onRegionChange = jest.fn();
  renderReadyMap({ onRegionChange });

  getNativeProps('map').onRegionChangeComplete(
    { latitude: -16, latitudeDelta: 2, ...nativeRegion },
    { isGesture: true },
  );

  expect(onRegionChange).toHaveBeenCalledWith(
    { lat: -16, lon: -179, latSpanDeg: 2, lonSpanDeg: 4 },
    true,
  );
});

test('a marker that only moves is not rasterized again', () => {
  renderReadyMap({ markers: [MARKER] });
  screen.rerender(createMap({ markers: [{ ...MARKER, coordinate: { lat: 47, lon: 9 } }] }));

  expect(getNativeProps('marker').tracksViewChanges).toBe(false);
  act(() => jest.runAllTimers());
  expect(mockRedraw).toHaveBeenCalledTimes(1);
});

test.each([
  ['its content key', { markers: [{ ...MARKER, contentKey: '52 km/h' }] }],
  ['the theme', { markers: [MARKER], theme: themes.daylight }],
])('a marker is rasterized once more when %s changes', (_change, props) => {
  renderReadyMap({ markers: [MARKER] });
  screen.rerender(createMap(props));
  act(() => jest.runAllTimers());

  expect(mockRedraw).toHaveBeenCalledTimes(2);
  expect(getNativeProps('marker').tracksViewChanges).toBe(false);
});

test('an unchanged polyline keeps its native coordinates', () => {
  const polyline = {
    id: 'track',
    coordinates: [
      { lat: 46, lon: 9 },
      { lat: 47, lon: 9 },
    ],
    color: 'red',
    widthPt: 3,
  };
  renderReadyMap({ polylines: [polyline] });
  const { coordinates } = getNativeProps('polyline');

  screen.rerender(createMap({ polylines: [{ ...polyline }] }));

  expect(getNativeProps('polyline').coordinates).toBe(coordinates);
});
