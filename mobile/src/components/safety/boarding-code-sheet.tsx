import { BOARDING_CODE_LENGTH, MAX_WRONG_BOARDING_CODES } from '@liftgate/domain/boarding';
import type { Ride } from '@liftgate/domain/documents/ride';
import { useTranslation } from 'react-i18next';

import { useBoardingCodeForm } from '../../hooks/safety/use-boarding-code-form';
import { useOtherParty } from '../../hooks/tracking/use-other-party';
import { getErrorReason } from '../../utils/error-message';
import { Button } from '../shared/button';
import { CodeInput } from '../shared/code-input';
import { DetailLine } from '../shared/detail-line';
import { ModalSheet } from '../shared/modal-sheet';
import { ErrorNotice } from '../shared/notice';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';

interface BoardingCodeSheetProps {
  ride: Ride;
  isVisible: boolean;
  onDismiss: () => void;
}

/** Where the driver enters the code, which starts the trip. */
export function BoardingCodeSheet({ ride, ...sheetProps }: BoardingCodeSheetProps) {
  const { t } = useTranslation(['safety', 'common']);
  const { name } = useOtherParty(ride);
  const form = useBoardingCodeForm(ride.id);
  const remainingAttemptCount = MAX_WRONG_BOARDING_CODES - ride.wrongBoardingCodeCount;

  return (
    <ModalSheet title={t('boarding.title')} {...sheetProps}>
      <Text color="textSecondary">
        {t('boarding.ask', { passenger: ride.passenger?.name ?? name })}
      </Text>
      <CodeInput
        label={t('boarding.inputLabel')}
        length={BOARDING_CODE_LENGTH}
        code={form.code}
        onChangeText={form.changeCode}
        isInvalid={getErrorReason(form.error) === 'boardingCodeWrong'}
      />
      <ErrorNotice error={form.error} />
      <Stack gap="xs">
        {ride.wrongBoardingCodeCount > 0 && (
          <DetailLine
            icon="alert-circle-outline"
            iconColor="warning"
            text={t('boarding.attemptsLeft', { count: remainingAttemptCount })}
          />
        )}
        <DetailLine icon="phone-portrait-outline" text={t('boarding.alternative', { name })} />
      </Stack>
      <Button
        label={t('boarding.submit')}
        requiresNetwork
        isDisabled={!form.isComplete}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        label={t('common:actions.cancel')}
        variant="secondary"
        onPress={sheetProps.onDismiss}
      />
    </ModalSheet>
  );
}
