import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { CarMarker } from '../../components/map/car-marker';
import { MapCanvas } from '../../components/map/map-canvas';
import { PlaceMarker } from '../../components/map/place-marker';
import { RadiusCircle } from '../../components/map/radius-circle';
import { RouteLine } from '../../components/map/route-line';
import { lightTheme } from '../../constants/theme';
import { ServicesContext } from '../../contexts/services-context';
import { getWorldSize, projectCoordinates } from './map-projection';
import { nativeMapService } from './native-map-service';

const mockMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };
const mockSetNativeProps = jest.fn();

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { Animated, View } = jest.requireActual('react-native');
  const createOverlay = (testID) =>
    jest.fn(function Overlay({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setNativeProps: mockSetNativeProps }));
      return <View testID={testID} {...props} />;
    });
  const Marker = createOverlay('marker');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMap);
      return <View testID="google-map" {...props} />;
    },
    Marker,
    MarkerAnimated: Animated.createAnimatedComponent(Marker),
    Polyline: createOverlay('polyline'),
    Circle: (props) => <View testID="circle" {...props} />,
  };
});

const HOME = { lat: 53.56, lng: 13.22 };
const SCHOOL = { lat: 53.6, lng: 13.23 };
const SERVICES = { map: nativeMapService };

const getMap = () => screen.getByTestId('google-map');

function ServicesWrapper({ children }) {
  return <ServicesContext value={SERVICES}>{children}</ServicesContext>;
}

async function renderMap(element) {
  await renderAsync(element, { wrapper: ServicesWrapper });
  const layout = { width: 400, height: 600 };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
  fireEvent(getMap(), 'mapReady');
}

function moveMap({ isGesture }) {
  mockMap.getCamera.mockResolvedValue({ center: { latitude: 53.5, longitude: 13.1 } });
  return act(async () => getMap().props.onRegionChangeComplete({}, { isGesture }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the camera', () => {
  test('fits the focus between the paddings, with a margin for markers', async () => {
    await renderMap(<MapCanvas focus={[HOME, SCHOOL]} padding={{ top: 100, bottom: 200 }} />);

    const [{ center, zoom }] = mockMap.animateCamera.mock.lastCall;
    const focusHeight =
      (projectCoordinates(HOME).y - projectCoordinates(SCHOOL).y) * getWorldSize(zoom);
    expect(focusHeight).toBeCloseTo(600 - 100 - 200 - 2 * 36);
    expect(center.latitude).toBeCloseTo(53.58);
    expect(getMap().props.mapPadding).toEqual({ top: 100, right: 0, bottom: 200, left: 0 });
  });

  test('shows a single point at street level', async () => {
    await renderMap(<MapCanvas focus={[HOME]} />);

    expect(mockMap.animateCamera.mock.lastCall[0].zoom).toBe(16.5);
  });

  test('jumps when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await renderMap(<MapCanvas focus={[HOME]} />);

    expect(mockMap.setCamera).toHaveBeenCalledTimes(1);
    expect(mockMap.animateCamera).not.toHaveBeenCalled();
  });

  test('stays where the user panned when the padding changes', async () => {
    await renderMap(<MapCanvas focus={[HOME]} />);
    await moveMap({ isGesture: true });

    await screen.rerenderAsync(<MapCanvas focus={[{ ...HOME }]} padding={{ bottom: 50 }} />);

    expect(mockMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  test('follows a new focus after a pan', async () => {
    await renderMap(<MapCanvas focus={[HOME]} />);
    await moveMap({ isGesture: true });

    await screen.rerenderAsync(<MapCanvas focus={[SCHOOL]} />);

    expect(mockMap.animateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(SCHOOL.lat);
  });

  test('returns to the focus on request', async () => {
    const ref = createRef();
    await renderMap(<MapCanvas ref={ref} focus={[HOME]} />);
    await moveMap({ isGesture: true });

    act(() => ref.current.recenter());

    expect(mockMap.animateCamera).toHaveBeenCalledTimes(2);
  });

  test('reports the centre after a gesture only', async () => {
    const onCenterChange = jest.fn();
    await renderMap(<MapCanvas focus={[HOME]} onCenterChange={onCenterChange} />);

    await moveMap({ isGesture: false });
    await moveMap({ isGesture: true });

    expect(onCenterChange.mock.calls).toEqual([[{ lat: 53.5, lng: 13.1 }]]);
  });
});

describe('drawing', () => {
  test('uses Google Maps in the colours of the theme', async () => {
    await renderMap(<MapCanvas focus={[HOME]} />);

    expect(getMap().props.provider).toBe('google');
    expect(getMap().props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: lightTheme.mapColors.water }],
    });
  });

  test('passes routes and circles in the units of Google Maps', async () => {
    await renderMap(
      <MapCanvas focus={[HOME]}>
        <RouteLine points={[HOME]} />
        <RadiusCircle center={HOME} radiusKm={2} />
      </MapCanvas>,
    );

    const [casing] = screen.getAllByTestId('polyline');
    expect(casing.props.coordinates).toEqual([{ latitude: 53.56, longitude: 13.22 }]);
    expect(screen.getByTestId('circle').props.radius).toBe(2000);
  });

  test('passes the points that a route is given through its ref to the native line', async () => {
    const ref = createRef();
    await renderMap(
      <MapCanvas focus={[HOME]}>
        <RouteLine ref={ref} points={[HOME, SCHOOL]} />
      </MapCanvas>,
    );

    ref.current.setPoints([SCHOOL]);

    expect(mockSetNativeProps).toHaveBeenCalledWith({
      coordinates: [{ latitude: 53.6, longitude: 13.23 }],
    });
  });

  test('stops redrawing a marker once it has been drawn', async () => {
    await renderMap(
      <MapCanvas focus={[HOME]}>
        <PlaceMarker kind="pickup" position={HOME} />
      </MapCanvas>,
    );

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByLabelText('Pickup marker').props.tracksViewChanges).toBe(false);
  });
});

