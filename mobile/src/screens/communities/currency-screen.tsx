import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BodyList } from '../../components/shared/body-list';
import { Divider } from '../../components/shared/card';
import { EmptyState } from '../../components/shared/empty-state';
import { Icon } from '../../components/shared/icon';
import { ListRow } from '../../components/shared/list-row';
import { PlainScreen } from '../../components/shared/plain-screen';
import { SearchField } from '../../components/shared/search-field';
import { useCurrencies } from '../../hooks/communities/use-currencies';
import type { ScreenProps } from '../../navigation/types';

export function CurrencyScreen({ navigation, route }: ScreenProps<'Currency'>) {
  const { t } = useTranslation('communities');
  const [searchText, setSearchText] = useState('');
  const currencies = useCurrencies(searchText);
  const { selected } = route.params;

  return (
    <PlainScreen title={t('currency.title')}>
      <BodyList
        query={currencies}
        keyExtractor={({ code }) => code}
        hasTopMargin
        separator={Divider}
        header={
          <SearchField
            label={t('currency.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        empty={
          <EmptyState
            icon="search-outline"
            title={t('currency.noMatch')}
            message={t('currency.noMatchMessage')}
          />
        }
        renderItem={({ code, name }) => (
          <ListRow
            role="radio"
            aria-checked={code === selected}
            title={name}
            subtitle={code}
            trailing={code === selected && <Icon name="checkmark-circle" color="primary" />}
            onPress={() => navigation.popTo('CreateCommunity', { currency: code })}
          />
        )}
      />
    </PlainScreen>
  );
}
