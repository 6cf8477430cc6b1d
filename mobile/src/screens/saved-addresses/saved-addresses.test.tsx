import { MAX_SAVED_ADDRESSES } from '@liftgate/domain/saved-address';
import { act, screen, userEvent } from '@testing-library/react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import { NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { AddressSearchScreen } from '../addresses/address-search-screen';
import { HomeScreen } from '../home/home-screen';
import { EditSavedAddressScreen } from './edit-saved-address-screen';
import { SavedAddressesScreen } from './saved-addresses-screen';

const SCHOOL = { address: 'Albert-Einstein-Gymnasium', lat: 53.5716, lng: 13.2655 };
const AIRPORT = { address: 'Flughafen Trollenhagen', lat: 53.6045, lng: 13.2994 };
const SAVED_SCHOOL = {
  id: 'maya_0',
  userId: RIDER_ID,
  name: 'School',
  category: 'school',
  waypoint: SCHOOL,
  createdAt: 1,
};
const FULL_LIST = Array.from({ length: MAX_SAVED_ADDRESSES }, (_value, index) => ({
  ...SAVED_SCHOOL,
  id: `maya_${index}`,
}));

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => userEvent.press(await findButton(name));
const selectCategory = async (name) => userEvent.press(await screen.findByRole('radio', { name }));

function renderWith(Screen, { savedAddresses = [SAVED_SCHOOL], ...options } = {}) {
  return renderScreen(Screen, {
    documents: { savedAddresses },
    api: { 'addresses.listNotableDestinations': () => [{ ...SCHOOL, kind: 'school' }] },
    ...options,
  });
}

const renderForm = (options) =>
  renderWith(EditSavedAddressScreen, { params: { waypoint: AIRPORT }, ...options });
const renderEditForm = () => renderForm({ params: { waypoint: SCHOOL, addressId: 'maya_0' } });

describe('Home', () => {
  test('opens the request form from a saved address', async () => {
    const { navigate } = await renderWith(HomeScreen);

    await pressButton('Ride to School, Albert-Einstein-Gymnasium');

    expect(navigate).toHaveBeenCalledWith('RequestRide', { destination: SCHOOL });
  });

  test('stops suggesting an address once it is saved', async () => {
    const { putDocuments } = await renderWith(HomeScreen, { savedAddresses: [] });
    const name = 'Ride to Albert-Einstein-Gymnasium';
    await findButton(name);

    await putDocuments({ savedAddresses: [SAVED_SCHOOL] });

    await findButton(/^Ride to School/);
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  test('suggests no other school beside a saved "School"', async () => {
    const notables = [
      { ...SCHOOL, address: 'Regionale Schule', kind: 'school' },
      { ...AIRPORT, kind: 'airport' },
    ];

    await renderWith(HomeScreen, { api: { 'addresses.listNotableDestinations': () => notables } });

    await screen.findByText('Airport');
    expect(screen.getAllByText('School')).toHaveLength(1);
  });

  test('opens the form with the address picked after Add', async () => {
    const { navigate } = await renderWith(HomeScreen);

    await pressButton('Add a place');
    await act(async () => settleAddressRequest(AIRPORT));

    expect(navigate).toHaveBeenLastCalledWith('EditSavedAddress', { waypoint: AIRPORT });
  });
});

test('the address picker lists saved addresses', async () => {
  await renderWith(AddressSearchScreen, { params: { purpose: 'destination' } });

  expect(await findButton('School, Albert-Einstein-Gymnasium')).toBeVisible();
});

describe('the list', () => {
  test('opens an address for editing', async () => {
    const { navigate } = await renderWith(SavedAddressesScreen);

    await pressButton(/^School/);

    expect(navigate).toHaveBeenCalledWith('EditSavedAddress', {
      addressId: 'maya_0',
      waypoint: SCHOOL,
    });
  });

  test.each([
    [{ savedAddresses: [] }, 'No saved places yet'],
    [{ savedAddresses: FULL_LIST }, /^You can save up to 10 places/],
    [{ failures: { savedAddresses: createFirestoreError('internal') } }, 'We couldn’t load this'],
    [{ failures: { savedAddresses: 'pending' }, isOnline: false }, 'You’re offline'],
  ])('in state %# shows %s', async (options, expectedText) => {
    await renderWith(SavedAddressesScreen, options);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('the form', () => {
  test('saves under an unused id, named after the category', async () => {
    const { services } = await renderForm();

    await selectCategory('Airport');
    await pressButton('Save place');

    expect(services.store.getDocument('savedAddresses', 'maya_1')).toEqual({
      id: 'maya_1',
      userId: RIDER_ID,
      name: 'Airport',
      category: 'airport',
      waypoint: AIRPORT,
      createdAt: NOW_MS,
    });
  });

  test('keeps a typed name when the category changes', async () => {
    await renderForm();
    await userEvent.type(await screen.findByLabelText('Name'), 'Oma');

    await selectCategory('Family');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oma');
  });

  test('requires a name', async () => {
    await renderForm();

    await pressButton('Save place');

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
  });

  test('stays open with the error when the write fails', async () => {
    const { services, goBack } = await renderForm();
    services.store.setDocument.mockRejectedValueOnce(createFirestoreError('unavailable'));
    await selectCategory('Airport');

    await pressButton('Save place');

    expect(await screen.findByRole('alert')).toBeVisible();
    expect(goBack).not.toHaveBeenCalled();
  });

  test('cannot save past the limit', async () => {
    await renderForm({ savedAddresses: FULL_LIST });

    expect(await findButton('Save place')).toBeDisabled();
  });

  test('changes the address of an existing document', async () => {
    const { services } = await renderEditForm();

    await pressButton(/^Albert-Einstein-Gymnasium/);
    await act(async () => settleAddressRequest(AIRPORT));
    await pressButton('Save place');

    expect(services.store.getDocument('savedAddresses', 'maya_0')).toEqual({
      ...SAVED_SCHOOL,
      waypoint: AIRPORT,
    });
  });

  test('removes an address after confirmation', async () => {
    const { services } = await renderEditForm();

    await pressButton('Remove place');
    await pressButton('Remove');

    expect(services.store.getDocument('savedAddresses', 'maya_0')).toBeNull();
  });
});
