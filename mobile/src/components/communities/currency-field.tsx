import { useTranslation } from 'react-i18next';

import { useCurrencies } from '../../hooks/communities/use-currencies';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { joinDetails } from '../../utils/format-text';
import { FieldError } from '../shared/field-error';
import { ListGroup, ListRow } from '../shared/list-row';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';

export function CurrencyField({ currency, hasError }: { currency: string; hasError: boolean }) {
  const { t } = useTranslation('communities');
  const navigation = useAppNavigation();
  const name = useCurrencies().data?.find(({ code }) => code === currency)?.name;
  return (
    <Stack gap="xs">
      <ListGroup>
        <ListRow
          icon="cash-outline"
          title={t('currency.title')}
          subtitle={joinDetails(name, currency) || t('currency.prompt')}
          onPress={() => navigation.navigate('Currency', { selected: currency })}
        />
      </ListGroup>
      {hasError ? (
        <FieldError message={t('currency.required')} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('currency.hint')}
        </Text>
      )}
    </Stack>
  );
}
