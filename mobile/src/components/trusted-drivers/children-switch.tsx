import type { TrustedDriver } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useTrustActions } from '../../hooks/trusted-drivers/use-trust-actions';
import { useIsOnline } from '../../hooks/use-is-online';
import { SwitchRow } from '../shared/switch-row';

export function ChildrenSwitch({ trust }: { trust: TrustedDriver }) {
  const { t } = useTranslation('trustedDrivers');
  const isOnline = useIsOnline();
  const { name, setTrustedWithChildren } = useTrustActions(trust.driverId);
  return (
    <SwitchRow
      icon="happy-outline"
      title={t('children', { name })}
      subtitle={t(trust.isTrustedWithChildren ? 'childrenOn' : 'childrenOff')}
      value={trust.isTrustedWithChildren}
      onChange={(isTrusted) => void setTrustedWithChildren(isTrusted)}
      isDisabled={!isOnline}
    />
  );
}
