import type { Membership } from '@liftgate/domain/documents/community';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicants } from '../../hooks/admin/use-applicants';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { BodyList } from '../shared/body-list';
import { EmptyState } from '../shared/empty-state';
import { CardSkeletons } from '../shared/skeleton';
import { ApplicantCard, CollapsedApplicantCard } from './applicant-card';

/** Returns `selected` while they are waiting, and then the applicant who followed them. */
function findOpenApplicant(applicants: Membership[], selected: Membership | null) {
  if (!selected) return applicants[0];
  return (
    applicants.find(({ userId }) => userId === selected.userId) ??
    applicants.find(({ submittedAt }) => submittedAt >= selected.submittedAt) ??
    applicants[0]
  );
}

export function ApplicantsTab() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const applicants = useApplicants();
  const [selected, setSelected] = useState<Membership | null>(null);
  const openApplicant = findOpenApplicant(applicants.data ?? [], selected);

  return (
    <BodyList
      query={applicants}
      keyExtractor={({ userId }) => userId}
      skeleton={<CardSkeletons />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('applicants.emptyTitle')}
          message={t('applicants.emptyMessage')}
          action={{
            label: t('links.invite'),
            onPress: () => navigation.setParams({ tab: 'invite' }),
          }}
        />
      }
      renderItem={(applicant) =>
        applicant === openApplicant ? (
          // The list recycles its rows: the key keeps one applicant's state from the next.
          <ApplicantCard key={applicant.userId} applicant={applicant} />
        ) : (
          <CollapsedApplicantCard applicant={applicant} onPress={() => setSelected(applicant)} />
        )
      }
    />
  );
}
