import { useTranslation } from 'react-i18next';

import { Text } from '../shared/text';

/** The Open Database License requires this credit wherever addresses are shown. */
export function MapCredit() {
  const { t } = useTranslation('addresses');
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('credit')}
    </Text>
  );
}
