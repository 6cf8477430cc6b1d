import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './button';
import { ErrorNotice } from './notice';
import { Text } from './text';

interface FormFooterProps extends Omit<ButtonProps, 'requiresNetwork'> {
  /** The failure of the last submit, or `null`. */
  error: unknown;
  /** Counted above the button, for a long form whose invalid fields can be off the screen. */
  fieldErrors?: object;
  /** Goes directly above the button. */
  children?: ReactNode;
}

/** A form's submit button, disabled while offline, under the reasons why the submit failed. */
export function FormFooter({ error, fieldErrors = {}, children, ...buttonProps }: FormFooterProps) {
  const { t } = useTranslation();
  const fieldErrorCount = Object.keys(fieldErrors).length;

  return (
    <>
      <ErrorNotice error={error} />
      {fieldErrorCount > 0 && (
        <Text variant="caption" color="error" align="center">
          {t('fieldErrors', { count: fieldErrorCount })}
        </Text>
      )}
      {children}
      <Button {...buttonProps} requiresNetwork />
    </>
  );
}
