import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { useScreenPadding } from '../../hooks/use-screen-padding';
import { createThemedStyles } from '../../hooks/use-theme';
import { Landscape } from './artwork';
import { GoBackButton } from './go-back-button';
import { Row, Stack } from './stack';
import { SurfaceEdge } from './surface-edge';
import { Text } from './text';

const LANDSCAPE_HEIGHT = 112;

export interface HeroHeaderProps {
  title: string;
  /** The small line above the title. */
  subtitle?: string;
  variant?: 'illustrated' | 'solid';
  hasBackButton?: boolean;
  /** Usually an `IconButton` with the `onHeader` variant. */
  headerRight?: ReactNode;
}

/** The dark header and the rounded top edge of the surface that overlaps it. */
export function HeroHeader({
  title,
  subtitle,
  variant = 'illustrated',
  hasBackButton = false,
  headerRight,
}: HeroHeaderProps) {
  const styles = useStyles();
  const padding = useScreenPadding();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.header, { paddingTop: padding.top }]}>
      {variant === 'illustrated' && <Landscape scene="header" />}
      <Row
        align={hasLargeText ? 'flex-start' : 'center'}
        style={[styles.titleRow, styles[variant]]}
      >
        {hasBackButton && <GoBackButton variant="onHeader" />}
        <Stack gap="none" fill>
          {subtitle ? (
            <Text variant="label" color="onHeaderSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          <Text role="heading" variant="title" color="onHeader" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </Stack>
        {headerRight}
      </Row>
      <SurfaceEdge />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.headerBackground },
  titleRow: { minHeight: 58, marginHorizontal: spacing.screen },
  illustrated: { marginBottom: LANDSCAPE_HEIGHT },
  solid: { marginBottom: spacing.lg },
}));
