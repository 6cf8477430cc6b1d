import { getPaymentReference } from '@liftgate/domain/payment-rules';
import { expect, test } from 'vitest';

import { createMember } from '../../../../tests/support/members';
import { createDeclinedRide, createPaidRide } from '../../../../tests/support/payments';

async function getStatementLines(user, period = 'thisMonth') {
  const { text } = await user.api.payments.createStatement({ period });
  return text.split('\r\n').slice(1, -1);
}

test("lists the driver's earnings in the community's time", async () => {
  const { driver, rideId } = await createPaidRide();

  const statement = await driver.api.payments.createStatement({ period: 'thisMonth' });

  expect(statement).toEqual({
    fileName: 'liftgate-statement-2027-02.csv',
    rowCount: 1,
    text:
      '\uFEFFDate,Reference,Type,Neighbour,Status,Currency,Amount,Received,Paid\r\n' +
      `2027-02-01 07:00,${getPaymentReference({ id: rideId })},Fuel share,Maya Okafor,Paid,EUR,6.15,6.15,\r\n`,
  });
});

test('leaves a failed payment out of the Received and Paid columns', async () => {
  const { rider } = await createDeclinedRide();

  expect(await getStatementLines(rider)).toEqual([expect.stringMatching(/,Failed,EUR,6\.15,,$/)]);
});

test('keeps a name that looks like a formula as text', async () => {
  const { backend, rider, driver } = await createPaidRide();
  await backend.database.doc(`users/${driver.id}`).update({ name: '=SUM(1,2);=A1' });

  expect(await getStatementLines(rider)).toEqual([expect.stringContaining(`,"'=SUM(1,2) =A1",`)]);
});

test('does not name a neighbour who has left', async () => {
  const { backend, rider, driver } = await createPaidRide();
  await backend.database.doc(`users/${driver.id}`).update({ communityId: null });

  expect(await getStatementLines(rider)).toEqual([expect.stringContaining(',Former neighbour,')]);
});

test('leaves out other periods', async () => {
  const { driver } = await createPaidRide();

  expect(await getStatementLines(driver, 'lastMonth')).toEqual([]);
});

test("leaves out other members' payments", async () => {
  const { backend } = await createPaidRide();

  expect(await getStatementLines(await createMember(backend))).toEqual([]);
});