describe('the car marker', () => {
  const createMap = (position) => (
    <MapCanvas focus={[HOME]}>
      <CarMarker position={position} label="Car" isStale={false} />
    </MapCanvas>
  );
  const getLatitude = () => screen.getByLabelText('Car').props.coordinate.latitude;
  const getRotation = () => screen.getAllByTestId('marker')[0].props.rotation;

  async function moveCar(heading = 10) {
    await renderMap(createMap({ ...HOME, heading: 350 }));
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await screen.rerenderAsync(createMap({ ...SCHOOL, heading }));
  }

  test('animates to a new position', async () => {
    await moveCar();

    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(getLatitude()).toBeGreaterThan(HOME.lat);
    expect(getLatitude()).toBeLessThan(SCHOOL.lat);

    await act(() => jest.advanceTimersByTimeAsync(1100));
    expect(getLatitude()).toBeCloseTo(SCHOOL.lat, 6);
  });

  test('turns the shorter way across north', async () => {
    await moveCar();

    await act(() => jest.advanceTimersByTimeAsync(200));

    expect(getRotation()).toBeGreaterThan(350);
  });

  test('keeps its rotation while the car is stationary', async () => {
    await moveCar(null);

    await act(() => jest.advanceTimersByTimeAsync(1600));

    expect(getRotation()).toBe(350);
  });

  test('does not render during an animation', async () => {
    await moveCar();
    jest.mocked(Marker).mockClear();
    // Under NODE_ENV=test, Animated renders every frame instead of calling setNativeProps.
    jest.replaceProperty(process.env, 'NODE_ENV', 'production');

    await act(() => jest.advanceTimersByTimeAsync(1600));

    expect(Marker).not.toHaveBeenCalled();
    expect(mockSetNativeProps.mock.lastCall[0].coordinate).toEqual({
      latitude: 53.6,
      longitude: 13.23,
    });
  });

  test('jumps when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await moveCar();

    expect(getLatitude()).toBe(SCHOOL.lat);
  });
});
