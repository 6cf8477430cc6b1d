import { createSearchKey } from '@liftgate/domain/member-search';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../contexts/api-context';
import { i18n } from '../../locales/i18n';

/** The currencies whose code or name contains `searchText`. */
export function useCurrencies(searchText = '') {
  const searchKey = createSearchKey(searchText);
  return useQuery(
    useApi().communities.listCurrencies.queryOptions(
      { language: i18n.language },
      {
        staleTime: Infinity,
        select: (currencies) =>
          currencies.filter(({ code, name }) =>
            [code, name, ...name.split(' ')].some((text) =>
              createSearchKey(text).includes(searchKey),
            ),
          ),
      },
    ),
  );
}
