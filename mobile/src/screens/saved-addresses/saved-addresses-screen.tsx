import { MAX_SAVED_ADDRESSES } from '@liftgate/domain/saved-address';
import { useTranslation } from 'react-i18next';

import { SavedAddressList } from '../../components/saved-addresses/saved-address-list';
import { Button } from '../../components/shared/button';
import { EmptyState } from '../../components/shared/empty-state';
import { FormScreen } from '../../components/shared/form-screen';
import { Notice } from '../../components/shared/notice';
import { QueryState } from '../../components/shared/query-state';
import { Text } from '../../components/shared/text';
import { useAddSavedAddress } from '../../hooks/saved-addresses/use-add-saved-address';
import { useSavedAddresses } from '../../hooks/saved-addresses/use-saved-addresses';
import type { ScreenProps } from '../../navigation/types';

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>) {
  const { t } = useTranslation('savedAddresses');
  const query = useSavedAddresses();
  const addSavedAddress = useAddSavedAddress();

  const footer = query.isFull ? (
    <Notice tone="info" message={t('limit', { maxCount: MAX_SAVED_ADDRESSES })} />
  ) : (
    <Button
      label={t('addPlace')}
      icon="add"
      onPress={() => void addSavedAddress()}
      requiresNetwork
    />
  );

  return (
    <FormScreen title={t('title')} footer={query.data && footer}>
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      >
        {(addresses) => (
          <>
            <Text color="textSecondary">{t('intro')}</Text>
            <SavedAddressList
              addresses={addresses}
              onSelect={({ id, waypoint }) =>
                navigation.navigate('EditSavedAddress', { addressId: id, waypoint })
              }
            />
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}
