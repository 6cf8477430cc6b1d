import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REASON_LENGTH, reasonSchema } from '@liftgate/domain/community-inputs';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../shared/button';
import { Chip, ChipRow } from '../shared/chip';
import { FormTextField } from '../shared/form-text-field';
import { ModalSheet } from '../shared/modal-sheet';
import { ErrorNotice } from '../shared/notice';
import { Text } from '../shared/text';

export interface ReasonPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  suggestions: string[];
  onSubmit: (reason: string) => Promise<unknown>;
}

interface ReasonButtonProps extends Omit<ButtonProps, 'onPress' | 'requiresNetwork'> {
  prompt: ReasonPrompt;
}

/** Prompts for the reason of a rejection or a suspension. The text survives closing the sheet. */
export function ReasonButton({ prompt, ...buttonProps }: ReasonButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button {...buttonProps} requiresNetwork onPress={() => setIsOpen(true)} />
      <ReasonSheet {...prompt} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

function ReasonSheet(props: ReasonPrompt & { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['admin', 'common']);
  const { isVisible, title, message, confirmLabel, suggestions, onSubmit, onClose } = props;
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const mutation = useMutation({
    mutationFn: (reason: string) => onSubmit(reason),
    onSuccess() {
      form.reset();
      onClose();
    },
  });
  const submitForm = form.handleSubmit(({ reason }) => mutation.mutate(reason));

  return (
    <ModalSheet isVisible={isVisible} title={title} onDismiss={onClose}>
      <Text color="textSecondary">{message}</Text>
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason')}
        multiline
        characterLimit={MAX_REASON_LENGTH}
      />
      <ErrorNotice error={mutation.error} />
      <Button
        label={confirmLabel}
        variant="destructive"
        isLoading={mutation.isPending}
        requiresNetwork
        onPress={() => void submitForm()}
      />
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={onClose} />
    </ModalSheet>
  );
}
