import { useTranslation } from 'react-i18next';

import { Button } from '../../components/shared/button';
import { Card } from '../../components/shared/card';
import { DetailLine } from '../../components/shared/detail-line';
import { FormScreen } from '../../components/shared/form-screen';
import { IconTile } from '../../components/shared/icon';
import { useOverlays } from '../../components/shared/overlay-provider';
import { Row } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { useServices } from '../../contexts/services-context';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const SECTIONS = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'document', icon: 'id-card-outline' },
  { name: 'rides', icon: 'car-outline' },
  { name: 'shortcuts', icon: 'bookmark-outline' },
  { name: 'location', icon: 'navigate-outline' },
  { name: 'messages', icon: 'chatbubble-outline' },
  { name: 'payments', icon: 'card-outline' },
  { name: 'reports', icon: 'flag-outline' },
  { name: 'licence', icon: 'shield-checkmark-outline' },
  { name: 'choices', icon: 'options-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  const { links } = useServices();
  const { showError } = useOverlays();

  return (
    <FormScreen title={t('privacy.title')}>
      <Text color="textSecondary">{t('privacy.intro')}</Text>
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <Row>
            <IconTile name={icon} />
            <Text role="heading" variant="subheading">
              {t(`privacy.sections.${name}.title`)}
            </Text>
          </Row>
          <Text>{t(`privacy.sections.${name}.text`)}</Text>
          <DetailLine icon="time-outline" text={t(`privacy.sections.${name}.retention`)} />
        </Card>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('privacy.services')}
      </Text>
      <Button
        label={t('privacy.credit')}
        variant="text"
        size="small"
        onPress={() => void links.openUrl(OPENSTREETMAP_COPYRIGHT_URL).catch(showError)}
      />
    </FormScreen>
  );
}
