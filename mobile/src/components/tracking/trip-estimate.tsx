import type { Ride } from '@liftgate/domain/documents/ride';
import { SECOND_MS } from '@liftgate/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useTripProgress } from '../../hooks/tracking/use-trip-progress';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { useNow } from '../../hooks/use-now';
import { describeTripToDriver, describeTripToRider } from '../../utils/describe-trip';
import { Notice } from '../shared/notice';
import { StatusTag } from '../shared/status-tag';
import { TripHeadline } from './trip-headline';

const CLOCK_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

const PING_BADGES = {
  waiting: { tone: 'neutral', icon: 'ellipsis-horizontal' },
  live: { tone: 'primary', icon: 'radio-button-on' },
  stale: { tone: 'warning', icon: 'time-outline' },
} as const;

interface EstimateProps {
  ride: Ride;
  name: string;
}

/** With `DriverEstimate`, the only part of the sheet that renders on a ping. */
export function RiderEstimate({ ride, name }: EstimateProps) {
  const { t } = useTranslation('tracking');
  const { timeZone } = useCommunity();
  const nowMs = useNow(CLOCK_REFRESH_INTERVAL_MS);
  const trip = useTripProgress(ride);
  const status = t(`pingStatus.${trip.pingStatus}`);
  useScreenReaderMessage(trip.pingStatus === 'stale' ? status : null);

  return (
    <TripHeadline
      {...describeTripToRider({ ...trip, ride, name }, { nowMs, timeZone })}
      badge={<StatusTag label={status} {...PING_BADGES[trip.pingStatus]} />}
    />
  );
}

interface DriverEstimateProps extends EstimateProps {
  badge: ReactNode;
  /** False when another notice already says why the rider cannot see the car. */
  isSharing: boolean;
}

export function DriverEstimate({ ride, name, badge, isSharing }: DriverEstimateProps) {
  const { t } = useTranslation('tracking');
  const trip = useTripProgress(ride);

  return (
    <>
      <TripHeadline {...describeTripToDriver({ ...trip, ride, name })} badge={badge} />
      {isSharing && trip.pingStatus === 'stale' && (
        <Notice
          tone="warning"
          title={t('pingStatus.stale')}
          message={t('driver.stale', { name })}
        />
      )}
    </>
  );
}
