import { useTranslation } from 'react-i18next';

import { KarmaEventRow } from '../../components/karma/karma-event-row';
import { KarmaSummary } from '../../components/karma/karma-summary';
import { EmptyState } from '../../components/shared/empty-state';
import { HeaderListScreen } from '../../components/shared/header-screen';
import { ListGroupItem } from '../../components/shared/list-group-item';
import { QueryState } from '../../components/shared/query-state';
import { SectionHeading } from '../../components/shared/section-heading';
import { useCommunity } from '../../contexts/session-context';
import { useKarmaEvents } from '../../hooks/karma/use-karma-events';
import type { ScreenProps } from '../../navigation/types';

export function KarmaScreen({ navigation }: ScreenProps<'Karma'>) {
  const { t } = useTranslation('ratings');
  const community = useCommunity();
  const events = useKarmaEvents();

  const emptyState = (
    <EmptyState
      icon="sparkles-outline"
      title={t('karma.empty.title')}
      message={t('karma.empty.message')}
      action={{
        label: t('karma.empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Drive' }),
      }}
      isCompact
    />
  );

  return (
    <HeaderListScreen
      hasBackButton
      title={t('karma.title')}
      subtitle={community.name}
      data={events.data}
      keyExtractor={(event) => event.id}
      renderItem={(event, index) => (
        <ListGroupItem index={index} itemCount={events.data?.length ?? 0}>
          <KarmaEventRow event={event} />
        </ListGroupItem>
      )}
      itemGap="none"
      onEndReached={events.loadMore}
      placeholder={<QueryState query={events} empty={emptyState} isCompact />}
    >
      <KarmaSummary />
      <SectionHeading title={t('karma.activity')} />
    </HeaderListScreen>
  );
}
