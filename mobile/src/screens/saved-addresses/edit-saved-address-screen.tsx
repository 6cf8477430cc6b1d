import { useTranslation } from 'react-i18next';

import { SavedAddressForm } from '../../components/saved-addresses/saved-address-form';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { useSavedAddresses } from '../../hooks/saved-addresses/use-saved-addresses';
import type { ScreenProps } from '../../navigation/types';

export function EditSavedAddressScreen({ route: { params } }: ScreenProps<'EditSavedAddress'>) {
  const { t } = useTranslation('savedAddresses');
  const query = useSavedAddresses();
  const title = t(params.addressId ? 'form.editTitle' : 'form.newTitle');

  if (query.data) return <SavedAddressForm {...params} title={title} savedAddresses={query.data} />;
  return (
    <FormScreen title={title}>
      <QueryState query={query} />
    </FormScreen>
  );
}
