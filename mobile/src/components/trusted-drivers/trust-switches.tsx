import { useTranslation } from 'react-i18next';

import { useTrustActions } from '../../hooks/trusted-drivers/use-trust-actions';
import { useTrustedDriver } from '../../hooks/trusted-drivers/use-trusted-drivers';
import { useIsOnline } from '../../hooks/use-is-online';
import { ListGroup } from '../shared/list-row';
import { SwitchRow } from '../shared/switch-row';
import { ChildrenSwitch } from './children-switch';

export function TrustSwitches({ driverId }: { driverId: string }) {
  const { t } = useTranslation('trustedDrivers');
  const isOnline = useIsOnline();
  const { data: trust } = useTrustedDriver(driverId);
  const { name, setTrusted } = useTrustActions(driverId);
  if (trust === undefined) return null;

  return (
    <ListGroup>
      <SwitchRow
        icon="shield-checkmark-outline"
        title={t('trust', { name })}
        subtitle={t('trustHint')}
        value={trust !== null}
        onChange={setTrusted}
        isDisabled={!isOnline}
      />
      {trust && <ChildrenSwitch trust={trust} />}
    </ListGroup>
  );
}
