import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REASON_LENGTH, reasonSchema } from '@liftgate/domain/community-inputs';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/button';
import { Chip, ChipRow } from '../shared/chip';
import { FormTextField } from '../shared/form-text-field';
import { ModalSheet } from '../shared/modal-sheet';
import { ErrorNotice } from '../shared/notice';
import { Text } from '../shared/text';

interface ReasonSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  suggestions: string[];
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Prompts for the reason of a rejection or a suspension. The text survives closing the sheet. */
export function ReasonSheet(props: ReasonSheetProps) {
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
  const submit = form.handleSubmit(({ reason }) => mutation.mutate(reason));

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
        onPress={() => void submit()}
      />
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={onClose} />
    </ModalSheet>
  );
}
