import { KARMA_POINTS } from '@liftgate/domain/documents/user';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useUserId } from '../../contexts/session-context';
import { useMember } from '../../hooks/use-member';
import { formatInteger } from '../../utils/format-number';
import { Card, Divider } from '../shared/card';
import { Skeleton } from '../shared/skeleton';
import { Stack } from '../shared/stack';
import { StatRow } from '../shared/stat-row';
import { Text } from '../shared/text';

const REASONS = ['drove', 'fiveStar', 'rated'] as const;

export function KarmaSummary() {
  const { t } = useTranslation('ratings');
  const user = useMember(useUserId());
  return (
    <Card>
      <Stack accessible gap="none" align="center">
        {user ? (
          <Text variant="display" color="primary" testID="karma-total">
            {formatInteger(user.karma)}
          </Text>
        ) : (
          <Stack style={{ paddingVertical: spacing.sm }}>
            <Skeleton width={96} height={30} radius="input" />
          </Stack>
        )}
        <Text color="textSecondary" align="center">
          {t('karma.total')}
        </Text>
      </Stack>
      <Divider />
      <StatRow
        stats={REASONS.map((reason) => ({
          value: t('karma.points', { points: KARMA_POINTS[reason] }),
          label: t(`karma.rules.${reason}`),
        }))}
      />
    </Card>
  );
}
