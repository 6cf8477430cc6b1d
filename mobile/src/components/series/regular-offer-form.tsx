import { useTranslation } from 'react-i18next';

import { useDriverReadiness } from '../../hooks/drive/use-driver-readiness';
import type { DriverSeries } from '../../hooks/series/use-driver-series';
import { useRegularOfferForm } from '../../hooks/series/use-regular-offer-form';
import { useMemberName } from '../../hooks/use-member-name';
import { Button } from '../shared/button';
import { Card } from '../shared/card';
import { ErrorNotice } from '../shared/notice';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { WeekdayPicker } from '../shared/weekday-picker';

export function RegularOfferForm({ series }: { series: DriverSeries }) {
  const { t } = useTranslation('series');
  const name = useMemberName(series.terms.riderId);
  const { canOffer } = useDriverReadiness();
  const form = useRegularOfferForm(series);
  const hasNoWeekdays = form.weekdays.length === 0;

  return (
    <Stack gap="sm">
      <SectionHeading title={t('drive.regularTitle')} />
      <Card>
        <WeekdayPicker
          label={t('days')}
          value={form.weekdays}
          enabledWeekdays={form.seriesWeekdays}
          error={hasNoWeekdays ? t('daysRequired') : undefined}
          onChange={form.setWeekdays}
        />
        <Text variant="caption" color="textSecondary">
          {t('drive.regularHint', { name })}
        </Text>
        <ErrorNotice error={form.error} />
        <Button
          label={series.offer ? t('drive.agreeAgain') : t('drive.offer')}
          requiresNetwork
          isDisabled={!canOffer || hasNoWeekdays}
          isLoading={form.isSending}
          onPress={form.sendOffer}
        />
      </Card>
    </Stack>
  );
}
