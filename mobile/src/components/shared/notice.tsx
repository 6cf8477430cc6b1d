import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '../../constants/theme';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { useTheme } from '../../hooks/use-theme';
import { getErrorMessage } from '../../utils/error-message';
import { Icon, type IconName } from './icon';
import { LineIcon } from './line-icon';
import { Pressable } from './pressable';
import { Row, Stack } from './stack';
import { Text } from './text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** The link to the fix. The whole notice is its touch target. */
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  useScreenReaderMessage(tone === 'error' ? message : null);

  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <LineIcon textVariant={title ? 'bodyStrong' : 'label'} name={icon} color={foreground} />
      {/* The action wraps below a message that does not leave room for it. */}
      <Row gap="xs" justify="space-between" fill wrap style={styles.body}>
        <Stack gap="none" style={styles.text}>
          {title ? (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text role={tone === 'error' ? 'alert' : undefined} variant="label" color={foreground}>
            {message}
          </Text>
        </Stack>
        {action && (
          <Row gap="none" style={styles.text}>
            <Text variant="captionStrong" color={foreground}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={16} color={foreground} />
          </Row>
        )}
      </Row>
    </>
  );

  if (!action) return <View style={style}>{content}</View>;

  return (
    <Pressable
      label={action.label}
      accessibilityHint={title ? `${title}. ${message}` : message}
      onPress={action.onPress}
      style={style}
    >
      {content}
    </Pressable>
  );
}

/** Shows a failed submit. Renders nothing while `error` is `null`. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  body: { alignSelf: 'center', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
