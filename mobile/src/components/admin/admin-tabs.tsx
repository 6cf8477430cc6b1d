import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCommunity } from '../../contexts/session-context';
import { useApplicants } from '../../hooks/admin/use-applicants';
import { useLicenceQueue } from '../../hooks/licences/use-licence-review';
import { useReportQueue } from '../../hooks/moderation/use-reports';
import { createThemedStyles } from '../../hooks/use-theme';
import { countQueue } from '../../utils/count-queue';
import { formatInteger } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { AnnouncementsTab } from '../announcements/announcements-tab';
import { OverviewTab } from '../overview/overview-tab';
import { LicencesTab } from '../licences/licences-tab';
import { ReportsTab } from '../moderation/reports-tab';
import { HeroHeader } from '../shared/hero-header';
import { IconButton } from '../shared/icon-button';
import { OfflineBanner } from '../shared/offline-banner';
import { useOverlays } from '../shared/overlay-provider';
import { ScreenStatusBar } from '../shared/screen-status-bar';
import { Stack } from '../shared/stack';
import { ActivityTab } from './activity-tab';
import { ApplicantsTab } from './applicants-tab';
import { InviteTab } from './invite-tab';
import { MembersTab } from './members-tab';
import { RulesTab } from './rules-tab';
import { TabChips } from './tab-chips';

/** Queues come first. Each tab does its own scrolling, and loads its data only while selected. */
const TABS = [
  { name: 'applicants', icon: 'person-add-outline', Content: ApplicantsTab },
  { name: 'reports', icon: 'flag-outline', Content: ReportsTab },
  { name: 'licences', icon: 'id-card-outline', Content: LicencesTab },
  { name: 'overview', icon: 'bar-chart-outline', Content: OverviewTab },
  { name: 'members', icon: 'people-outline', Content: MembersTab },
  { name: 'announcements', icon: 'megaphone-outline', Content: AnnouncementsTab },
  { name: 'rules', icon: 'options-outline', Content: RulesTab },
  { name: 'invite', icon: 'key-outline', Content: InviteTab },
  { name: 'activity', icon: 'time-outline', Content: ActivityTab },
] as const;

interface AdminTabsProps {
  tabName: string | undefined;
  onSelect: (tabName: string) => void;
}

export function AdminTabs({ tabName, onSelect }: AdminTabsProps) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const { showActionSheet } = useOverlays();
  const { name: communityName, memberCount, safety } = useCommunity();
  const queues: Record<string, ReturnType<typeof countQueue>> = {
    applicants: countQueue(useApplicants()),
    reports: countQueue(useReportQueue('open')),
    licences: countQueue(useLicenceQueue()),
  };
  const hasLicences = safety.isLicenceCheckRequired || Boolean(queues.licences?.count);
  const shownTabs = TABS.filter(({ name }) => name !== 'licences' || hasLicences);
  const selected = shownTabs.find(({ name }) => name === tabName) ?? TABS[0];
  const tabs = shownTabs.map(({ name, icon }) => ({
    name,
    icon,
    label: queues[name]?.count
      ? t('tabs.withCount', { label: t(`tabs.${name}`), countText: queues[name].countText })
      : t(`tabs.${name}`),
  }));

  function showAllSections() {
    showActionSheet({
      title: t('allSections'),
      actions: tabs.map(({ name, icon, label }) => ({
        icon,
        label,
        description: t(`tabHints.${name}`),
        onPress: () => onSelect(name),
      })),
    });
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOverDarkHeader />
      <HeroHeader
        variant="solid"
        hasBackButton
        title={t('title')}
        headerRight={
          <IconButton
            variant="onHeader"
            icon="grid-outline"
            label={t('allSections')}
            onPress={showAllSections}
          />
        }
        subtitle={joinDetails(
          communityName,
          t('memberCount', { count: memberCount, countText: formatInteger(memberCount) }),
        )}
      />
      <Stack style={styles.tabs}>
        <OfflineBanner isInset />
        <TabChips tabs={tabs} selectedName={selected.name} onSelect={onSelect} />
      </Stack>
      <selected.Content />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
