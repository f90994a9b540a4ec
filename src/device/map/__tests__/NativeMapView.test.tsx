import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, Text } from 'react-native';
import MapView, { Callout, Marker, Polyline } from 'react-native-maps';

import { NativeMapView } from '../NativeMapView';

// react-native-maps and the clustering library run for real, down to their native components.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: (name) => (name === 'RNMapsAirModule' ? {} : registry.getEnforcing(name)),
  };
});

const CITY_REGION = { lat: 21.42, lng: 39.83, latDelta: 0.13, lngDelta: 0.13 };
const BLOCK_REGION = { lat: 21.422, lng: 39.827, latDelta: 0.002, lngDelta: 0.002 };
const NATIVE_BLOCK_REGION = {
  latitude: 21.422,
  longitude: 39.827,
  latitudeDelta: 0.002,
  longitudeDelta: 0.002,
};
const PIN_STYLE = { icon: 'mosque', tone: 'primary' };
const KAABA = { ...PIN_STYLE, id: 'kaaba', title: 'Kaaba', lat: 21.4225, lng: 39.8262 };
const SAFA = { ...PIN_STYLE, id: 'safa', title: 'Safa', lat: 21.4218, lng: 39.8274 };
const HIRA = { ...PIN_STYLE, id: 'hira', title: 'Hira', lat: 21.4576, lng: 39.8593 };

let animateToRegion;
let calloutTitles;

