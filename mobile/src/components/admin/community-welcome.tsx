import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useInviteCode } from '../../hooks/admin/use-invite-code';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared/button';
import { HeaderScreen } from '../shared/header-screen';
import { Notice } from '../shared/notice';
import { QueryState } from '../shared/query-state';
import { CardSkeletons } from '../shared/skeleton';
import { InviteCard } from './invite-card';

export function CommunityWelcome() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const inviteCode = useInviteCode();
  return (
    <HeaderScreen title={t('created.title')} subtitle={useCommunity().name} hasBackButton>
      <QueryState query={inviteCode} skeleton={<CardSkeletons count={1} />}>
        {({ code }) => <InviteCard code={code} />}
      </QueryState>
      <Notice
        icon="options-outline"
        message={t('created.checkFares')}
        action={{
          label: t('created.review'),
          onPress: () => navigation.navigate('CommunitySettings'),
        }}
      />
      <Button label={t('created.done')} variant="secondary" onPress={() => navigation.goBack()} />
    </HeaderScreen>
  );
}
