import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useRideTimeFormatter } from '../../hooks/rides/use-ride-time-formatter';
import { PickupTimePicker } from '../rides/pickup-time-picker';
import { ListRow } from '../shared/list-row';
import { useOverlays } from '../shared/overlay-provider';

interface PickupTimeRowProps {
  /** `null` means now. */
  value: number | null;
  /** A series starts at a set time, never now. */
  isRepeating: boolean;
  onChange: (value: number | null) => void;
}

export function PickupTimeRow({ value, isRepeating, onChange }: PickupTimeRowProps) {
  const { t } = useTranslation(['rides', 'common', 'series']);
  const { maxAdvanceDays } = useCommunity();
  const { showActionSheet } = useOverlays();
  const formatRideTime = useRideTimeFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function showTimeChoices() {
    if (value === null || isRepeating) return setIsPickerOpen(true);
    showActionSheet({
      title: t('request.pickupTime'),
      actions: [
        {
          label: t('request.pickTime'),
          description: t('request.pickTimeHint', { count: maxAdvanceDays }),
          icon: 'calendar-outline',
          onPress: () => setIsPickerOpen(true),
        },
        {
          label: t('request.leaveNow'),
          description: t('request.leaveNowHint'),
          icon: 'flash-outline',
          onPress: () => onChange(null),
        },
      ],
    });
  }

  function confirmTime(timeMs: number) {
    setIsPickerOpen(false);
    onChange(timeMs);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={isRepeating ? t('series:repeat.starting') : t('request.when')}
        subtitle={value === null ? t('common:time.now') : formatRideTime(value)}
        onPress={showTimeChoices}
      />
      {isPickerOpen && (
        <PickupTimePicker
          valueMs={value}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
