import type { Ride } from '@liftgate/domain/documents/ride';
import { getEarliestDrivingTime, START_DRIVING_WINDOW_MS } from '@liftgate/domain/ride-rules';
import { MINUTE_MS, SECOND_MS } from '@liftgate/domain/time';
import type { TripPhase } from '@liftgate/domain/tracking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useBoardingStatus } from '../../hooks/safety/use-boarding-status';
import { useAdvanceTrip } from '../../hooks/tracking/use-advance-trip';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { useSharingConsent } from '../../hooks/tracking/use-sharing-consent';
import { useNow } from '../../hooks/use-now';
import { formatDuration } from '../../utils/format-number';
import { formatTime } from '../../utils/format-time';
import { BoardingCodeSheet } from '../safety/boarding-code-sheet';
import { DriverBoardingNotice } from '../safety/driver-boarding-notice';
import { Button } from '../shared/button';
import { DetailLine } from '../shared/detail-line';
import { Stack } from '../shared/stack';
import { SharingStatus } from './sharing-status';

const CLOCK_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** The driver's one large button, with the reason when it cannot be used. */
export function DriverControls({ ride, phase }: { ride: Ride; phase: TripPhase }) {
  const { t } = useTranslation('tracking');
  const { timeZone } = useCommunity();
  const nowMs = useNow(CLOCK_REFRESH_INTERVAL_MS);
  const { name } = useOtherParty(ride);
  const consent = useSharingConsent(ride.id, name);
  const advanceTrip = useAdvanceTrip(ride, consent.enableSharing);
  const boardingStatus = useBoardingStatus(ride);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  const isScheduled = phase === 'scheduled';
  const earliestTimeMs = getEarliestDrivingTime(ride);
  const isTooEarly = isScheduled && nowMs < earliestTimeMs;
  const needsCode = phase === 'atPickup' && boardingStatus === 'codeRequired';
  const isLocked = phase === 'atPickup' && boardingStatus === 'locked';

  return (
    <>
      <DriverBoardingNotice status={boardingStatus} riderName={name} />
      {isTooEarly && !consent.blocker ? (
        <Stack align="center">
          <DetailLine
            icon="time-outline"
            text={t('driver.startsFrom', {
              duration: formatDuration(START_DRIVING_WINDOW_MS / MINUTE_MS),
              time: formatTime(earliestTimeMs, timeZone),
            })}
          />
        </Stack>
      ) : (
        <SharingStatus consent={consent} riderName={name} isUnderWay={!isScheduled} />
      )}
      <Button
        label={t(`driver.actions.${phase}`)}
        size="large"
        requiresNetwork
        isDisabled={isTooEarly || isLocked || (isScheduled && consent.blocker !== null)}
        isLoading={advanceTrip.isPending}
        onPress={() => (needsCode ? setIsEnteringCode(true) : advanceTrip.mutate(phase))}
      />
      <BoardingCodeSheet
        ride={ride}
        isVisible={needsCode && isEnteringCode}
        onDismiss={() => setIsEnteringCode(false)}
      />
    </>
  );
}
