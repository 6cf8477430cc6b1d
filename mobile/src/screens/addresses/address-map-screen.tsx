import type { Waypoint } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { MapPinForm } from '../../components/addresses/map-pin-form';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useSession } from '../../contexts/session-context';
import { settleAddressRequest } from '../../hooks/addresses/use-address-picker';
import { useCoveredArea } from '../../hooks/addresses/use-covered-area';
import type { ScreenProps } from '../../navigation/types';

/** This screen and the search under it. */
const PICKER_SCREEN_COUNT = 2;

export function AddressMapScreen({ navigation, route: { params } }: ScreenProps<'AddressMap'>) {
  const { t } = useTranslation('addresses');
  const { userDetails, community } = useSession();
  const coveredArea = useCoveredArea();
  const position =
    params.position ?? userDetails.home ?? community?.gate ?? coveredArea.data?.center;

  function selectAddress(waypoint: Waypoint) {
    settleAddressRequest(waypoint);
    navigation.pop(PICKER_SCREEN_COUNT);
  }

  if (!position) {
    return (
      <FormScreen title={t('chooseOnMap')}>
        <QueryState query={coveredArea} skeleton={<CardSkeletons count={1} />} />
      </FormScreen>
    );
  }
  return (
    <MapPinForm
      purpose={params.purpose}
      initialPosition={position}
      initialLabel={params.label ?? null}
      onConfirm={selectAddress}
    />
  );
}
