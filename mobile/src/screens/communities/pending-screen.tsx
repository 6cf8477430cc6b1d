import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/communities/account-button';
import { ApplicationTimeline } from '../../components/communities/application-timeline';
import { ResidentDetails } from '../../components/communities/resident-details';
import { Button } from '../../components/shared/button';
import { EmptyState } from '../../components/shared/empty-state';
import { HeaderScreen } from '../../components/shared/header-screen';
import { Notice } from '../../components/shared/notice';
import { SectionHeading } from '../../components/shared/section-heading';
import { useMembership } from '../../contexts/session-context';
import { useLeaveCommunity } from '../../hooks/communities/use-leave-community';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import type { ScreenProps } from '../../navigation/types';

/** All that a pending, rejected or suspended user sees of their community. */
export function PendingScreen({ navigation }: ScreenProps<'Pending'>) {
  const { t } = useTranslation('communities');
  const membership = useMembership();
  const { leaveCommunity, isPending: isLeaving } = useLeaveCommunity();
  const { status, rejectReason, suspensionReason } = membership;
  const state = status === 'rejected' || status === 'suspended' ? status : 'pending';
  const adminReason = suspensionReason ?? rejectReason;
  useScreenReaderMessage(state === 'rejected' ? t('pending.rejected') : null);

  return (
    <HeaderScreen
      title={t(`pending.titles.${state}`)}
      subtitle={membership.community.name}
      headerRight={<AccountButton />}
    >
      {state === 'suspended' && (
        <EmptyState
          icon="pause-circle-outline"
          tone="warning"
          title={t('pending.suspended')}
          message={t('pending.suspendedMessage')}
        />
      )}
      {adminReason ? (
        <Notice tone="warning" title={t('pending.adminReason')} message={adminReason} />
      ) : null}
      {state === 'rejected' && (
        <Button
          label={t('pending.resubmit')}
          onPress={() => navigation.navigate('Apply', { inviteCode: null })}
        />
      )}
      {state !== 'suspended' && (
        <>
          <ApplicationTimeline membership={membership} />
          <SectionHeading title={t('pending.whatYouSent')} />
          <ResidentDetails membership={membership} />
        </>
      )}
      <Button
        label={t(state === 'suspended' ? 'pending.leave' : 'pending.withdraw')}
        variant="destructiveText"
        isLoading={isLeaving}
        requiresNetwork
        onPress={leaveCommunity}
      />
    </HeaderScreen>
  );
}
