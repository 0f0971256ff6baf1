import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform, View } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createMapView } from '@/native/map/createMapView';

import { emitLayoutEvents, listNativeViews } from './support/helpers';
import { MAPBOX_STYLE, sendRequest, stubReplies } from './support/httpStub';

const LIGHT_STYLE_REPLY = { 'GET /styles/v1/mapbox/streets-v12': MAPBOX_STYLE };
const CENTER = { lat: 48.4, lng: 15.6 };
const MARKER = {
  id: 'pin',
  coordinates: CENTER,
  anchor: 'bottom',
  element: <View />,
  accessibilityLabel: 'The corner bakery',
};
const DEFAULT_PROPS = {
  colorScheme: 'light',
  viewport: { center: CENTER, zoom: 15 },
  insets: { top: 47.5, bottom: 300 },
  markers: [MARKER],
};
const PADDING = { top: 48, bottom: 300, left: 0, right: 0 };

const { setStop } = NativeModules.MLRNCameraModule;
const storage = createMMKV();

const getNativeProps = (typePattern) => listNativeViews(typePattern)[0].props;
const getMapStyle = () => JSON.parse(screen.getByTestId('map').props.mapStyle);
const emitMapEvent = (name, nativeEvent = null) =>
  fireEvent(screen.getByTestId('map'), name, { nativeEvent });

/** Renders the map as after an app launch, and returns a function that changes its props. */
async function renderMap(props = {}) {
  const MapView = createMapView({ accessToken: 'pk.test', storage });
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const buildElement = (changes) => (
    <QueryClientProvider client={queryClient}>
      <MapView {...DEFAULT_PROPS} {...props} {...changes} />
    </QueryClientProvider>
  );
  render(buildElement({}));
  await emitLayoutEvents();
  return (changes) => screen.rerender(buildElement(changes));
}

beforeEach(() => {
  storage.clearAll();
  stubReplies(LIGHT_STYLE_REPLY);
});

describe('style', () => {
  test('every Mapbox URL is rewritten to HTTPS with the token', async () => {
    await renderMap();
    expect(sendRequest.mock.lastCall[0]).toMatchObject({
      baseURL: 'https://api.mapbox.com',
      params: { access_token: 'pk.test' },
    });
    expect(getMapStyle()).toEqual({
      version: 8,
      sprite: 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/sprite?access_token=pk.test',
      glyphs: 'https://api.mapbox.com/fonts/v1/mapbox/{fontstack}/{range}.pbf?access_token=pk.test',
      sources: {
        composite: {
          type: 'vector',
          url: 'https://api.mapbox.com/v4/mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2.json?secure&access_token=pk.test',
        },
      },
      layers: MAPBOX_STYLE.layers,
    });
  });

  test('the Mapbox logo and links are above the bottom inset', async () => {
    await renderMap();
    expect(screen.getByTestId('map-attribution')).toHaveStyle({ bottom: 308 });
    expect(screen.getByLabelText('Mapbox')).toBeOnTheScreen();
    for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
      expect(screen.getByRole('link', { name })).toBeOnTheScreen();
    }
  });

  test('an offline launch uses the stored style', async () => {
    await renderMap();
    const onlineStyle = getMapStyle();
    screen.unmount();
    stubReplies({});
    await renderMap();
    expect(getMapStyle()).toEqual(onlineStyle);
    expect(screen.queryByText('Reload map')).toBeNull();
  });

  test('without any style, pins show on a plain background until a retry succeeds', async () => {
    stubReplies({ 'GET /styles/v1/mapbox/streets-v12': '<html>Captive portal</html>' });
    await renderMap();
    expect(getMapStyle().sources).toEqual({});
    expect(screen.getByLabelText(MARKER.accessibilityLabel)).toBeOnTheScreen();

    stubReplies(LIGHT_STYLE_REPLY);
    fireEvent.press(screen.getByText('Reload map'));
    await emitLayoutEvents();
    expect(getMapStyle().layers).toEqual(MAPBOX_STYLE.layers);
    expect(screen.queryByText('Reload map')).toBeNull();
  });

  test('the dark style opens where the user left the light one', async () => {
    const updateProps = await renderMap();
    emitMapEvent('didFinishLoadingStyle');
    emitMapEvent('regionDidChange', { center: [15.7, 48.5], zoom: 12, userInteraction: true });
    const layers = [{ id: 'dark-land', type: 'background' }];
    stubReplies({ 'GET /styles/v1/mapbox/dark-v11': { ...MAPBOX_STYLE, layers } });
    updateProps({ colorScheme: 'dark' });
    await emitLayoutEvents();
    expect(getMapStyle().layers).toEqual(layers);
    expect(getNativeProps(/MLRNCamera/).initialViewState).toEqual({
      center: [15.7, 48.5],
      zoom: 12,
      padding: PADDING,
    });
  });
});

