import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { Button, type ButtonProps } from './button';
import { IconTile, type IconName } from './icon';
import { Stack } from './stack';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** For a section of a screen or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  isCompact = false,
}: EmptyStateProps) {
  useScreenReaderMessage(tone === 'error' ? title : null);
  return (
    <Stack
      align="center"
      gap={isCompact ? 'md' : 'lg'}
      style={isCompact ? styles.compact : styles.regular}
    >
      <IconTile name={icon} tone={tone} size={isCompact ? 56 : 96} isRound />
      <Stack align="center" gap="xs">
        <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button size="small" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  regular: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  compact: { padding: spacing.md },
});
