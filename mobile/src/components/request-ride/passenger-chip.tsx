import { type Passenger, passengerSchema } from '@liftgate/domain/passenger';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getValidationMessage } from '../../utils/validation-message';
import { Button } from '../shared/button';
import { Chip } from '../shared/chip';
import { FieldError } from '../shared/field-error';
import { ListGroup } from '../shared/list-row';
import { ModalSheet } from '../shared/modal-sheet';
import { SwitchRow } from '../shared/switch-row';
import { TextField } from '../shared/text-field';

const BLANK_PASSENGER: Passenger = { name: '', isChild: false, needsChildSeat: false };

interface PassengerChipProps {
  value: Passenger | null;
  onChange: (passenger: Passenger | null) => void;
}

/** Each edit updates the draft, so dismissing the sheet loses nothing. */
export function PassengerChip({ value, onChange }: PassengerChipProps) {
  const { t } = useTranslation(['safety', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const passenger = value ?? BLANK_PASSENGER;
  const name = passenger.name.trim();
  const issue = value && passengerSchema.safeParse(value).error?.issues[0];
  const issueMessage = name ? getValidationMessage(issue?.message) : t('passenger.nameMissing');
  const error = issue ? issueMessage : undefined;

  function updatePassenger(changes: Partial<Passenger>) {
    const updated = { ...passenger, ...changes };
    onChange(updated.name === '' && !updated.isChild ? null : updated);
  }

  function finishEditing() {
    setIsErrorShown(error !== undefined);
    if (error === undefined) setIsEditing(false);
  }

  function removePassenger() {
    onChange(null);
    setIsEditing(false);
  }

  return (
    <>
      <Chip
        icon={passenger.isChild ? 'happy-outline' : 'person-add-outline'}
        label={name ? t('passenger.chosen', { passenger: name }) : t('passenger.add')}
        role="button"
        isSelected={value !== null}
        onPress={() => setIsEditing(true)}
      />
      {!isEditing && <FieldError message={error} />}
      <ModalSheet
        isVisible={isEditing}
        title={t('passenger.title')}
        onDismiss={() => setIsEditing(false)}
      >
        <TextField
          label={t('passenger.name')}
          hint={t('passenger.nameHint')}
          error={isErrorShown ? error : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={passenger.name}
          onChangeText={(text) => updatePassenger({ name: text })}
        />
        <ListGroup>
          <SwitchRow
            icon="happy-outline"
            title={t('passenger.isChild')}
            subtitle={t('passenger.isChildHint')}
            value={passenger.isChild}
            onChange={(isChild) => updatePassenger({ isChild, needsChildSeat: false })}
          />
          {passenger.isChild && (
            <SwitchRow
              icon="car-outline"
              title={t('passenger.needsChildSeat')}
              subtitle={t('passenger.needsChildSeatHint')}
              value={passenger.needsChildSeat}
              onChange={(needsChildSeat) => updatePassenger({ needsChildSeat })}
            />
          )}
        </ListGroup>
        <Button label={t('common:actions.done')} onPress={finishEditing} />
        {value && <Button label={t('passenger.remove')} variant="text" onPress={removePassenger} />}
      </ModalSheet>
    </>
  );
}
