import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/use-is-online';
import { getErrorMessage } from '../../utils/error-message';
import { EmptyState } from './empty-state';
import { Notice } from './notice';
import { RowSkeletons } from './skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown when the data is `null` or an empty array. */
  empty?: ReactNode;
  isCompact?: boolean;
  /** For a secondary section: a failure shows as this one line, and offline shows nothing. */
  failureNotice?: string;
  /** Omit when this is a list's `ListEmptyComponent`. */
  children?: (data: NonNullable<Data>) => ReactNode;
}

/** Cached data takes precedence over the offline and error states, so it stays readable. */
export function QueryState<Data>({
  query,
  skeleton = <RowSkeletons />,
  empty,
  isCompact,
  failureNotice,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  if (data === null || (empty !== undefined && Array.isArray(data) && data.length === 0))
    return empty;
  if (data !== undefined) return children?.(data);
  if (!isOnline) {
    if (failureNotice) return null;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
        isCompact={isCompact}
      />
    );
  }
  if (!error) return skeleton;

  const retryAction = { label: t('actions.retry'), onPress: () => void refetch() };
  if (failureNotice) return <Notice tone="error" message={failureNotice} action={retryAction} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={retryAction}
      isCompact={isCompact}
    />
  );
}
