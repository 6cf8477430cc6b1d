import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ListGroup, ValueRow } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';

/** For Admin's Rules tab. */
export function SafetySettingsSection() {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const { safety } = useCommunity();

  return (
    <>
      <SectionHeading
        title={t('safety.title')}
        action={{
          label: t('common:actions.edit'),
          accessibilityLabel: t('safety.edit'),
          onPress: () => navigation.navigate('SafetySettings'),
        }}
      />
      <ListGroup>
        <ValueRow
          label={t('safety.boardingCode')}
          value={safety.isBoardingCodeRequired ? t('safety.everyRide') : t('safety.childRides')}
        />
        <ValueRow
          label={t('safety.licences')}
          value={safety.isLicenceCheckRequired ? t('safety.checked') : t('safety.notChecked')}
        />
        <ValueRow
          label={t('settings.emergencyNumber')}
          value={formatPhoneNumber(safety.emergencyNumber)}
        />
        <ValueRow
          label={t('settings.gatehousePhone')}
          value={
            safety.gatehousePhone ? formatPhoneNumber(safety.gatehousePhone) : t('safety.notSet')
          }
        />
      </ListGroup>
    </>
  );
}
