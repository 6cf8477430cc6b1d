import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { MAX_REPORT_TEXT_LENGTH, REPORT_CATEGORIES } from '@liftgate/domain/reports';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReportAudienceNotice } from '../../components/moderation/report-audience-notice';
import { DetailLine } from '../../components/shared/detail-line';
import { FormFooter } from '../../components/shared/form-footer';
import { FormScreen } from '../../components/shared/form-screen';
import { FormTextField } from '../../components/shared/form-text-field';
import { QueryState } from '../../components/shared/query-state';
import { RadioOptions } from '../../components/shared/radio-options';
import { SectionHeading } from '../../components/shared/section-heading';
import { useCommunity } from '../../contexts/session-context';
import { useReportForm } from '../../hooks/moderation/use-report-form';
import { useMemberName } from '../../hooks/use-member-name';
import type { ScreenProps } from '../../navigation/types';
import { getValidationMessage } from '../../utils/validation-message';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const { t } = useTranslation('moderation');
  const { kind } = params;
  const { emergencyNumber } = useCommunity().safety;
  const { route, control, errors, submitForm, isSubmitting, error } = useReportForm(params);
  const name = useMemberName(route.data?.subjectId ?? null);

  return (
    <FormScreen
      title={t(`report.titles.${kind}`)}
      subtitle={name ? t(`about.${kind}`, { name }) : undefined}
      footer={
        route.data && (
          <FormFooter
            label={t(route.data.supportEmail ? 'report.submitForLater' : 'report.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
            error={error}
            fieldErrors={errors}
          />
        )
      }
    >
      <QueryState query={route}>
        {({ supportEmail }) => (
          <>
            <ReportAudienceNotice name={name} supportEmail={supportEmail} />
            <SectionHeading title={t('report.category')} />
            <Controller
              control={control}
              name="category"
              render={({ field, fieldState }) => (
                <RadioOptions
                  label={t('report.category')}
                  options={REPORT_CATEGORIES[kind].map((value) => ({
                    value,
                    label: t(`categories.${value}`),
                  }))}
                  value={field.value ?? null}
                  onChange={field.onChange}
                  error={getValidationMessage(fieldState.error?.message)}
                />
              )}
            />
            <FormTextField
              control={control}
              name="details"
              label={t('report.details')}
              hint={t('report.detailsHint')}
              multiline
              characterLimit={MAX_REPORT_TEXT_LENGTH}
            />
          </>
        )}
      </QueryState>
      {kind !== 'review' && (
        <DetailLine
          icon="call-outline"
          text={t('report.emergency', { number: formatPhoneNumber(emergencyNumber) })}
        />
      )}
    </FormScreen>
  );
}
