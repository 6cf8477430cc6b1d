import {
  MAX_ADVANCE_DAYS,
  MAX_RULES_LENGTH,
  MAX_SHARE_RATE,
  MIN_ADVANCE_DAYS,
  MIN_SHARE_RATE,
} from '@liftgate/domain/community-inputs';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCommunity } from '../../contexts/session-context';
import { FARE_CONSTANT_NAMES, useSettingsForm } from '../../hooks/admin/use-settings-form';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { FormTextField } from '../shared/form-text-field';
import { ListGroup, ListRow } from '../shared/list-row';
import { SectionHeading } from '../shared/section-heading';
import { Row, Stack } from '../shared/stack';
import { Stepper } from '../shared/stepper';
import { Text } from '../shared/text';
import { SampleFare } from './sample-fare';

/** `scale` converts the stored value to the whole number that the stepper shows. */
const STEPPED_SETTINGS = [
  { name: 'shareRate', min: MIN_SHARE_RATE, max: MAX_SHARE_RATE, scale: 100 },
  { name: 'maxAdvanceDays', min: MIN_ADVANCE_DAYS, max: MAX_ADVANCE_DAYS, scale: 1 },
] as const;

export function SettingsForm() {
  const { t } = useTranslation(['admin', 'common']);
  const { currency } = useCommunity().pricing;
  const { control, errors, pricing, submitForm, isSubmitting, error } = useSettingsForm();

  return (
    <FormScreen
      title={t('rules.formTitle')}
      footer={
        <FormFooter
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
          error={error}
          fieldErrors={errors}
        />
      }
    >
      <FormTextField
        control={control}
        name="rulesText"
        label={t('settings.rulesText')}
        hint={t('rules.rulesHint')}
        multiline
        characterLimit={MAX_RULES_LENGTH}
        style={{ minHeight: 168 }}
      />
      <ListGroup>
        {STEPPED_SETTINGS.map(({ name, min, max, scale }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <ListRow
                title={t(`settings.${name}`)}
                subtitle={t(`rules.units.${name}`)}
                trailing={
                  <Stepper
                    label={t(`settings.${name}`)}
                    value={Math.round(field.value * scale)}
                    min={min * scale}
                    max={max * scale}
                    onChange={(value) => field.onChange(value / scale)}
                  />
                }
              />
            )}
          />
        ))}
      </ListGroup>
      <Stack gap="none">
        <SectionHeading title={t('rules.rideHailTitle')} />
        <Text color="textSecondary">{t('rules.rideHailMessage', { currency })}</Text>
      </Stack>
      <SampleFare pricing={pricing} />
      <Row align="flex-start" wrap>
        {FARE_CONSTANT_NAMES.map((name) => (
          <Stack key={name} style={{ flexGrow: 1, flexBasis: '40%' }}>
            <FormTextField
              control={control}
              name={name}
              label={t(`settings.${name}`)}
              inputMode="decimal"
            />
          </Stack>
        ))}
      </Row>
    </FormScreen>
  );
}
