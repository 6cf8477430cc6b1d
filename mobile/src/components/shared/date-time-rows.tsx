import { resolveLocalTime } from '@liftgate/domain/recurrence';
import { type LocalDate, toLocalDate, toTimeOfDay } from '@liftgate/domain/time';
import { useState } from 'react';

import { useServices } from '../../contexts/services-context';
import { useCommunity } from '../../contexts/session-context';
import type { DateTimePickerProps } from '../../services/date-time-picker';
import { formatFullDate, formatTimeOfDay } from '../../utils/format-schedule';
import { ListRow, type ListRowProps } from './list-row';

/** No time zone changes its clocks on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2024-01-10';

type PickerRowProps = Pick<ListRowProps, 'icon' | 'subtitle'> &
  Omit<DateTimePickerProps, 'onCancel'>;

function PickerRow({ icon, subtitle, onConfirm, ...pickerProps }: PickerRowProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(valueMs: number) {
    setIsOpen(false);
    onConfirm(valueMs);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={pickerProps.title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DateRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  value: LocalDate | null;
  /** Shown while `value` is `null`. The picker then opens at `minimum`. */
  placeholder?: string;
  minimum: LocalDate;
  maximum: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** A row that picks a date in the community's time zone. Both bounds are inclusive. */
export function DateRow({
  value,
  placeholder,
  minimum,
  maximum,
  onChange,
  ...rowProps
}: DateRowProps) {
  const { timeZone } = useCommunity();
  return (
    <PickerRow
      {...rowProps}
      mode="date"
      subtitle={value === null ? placeholder : formatFullDate(value)}
      timeZone={timeZone}
      valueMs={resolveLocalTime(value ?? minimum, '12:00', timeZone).getTime()}
      minimumMs={resolveLocalTime(minimum, '00:00', timeZone).getTime()}
      maximumMs={resolveLocalTime(maximum, '23:59', timeZone).getTime()}
      onConfirm={(valueMs) => onChange(toLocalDate(valueMs, timeZone))}
    />
  );
}

interface TimeRowProps {
  title: string;
  /** Wall-clock time as `HH:mm`. */
  value: string;
  onChange: (timeOfDay: string) => void;
}

export function TimeRow({ title, value, onChange }: TimeRowProps) {
  const { timeZone } = useCommunity();
  return (
    <PickerRow
      mode="time"
      icon="time-outline"
      title={title}
      subtitle={formatTimeOfDay(value)}
      timeZone={timeZone}
      valueMs={resolveLocalTime(REFERENCE_DATE, value, timeZone).getTime()}
      onConfirm={(valueMs) => onChange(toTimeOfDay(valueMs, timeZone))}
    />
  );
}
