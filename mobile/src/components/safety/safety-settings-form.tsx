import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSafetySettingsForm } from '../../hooks/safety/use-safety-settings-form';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { FormTextField } from '../shared/form-text-field';
import { ListGroup } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';
import { SwitchRow } from '../shared/switch-row';
import { Text } from '../shared/text';

const SWITCHES = [
  { name: 'isBoardingCodeRequired', icon: 'keypad-outline' },
  { name: 'isLicenceCheckRequired', icon: 'id-card-outline' },
] as const;
const PHONE_FIELD_NAMES = ['emergencyNumber', 'gatehousePhone'] as const;

export function SafetySettingsForm() {
  const { t } = useTranslation(['admin', 'common']);
  const { control, submitForm, isSubmitting, error } = useSafetySettingsForm();

  return (
    <FormScreen
      title={t('safety.title')}
      footer={
        <FormFooter
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
          error={error}
        />
      }
    >
      <SectionHeading title={t('safety.ridesTitle')} />
      <ListGroup>
        {SWITCHES.map(({ name, icon }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                icon={icon}
                title={t(`settings.${name}`)}
                subtitle={t(`safety.hints.${name}`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </ListGroup>
      <Stack gap="none">
        <SectionHeading title={t('safety.numbersTitle')} />
        <Text color="textSecondary">{t('safety.numbersMessage')}</Text>
      </Stack>
      {PHONE_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`settings.${name}`)}
          hint={t(`safety.hints.${name}`)}
          inputMode="tel"
        />
      ))}
    </FormScreen>
  );
}
