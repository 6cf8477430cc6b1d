import { Button } from '@liftgate/mobile/src/components/shared/button';
import { ModalSheet } from '@liftgate/mobile/src/components/shared/modal-sheet';
import { fonts, radii, spacing } from '@liftgate/mobile/src/constants/theme';
import { useTheme } from '@liftgate/mobile/src/hooks/use-theme';
import type { DateTimePickerProps } from '@liftgate/mobile/src/services/date-time-picker';
import { DateTime } from 'luxon';
import { useState } from 'react';

const INPUTS = {
  date: { type: 'date', format: 'yyyy-MM-dd', units: ['year', 'month', 'day'] },
  time: { type: 'time', format: 'HH:mm', units: ['hour', 'minute'] },
  dateTime: {
    type: 'datetime-local',
    format: "yyyy-MM-dd'T'HH:mm",
    units: ['year', 'month', 'day', 'hour', 'minute'],
  },
} as const;

/** A test fills `getByTestId('date-time-input')` with wall-clock time, then presses "Done". */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const { type, format, units } = INPUTS[props.mode];
  const toDateTime = (timeMs: number) => DateTime.fromMillis(timeMs, { zone: props.timeZone });
  const formatBound = (timeMs?: number) =>
    timeMs === undefined ? undefined : toDateTime(timeMs).toFormat(format);

  const [text, setText] = useState(toDateTime(props.valueMs).toFormat(format));
  const entered = DateTime.fromFormat(text, format, { zone: 'utc' });

  function confirmValue() {
    const changes = Object.fromEntries(units.map((unit) => [unit, entered.get(unit)]));
    props.onConfirm(toDateTime(props.valueMs).startOf('minute').set(changes).toMillis());
  }

  return (
    <ModalSheet isVisible title={props.title} onDismiss={props.onCancel}>
      <input
        data-testid="date-time-input"
        aria-label={props.title}
        type={type}
        value={text}
        min={formatBound(props.minimumMs)}
        max={formatBound(props.maximumMs)}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.textSecondary}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `16px ${fonts.regular}`,
        }}
      />
      <Button label="Done" isDisabled={!entered.isValid} onPress={confirmValue} />
    </ModalSheet>
  );
}
