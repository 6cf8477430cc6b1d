import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ListGroup, ListRow } from '../shared/list-row';

/** For Profile. */
export function CommunityLinks() {
  const { t } = useTranslation('announcements');
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="megaphone-outline"
        title={t('title')}
        subtitle={t('menuHint')}
        onPress={() => navigation.navigate('Announcements')}
      />
      <ListRow
        icon="document-text-outline"
        title={t('rules.title')}
        subtitle={t('rules.menuHint')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
    </ListGroup>
  );
}
