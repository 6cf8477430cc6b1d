import { useTranslation } from 'react-i18next';

import { useLicence } from '../../hooks/licences/use-licence';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ListGroup, ListRow } from '../shared/list-row';

/** Profile's links to the licence check, blocks and reports. */
export function ModerationRows() {
  const { t } = useTranslation(['moderation', 'licence']);
  const navigation = useAppNavigation();
  const { isRequired, state } = useLicence();

  return (
    <ListGroup>
      {isRequired && (
        <ListRow
          icon="id-card-outline"
          title={t('licence:title')}
          subtitle={state ? t(`licence:states.${state}.title`) : undefined}
          onPress={() => navigation.navigate('DrivingLicence')}
        />
      )}
      <ListRow
        icon="ban-outline"
        title={t('blocks.title')}
        subtitle={t('blocks.hint')}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <ListRow
        icon="flag-outline"
        title={t('sent.title')}
        subtitle={t('sent.hint')}
        onPress={() => navigation.navigate('SentReports')}
      />
    </ListGroup>
  );
}
