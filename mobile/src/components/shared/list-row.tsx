import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { Card, Divider } from './card';
import { Icon, IconTile, type IconName } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Row, Stack } from './stack';
import { Text } from './text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  /** Lines of `title` before it is truncated. */
  titleLineCount?: number;
  subtitle?: string;
  /** Lines of `subtitle` before it is truncated. */
  subtitleLineCount?: number;
  icon?: IconName;
  /** Colours the icon; `error` also colours the title. */
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. Large text leaves no room for either. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, hasLargeText && styles.wrappingRow];
  const content = (
    <>
      {!hasLargeText && (leading ?? (icon && <IconTile name={icon} tone={tone} />))}
      <Stack gap="none" fill style={hasLargeText && styles.largeTitles}>
        <Text
          variant="bodyStrong"
          color={tone === 'error' ? 'error' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[rowStyle, isDisabled && styles.disabled]}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}

/** A label with its value at the far end, or under it when the text is large. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  if (useHasLargeText()) {
    return (
      <Stack gap="none" style={styles.valueRow}>
        <Text color="textSecondary">{label}</Text>
        <Text variant="bodyStrong">{value}</Text>
      </Stack>
    );
  }
  return (
    <Row justify="space-between" style={styles.valueRow}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  largeTitles: { minWidth: 150 },
  disabled: { opacity: 0.5 },
  valueRow: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  value: { flexGrow: 1, flexBasis: '40%', minWidth: '40%' },
  group: { gap: 0, paddingVertical: spacing.xs },
});
