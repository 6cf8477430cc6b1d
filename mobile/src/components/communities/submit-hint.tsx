import { useTranslation } from 'react-i18next';

import { Text } from '../shared/text';

/** Sits above the submit button of a long form, whose field errors can be off the screen. */
export function SubmitHint({ errors }: { errors: object }) {
  const { t } = useTranslation('communities');
  const count = Object.keys(errors).length;
  if (count === 0) return null;
  return (
    <Text variant="caption" color="error" align="center">
      {t('fieldErrors', { count })}
    </Text>
  );
}
