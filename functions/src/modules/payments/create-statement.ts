import type { Community } from '@liftgate/domain/documents/community';
import type { RideTransaction } from '@liftgate/domain/documents/payment';
import { getMinorDigits, toMajorUnits } from '@liftgate/domain/money';
import { getPaymentReference } from '@liftgate/domain/payment-rules';
import { getPeriodRange, type Period, type TimeRange } from '@liftgate/domain/periods';
import { type EpochMs, HOUR_MS } from '@liftgate/domain/time';
import { stringify } from 'csv-stringify/sync';
import { DateTime } from 'luxon';

import type { MemberContext } from '../../api/trpc';
import { listAll } from '../../database/bulk-operations';
import { translateText } from '../../locales/translate';
import { getCommunity } from '../communities/get-community';
import { consumeRateLimit, type RateLimit } from '../rate-limits/consume-rate-limit';

const STATEMENT_LIMIT: RateLimit = { name: 'statement', maxCount: 20, windowMs: HOUR_MS };

const COLUMNS = [
  'date',
  'reference',
  'kind',
  'neighbour',
  'status',
  'currency',
  'amount',
  'received',
  'paid',
] as const;

function listPayments(
  { services, userId, communityId }: MemberContext,
  { startMs, endMs }: TimeRange,
): Promise<RideTransaction[]> {
  const query = services.database
    .collection('transactions')
    .where('communityId', '==', communityId)
    .where('partyIds', 'array-contains', userId)
    .where('createdAt', '>=', startMs)
    .where('createdAt', '<', endMs)
    .orderBy('createdAt', 'desc');
  return listAll(query);
}

/** Leaves out anyone who has left the community, as the security rules do. */
async function getMemberNames(
  { services, communityId }: MemberContext,
  userIds: string[],
): Promise<Map<string, string>> {
  const users = services.database.collection('users');
  const snapshots = await Promise.all([...new Set(userIds)].map((id) => users.doc(id).get()));
  return new Map(
    snapshots.flatMap((snapshot) => {
      const user = snapshot.data();
      if (user?.communityId !== communityId) return [];
      // Some locales' spreadsheets split on ";", which would let a name start an unescaped cell.
      return [[user.id, user.name.replaceAll(';', ' ')]];
    }),
  );
}

function formatLocalTime(time: EpochMs, { timeZone }: Community, format: string): string {
  return DateTime.fromMillis(time, { zone: timeZone, locale: 'en' }).toFormat(format);
}

/** `received` and `paid` are filled for succeeded payments only, so they sum to the wallet's totals. */
export async function createStatement(
  context: MemberContext,
  { period, language }: { period: Period; language: string },
) {
  const { services, userId, communityId } = context;
  await consumeRateLimit(services, STATEMENT_LIMIT, userId);
  const community = await getCommunity(services, communityId);
  const range = getPeriodRange(period, services.clock.getTime(), community.timeZone);
  const payments = await listPayments(context, range);
  const names = await getMemberNames(
    context,
    payments.flatMap((payment) => payment.partyIds),
  );

  const rows = payments.map((payment): Record<(typeof COLUMNS)[number], string> => {
    const { amountMinor, currency, status } = payment;
    const isDriver = payment.driverId === userId;
    const amount = toMajorUnits(amountMinor, currency).toFixed(getMinorDigits(currency));
    return {
      date: formatLocalTime(payment.createdAt, community, 'yyyy-MM-dd HH:mm'),
      reference: getPaymentReference(payment),
      kind: translateText(language, `statement.${payment.kind}`),
      neighbour:
        names.get(isDriver ? payment.riderId : payment.driverId) ??
        translateText(language, 'statement.formerNeighbour'),
      status: translateText(language, `statement.${status}`),
      currency,
      amount,
      received: status === 'succeeded' && isDriver ? amount : '',
      paid: status === 'succeeded' && !isDriver ? amount : '',
    };
  });

  const text = stringify(rows, {
    header: true,
    columns: COLUMNS.map((key) => ({ key, header: translateText(language, `statement.${key}`) })),
    // Excel needs the byte order mark to read UTF-8, and would run a name that starts with "=".
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
  const suffixFormat = period.endsWith('Month') ? 'yyyy-MM' : 'yyyy';
  const fileName = translateText(language, 'statement.fileName', {
    period: formatLocalTime(range.startMs, community, suffixFormat),
  });
  return { fileName, text, rowCount: rows.length };
}
