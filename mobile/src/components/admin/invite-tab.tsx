import { useTranslation } from 'react-i18next';

import { useInviteCode, useInviteRotation } from '../../hooks/admin/use-invite-code';
import { Button } from '../shared/button';
import { QueryState } from '../shared/query-state';
import { CardSkeletons } from '../shared/skeleton';
import { Text } from '../shared/text';
import { InviteCard } from './invite-card';
import { TabScrollView } from './tab-scroll-view';

function RotateButton({ code }: { code: string }) {
  const { t } = useTranslation('admin');
  const { rotateCode, isRotating } = useInviteRotation(code);
  return (
    <Button
      label={t('invite.rotate')}
      icon="refresh-outline"
      variant="secondary"
      isLoading={isRotating}
      requiresNetwork
      onPress={rotateCode}
    />
  );
}

export function InviteTab() {
  const { t } = useTranslation('admin');
  const inviteCode = useInviteCode();
  return (
    <TabScrollView>
      <QueryState query={inviteCode} skeleton={<CardSkeletons count={1} />}>
        {({ code }) => (
          <>
            <InviteCard code={code} />
            <RotateButton code={code} />
            <Text variant="caption" color="textSecondary" align="center">
              {t('invite.rotateHint')}
            </Text>
          </>
        )}
      </QueryState>
    </TabScrollView>
  );
}
