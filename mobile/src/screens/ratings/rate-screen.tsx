import { KARMA_POINTS } from '@liftgate/domain/documents/user';
import { isRatingOpen } from '@liftgate/domain/rating-rules';
import { useTranslation } from 'react-i18next';

import { RatingFields } from '../../components/ratings/rating-fields';
import { SentRating } from '../../components/ratings/sent-rating';
import { STAR_COUNTS } from '../../components/ratings/star-row';
import { Button } from '../../components/shared/button';
import { EmptyState } from '../../components/shared/empty-state';
import { FormFooter } from '../../components/shared/form-footer';
import { FormScreen } from '../../components/shared/form-screen';
import { QueryState } from '../../components/shared/query-state';
import { CardSkeletons } from '../../components/shared/skeleton';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useOwnRatings } from '../../hooks/ratings/use-own-ratings';
import { useRatingForm } from '../../hooks/ratings/use-rating-form';
import { useNow } from '../../hooks/use-now';
import type { ScreenProps } from '../../navigation/types';

export function RateScreen({ route, navigation }: ScreenProps<'Rate'>) {
  const { t } = useTranslation(['ratings', 'common']);
  const { rideId, stars } = route.params;
  const nowMs = useNow();
  const rideQuery = useLiveDocument('rides', rideId);
  const sentRating = useOwnRatings([rideId]).data?.[0];
  const form = useRatingForm(rideId, STAR_COUNTS.find((count) => count === stars) ?? 0);
  const ride = rideQuery.data;
  const doneAction = { label: t('common:actions.done'), onPress: navigation.goBack };

  if (sentRating && !form.isSending) {
    return (
      <FormScreen backIcon="close" footer={<Button {...doneAction} />}>
        <SentRating rating={sentRating} />
      </FormScreen>
    );
  }

  if (!ride || !isRatingOpen(ride, nowMs)) {
    const reason = ride?.status === 'completed' ? 'closed' : 'unavailable';
    const emptyState = (
      <EmptyState
        icon="star-outline"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={doneAction}
      />
    );
    return (
      <FormScreen backIcon="close">
        <QueryState query={rideQuery} skeleton={<CardSkeletons />} empty={emptyState}>
          {() => emptyState}
        </QueryState>
      </FormScreen>
    );
  }

  const footer = (
    <FormFooter
      label={t('send', { points: KARMA_POINTS.rated })}
      onPress={() => void form.submitForm()}
      isLoading={form.isSending}
      isDisabled={!form.hasStars}
      error={form.error}
    />
  );
  return (
    <FormScreen backIcon="close" footer={footer}>
      <RatingFields ride={ride} control={form.control} />
    </FormScreen>
  );
}
