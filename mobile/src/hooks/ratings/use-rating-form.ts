import { zodResolver } from '@hookform/resolvers/zod';
import { KARMA_POINTS } from '@liftgate/domain/documents/user';
import { ratingSchema } from '@liftgate/domain/rating-rules';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useDiscardGuard } from '../use-discard-guard';

export function useRatingForm(rideId: string, initialStars: number) {
  const { t } = useTranslation('ratings');
  const api = useApi();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: initialStars, comment: '' },
  });
  const { closeForm } = useDiscardGuard(formState.dirtyFields.comment === true);
  const { mutate, isPending, isSuccess, error } = useMutation(
    api.ratings.rateRide.mutationOptions(),
  );

  return {
    control,
    hasStars: useWatch({ control, name: 'stars' }) > 0,
    submitForm: handleSubmit((values) =>
      mutate(
        { ...values, rideId },
        { onSuccess: () => closeForm(t('sent', { points: KARMA_POINTS.rated })) },
      ),
    ),
    /** Stays true while the screen closes, so that the form is not replaced by the sent rating. */
    isSending: isPending || isSuccess,
    error,
  };
}

export type RatingForm = ReturnType<typeof useRatingForm>;
