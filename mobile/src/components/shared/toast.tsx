import { useEffect } from 'react';

import { floatingShadow, radii, sizes, spacing } from '../../constants/theme';
import { useScreenPadding } from '../../hooks/use-screen-padding';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { createThemedStyles } from '../../hooks/use-theme';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  isError: boolean;
}

export function Toast({ content, onExpire }: { content: ToastContent; onExpire: () => void }) {
  const styles = useStyles();
  // Under the header's buttons, so that Back stays in sight.
  const top = useScreenPadding().top + sizes.touchTarget + spacing.screen;
  const color = content.isError ? 'onError' : 'background';
  useScreenReaderMessage(content.message);

  useEffect(() => {
    const timer = setTimeout(onExpire, content.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onExpire]);

  return (
    <Row testID="toast" gap="sm" style={[styles.toast, content.isError && styles.error, { top }]}>
      <Icon name={content.isError ? 'alert-circle' : 'checkmark-circle'} color={color} />
      <Text role="alert" variant="label" color={color}>
        {content.message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    // Sets it apart from the dark header.
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...floatingShadow,
  },
  error: { backgroundColor: colors.error },
}));
