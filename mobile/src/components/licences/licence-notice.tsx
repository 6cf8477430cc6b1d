import type { DriverLicence } from '@liftgate/domain/documents/moderation';
import { LICENCE_REMINDER_DAYS, type LicenceState } from '@liftgate/domain/driver-licence';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { useLicence } from '../../hooks/licences/use-licence';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatFullDate } from '../../utils/format-schedule';
import type { IconName } from '../shared/icon';
import { Notice } from '../shared/notice';

const APPEARANCES: Record<LicenceState, { icon: IconName; tone: Tone }> = {
  missing: { icon: 'id-card-outline', tone: 'warning' },
  pending: { icon: 'hourglass-outline', tone: 'info' },
  rejected: { icon: 'close-circle-outline', tone: 'error' },
  revoked: { icon: 'close-circle-outline', tone: 'error' },
  expired: { icon: 'calendar-outline', tone: 'error' },
  expiring: { icon: 'calendar-outline', tone: 'warning' },
  valid: { icon: 'shield-checkmark-outline', tone: 'primary' },
};

/** Returns the function that gives a licence state its icon, tone, title and message. */
export function useLicenceDescriber() {
  const { t } = useTranslation('licence');
  return (state: LicenceState, licence: DriverLicence | null | undefined) => ({
    ...APPEARANCES[state],
    title: t(`states.${state}.title`),
    message: t(`states.${state}.message`, {
      reason: licence?.rejectReason ?? '',
      date: licence ? formatFullDate(licence.expiryDate) : '',
      days: LICENCE_REMINDER_DAYS,
    }),
  });
}

/** Renders nothing where checks are off, or while the user's licence is valid. */
export function LicenceNotice() {
  const { t } = useTranslation('licence');
  const navigation = useAppNavigation();
  const describeLicence = useLicenceDescriber();
  const { query, state } = useLicence();
  if (state === null || state === 'valid') return null;

  const action = {
    label: t(state === 'missing' ? 'send' : 'sendNew'),
    onPress: () => navigation.navigate('SubmitLicence'),
  };
  return (
    <Notice
      {...describeLicence(state, query.data)}
      action={state === 'pending' ? undefined : action}
    />
  );
}
