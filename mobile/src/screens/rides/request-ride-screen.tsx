import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestRideForm } from '../../components/request-ride/request-ride-form';
import { MissingRide } from '../../components/rides/missing-ride';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useServices } from '../../contexts/services-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useHomeWaypoint } from '../../hooks/rides/use-home-waypoint';
import type { ScreenProps } from '../../navigation/types';
import { copyRideToDraft, createReturnDraft, createRideDraft } from '../../utils/create-ride-draft';

export function RequestRideScreen({ route: { params } }: ScreenProps<'RequestRide'>) {
  const { t } = useTranslation('rides');
  const { clock } = useServices();
  const [openedAtMs] = useState(() => clock.getNow());
  const home = useHomeWaypoint();
  const copiedRide = useLiveDocument('rides', params?.copyRideId ?? null);

  if (!params?.copyRideId) {
    return <RequestRideForm initialDraft={params?.draft ?? createRideDraft(home, params)} />;
  }
  if (copiedRide.data) {
    const createDraft = params.isReturn ? createReturnDraft : copyRideToDraft;
    return <RequestRideForm initialDraft={createDraft(copiedRide.data, openedAtMs)} />;
  }
  return (
    <FormScreen title={t('request.title')}>
      <QueryState query={copiedRide} skeleton={<CardSkeletons />} empty={<MissingRide />} />
    </FormScreen>
  );
}
