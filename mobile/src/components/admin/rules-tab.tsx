import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { FARE_CONSTANT_NAMES } from '../../hooks/admin/use-settings-form';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { RulesCard } from '../communities/rules-card';
import { SafetySettingsSection } from '../safety/safety-settings-section';
import { ListGroup, ValueRow } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';
import { SampleFare } from './sample-fare';
import { TabScrollView } from './tab-scroll-view';

/** Unlike a price, a fare constant can have more decimal places than its currency. */
function formatFareConstant(amount: number, currency: string): string {
  return amount.toLocaleString(getLocales()[0].languageTag, {
    style: 'currency',
    currency,
    maximumFractionDigits: 4,
  });
}

export function RulesTab() {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const { rulesText, pricing, maxAdvanceDays } = useCommunity();
  const editAction = {
    label: t('common:actions.edit'),
    onPress: () => navigation.navigate('CommunitySettings'),
  };

  return (
    <TabScrollView>
      <SectionHeading
        title={t('settings.rulesText')}
        action={{ ...editAction, accessibilityLabel: t('rules.editRules') }}
      />
      <RulesCard rulesText={rulesText} />
      <SafetySettingsSection />
      <SectionHeading
        title={t('rules.faresTitle')}
        action={{ ...editAction, accessibilityLabel: t('rules.editFares') }}
      />
      <SampleFare pricing={pricing} />
      <ListGroup>
        <ValueRow
          label={t('settings.shareRate')}
          value={t('rules.percent', { percent: Math.round(pricing.shareRate * 100) })}
        />
        {FARE_CONSTANT_NAMES.map((name) => (
          <ValueRow
            key={name}
            label={t(`settings.${name}`)}
            value={formatFareConstant(pricing[name], pricing.currency)}
          />
        ))}
        <ValueRow
          label={t('settings.maxAdvanceDays')}
          value={t('rules.days', { count: maxAdvanceDays })}
        />
      </ListGroup>
    </TabScrollView>
  );
}
