import { useTranslation } from 'react-i18next';

import { RulesCard } from '../../components/communities/rules-card';
import { DetailLine } from '../../components/shared/detail-line';
import { FormScreen } from '../../components/shared/form-screen';
import { useCommunity } from '../../contexts/session-context';
import { useMarkShownAsRead } from '../../hooks/announcements/use-read-marker';
import { useNow } from '../../hooks/use-now';
import { formatDay } from '../../utils/format-time';

export function CommunityRulesScreen() {
  const { t } = useTranslation('announcements');
  const { name, rulesText, rulesChangedAt, timeZone } = useCommunity();
  const nowMs = useNow();
  useMarkShownAsRead('rulesReadUntil', rulesChangedAt);

  return (
    <FormScreen title={t('rules.title')} subtitle={name}>
      <RulesCard rulesText={rulesText} />
      <DetailLine
        icon="time-outline"
        text={
          rulesChangedAt === null
            ? t('rules.unchanged')
            : t('rules.changedOn', { day: formatDay(rulesChangedAt, timeZone, nowMs) })
        }
      />
    </FormScreen>
  );
}
