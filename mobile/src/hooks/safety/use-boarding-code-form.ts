import { BOARDING_CODE_LENGTH } from '@liftgate/domain/boarding';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../contexts/api-context';
import { getErrorReason } from '../../utils/error-message';
import { extractDigits } from '../../utils/format-text';

/** The last digit does not submit the code, because a mistyped digit would use an attempt. */
export function useBoardingCodeForm(rideId: string) {
  const [code, setCode] = useState('');
  const tripStart = useMutation(
    useApi().trips.startTrip.mutationOptions({
      onError(error) {
        if (getErrorReason(error) === 'boardingCodeWrong') setCode('');
      },
    }),
  );

  function changeCode(text: string) {
    if (tripStart.isPending) return;
    setCode(extractDigits(text, BOARDING_CODE_LENGTH));
    tripStart.reset();
  }

  return {
    code,
    changeCode,
    isComplete: code.length === BOARDING_CODE_LENGTH,
    submitForm: () => tripStart.mutate({ rideId, boardingCode: code }),
    isSubmitting: tripStart.isPending || tripStart.isSuccess,
    error: tripStart.error,
  };
}
