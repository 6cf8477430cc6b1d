import type { Quote } from '@liftgate/domain/fare';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuoteState } from '../../hooks/rides/use-quote';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { useScreenReaderMessage } from '../../hooks/use-screen-reader-message';
import { getErrorMessage, getErrorReason } from '../../utils/error-message';
import { formatDistance, formatDuration, formatMoney } from '../../utils/format-number';
import { joinDetails } from '../../utils/format-text';
import { Notice } from '../shared/notice';
import { Skeleton, SkeletonGroup } from '../shared/skeleton';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

const SUMMARY_HEIGHT = 50;

export function QuoteSummary({ state, isRepeating }: { state: QuoteState; isRepeating: boolean }) {
  const { t } = useTranslation(['rides', 'common', 'series']);

  switch (state.status) {
    case 'incomplete':
      return <Notice tone="neutral" message={t('request.quoteHint')} />;
    case 'offline':
      return <Notice tone="neutral" message={t('request.quoteOffline')} />;
    case 'unavailable':
      return (
        <Notice
          tone="error"
          title={t('request.unavailable')}
          message={getErrorMessage(state.error)}
          action={
            isOffRoad(state.error)
              ? undefined
              : { label: t('common:actions.retry'), onPress: state.retry }
          }
        />
      );
    case 'loading':
      return <QuoteSkeleton />;
    case 'ready':
      return (
        <QuoteFigures
          quote={state.quote}
          shareLabel={isRepeating ? t('series:repeat.share') : t('request.share')}
        />
      );
  }
}

function QuoteFigures({ quote, shareLabel }: { quote: Quote; shareLabel: string }) {
  const hasLargeText = useHasLargeText();
  const contribution = formatMoney(quote.contributionMinor, quote.currency);
  useScreenReaderMessage(joinDetails(shareLabel, contribution));

  if (hasLargeText) {
    return (
      <Row accessible gap="sm" justify="space-between">
        <Text variant="caption" color="textSecondary">
          {shareLabel}
        </Text>
        <Text variant="subheading" color="primary" style={styles.amount}>
          {contribution}
        </Text>
      </Row>
    );
  }

  return (
    <Row justify="space-between" align="flex-end" style={styles.summary}>
      <Stack fill>
        <TripFigures quote={quote} />
      </Stack>
      <Stack accessible gap="none" align="flex-end">
        <Text variant="caption" color="textSecondary">
          {shareLabel}
        </Text>
        <Text variant="headline" color="primary">
          {contribution}
        </Text>
      </Stack>
    </Row>
  );
}

/** For a form's scrolling body: what `QuoteSummary` leaves out of the footer when text is large. */
export function QuoteDetails({ state }: { state: QuoteState }) {
  const hasLargeText = useHasLargeText();
  return hasLargeText && state.status === 'ready' ? <TripFigures quote={state.quote} /> : null;
}

function TripFigures({ quote }: { quote: Quote }) {
  const { t } = useTranslation('rides');
  return (
    <Stack gap="none">
      <Text variant="label">
        {joinDetails(formatDistance(quote.distanceKm), formatDuration(quote.durationMin))}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('request.equivalentFare')}{' '}
        <Text variant="caption" color="textSecondary" style={styles.struck}>
          {formatMoney(quote.equivalentFareMinor, quote.currency)}
        </Text>
      </Text>
    </Stack>
  );
}

function QuoteSkeleton() {
  return (
    <SkeletonGroup>
      <Row justify="space-between" style={styles.summary}>
        <Stack gap="sm" fill>
          <Skeleton width="45%" height={12} />
          <Skeleton width="70%" height={12} />
        </Stack>
        <Skeleton width={84} height={32} />
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SUMMARY_HEIGHT },
  amount: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});

/** Only another address fixes these, so a retry is not offered. */
function isOffRoad(error: unknown): boolean {
  const reason = getErrorReason(error);
  return reason === 'pickupOffRoad' || reason === 'destinationOffRoad';
}
