import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../components/shared/button';
import { ModalSheet } from '../components/shared/modal-sheet';
import { useTheme } from '../hooks/use-theme';
import type { DateTimePickerProps } from './date-time-picker';

const IOS_MODES = { date: 'date', time: 'time', dateTime: 'datetime' } as const;

function getRangeProps({ timeZone, minimumMs, maximumMs }: DateTimePickerProps) {
  return {
    timeZoneName: timeZone,
    minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
    maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
  };
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { valueMs, minimumMs = -Infinity, maximumMs = Infinity } = props;
  // The native picker shows the nearest bound for a value out of range, and reports no change.
  const [value, setValue] = useState(new Date(Math.min(Math.max(valueMs, minimumMs), maximumMs)));

  return (
    <ModalSheet isVisible title={props.title} onDismiss={props.onCancel}>
      <DateTimePicker
        {...getRangeProps(props)}
        mode={IOS_MODES[props.mode]}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('actions.done')} onPress={() => props.onConfirm(value.getTime())} />
    </ModalSheet>
  );
}

/** Android has no combined dialog, so `dateTime` opens the date dialog and then the time dialog. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    function openDialog(mode: 'date' | 'time', value: Date) {
      DateTimePickerAndroid.open({
        ...getRangeProps(props),
        mode,
        value,
        is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
        onDismiss: props.onCancel,
        onError: props.onCancel,
        onValueChange(_event, date) {
          if (props.mode === 'dateTime' && mode === 'date') openDialog('time', date);
          else props.onConfirm(date.getTime());
        },
      });
    }
    openDialog(props.mode === 'time' ? 'time' : 'date', new Date(props.valueMs));
  });

  useEffect(() => openDialogs(), []);
  return null;
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
