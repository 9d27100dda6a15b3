import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import { createNativeMap } from '@/services/device/native/map/native-map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
jest.useFakeTimers();

const POINT = { lat: 39.7, lng: -105 };
const COORDINATE = { latitude: 39.7, longitude: -105 };
const REGION = { ...POINT, latDelta: 1, lngDelta: 2 };
const MAP_REGION = { ...COORDINATE, latitudeDelta: 1, longitudeDelta: 2 };
const MARKER = {
  key: 'site',
  point: POINT,
  accessibilityLabel: 'Elm Street',
  content: <View />,
  sizePx: 32,
  zIndex: 1,
};

function renderMap(props = {}, map = createNativeMap(true)) {
  const ref = createRef();
  const animateToRegion = jest.fn();
  render(
    <map.View
      ref={ref}
      initialRegion={REGION}
      baseLayer="standard"
      tiles={null}
      markers={[]}
      circles={[]}
      lines={[]}
      isInteractive
      {...props}
    />,
    { createNodeMock: () => ({ animateToRegion }) },
  );
  return { ref, animateToRegion };
}

function renderReadyMap(props = {}) {
  const map = renderMap(props);
  fireEvent(screen.root, 'mapReady');
  return map;
}

it('mounts without a Google Maps key on iOS only', () => {
  const map = createNativeMap(false);
  renderMap({}, map);
  const expected = Platform.OS === 'ios';
  expect(map.isAvailable).toBe(expected);
  expect(screen.toJSON() !== null).toBe(expected);
});

describe('moveTo', () => {
  it('waits until the map is ready', () => {
    const { ref, animateToRegion } = renderMap();
    ref.current.moveTo(REGION);
    expect(animateToRegion).not.toHaveBeenCalled();
    fireEvent(screen.root, 'mapReady');
    expect(animateToRegion).toHaveBeenCalledWith(MAP_REGION, expect.any(Number));
  });

  it('limits the span to the globe', () => {
    const { ref, animateToRegion } = renderReadyMap();
    ref.current.moveTo({ ...POINT, latDelta: 250, lngDelta: 500 });
    expect(animateToRegion.mock.lastCall[0]).toMatchObject({
      latitudeDelta: 180,
      longitudeDelta: 360,
    });
  });
});

it.each([2, -358])('reports a longitudeDelta of %i as a span of 2 degrees', (longitudeDelta) => {
  const onRegionChange = jest.fn();
  renderReadyMap({ onRegionChange });
  fireEvent(screen.root, 'regionChangeComplete', { ...MAP_REGION, longitudeDelta });
  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

describe('a press', () => {
  it.each(['press', 'poiClick'])('is reported for the event %s', (eventName) => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });
    fireEvent(screen.root, eventName, { nativeEvent: { coordinate: COORDINATE } });
    expect(onPress).toHaveBeenCalledWith(POINT);
  });

  it('on a marker is not reported for the map', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });
    fireEvent(screen.root, 'press', {
      nativeEvent: { coordinate: COORDINATE, action: 'marker-press' },
    });
    expect(onPress).not.toHaveBeenCalled();
  });

  it('on a marker is reported for that marker', () => {
    const onPress = jest.fn();
    renderReadyMap({ markers: [{ ...MARKER, onPress }] });
    fireEvent.press(screen.getByLabelText('Elm Street'));
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

it("stops tracking a marker's view once it has rendered", () => {
  renderReadyMap({ markers: [MARKER] });
  expect(screen.getByLabelText('Elm Street')).toHaveProp('tracksViewChanges', true);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByLabelText('Elm Street')).toHaveProp('tracksViewChanges', false);
});

it('reads offline tiles from a plain path in the document directory', () => {
  const urlTemplate = 'https://tiles.example.com/{z}/{x}/{y}.png';
  renderReadyMap({ tiles: { urlTemplate, cachePath: 'map tiles', isOffline: true } });
  expect(screen.UNSAFE_getByType('UrlTile').props).toMatchObject({
    urlTemplate,
    tileCachePath: '/mock/document/map tiles',
    offlineMode: true,
  });
});