function renderMap(overrides = {}) {
  const props = {
    region: CITY_REGION,
    animationMs: 400,
    pins: [KAABA, SAFA, HIRA],
    isClustered: true,
    isInteractive: true,
    routeColor: '#8A6410',
    userPosition: null,
    colorScheme: 'light',
    renderPin: (pin) => <Text>{`Pin ${pin.title}`}</Text>,
    renderCluster: (pinCount) => <Text>{pinCount}</Text>,
    renderCallout: (pin) => <Text>{`Callout ${pin.title}`}</Text>,
    getClusterLabel: (pinCount) => `${pinCount} places`,
    onPinPress: jest.fn(),
    onCalloutPress: jest.fn(),
    onClusterPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  emitMapEvent('mapReady');
  return { ...props, updateProps: (changes) => screen.rerender(<NativeMapView {...props} {...changes} />) };
}

function getNativeMap() {
  return screen.UNSAFE_getByType('RNMapsMapView');
}

function emitMapEvent(eventName, nativeEvent = {}) {
  fireEvent(getNativeMap(), eventName, { nativeEvent });
}

function listMarkerLabels() {
  return screen
    .getAllByRole('button')
    .map((marker) => marker.props['aria-label'])
    .sort();
}

function getMarker(label) {
  return screen
    .UNSAFE_getAllByType(Marker)
    .find((marker) => marker.findAllByProps({ 'aria-label': label }).length > 0);
}

function pressMarker(label) {
  act(() => getMarker(label).props.onPress());
  emitMapEvent('markerPress');
}

beforeEach(() => {
  calloutTitles = [];
  animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  jest.spyOn(Marker.prototype, 'showCallout').mockImplementation(function () {
    calloutTitles.push(this.props.title);
  });
  jest.spyOn(Marker.prototype, 'redraw').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('clusters', () => {
  test('merges neighbouring pins and leaves a distant one alone', () => {
    renderMap();
    expect(listMarkerLabels()).toEqual(['2 places', 'Hira']);
  });

  test('splits a cluster when the camera zooms in', () => {
    renderMap();
    emitMapEvent('regionChangeComplete', { region: NATIVE_BLOCK_REGION });
    expect(listMarkerLabels()).toEqual(['Kaaba', 'Safa']);
  });

  test('keeps pins at one position clustered when the camera zooms in', () => {
    renderMap({ pins: [KAABA, { ...KAABA, id: 'black-stone' }] });
    emitMapEvent('regionChangeComplete', { region: NATIVE_BLOCK_REGION });
    expect(listMarkerLabels()).toEqual(['2 places']);
  });

  test('reports the pins of a pressed cluster in the order of `pins`', () => {
    const { onClusterPress } = renderMap({ pins: [SAFA, HIRA, KAABA] });
    pressMarker('2 places');
    expect(onClusterPress).toHaveBeenCalledWith([SAFA, KAABA]);
  });

  test('never clusters the selected pin', () => {
    renderMap({ selectedPinId: 'kaaba' });
    expect(listMarkerLabels()).toEqual(['Hira', 'Kaaba', 'Safa']);
  });

  test('shows every pin when clustering is off', () => {
    renderMap({ isClustered: false });
    expect(listMarkerLabels()).toEqual(['Hira', 'Kaaba', 'Safa']);
  });

  test('follows a change of `pins`', () => {
    renderMap().updateProps({ pins: [SAFA] });
    expect(listMarkerLabels()).toEqual(['Safa']);
  });

  test('gives a cluster no title, which would open the default bubble', () => {
    renderMap();
    expect(getMarker('2 places').props.title).toBeUndefined();
  });
});

describe('camera', () => {
  test('positions the camera without animation when the map is ready', () => {
    renderMap({ region: BLOCK_REGION });
    expect(animateToRegion.mock.calls).toEqual([[NATIVE_BLOCK_REGION, 0]]);
  });

  test('animates to a new region', () => {
    renderMap().updateProps({ region: BLOCK_REGION });
    expect(animateToRegion).toHaveBeenLastCalledWith(NATIVE_BLOCK_REGION, 400);
  });

  test('animates a return to the initial region', () => {
    const { updateProps } = renderMap({ region: BLOCK_REGION });
    updateProps({ region: CITY_REGION });
    updateProps({ region: BLOCK_REGION });
    expect(animateToRegion).toHaveBeenLastCalledWith(NATIVE_BLOCK_REGION, 400);
  });

  test('stays where it is when Android reports readiness again on returning to the screen', () => {
    renderMap();
    emitMapEvent('mapReady');
    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });
});

describe('markers', () => {
  test('reports a pressed pin', () => {
    const { onPinPress } = renderMap();
    pressMarker('Hira');
    expect(onPinPress).toHaveBeenCalledWith(HIRA);
  });

  test('redraws a marker after its layout', () => {
    renderMap();
    fireEvent(screen.getByLabelText('Hira'), 'layout');
    expect(Marker.prototype.redraw).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['its tone changes', { pins: [{ ...HIRA, tone: 'gold' }] }],
    ['it becomes selected', { selectedPinId: 'hira' }],
  ])('mounts a new marker when %s', (_description, changes) => {
    const { updateProps } = renderMap({ pins: [HIRA], isClustered: false });
    const previousMarker = getMarker('Hira').instance;
    updateProps(changes);
    expect(getMarker('Hira').instance === previousMarker).toBe(false);
  });
});

describe('callouts', () => {
  test('opens the callout of the selected pin', () => {
    renderMap({ selectedPinId: 'kaaba' });
    expect(calloutTitles).toEqual(['Kaaba']);
  });

  test('opens it again when the camera arrives, but not after a later pan', () => {
    renderMap({ selectedPinId: 'kaaba' });
    emitMapEvent('regionChangeComplete', { region: NATIVE_BLOCK_REGION });
    emitMapEvent('regionChangeComplete', { region: NATIVE_BLOCK_REGION });
    expect(calloutTitles).toEqual(['Kaaba', 'Kaaba']);
  });

  test('does not open it again after the user presses another pin', () => {
    renderMap({ selectedPinId: 'kaaba' });
    pressMarker('Safa');
    emitMapEvent('regionChangeComplete', { region: NATIVE_BLOCK_REGION });
    expect(calloutTitles).toEqual(['Kaaba']);
  });

  test('reports a pressed callout and stops the event before it reaches the marker', () => {
    const { onCalloutPress } = renderMap({ pins: [HIRA] });
    const event = { stopPropagation: jest.fn() };
    fireEvent(screen.UNSAFE_getByType(Callout), 'press', event);
    expect(onCalloutPress).toHaveBeenCalledWith(HIRA);
    expect(event.stopPropagation).toHaveBeenCalled();
  });

  test('draws no callout on a map that ignores gestures', () => {
    renderMap({ pins: [HIRA], isInteractive: false });
    expect(screen.queryByText('Callout Hira')).toBeNull();
  });
});

describe('appearance', () => {
  test('mounts a new map when the colour scheme changes', () => {
    const { updateProps } = renderMap();
    const previousMap = screen.UNSAFE_getByType(MapView).instance;
    updateProps({ colorScheme: 'dark' });
    expect(screen.UNSAFE_getByType(MapView).instance === previousMap).toBe(false);
    expect(getNativeMap().props.userInterfaceStyle).toBe('dark');
  });

  test.each([
    [null, false],
    [KAABA, true],
  ])('shows the location dot only with a position (%#)', (userPosition, expected) => {
    renderMap({ userPosition });
    expect(getNativeMap().props.showsUserLocation).toBe(expected);
  });

  test.each([
    ['ios', [10, 8]],
    ['android', [30, 24]],
  ])('draws the route with dashes in the units of %s', (platform, lineDashPattern) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    renderMap({ route: [KAABA, HIRA], isClustered: false });
    expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({ lineCap: 'butt', lineDashPattern });
  });
});
