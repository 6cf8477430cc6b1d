import type { Vehicle } from '@liftgate/domain/documents/user';
import { MAX_VEHICLE_SEATS, MIN_VEHICLE_SEATS } from '@liftgate/domain/vehicle';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVehicleForm } from '../../hooks/profile/use-vehicle-form';
import { Button } from '../shared/button';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { FormTextField } from '../shared/form-text-field';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { Stepper } from '../shared/stepper';
import { Text } from '../shared/text';

const DESCRIPTION_FIELDS = ['make', 'model', 'colour'] as const;

export function VehicleForm({ savedVehicle }: { savedVehicle: Vehicle | null }) {
  const { t } = useTranslation('profile');
  // The live document changes before the save completes, which would flash the other layout.
  const [isEditing] = useState(savedVehicle !== null);
  const form = useVehicleForm(savedVehicle);

  return (
    <FormScreen
      title={t('vehicle.title')}
      footer={
        <FormFooter
          label={t('vehicle.save')}
          onPress={form.saveVehicle}
          isLoading={form.isSaving}
          error={form.error}
        />
      }
    >
      <Text color="textSecondary">{t('vehicle.intro')}</Text>
      {DESCRIPTION_FIELDS.map((name, index) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={t(`vehicle.${name}`)}
          placeholder={t(`vehicle.${name}Placeholder`)}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(DESCRIPTION_FIELDS[index + 1] ?? 'plate')}
          autoCorrect={false}
        />
      ))}
      <FormTextField
        control={form.control}
        name="plate"
        label={t('vehicle.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="seats"
        render={({ field }) => (
          <ListGroup>
            <ListRow
              title={t('vehicle.seats')}
              subtitle={t('vehicle.seatsHint', { count: field.value - 1 })}
              trailing={
                <Stepper
                  label={t('vehicle.seats')}
                  value={field.value}
                  min={MIN_VEHICLE_SEATS}
                  max={MAX_VEHICLE_SEATS}
                  onChange={field.onChange}
                />
              }
            />
          </ListGroup>
        )}
      />
      {isEditing && (
        <>
          <Notice message={t('vehicle.matchedRides')} />
          <Button
            label={t('vehicle.remove')}
            variant="destructiveText"
            onPress={form.removeVehicle}
            isDisabled={form.isSaving}
            requiresNetwork
          />
        </>
      )}
    </FormScreen>
  );
}
