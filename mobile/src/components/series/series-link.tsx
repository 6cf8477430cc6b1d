import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useSeriesOffers } from '../../hooks/series/use-series-offers';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { formatWeekdays } from '../../utils/format-schedule';
import { joinDetails } from '../../utils/format-text';
import { ListGroup, ListRow } from '../shared/list-row';

interface SeriesLinkProps {
  seriesId: string;
  recurrence: Ride['recurrence'];
  isDriver: boolean;
}

/** Opens an occurrence's series. A driver has one to open only while they have a regular offer. */
export function SeriesLink({ seriesId, recurrence, isDriver }: SeriesLinkProps) {
  const { t } = useTranslation('series');
  const navigation = useAppNavigation();
  const { data: offers = [] } = useSeriesOffers(isDriver ? 'driver' : 'rider', seriesId);
  if (isDriver && offers.length === 0) return null;

  const newOfferCount = isDriver ? 0 : offers.filter(({ status }) => status === 'pending').length;
  const routeName = isDriver ? 'DriveSeries' : 'SeriesDetail';
  return (
    <ListGroup>
      <ListRow
        icon="repeat"
        tone={newOfferCount > 0 ? 'warning' : 'primary'}
        title={t('link')}
        subtitle={joinDetails(
          recurrence && formatWeekdays(recurrence.weekdays),
          newOfferCount > 0 && t('drivers.offerCount', { count: newOfferCount }),
        )}
        onPress={() => navigation.navigate(routeName, { seriesId }, { pop: true })}
      />
    </ListGroup>
  );
}
