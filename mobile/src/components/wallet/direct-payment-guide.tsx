import { useTranslation } from 'react-i18next';

import { EmptyState } from '../shared/empty-state';
import { ListGroup, ListRow } from '../shared/list-row';

const STEPS = [
  { key: 'ride', icon: 'flag-outline' },
  { key: 'pay', icon: 'cash-outline' },
  { key: 'confirm', icon: 'checkmark-circle-outline' },
] as const;

export function DirectPaymentGuide() {
  const { t } = useTranslation('wallet');
  return (
    <>
      <EmptyState icon="people-outline" title={t('guide.title')} message={t('guide.message')} />
      <ListGroup>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`guide.${key}.title`)}
            subtitle={t(`guide.${key}.subtitle`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
