import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAddressPicker } from '../addresses/use-address-picker';

/** Returns a function that prompts for an address, then opens the form that names it. */
export function useAddSavedAddress(): () => Promise<void> {
  const navigation = useAppNavigation();
  const pickAddress = useAddressPicker();

  return async function addSavedAddress() {
    const waypoint = await pickAddress({ purpose: 'saved' });
    if (waypoint) navigation.navigate('EditSavedAddress', { waypoint });
  };
}
