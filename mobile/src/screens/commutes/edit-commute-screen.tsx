import { useTranslation } from 'react-i18next';

import { EndpointsCard } from '../../components/request-ride/endpoints-card';
import { Button } from '../../components/shared/button';
import { TimeRow } from '../../components/shared/date-time-rows';
import { DetailLine } from '../../components/shared/detail-line';
import { FieldError } from '../../components/shared/field-error';
import { FormFooter } from '../../components/shared/form-footer';
import { FormScreen } from '../../components/shared/form-screen';
import { ListGroup } from '../../components/shared/list-row';
import { Stack } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { WeekdayPicker } from '../../components/shared/weekday-picker';
import { spacing } from '../../constants/theme';
import { useCommuteForm } from '../../hooks/commutes/use-commute-form';
import type { ScreenProps } from '../../navigation/types';

export function EditCommuteScreen({ route: { params } }: ScreenProps<'EditCommute'>) {
  const { t } = useTranslation('commutes');
  const form = useCommuteForm(params.draft, params.commuteId);
  const { draft, updateDraft } = form;

  const footer = (
    <FormFooter
      label={t('form.save')}
      onPress={form.saveCommute}
      isLoading={form.isSaving}
      isDisabled={form.isRemoving}
      error={form.error}
    />
  );

  return (
    <FormScreen title={t(params.commuteId ? 'form.editTitle' : 'form.newTitle')} footer={footer}>
      <Stack gap="xs">
        <EndpointsCard
          draft={{ pickup: draft.origin, destination: draft.destination }}
          onPick={form.pickEndpoint}
          onSwap={form.swapEndpoints}
        />
        <FieldError message={form.routeError} />
      </Stack>
      <ListGroup>
        <TimeRow
          title={t('form.time')}
          value={draft.timeOfDay}
          onChange={(timeOfDay) => updateDraft({ timeOfDay })}
        />
        <Stack gap="sm" style={{ paddingVertical: spacing.md }}>
          <Text variant="bodyStrong">{t('form.days')}</Text>
          <WeekdayPicker
            label={t('form.days')}
            value={draft.weekdays}
            onChange={(weekdays) => updateDraft({ weekdays })}
            error={form.weekdaysError}
          />
        </Stack>
      </ListGroup>
      <DetailLine icon="lock-closed-outline" text={t('form.private')} />
      {params.commuteId && (
        <Button
          label={t('form.remove')}
          variant="destructiveText"
          onPress={form.removeCommute}
          isLoading={form.isRemoving}
          isDisabled={form.isSaving}
          requiresNetwork
        />
      )}
    </FormScreen>
  );
}
