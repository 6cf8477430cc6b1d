import { useTranslation } from 'react-i18next';

import { useLicenceQueue } from '../../hooks/licences/use-licence-review';
import { useReportQueue } from '../../hooks/moderation/use-reports';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { countQueue } from '../../utils/count-queue';
import { ListGroup, ListRow } from '../shared/list-row';

/** For Home. Shows an admin that reports or licences are waiting. */
export function ReviewQueuesCard() {
  const { t } = useTranslation(['moderation', 'licence']);
  const navigation = useAppNavigation();
  const reports = countQueue(useReportQueue('open'));
  const licences = countQueue(useLicenceQueue());

  if (reports.count + licences.count === 0) return null;
  return (
    <ListGroup>
      {reports.count > 0 && (
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={t('queue.waiting', reports)}
          subtitle={t('queue.waitingHint')}
          onPress={() => navigation.navigate('Admin', { tab: 'reports' })}
        />
      )}
      {licences.count > 0 && (
        <ListRow
          icon="id-card-outline"
          tone="warning"
          title={t('licence:review.waiting', licences)}
          subtitle={t('licence:review.waitingHint')}
          onPress={() => navigation.navigate('Admin', { tab: 'licences' })}
        />
      )}
    </ListGroup>
  );
}
