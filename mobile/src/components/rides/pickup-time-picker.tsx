import { DAY_MS, MINUTE_MS } from '@liftgate/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useCommunity } from '../../contexts/session-context';

const SUGGESTION_STEP_MS = 15 * MINUTE_MS;

/** Returns a quarter hour that is 15 to 30 minutes after `nowMs`. */
export function getSuggestedPickupTime(nowMs: number): number {
  return (Math.ceil(nowMs / SUGGESTION_STEP_MS) + 1) * SUGGESTION_STEP_MS;
}

interface PickupTimePickerProps {
  /** `null` opens the picker on a suggested time. */
  valueMs: number | null;
  onConfirm: (valueMs: number) => void;
  onCancel: () => void;
}

/** Open while it is mounted. It shows the community's time zone and booking window. */
export function PickupTimePicker({ valueMs, onConfirm, onCancel }: PickupTimePickerProps) {
  const { t } = useTranslation('rides');
  const { DateTimePicker, clock } = useServices();
  const { timeZone, maxAdvanceDays } = useCommunity();
  const [openedAtMs] = useState(() => clock.getNow());

  return (
    <DateTimePicker
      mode="dateTime"
      title={t('request.pickupTime')}
      timeZone={timeZone}
      valueMs={valueMs ?? getSuggestedPickupTime(openedAtMs)}
      minimumMs={openedAtMs}
      maximumMs={openedAtMs + maxAdvanceDays * DAY_MS}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
