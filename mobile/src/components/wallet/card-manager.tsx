import type { SavedCard } from '@liftgate/domain/documents/payment';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/services-context';
import { useCardActions } from '../../hooks/wallet/use-card-actions';
import { Button } from '../shared/button';
import { EmptyState } from '../shared/empty-state';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { SavedCardFace } from './saved-card-face';

export function CardManager({ card }: { card: SavedCard | null }) {
  const { t } = useTranslation('wallet');
  const { CardCollector } = useServices();
  const actions = useCardActions(card !== null);

  const footer = (
    <FormFooter
      label={t(card ? 'card.replace' : 'card.add')}
      onPress={actions.openCollector}
      isLoading={actions.isSaving}
      isDisabled={!CardCollector || actions.isRemoving}
      error={actions.error}
    >
      {!CardCollector && <Notice tone="warning" message={t('card.updateRequired')} />}
    </FormFooter>
  );

  return (
    <FormScreen title={t('card.title')} footer={footer}>
      {card ? (
        <SavedCardFace card={card} />
      ) : (
        <EmptyState icon="card-outline" title={t('card.none')} message={t('card.noneMessage')} />
      )}
      <ListGroup>
        <ListRow icon="flag-outline" title={t('card.when')} subtitle={t('card.whenDetail')} />
        <ListRow
          icon="lock-closed-outline"
          title={t('card.privacy')}
          subtitle={t('card.privacyDetail')}
        />
      </ListGroup>
      {card && (
        <Button
          label={t('card.remove')}
          variant="destructiveText"
          onPress={() => void actions.removeCard()}
          isLoading={actions.isRemoving}
          isDisabled={actions.isSaving}
          requiresNetwork
        />
      )}
      {CardCollector && actions.isCollectorOpen && (
        <CardCollector onCollect={actions.saveCard} onCancel={actions.closeCollector} />
      )}
    </FormScreen>
  );
}
