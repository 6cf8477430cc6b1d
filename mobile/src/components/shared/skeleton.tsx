import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Card } from './card';
import { ListGroup } from './list-row';
import { Row, Stack } from './stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function Skeleton({ width = '100%', height = 14, radius = 'full' }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.disabled }}
    />
  );
}

/** Announces its skeletons as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} aria-busy>
      {children}
    </Stack>
  );
}

export function RowSkeletons({ count = 3 }: { count?: number }) {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: count }, (_value, index) => (
          <Row key={index} style={{ paddingVertical: spacing.md }}>
            <Skeleton width={40} height={40} />
            <Stack gap="sm" fill>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={10} />
            </Stack>
          </Row>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}

export function CardSkeletons({ count = 2 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_value, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width="45%" height={18} />
            <Skeleton width={64} height={26} />
          </Row>
          <Skeleton width="60%" />
          <Skeleton width="75%" />
          <Skeleton width="40%" height={10} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function FieldSkeletons({ count }: { count: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_value, index) => (
        <Stack key={index} gap="sm" style={{ paddingBottom: spacing.xs }}>
          <Skeleton width="30%" />
          <Skeleton height={sizes.input} radius="input" />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}
