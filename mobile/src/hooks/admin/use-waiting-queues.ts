import { useTranslation } from 'react-i18next';

import { countQueue } from '../../utils/count-queue';
import { useLicenceQueue } from '../licences/use-licence-review';
import { useReportQueue } from '../moderation/use-reports';
import { useApplicants } from './use-applicants';

/** The Admin tabs that have something to decide, in the order of the tabs. */
export function useWaitingQueues() {
  const { t } = useTranslation(['admin', 'moderation', 'licence']);
  const applicants = countQueue(useApplicants());
  const reports = countQueue(useReportQueue('open'));
  const licences = countQueue(useLicenceQueue());

  const queues = [
    {
      tab: 'applicants',
      icon: 'person-add-outline',
      count: applicants.count,
      title: t('links.waiting', applicants),
      hint: t('links.review'),
    },
    {
      tab: 'reports',
      icon: 'flag-outline',
      count: reports.count,
      title: t('moderation:queue.waiting', reports),
      hint: t('moderation:queue.waitingHint'),
    },
    {
      tab: 'licences',
      icon: 'id-card-outline',
      count: licences.count,
      title: t('licence:review.waiting', licences),
      hint: t('licence:review.waitingHint'),
    },
  ] as const;
  return queues.filter(({ count }) => count > 0);
}
