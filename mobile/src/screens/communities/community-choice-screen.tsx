import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/communities/account-button';
import { ChoiceCard } from '../../components/communities/choice-card';
import { HeaderScreen } from '../../components/shared/header-screen';
import { ListGroup, ListRow } from '../../components/shared/list-row';
import { SectionHeading } from '../../components/shared/section-heading';
import { Text } from '../../components/shared/text';
import { useUserDetails } from '../../contexts/session-context';
import type { ScreenProps } from '../../navigation/types';

const BENEFITS = [
  { name: 'verified', icon: 'shield-checkmark-outline' },
  { name: 'private', icon: 'lock-closed-outline' },
  { name: 'fair', icon: 'wallet-outline' },
] as const;

export function CommunityChoiceScreen({ navigation }: ScreenProps<'CommunityChoice'>) {
  const { t } = useTranslation('communities');
  const { email } = useUserDetails();
  return (
    <HeaderScreen
      title={t('choice.title')}
      subtitle={t('choice.subtitle')}
      headerRight={<AccountButton />}
    >
      <ChoiceCard
        icon="key-outline"
        title={t('choice.join')}
        message={t('choice.joinMessage')}
        isHighlighted
        onPress={() => navigation.navigate('Join')}
      />
      <ChoiceCard
        icon="home-outline"
        title={t('choice.create')}
        message={t('choice.createMessage')}
        onPress={() => navigation.navigate('CreateCommunity')}
      />
      <SectionHeading title={t('choice.howItWorks')} />
      <ListGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`choice.benefits.${name}.title`)}
            subtitle={t(`choice.benefits.${name}.message`)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('choice.signedInAs', { email })}
      </Text>
    </HeaderScreen>
  );
}
