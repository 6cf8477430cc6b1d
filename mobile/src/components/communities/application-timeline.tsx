import type { Membership } from '@liftgate/domain/documents/community';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { useNow } from '../../hooks/use-now';
import { createThemedStyles } from '../../hooks/use-theme';
import { formatDayAndTime } from '../../utils/format-time';
import { Card } from '../shared/card';
import { type IconName, IconTile } from '../shared/icon';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

const ICON_SIZE = 40;

interface Step {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

export function ApplicationTimeline({ membership }: { membership: Membership }) {
  const { t } = useTranslation('communities');
  const styles = useStyles();
  const nowMs = useNow();
  const { submittedAt, reviewedAt, community } = membership;
  const formatStepTime = (timeMs: number) => formatDayAndTime(timeMs, community.timeZone, nowMs);

  const steps: Step[] = [
    {
      icon: 'checkmark',
      tone: 'primary',
      title: t('pending.sent'),
      detail: formatStepTime(submittedAt),
    },
    reviewedAt === null
      ? {
          icon: 'hourglass-outline',
          tone: 'warning',
          title: t('pending.checking'),
          detail: t('pending.checkingDetail'),
        }
      : {
          icon: 'close',
          tone: 'error',
          title: t('pending.rejected'),
          detail: formatStepTime(reviewedAt),
        },
    {
      icon: 'car-outline',
      tone: 'neutral',
      title: t('pending.start'),
      detail: t('pending.startDetail'),
    },
  ];

  return (
    <Card style={styles.card}>
      {steps.map(({ icon, tone, title, detail }, index) => (
        <Fragment key={title}>
          {index > 0 && <View style={styles.connector} />}
          <Row>
            <IconTile name={icon} tone={tone} size={ICON_SIZE} isRound />
            <Stack gap="none" fill>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            </Stack>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs },
  connector: {
    width: 2,
    height: spacing.md,
    marginLeft: ICON_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
}));
