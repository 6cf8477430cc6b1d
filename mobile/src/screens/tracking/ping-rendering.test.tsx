import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { NOW_MS } from '../../../tests/sample-documents';
import { createPing, createTripOptions } from '../../../tests/sample-trips';
import { testMapService } from '../../../tests/test-map-service';
import { Text } from '../../components/shared/text';
import { MARKER_ANIMATION_DURATION_MS } from '../../services/map/map-service';
import { LiveTrackingScreen } from './live-tracking-screen';

jest.mock('../../components/shared/text', () => ({
  Text: jest.fn(jest.requireActual('../../components/shared/text').Text),
}));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderTracking(overrides) {
  const { putDocuments } = await renderScreen(LiveTrackingScreen, createTripOptions(overrides));
  await advanceTime(0);
  return { sendPing: (ping) => putDocuments({ pings: { 'ride-1': ping } }) };
}

/** Checks the line and its casing. */
function expectRouteStart({ lat }) {
  const latitudes = screen.getAllByTestId('map-polyline').map(({ props }) => props.points[0].lat);
  expect(latitudes).toEqual([expect.closeTo(lat, 5), expect.closeTo(lat, 5)]);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('renders only the estimate in the sheet', async () => {
  const { sendPing } = await renderTracking();
  jest.mocked(Text).mockClear();

  await sendPing(createPing(1.5));

  const renderedTexts = jest.mocked(Text).mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toEqual(['3 min away', 'Live', 'Jonas reaches you at 07:03']);
});

test('moves the car without rendering the map or its other markers', async () => {
  const map = {
    ...testMapService,
    MapView: jest.fn(testMapService.MapView),
    Marker: jest.fn(testMapService.Marker),
  };
  const { sendPing } = await renderTracking({ ping: createPing(1.9), services: { map } });
  map.MapView.mockClear();
  map.Marker.mockClear();

  await sendPing(createPing(1.5));

  expect(screen.getByLabelText('Driver’s car').props.position.lat).toBe(createPing(1.5).lat);
  expect(map.Marker.mock.calls.map(([{ label }]) => label)).toEqual([null, 'Driver’s car']);
  expect(map.MapView).not.toHaveBeenCalled();
});

test('trims the route line behind the car', async () => {
  const { sendPing } = await renderTracking({ ping: createPing(1.9) });

  await sendPing(createPing(1.5));
  await advanceTime(0);

  expectRouteStart(createPing(1.5));
});

test('with motion, trims the route line only when the marker has arrived', async () => {
  jest
    .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
    .mockReturnValue(false);
  const { sendPing } = await renderTracking({ ping: createPing(1.9) });
  await sendPing(createPing(1.5));

  await advanceTime(MARKER_ANIMATION_DURATION_MS - 1);
  expectRouteStart(createPing(1.9));

  await advanceTime(1);
  expectRouteStart(createPing(1.5));
});

test('zooms the map in once the remaining distance has halved', async () => {
  const { sendPing } = await renderTracking({ ping: createPing(3.8) });
  const { zoom } = screen.getByTestId('map-view').props.camera;

  await sendPing(createPing(1.9));

  expect(screen.getByTestId('map-view').props.camera.zoom).toBeCloseTo(zoom + 1);
});
