import { KARMA_POINTS } from '@liftgate/domain/documents/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../../hooks/data/use-live-document';
import { formatInteger } from '../../utils/format-number';
import { Card, Divider } from '../shared/card';
import { QueryState } from '../shared/query-state';
import { Skeleton } from '../shared/skeleton';
import { Stack } from '../shared/stack';
import { StatRow } from '../shared/stat-row';
import { Text } from '../shared/text';

const REASONS = ['drove', 'fiveStar', 'rated'] as const;

export function KarmaSummary() {
  const { t } = useTranslation('ratings');
  const query = useLiveDocument('users', useUserId());
  return (
    <Card>
      <QueryState
        query={query}
        skeleton={
          <Total>
            <Stack style={{ paddingVertical: spacing.sm }}>
              <Skeleton width={96} height={30} radius="input" />
            </Stack>
          </Total>
        }
        failureNotice={t('karma.loadFailed')}
      >
        {({ karma }) => (
          <Total>
            <Text variant="display" color="primary" testID="karma-total">
              {formatInteger(karma)}
            </Text>
          </Total>
        )}
      </QueryState>
      <StatRow
        stats={REASONS.map((reason) => ({
          value: t('karma.points', { points: KARMA_POINTS[reason] }),
          label: t(`karma.rules.${reason}`),
        }))}
      />
    </Card>
  );
}

function Total({ children }: { children: ReactNode }) {
  const { t } = useTranslation('ratings');
  return (
    <>
      <Stack accessible gap="none" align="center">
        {children}
        <Text color="textSecondary" align="center">
          {t('karma.total')}
        </Text>
      </Stack>
      <Divider />
    </>
  );
}
