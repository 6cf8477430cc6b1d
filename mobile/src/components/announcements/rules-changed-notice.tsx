import { useTranslation } from 'react-i18next';

import { useCommunity, useMembership, useUserDetails } from '../../contexts/session-context';
import { useNow } from '../../hooks/use-now';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatDay } from '../../utils/format-time';
import { Notice } from '../shared/notice';

/** For Home. A member accepted the rules as they stood when they applied. */
export function RulesChangedNotice() {
  const { t } = useTranslation('announcements');
  const navigation = useAppNavigation();
  const { rulesChangedAt, timeZone } = useCommunity();
  const knownUntil = Math.max(useMembership().submittedAt, useUserDetails().rulesReadUntil);
  const nowMs = useNow();

  if (rulesChangedAt === null || rulesChangedAt <= knownUntil) return null;
  return (
    <Notice
      icon="document-text-outline"
      title={t('rules.changedTitle')}
      message={formatDay(rulesChangedAt, timeZone, nowMs)}
      action={{ label: t('rules.read'), onPress: () => navigation.navigate('CommunityRules') }}
    />
  );
}
