import { type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserId } from '../../contexts/session-context';
import type { CollectionName, QuerySpec } from '../../services/document-store';
import { useIsAdmin } from './use-is-admin';

const ADMIN_COLLECTIONS: CollectionName[] = [
  'memberships',
  'inviteCodes',
  'auditEntries',
  'monthlyTotals',
  'reports',
  'driverLicences',
];

function isAdminQuery({ queryKey }: Query, userId: string): boolean {
  const [kind, source, documentId] = queryKey;
  const spec = kind === 'query' ? (source as QuerySpec | null) : null;
  const collection = spec?.collection ?? source;
  const isOwnData = documentId === userId || spec?.where.some(([field]) => field === 'reporterId');
  return !isOwnData && ADMIN_COLLECTIONS.some((name) => name === collection);
}

/** Removes other members' details from the phone when the user stops being an admin. */
export function useAdminCacheCleanup(): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const isAdmin = useIsAdmin();

  useEffect(() => {
    if (!isAdmin) queryClient.removeQueries({ predicate: (query) => isAdminQuery(query, userId) });
  }, [isAdmin, queryClient, userId]);
}
