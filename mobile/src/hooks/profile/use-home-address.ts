import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAddressPicker } from '../addresses/use-address-picker';

export function useHomeAddress() {
  const { t } = useTranslation('profile');
  const { showToast } = useOverlays();
  const navigation = useAppNavigation();
  const pickAddress = useAddressPicker();
  const update = useMutation(
    useApi().accounts.updateHome.mutationOptions({
      onSuccess: (_result, { home }) => showToast(t(home ? 'home.saved' : 'home.cleared')),
    }),
  );

  async function chooseHome() {
    const home = await pickAddress({ purpose: 'home' });
    if (home) update.mutate({ home }, { onSuccess: () => navigation.goBack() });
  }

  return {
    chooseHome: () => void chooseHome(),
    clearHome: () => update.mutate({ home: null }),
    isSaving: update.isPending,
    error: update.error,
  };
}
