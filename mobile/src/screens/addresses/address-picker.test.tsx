import { act, fireEventAsync, screen } from '@testing-library/react-native';

import {
  AIRPORT,
  APPLICANT_DOCUMENTS,
  AREA,
  HOUSE,
  openPicker,
  PAN_CENTER,
  panMap,
  pressButton,
  SCHOOL,
} from '../../../tests/address-picker-actions';
import {
  createCommunity,
  createRide,
  createUserDetails,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createTestLocationService, DEVICE_POSITION } from '../../../tests/test-location-service';

describe('before typing', () => {
  test('offers home', async () => {
    const { onPick } = await openPicker({
      documents: { userDetails: { [RIDER_ID]: createUserDetails({ home: HOUSE }) } },
    });

    await pressButton('Home, Ringstraße 4');

    expect(onPick).toHaveBeenCalledWith(HOUSE);
  });

  test('offers notable destinations', async () => {
    const { onPick } = await openPicker();

    await pressButton(/^Albert-Einstein-Gymnasium, Broda/);

    expect(onPick).toHaveBeenCalledWith(SCHOOL);
  });

  test('lists each recent destination once, newest first', async () => {
    const rides = [SCHOOL, HOUSE, SCHOOL, AIRPORT].map((destination, index) =>
      createRide({ id: `ride-${index}`, destination, createdAt: NOW_MS + index }),
    );

    await openPicker({ documents: { rides } });

    const rows = await screen.findAllByRole('button', { name: /, [\d.]+ km$/ });
    expect(rows).toHaveLength(3);
    [AIRPORT, SCHOOL, HOUSE].forEach(({ address }, index) =>
      expect(rows[index]).toHaveTextContent(address, { exact: false }),
    );
  });

  test('omits the distance of an address at the gate', async () => {
    const destination = { ...createCommunity().gate, address: 'Gatehouse' };

    await openPicker({ documents: { rides: [createRide({ destination })] } });

    expect(await screen.findByRole('button', { name: /^Gatehouse/ })).not.toHaveTextContent(/km/);
  });

  test('omits the destination of a ride that the member drove', async () => {
    const ride = createRide({
      destination: HOUSE,
      riderId: DRIVER_ID,
      driverId: RIDER_ID,
      partyIds: [DRIVER_ID, RIDER_ID],
    });

    await openPicker({ documents: { rides: [ride] } });

    await screen.findByText(SCHOOL.address);
    expect(screen.queryByText(HOUSE.address)).toBeNull();
  });

  test('credits OpenStreetMap', async () => {
    await openPicker();

    expect(await screen.findByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  test('resolves to null when the user goes back', async () => {
    const { onPick } = await openPicker();

    await pressButton('Back');

    expect(onPick).toHaveBeenCalledWith(null);
  });
});

describe('map', () => {
  async function openMap(options) {
    const picker = await openPicker(options);
    await pressButton('Choose on map');
    await screen.findByTestId('map-view');
    return picker;
  }

  test('returns the pin with its reverse-geocoded label', async () => {
    const { onPick } = await openMap();

    await panMap(PAN_CENTER);
    await screen.findByDisplayValue('Street at 53.57');
    await pressButton('Confirm destination');

    expect(onPick.mock.calls).toEqual([[{ address: 'Street at 53.57', ...PAN_CENTER }]]);
    expect(screen.getByRole('button', { name: 'Pick' })).toBeOnTheScreen();
  });

  test('keeps an edited label when the map moves', async () => {
    const { onPick } = await openMap();

    await fireEventAsync.changeText(screen.getByLabelText('Name of this spot'), ' North  gate ');
    await panMap(PAN_CENTER);
    await pressButton('Confirm destination');

    expect(onPick).toHaveBeenCalledWith({ address: 'North gate', ...PAN_CENTER });
  });

  test('requires a label where no street is known', async () => {
    const { onPick } = await openMap({ api: { 'addresses.getNearestAddress': () => null } });
    await screen.findByText(/^We don’t know a street here/);

    await pressButton('Confirm destination');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(onPick).not.toHaveBeenCalled();
  });

  test('starts at the gate for a member with no home', async () => {
    await openMap({
      documents: { userDetails: { [RIDER_ID]: createUserDetails({ home: null }) } },
    });

    expect(
      await screen.findByDisplayValue(`Street at ${createCommunity().gate.lat}`),
    ).toBeOnTheScreen();
  });

  test('starts in the covered area for a user with no community', async () => {
    const userDetails = { [RIDER_ID]: createUserDetails({ home: null }) };

    await openMap({ purpose: 'gate', documents: { ...APPLICANT_DOCUMENTS, userDetails } });

    expect(await screen.findByDisplayValue(`Street at ${AREA.center.lat}`)).toBeOnTheScreen();
  });
});

describe('Use my location', () => {
  test('returns the phone’s position as the pickup', async () => {
    const { onPick } = await openPicker({ purpose: 'pickup' });

    await pressButton('Use my location');
    await screen.findByDisplayValue('Street at 53.5561');
    await pressButton('Confirm pickup');

    expect(onPick).toHaveBeenCalledWith({ address: 'Street at 53.5561', ...DEVICE_POSITION });
  });

  test('does not move a map that was opened before the position arrived', async () => {
    const location = createTestLocationService();
    let resolvePosition;
    location.getCurrentPosition.mockReturnValue(
      new Promise((resolve) => (resolvePosition = resolve)),
    );
    await openPicker({ purpose: 'pickup', services: { location } });
    await pressButton('Use my location');
    await pressButton('Choose on map');
    const { camera } = (await screen.findByTestId('map-view')).props;

    await act(async () => resolvePosition(DEVICE_POSITION));

    expect(screen.getByTestId('map-view').props.camera).toEqual(camera);
  });

  test('points to Settings when the permission is refused', async () => {
    const location = createTestLocationService('undetermined', 'denied');
    const { services } = await openPicker({ purpose: 'pickup', services: { location } });

    await pressButton('Use my location');
    await pressButton('Open Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test('explains when the phone has no position', async () => {
    const location = createTestLocationService();
    location.getCurrentPosition.mockRejectedValue(new Error('No fix'));
    await openPicker({ purpose: 'pickup', services: { location } });

    await pressButton('Use my location');

    expect(await screen.findByText(/^We couldn’t get your location/)).toBeOnTheScreen();
  });
});
