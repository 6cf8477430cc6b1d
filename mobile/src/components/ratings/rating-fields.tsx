import type { Ride } from '@liftgate/domain/documents/ride';
import { MAX_COMMENT_LENGTH } from '@liftgate/domain/rating-rules';
import { getOtherPartyId } from '@liftgate/domain/ride-rules';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../contexts/session-context';
import type { RatingForm } from '../../hooks/ratings/use-rating-form';
import { useMember } from '../../hooks/use-member';
import { useMemberName } from '../../hooks/use-member-name';
import { Avatar } from '../shared/avatar';
import { DetailLine } from '../shared/detail-line';
import { FormTextField } from '../shared/form-text-field';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { TrustPrompt } from '../trusted-drivers/trust-prompt';
import { PaymentStatus } from '../wallet/payment-status';
import { StarInput } from './star-input';
import { STAR_COUNTS } from './star-row';

const QUESTION_WIDTH = 280;

export function RatingFields({ ride, control }: { ride: Ride; control: RatingForm['control'] }) {
  const { t } = useTranslation('ratings');
  const otherPartyId = getOtherPartyId(ride, useUserId());
  const member = useMember(otherPartyId);
  const name = useMemberName(otherPartyId);
  const stars = useWatch({ control, name: 'stars' });

  return (
    <>
      <Stack align="center">
        <Avatar name={member?.name ?? null} photoUrl={member?.photoUrl} size="huge" />
        <Text role="heading" variant="headline" align="center" style={{ maxWidth: QUESTION_WIDTH }}>
          {t('question', { name })}
        </Text>
        <Controller
          control={control}
          name="stars"
          render={({ field }) => (
            <Stack gap="none">
              <StarInput value={field.value} onChange={field.onChange} />
              <Text
                variant="bodyStrong"
                color={field.value > 0 ? 'text' : 'textSecondary'}
                align="center"
              >
                {t(`descriptions.${STAR_COUNTS[field.value - 1] ?? 'none'}`)}
              </Text>
            </Stack>
          )}
        />
      </Stack>
      <FormTextField
        control={control}
        name="comment"
        label={t('comment')}
        characterLimit={MAX_COMMENT_LENGTH}
        multiline
      />
      {otherPartyId && otherPartyId === ride.driverId && (
        <TrustPrompt driverId={otherPartyId} stars={stars} />
      )}
      <PaymentStatus ride={ride} />
      <DetailLine icon="eye-off-outline" text={t('publication')} />
    </>
  );
}
