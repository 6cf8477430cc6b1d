import type { PasskeySummary } from '@liftgate/domain/passkeys';
import { SystemZone } from 'luxon';
import { useTranslation } from 'react-i18next';

import { usePasskeyList } from '../../hooks/account/use-passkeys';
import { useIsOnline } from '../../hooks/use-is-online';
import type { PasskeyService } from '../../services/passkeys/passkey-service';
import { formatDate } from '../../utils/format-time';
import { Button } from '../shared/button';
import { IconButton } from '../shared/icon-button';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { QueryState } from '../shared/query-state';
import { SectionHeading } from '../shared/section-heading';
import { RowSkeletons } from '../shared/skeleton';
import { Stack } from '../shared/stack';

export function PasskeySection({ passkeys }: { passkeys: PasskeyService }) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const { list, addPasskey, isAdding, addErrorMessage, removePasskey, isRemoving } =
    usePasskeyList(passkeys);

  function describeUse({ createdAt, lastUsedAt }: PasskeySummary): string {
    const timeZone = SystemZone.instance.name;
    const day = formatDate(lastUsedAt ?? createdAt, timeZone, { dateStyle: 'medium' });
    return t(lastUsedAt === null ? 'passkeys.createdOn' : 'passkeys.usedOn', { day });
  }

  return (
    <Stack gap="sm">
      <SectionHeading title={t('passkeys.title')} />
      <QueryState
        query={list}
        isCompact
        skeleton={<RowSkeletons count={1} />}
        empty={
          <ListGroup>
            <ListRow
              icon="finger-print-outline"
              title={t('passkeys.emptyTitle')}
              subtitle={t('passkeys.emptyMessage')}
            />
          </ListGroup>
        }
      >
        {(summaries) => (
          <ListGroup>
            {summaries.map((passkey) => (
              <ListRow
                key={passkey.id}
                icon="key-outline"
                title={passkey.name}
                subtitle={describeUse(passkey)}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    variant="ghost"
                    label={t('passkeys.remove', { name: passkey.name })}
                    onPress={() => removePasskey(passkey)}
                    isDisabled={isRemoving || !isOnline}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {addErrorMessage !== null && <Notice tone="error" message={addErrorMessage} />}
      <Button
        label={t('passkeys.add')}
        icon="add"
        variant="tonal"
        onPress={addPasskey}
        isLoading={isAdding}
        requiresNetwork
      />
    </Stack>
  );
}
