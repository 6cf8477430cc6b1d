import { useTranslation } from 'react-i18next';

import { REQUEST_ORDERS, type RequestOrder } from '../../hooks/commutes/use-request-order';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Chip } from '../shared/chip';
import { IconButton } from '../shared/icon-button';
import { Notice } from '../shared/notice';
import { Row } from '../shared/stack';

/** Sorts Drive's list, or invites a driver with no commute to add one. */
export function RequestOrderBar({ state }: { state: RequestOrder }) {
  const { t } = useTranslation(['commutes', 'common']);
  const navigation = useAppNavigation();
  const openCommutes = () => navigation.navigate('Commutes');

  if (state.hasCommutes === undefined) return null;
  if (!state.hasCommutes) {
    return (
      <Row>
        <Chip icon="trail-sign-outline" label={t('drive.prompt')} onPress={openCommutes} />
      </Row>
    );
  }

  return (
    <>
      <Row gap="sm">
        <Row role="radiogroup" aria-label={t('drive.sortLabel')} gap="sm" fill wrap>
          {REQUEST_ORDERS.map((order) => (
            <Chip
              key={order}
              role="radio"
              label={t(`drive.sort.${order}`)}
              isSelected={order === state.order}
              onPress={() => state.setOrder(order)}
            />
          ))}
        </Row>
        <IconButton icon="options-outline" label={t('drive.edit')} onPress={openCommutes} />
      </Row>
      {state.hasFailed && (
        <Notice
          tone="warning"
          message={t('drive.failed')}
          action={{ label: t('common:actions.retry'), onPress: state.retry }}
        />
      )}
    </>
  );
}
