import type { Waypoint } from '@liftgate/domain/geography';
import { useTranslation } from 'react-i18next';

import { useSavedAddresses } from '../../hooks/saved-addresses/use-saved-addresses';
import { SectionHeading } from '../shared/section-heading';
import { SavedAddressList } from './saved-address-list';

/** The saved addresses in the address picker. */
export function SavedAddressSection({ onSelect }: { onSelect: (waypoint: Waypoint) => void }) {
  const { t } = useTranslation('savedAddresses');
  const { data: addresses = [] } = useSavedAddresses();
  if (addresses.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('heading')} />
      <SavedAddressList addresses={addresses} onSelect={({ waypoint }) => onSelect(waypoint)} />
    </>
  );
}
