import { type Membership, VERIFIED_STATUSES } from '@liftgate/domain/documents/community';
import { createSearchKey } from '@liftgate/domain/member-search';

import { useCommunity } from '../../contexts/session-context';
import type { QuerySpec } from '../../services/document-store';
import { useLiveQuery } from '../data/use-live-query';
import { usePagedQuery } from '../data/use-paged-query';
import { useDebouncedValue } from '../use-debounced-value';

const PAGE_SIZE = 30;
const SEARCH_DEBOUNCE_MS = 200;
const MAX_HOUSEHOLD_SIZE = 8;

type Filters = QuerySpec<'memberships'>['where'];

const FILTERS = {
  everyone: [['status', 'in', VERIFIED_STATUSES]],
  admins: [
    ['role', '==', 'admin'],
    ['status', 'in', VERIFIED_STATUSES],
  ],
  suspended: [['status', '==', 'suspended']],
} satisfies Record<string, Filters>;

export type MemberFilter = keyof typeof FILTERS;

/** The members, by name. A search reads one page from an index, whatever the community's size. */
export function useMembers(filter: MemberFilter, searchText: string) {
  const community = useCommunity();
  const searchKey = useDebouncedValue(createSearchKey(searchText), SEARCH_DEBOUNCE_MS);
  const searchFilters: Filters = searchKey ? [['searchKeys', 'array-contains', searchKey]] : [];
  return usePagedQuery({
    collection: 'memberships',
    where: [['communityId', '==', community.id], ...FILTERS[filter], ...searchFilters],
    orderBy: [['sortKey', 'asc']],
    limit: PAGE_SIZE,
  });
}

/** The members who already live in the unit that `applicant` gave. */
export function useUnitMembers({ communityId, unitKey }: Membership): Membership[] {
  const { data = [] } = useLiveQuery({
    collection: 'memberships',
    where: [['communityId', '==', communityId], ['unitKey', '==', unitKey], ...FILTERS.everyone],
    limit: MAX_HOUSEHOLD_SIZE,
  });
  return data;
}
