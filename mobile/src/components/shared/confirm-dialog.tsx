import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { Button } from './button';
import { DialogSheet } from './dialog-sheet';
import { Text } from './text';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence, and any fee. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <DialogSheet title={title} onDismiss={() => onAnswer(false)}>
      <Text color="textSecondary" style={{ marginBottom: spacing.sm }}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={() => onAnswer(false)}
      />
    </DialogSheet>
  );
}
