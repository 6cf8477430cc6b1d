import { useTranslation } from 'react-i18next';

import { ExportDataRow } from '../../components/account/export-data-row';
import { PasskeySection } from '../../components/account/passkey-section';
import { SignOutCard } from '../../components/account/sign-out-card';
import { LeaveCommunityRow } from '../../components/communities/leave-community-row';
import { FormScreen } from '../../components/shared/form-screen';
import { ListGroup, ListRow } from '../../components/shared/list-row';
import { SectionHeading } from '../../components/shared/section-heading';
import { Stack } from '../../components/shared/stack';
import { useServices } from '../../contexts/services-context';
import { useSession } from '../../contexts/session-context';
import type { ScreenProps } from '../../navigation/types';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation('account');
  const { passkeys } = useServices();
  const { community } = useSession();

  return (
    <FormScreen title={t('title')}>
      <SignOutCard />
      {passkeys && <PasskeySection passkeys={passkeys} />}
      <Stack gap="sm">
        <SectionHeading title={t('yourData')} />
        <ListGroup>
          <ListRow
            icon="lock-closed-outline"
            title={t('privacy.title')}
            subtitle={t('privacy.hint')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ExportDataRow />
        </ListGroup>
      </Stack>
      <ListGroup>
        {community && <LeaveCommunityRow />}
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('delete.label')}
          subtitle={t('delete.hint')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </FormScreen>
  );
}
