import { useTranslation } from 'react-i18next';

import { useLicenceQueue } from '../../hooks/licences/use-licence-review';
import { BodyList } from '../shared/body-list';
import { EmptyState } from '../shared/empty-state';
import { CardSkeletons } from '../shared/skeleton';
import { LicenceCard } from './licence-card';

export function LicencesTab() {
  const { t } = useTranslation('licence');
  return (
    <BodyList
      query={useLicenceQueue()}
      keyExtractor={({ userId }) => userId}
      // The list recycles its rows: the key keeps one driver's state from the next.
      renderItem={(licence) => <LicenceCard key={licence.userId} licence={licence} />}
      skeleton={<CardSkeletons />}
      empty={
        <EmptyState
          icon="id-card-outline"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        />
      }
    />
  );
}
