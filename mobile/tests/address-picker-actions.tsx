import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { Button } from '../src/components/shared/button';
import { useAddressPicker } from '../src/hooks/addresses/use-address-picker';
import { addressScreens } from '../src/navigation/address-routes';
import { renderScreen } from './render-screen';
import { createMembership } from './sample-documents';

export const SCHOOL = { address: 'Albert-Einstein-Gymnasium', lat: 53.566243, lng: 13.268048 };
export const AIRPORT = { address: 'Flughafen Trollenhagen', lat: 53.604494, lng: 13.299445 };
export const AREA = { name: 'Neubrandenburg', center: { lat: 53.5574, lng: 13.2603 } };
export const HOUSE = { address: 'Ringstraße 4', lat: 53.55, lng: 13.24 };
export const PAN_CENTER = { lat: 53.57, lng: 13.25 };
export const APPLICANT_DOCUMENTS = { memberships: [createMembership({ status: 'pending' })] };

const Stack = createNativeStackNavigator();

export function createSuggestion(waypoint, overrides = {}) {
  const details = {
    publicName: waypoint.address,
    locality: 'Broda',
    kind: 'venue',
    isApproximate: false,
  };
  return { ...waypoint, ...details, ...overrides };
}

export function pressButton(name) {
  return screen.findByRole('button', { name }).then((button) => fireEventAsync.press(button));
}

export function typeQuery(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Search for an address'), text);
}

export function panMap(center) {
  return fireEventAsync(screen.getByTestId('map-view'), 'panEnd', center);
}

/** Opens the picker from a form. `onPick` receives what `pickAddress` resolves to. */
export async function openPicker({ purpose = 'destination', api = {}, ...options } = {}) {
  const onPick = jest.fn();

  function FormScreen() {
    const pickAddress = useAddressPicker();
    return (
      <>
        <TextInput testID="note" />
        <Button label="Pick" onPress={() => void pickAddress({ purpose }).then(onPick)} />
      </>
    );
  }

  function PickerStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Form" component={FormScreen} />
        {addressScreens.map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    );
  }

  const testApp = await renderScreen(PickerStack, {
    ...options,
    api: {
      'addresses.searchAddresses': () => [createSuggestion(AIRPORT)],
      'addresses.listNotableDestinations': () => [createSuggestion(SCHOOL)],
      'addresses.getNearestAddress': (point) =>
        createSuggestion({ ...point, address: `Street at ${point.lat}` }),
      'addresses.getCoveredArea': () => AREA,
      ...api,
    },
  });
  const noteInput = await screen.findByTestId('note');
  await pressButton('Pick');
  return { ...testApp, onPick, noteInput };
}
