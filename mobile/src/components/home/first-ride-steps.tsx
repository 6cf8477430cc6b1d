import { isCardMissing } from '@liftgate/domain/payment-rules';
import { useTranslation } from 'react-i18next';

import { useUserDetails } from '../../contexts/session-context';
import { usePaymentSettings } from '../../hooks/wallet/use-payment-settings';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Icon } from '../shared/icon';
import { ListGroup, ListRow } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';

const STEPS = {
  home: { icon: 'home-outline', routeName: 'HomeAddress' },
  card: { icon: 'card-outline', routeName: 'AddCard' },
  request: { icon: 'navigate-outline', routeName: 'RequestRide' },
} as const;

/** What a new member does before their first ride, with the finished steps ticked. */
export function FirstRideSteps() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { home } = useUserDetails();
  const settings = usePaymentSettings().data;

  return (
    <>
      <SectionHeading
        title={t('firstRide.title')}
        action={{
          label: t('firstRide.drive'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Drive' }),
        }}
      />
      <ListGroup>
        <StepRow step="home" isDone={home !== null} />
        {settings?.mode === 'card' && (
          <StepRow step="card" isDone={!isCardMissing(settings, settings.mode)} />
        )}
        <StepRow step="request" isDone={false} />
      </ListGroup>
    </>
  );
}

function StepRow({ step, isDone }: { step: keyof typeof STEPS; isDone: boolean }) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { icon, routeName } = STEPS[step];
  const title = t(`firstRide.${step}.title`);
  const row = { icon, title, onPress: () => navigation.navigate(routeName) };

  if (!isDone) return <ListRow {...row} subtitle={t(`firstRide.${step}.hint`)} />;
  return (
    <ListRow
      {...row}
      tone="neutral"
      accessibilityLabel={t('firstRide.done', { step: title })}
      trailing={<Icon name="checkmark-circle" size={24} color="primary" />}
    />
  );
}
