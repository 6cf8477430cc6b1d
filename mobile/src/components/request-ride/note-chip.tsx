import { MAX_RIDE_NOTE_LENGTH } from '@liftgate/domain/ride-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/button';
import { Chip } from '../shared/chip';
import { FieldError } from '../shared/field-error';
import { ModalSheet } from '../shared/modal-sheet';
import { TextField } from '../shared/text-field';

/** Each keystroke updates the draft, so dismissing the sheet loses nothing. */
export function NoteChip({ value, onChange }: { value: string; onChange: (note: string) => void }) {
  const { t } = useTranslation(['rides', 'common', 'validation']);
  const [isEditing, setIsEditing] = useState(false);
  const error = value.length > MAX_RIDE_NOTE_LENGTH ? t('validation:tooLong') : undefined;

  return (
    <>
      <Chip
        icon="reader-outline"
        label={value.trim() || t('note.add')}
        accessibilityLabel={`${t('note.title')}, ${value.trim() || t('note.optional')}`}
        onPress={() => setIsEditing(true)}
      />
      {!isEditing && <FieldError message={error} />}
      <ModalSheet
        isVisible={isEditing}
        title={t('note.title')}
        onDismiss={() => setIsEditing(false)}
      >
        <TextField
          label={t('note.label')}
          isLabelHidden
          placeholder={t('note.placeholder')}
          hint={t('note.hint')}
          error={error}
          characterLimit={MAX_RIDE_NOTE_LENGTH}
          multiline
          autoFocus
          value={value}
          onChangeText={onChange}
        />
        <Button label={t('common:actions.done')} onPress={() => setIsEditing(false)} />
      </ModalSheet>
    </>
  );
}
