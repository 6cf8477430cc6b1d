import type { SeriesOffer } from '@liftgate/domain/documents/series';
import { useTranslation } from 'react-i18next';

import { useSeriesOfferActions } from '../../hooks/series/use-series-offer-actions';
import { Button } from '../shared/button';

export function EndArrangementButton({ offer }: { offer: SeriesOffer }) {
  const { t } = useTranslation('series');
  const { otherPartyName, endArrangement, isClosing } = useSeriesOfferActions(offer);
  return (
    <Button
      label={t('arrangement.end')}
      accessibilityLabel={t('arrangement.endLabel', { name: otherPartyName })}
      variant="destructiveText"
      size="small"
      requiresNetwork
      isLoading={isClosing}
      onPress={() => void endArrangement()}
    />
  );
}