describe('camera', () => {
  test('moves for each new viewport object, and not for new insets', async () => {
    const updateProps = await renderMap();
    expect(getNativeProps(/MLRNCamera/).initialViewState).toEqual({
      center: [15.6, 48.4],
      zoom: 15,
      padding: PADDING,
    });
    emitMapEvent('didFinishLoadingStyle');
    updateProps({ insets: { top: 0, bottom: 100 } });
    expect(setStop).not.toHaveBeenCalled();

    updateProps({ viewport: { center: CENTER } });
    updateProps({ viewport: { center: CENTER } });
    expect(setStop).toHaveBeenCalledTimes(2);
    expect(setStop.mock.lastCall[1]).not.toHaveProperty('zoom');
  });

  test('applies a viewport that arrived before the style had loaded', async () => {
    const updateProps = await renderMap();
    const bounds = [15, 48, 16, 49];
    updateProps({ viewport: { bounds } });
    expect(setStop).not.toHaveBeenCalled();
    emitMapEvent('didFinishLoadingStyle');
    expect(setStop.mock.lastCall[1]).toMatchObject({
      bounds,
      padding: { top: 96, bottom: 348, left: 48, right: 48 },
    });
  });

  test('reports taps and the end of a movement', async () => {
    const handlers = { onPress: jest.fn(), onMoveEnd: jest.fn() };
    await renderMap(handlers);
    emitMapEvent('didFinishLoadingStyle');
    emitMapEvent('press', { lngLat: [181, -16] });
    emitMapEvent('regionDidChange', { center: [15, 48], zoom: 12, userInteraction: true });
    expect(handlers.onPress).toHaveBeenCalledWith({ lat: -16, lng: -179 });
    expect(handlers.onMoveEnd).toHaveBeenCalledWith({ zoom: 12, isUserGesture: true });
  });
});

describe('content', () => {
  test('a marker press does not reach the map, and a screen reader can trigger it', async () => {
    const onPress = jest.fn();
    const stopPropagation = jest.fn();
    await renderMap({ markers: [{ ...MARKER, onPress }] });
    const marker = screen.getByRole('button', { name: MARKER.accessibilityLabel });
    fireEvent(marker, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
    fireEvent.press(marker, { stopPropagation });
    expect(stopPropagation).toHaveBeenCalled();
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('a pressed marker is remounted on iOS, so that it does not stay selected', async () => {
    await renderMap({ markers: [{ ...MARKER, onPress: jest.fn() }] });
    const marker = screen.getByLabelText(MARKER.accessibilityLabel);
    fireEvent.press(marker, { stopPropagation: jest.fn() });
    expect(screen.getByLabelText(MARKER.accessibilityLabel) !== marker).toBe(Platform.OS === 'ios');
  });

  test('a draggable marker reports where it was dropped', async () => {
    const onDragEnd = jest.fn();
    await renderMap({ markers: [{ ...MARKER, onDragEnd }] });
    const annotation = getNativeProps(/MLRNPointAnnotation/);
    expect(annotation).toMatchObject({
      draggable: true,
      lngLat: [15.6, 48.4],
      anchor: { x: 0.5, y: 1 },
    });
    annotation.onDragEnd({ nativeEvent: { lngLat: [181, -16] } });
    expect(onDragEnd).toHaveBeenCalledWith({ lat: -16, lng: -179 });
  });

  test('an overlay keeps its layers while it has no geometry', async () => {
    const paint = { 'line-color': '#007AFF', 'line-width': 5, 'line-dasharray': [1, 2] };
    const overlay = { id: 'route', geometry: null, layers: [{ id: 'line', type: 'line', paint }] };
    const listFeatures = () => JSON.parse(getNativeProps(/MLRNGeoJSONSource/).data).features;
    const updateProps = await renderMap({ overlays: [overlay] });
    expect(listFeatures()).toEqual([]);
    expect(getNativeProps(/MLRNLayer/)).toMatchObject({
      id: 'overlay.route.line',
      source: 'overlay.route',
      layerType: 'line',
    });

    const geometry = {
      type: 'LineString',
      coordinates: [
        [15, 48],
        [16, 49],
      ],
    };
    updateProps({ overlays: [{ ...overlay, geometry }] });
    expect(listFeatures()).toMatchObject([{ geometry }]);
  });
});
