import type { TrustedDriver } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useTrustActions } from '../../hooks/trusted-drivers/use-trust-actions';
import { useMember } from '../../hooks/use-member';
import { MemberRow } from '../rides/member-row';
import { Button } from '../shared/button';
import { ListGroup } from '../shared/list-row';
import { Stack } from '../shared/stack';
import { ChildrenSwitch } from './children-switch';

export function TrustedDriverCard({ trust }: { trust: TrustedDriver }) {
  const { t } = useTranslation(['trustedDrivers', 'common']);
  const driver = useMember(trust.driverId);
  const { name, confirmRemoval } = useTrustActions(trust.driverId);

  return (
    <ListGroup>
      <Stack style={{ paddingVertical: spacing.md }}>
        <MemberRow
          userId={trust.driverId}
          trailing={
            <Button
              label={t('common:actions.remove')}
              accessibilityLabel={t('removeLabel', { name })}
              variant="secondary"
              size="small"
              onPress={() => void confirmRemoval()}
              requiresNetwork
            />
          }
        />
      </Stack>
      {driver && <ChildrenSwitch trust={trust} />}
    </ListGroup>
  );
}
