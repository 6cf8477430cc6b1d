import type { AddressSuggestion } from '@liftgate/domain/address-search';
import { type Coordinates, MAX_ADDRESS_LENGTH, type Waypoint } from '@liftgate/domain/geography';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AddressResults } from '../../components/addresses/address-results';
import { AddressShortcuts } from '../../components/addresses/address-shortcuts';
import { DestinationSuggestions } from '../../components/addresses/destination-suggestions';
import { MapCredit } from '../../components/addresses/map-credit';
import { SavedAddressSection } from '../../components/saved-addresses/saved-address-section';
import { PlainScreen } from '../../components/shared/plain-screen';
import { SearchField } from '../../components/shared/search-field';
import { spacing } from '../../constants/theme';
import { useSession } from '../../contexts/session-context';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { useScreenPadding } from '../../hooks/use-screen-padding';
import type { ScreenProps } from '../../navigation/types';
import { getValidationMessage } from '../../utils/validation-message';

const MIN_QUERY_LENGTH = 2;

export function AddressSearchScreen({ navigation, route }: ScreenProps<'AddressSearch'>) {
  const { purpose, initialQuery = '' } = route.params;
  const { t } = useTranslation('addresses');
  const { community } = useSession();
  const padding = useScreenPadding();
  const [text, setText] = useState(initialQuery);

  useEffect(
    () => navigation.addListener('beforeRemove', () => settleAddressRequest(null)),
    [navigation],
  );

  const query = text.trim();
  const isTooLong = query.length > MAX_ADDRESS_LENGTH;
  const isRideEndpoint = purpose === 'pickup' || purpose === 'destination';
  const hasSuggestions = community !== null && (isRideEndpoint || purpose === 'saved');

  function selectAddress(waypoint: Waypoint) {
    settleAddressRequest(waypoint);
    navigation.goBack();
  }

  function openMap(position?: Coordinates, label?: string) {
    Keyboard.dismiss();
    navigation.navigate('AddressMap', { purpose, position, label });
  }

  // The fare depends on the position, so the user corrects an approximate one.
  function selectSuggestion({ address, lat, lng, isApproximate }: AddressSuggestion) {
    if (isApproximate) openMap({ lat, lng }, address);
    else selectAddress({ address, lat, lng });
  }

  return (
    <PlainScreen title={t(`titles.${purpose}`)} offlineMessage={t('search.offline')}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          error={isTooLong ? getValidationMessage('tooLong') : undefined}
        />
      </View>
      <KeyboardAwareScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: padding.bottom }]}
      >
        {query.length >= MIN_QUERY_LENGTH && !isTooLong ? (
          <AddressResults
            query={query}
            onSelect={selectSuggestion}
            onChooseOnMap={() => openMap()}
          />
        ) : (
          <>
            <AddressShortcuts
              hasHome={isRideEndpoint}
              hasLocation={purpose !== 'destination'}
              onSelect={selectAddress}
              onChooseOnMap={openMap}
            />
            {isRideEndpoint && <SavedAddressSection onSelect={selectAddress} />}
            {hasSuggestions && <DestinationSuggestions onSelect={selectAddress} />}
          </>
        )}
        <MapCredit />
      </KeyboardAwareScrollView>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
