import { act, screen, userEvent } from '@testing-library/react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import {
  COMMUNITY_ID,
  createUser,
  createUserDetails,
  createVehicle,
  DRIVER_ID,
  NOW_MS,
  RIDER_ID,
} from '../../../tests/sample-documents';
import { createRefusal } from '../../../tests/test-api';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { CameraPermissionError } from '../../services/files/file-picker-service';
import { HomeAddressScreen } from './home-address-screen';
import { MemberProfileScreen } from './member-profile-screen';
import { PersonalDetailsScreen } from './personal-details-screen';
import { OwnProfileScreen } from './own-profile-screen';
import { VehicleScreen } from './vehicle-screen';

const WITH_VEHICLE = { documents: { vehicles: { [RIDER_ID]: createVehicle() } } };

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const fillField = (label, text) => userEvent.paste(screen.getByLabelText(label), text);

describe('Profile', () => {
  test("shows the member's name, rating, karma and vehicle", async () => {
    await renderScreen(OwnProfileScreen, WITH_VEHICLE);

    for (const text of ['Maya Okafor', '4.9', '186', 'Blue Škoda Octavia · 5 seats']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows no average before the first rating', async () => {
    const users = [createUser({ ratingAvg: 0, ratingCount: 0 })];
    await renderScreen(OwnProfileScreen, { documents: { users } });

    expect(screen.getByText('no ratings')).toBeOnTheScreen();
    expect(screen.queryByText('0.0')).toBeNull();
  });

  test.each([
    ['Edit your details', 'PersonalDetails'],
    [/^Vehicle, Add your car/, 'Vehicle'],
    [/^Home address/, 'HomeAddress'],
    [/^Account and privacy/, 'Account'],
  ])('%s opens %s', async (name, routeName) => {
    const { navigate } = await renderScreen(OwnProfileScreen);

    await pressButton(name);

    expect(navigate).toHaveBeenCalledWith(routeName);
  });
});

describe('Vehicle', () => {
  test('saves a new vehicle in its normalised form and goes back', async () => {
    const { services, goBack } = await renderScreen(VehicleScreen);

    await fillField('Make', ' Toyota ');
    await fillField('Model', 'Yaris');
    await fillField('Colour', 'Grey');
    await fillField('Number plate', 'nb  mo 114');
    await pressButton('Decrease Seats');
    await pressButton('Save vehicle');

    expect(services.store.getDocument('vehicles', RIDER_ID)).toEqual({
      make: 'Toyota',
      model: 'Yaris',
      colour: 'Grey',
      plate: 'NB MO 114',
      seats: 4,
    });
    expect(goBack).toHaveBeenCalled();
  });

  test('marks each empty field and saves nothing', async () => {
    const { services } = await renderScreen(VehicleScreen);

    await pressButton('Save vehicle');

    expect(screen.getAllByText('Please fill this in.')).toHaveLength(4);
    expect(services.store.setDocument).not.toHaveBeenCalled();
  });

  test('keeps the input when the save fails', async () => {
    const { services, goBack } = await renderScreen(VehicleScreen, WITH_VEHICLE);
    services.store.setDocument.mockRejectedValue(createFirestoreError('unavailable'));

    await fillField('Colour', 'Red');
    await pressButton('Save vehicle');

    expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
    expect(screen.getByLabelText('Colour')).toHaveDisplayValue('Red');
    expect(goBack).not.toHaveBeenCalled();
  });

  test('prompts before discarding a change', async () => {
    await renderScreen(VehicleScreen, WITH_VEHICLE);

    await fillField('Colour', 'Red');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('removes the vehicle after a confirmation', async () => {
    const { services } = await renderScreen(VehicleScreen, WITH_VEHICLE);

    await pressButton('Remove vehicle');
    await pressButton('Remove');

    expect(services.store.getDocument('vehicles', RIDER_ID)).toBeNull();
  });

  test('disables the save while offline', async () => {
    await renderScreen(VehicleScreen, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Save vehicle' })).toBeDisabled();
  });

  test('shows no empty form while the saved vehicle is loading', async () => {
    await renderScreen(VehicleScreen, { failures: { vehicles: 'pending' } });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Make')).toBeNull();
  });
});

describe('Personal details', () => {
  async function renderDetails(documents = {}) {
    const updateDetails = jest.fn();
    const updatePhoto = jest.fn();
    const api = { 'accounts.updateDetails': updateDetails, 'accounts.updatePhoto': updatePhoto };
    const view = await renderScreen(PersonalDetailsScreen, { api, documents });
    return { ...view, updateDetails, updatePhoto };
  }

  test('saves a new name and goes back', async () => {
    const { updateDetails, goBack } = await renderDetails();

    await fillField('Full name', 'Maya Brandt');
    await pressButton('Save details');

    expect(updateDetails).toHaveBeenCalledWith({ name: 'Maya Brandt', phone: '+49 171 3920045' });
    expect(goBack).toHaveBeenCalled();
  });

  test('shows a field error for an incomplete phone number', async () => {
    const { updateDetails } = await renderDetails();

    await fillField('Phone', '555');
    await pressButton('Save details');

    expect(screen.getByRole('alert')).toHaveTextContent(/number/);
    expect(updateDetails).not.toHaveBeenCalled();
  });

  test('uploads a square thumbnail of the chosen photo', async () => {
    const { services, updatePhoto } = await renderDetails();
    services.filePicker.pickPhoto.mockResolvedValue({ base64: '/9j/4AAA' });

    await pressButton('Add a photo');
    await pressButton('Choose from your photos');

    expect(services.filePicker.pickPhoto).toHaveBeenCalledWith({
      source: 'library',
      maxDimensionPx: 256,
      isSquare: true,
    });
    expect(updatePhoto).toHaveBeenCalledWith({ jpegBase64: '/9j/4AAA' });
  });

  test('removes the photo', async () => {
    const users = [createUser({ photoUrl: 'data:image/jpeg;base64,/9j/4AAA' })];
    const { updatePhoto } = await renderDetails({ users });

    await pressButton('Change photo');
    await pressButton('Remove photo');

    expect(updatePhoto).toHaveBeenCalledWith({ jpegBase64: null });
  });

  test('offers the settings when the camera is denied', async () => {
    const { services } = await renderDetails();
    services.filePicker.pickPhoto.mockRejectedValue(new CameraPermissionError());

    await pressButton('Add a photo');
    await pressButton('Take a photo');
    await pressButton('Open Settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe('Home address', () => {
  const HOME = { address: 'Am Wald 3', lat: 53.557, lng: 13.211 };

  async function chooseHome(updateHome) {
    const view = await renderScreen(HomeAddressScreen, {
      api: { 'accounts.updateHome': updateHome },
    });
    await pressButton('Change address');
    await act(async () => settleAddressRequest(HOME));
    return view;
  }

  test('shows the gate until a home is set', async () => {
    const userDetails = { [RIDER_ID]: createUserDetails({ home: null }) };
    await renderScreen(HomeAddressScreen, { documents: { userDetails } });

    expect(screen.getByText('Linden Park gate')).toBeOnTheScreen();
  });

  test('saves the chosen address', async () => {
    const updateHome = jest.fn();

    await chooseHome(updateHome);

    expect(updateHome).toHaveBeenCalledWith({ home: HOME });
  });

  test('goes back after saving', async () => {
    const { goBack } = await chooseHome(jest.fn());

    await screen.findByText('Home address saved');

    expect(goBack).toHaveBeenCalledTimes(1);
  });

  test('names the radius when the address is outside it', async () => {
    await chooseHome(
      jest.fn().mockRejectedValue(createRefusal('homeOutsideCommunity', { radiusKm: 2 })),
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(/within 2 km/);
  });
});

describe("A neighbour's profile", () => {
  const REVIEW = {
    id: 'ride-1_maya',
    communityId: COMMUNITY_ID,
    fromId: RIDER_ID,
    toId: DRIVER_ID,
    toRole: 'driver',
    stars: 5,
    comment: 'Right on time.',
    isPublished: true,
    createdAt: NOW_MS,
  };

  const renderNeighbour = (documents) =>
    renderScreen(MemberProfileScreen, { params: { userId: DRIVER_ID }, documents });

  test('shows a review with its author', async () => {
    await renderNeighbour({ ratings: [REVIEW] });

    expect(await screen.findByText('Right on time.')).toBeOnTheScreen();
    expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  });

  test('omits an unpublished rating', async () => {
    await renderNeighbour({ ratings: [{ ...REVIEW, isPublished: false }] });

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });

  test('shows no reviews of someone who has left', async () => {
    await renderNeighbour({ users: { [DRIVER_ID]: null }, ratings: [REVIEW] });

    expect(await screen.findByText('Former neighbour')).toBeOnTheScreen();
    expect(screen.queryByText('Right on time.')).toBeNull();
  });
});
