import { useTranslation } from 'react-i18next';

import { DeletionErrorNotice } from '../../components/account/deletion-error-notice';
import { ExportDataRow } from '../../components/account/export-data-row';
import { Button } from '../../components/shared/button';
import { FormScreen } from '../../components/shared/form-screen';
import { IconTile } from '../../components/shared/icon';
import { ListGroup, ListRow } from '../../components/shared/list-row';
import { Notice } from '../../components/shared/notice';
import { Stack } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { useSession } from '../../contexts/session-context';
import { useDeleteAccount } from '../../hooks/account/use-delete-account';

const CONSEQUENCES = [
  { name: 'removed', icon: 'trash-outline', tone: 'error' },
  { name: 'cancelled', icon: 'close-circle-outline', tone: 'warning' },
  { name: 'kept', icon: 'receipt-outline', tone: 'info' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { membership, community } = useSession();
  const { deleteAccount, isDeleting, error } = useDeleteAccount();

  return (
    <FormScreen
      title={t('delete.label')}
      footer={
        <>
          {error && <DeletionErrorNotice error={error} />}
          <Button
            label={t('delete.submit')}
            variant="destructive"
            onPress={deleteAccount}
            isLoading={isDeleting}
            requiresNetwork
          />
        </>
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t('delete.heading')}
        </Text>
        <Text color="textSecondary">{t('delete.intro')}</Text>
      </Stack>
      {community && membership?.role === 'admin' && (
        <Notice tone="warning" message={t('delete.admin', { communityName: community.name })} />
      )}
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} tone={tone} />}
            title={t(`delete.${name}Title`)}
            subtitle={t(`delete.${name}`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ExportDataRow />
      </ListGroup>
    </FormScreen>
  );
}
