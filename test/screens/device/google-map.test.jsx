import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fitToCoordinates } from 'react-native-maps';

import { GoogleMap } from '#src/device/google-map.jsx';

import { createManualClock } from '../../support/memory-device.js';
import { renderPart } from '../components/render-part.jsx';

jest.mock('react-native-maps', () => {
  const react = jest.requireActual('react');
  const fit = jest.fn();

  function NativeMap({ ref, ...props }) {
    react.useImperativeHandle(ref, () => ({ fitToCoordinates: fit }));

    return react.createElement('NativeMap', props);
  }

  return {
    __esModule: true,
    default: NativeMap,
    Circle: 'Circle',
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
    fitToCoordinates: fit,
  };
});

const REGION = { south: 46, west: 12, north: 47, east: 13 };
const POST = { id: 'post', lat: 46.5, lon: 12.5, icon: 'tent', label: 'PMA Malga' };

const nativeMap = () => screen.getByLabelText('Map');
const marker = () => screen.getByLabelText('PMA Malga');
const report = (handler, given) => act(() => void nativeMap().props[handler](given));

function renderMap(initial) {
  const map = { clock: createManualClock() };

  function Holder() {
    const [props, setProps] = useState(initial);

    map.change = (changes) => act(() => setProps({ ...props, ...changes }));

    return <GoogleMap label="Map" {...props} />;
  }

  renderPart(<Holder />, { clock: map.clock });

  return map;
}

test('fits a region once the map is ready and has a size, and again only for a new one', () => {
  const map = renderMap({ region: REGION });

  report('onMapReady');
  expect(fitToCoordinates).not.toHaveBeenCalled();

  report('onLayout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  map.change({ markers: [POST] });
  map.change({ region: { ...REGION } });

  expect(fitToCoordinates.mock.calls.map(([, { animated }]) => animated)).toEqual([false, true]);
  expect(fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 46, longitude: 12 },
    { latitude: 47, longitude: 13 },
  ]);
});

test('reports taps, the region and the tiles in the terms of the app', () => {
  const handlers = { onLoaded: jest.fn(), onMarkerPress: jest.fn(), onPress: jest.fn(), onRegionChange: jest.fn() };

  renderMap({ markers: [POST], ...handlers });
  report('onMapReady');
  expect(handlers.onLoaded).not.toHaveBeenCalled();

  report('onMapLoaded');
  report('onPress', { nativeEvent: { coordinate: { latitude: 46.1, longitude: 12.2 } } });
  report('onRegionChangeComplete', { latitude: 46.5, longitude: 12.5, latitudeDelta: 1, longitudeDelta: 1 });
  fireEvent.press(marker());

  expect(nativeMap().props.provider).toBe('google');
  expect(handlers.onLoaded).toHaveBeenCalledTimes(1);
  expect(handlers.onPress.mock.calls).toEqual([[{ lat: 46.1, lon: 12.2 }]]);
  expect(handlers.onRegionChange).toHaveBeenCalledWith(REGION);
  expect(handlers.onMarkerPress).toHaveBeenCalledWith('post');
});

test('takes the picture of a marker again when its look changes, and not when it moves', async () => {
  const map = renderMap({ markers: [POST] });

  await act(() => map.clock.advance(1000));
  map.change({ markers: [{ ...POST, lat: 46.6 }] });
  expect(marker().props).toMatchObject({ coordinate: { latitude: 46.6 }, tracksViewChanges: false });

  map.change({ markers: [{ ...POST, tone: 'stale' }] });
  expect(marker().props.tracksViewChanges).toBe(true);
});

test('draws each segment apart, over its casing, and a radius in metres', () => {
  const segment = (lat) => [12, 13].map((lon) => ({ lat, lon }));

  renderMap({ circles: [{ ...POST, radiusM: 200 }], lines: [segment(46), segment(47)] });

  expect(
    screen.UNSAFE_getAllByType('Polyline').map(({ props }) => props.coordinates.map(({ latitude }) => latitude).join()),
  ).toEqual(['46,46', '46,46', '47,47', '47,47']);
  expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
    center: { latitude: 46.5, longitude: 12.5 },
    radius: 200,
  });
});
