import { getDevServices } from '../../dev/functions/dev-services';
import { listEmails } from '../../dev/functions/inbox';
import { updateDevState } from '../../dev/functions/dev-state';
import { addRider } from '../../dev/seed/builders/communities';
import { expect, test } from './support/fixtures';
import { waitForSignInCode } from './support/inbox';
import { getButton, getShownText } from './support/locators';
import { pressButton } from './support/user-actions';

test('a Spanish phone gets its sign-in email and its fare in Spanish', async ({
  community,
  openPhone,
}) => {
  updateDevState({ routing: 'fake' });
  const { email } = await addRider(community);
  const page = await openPhone(null, { locale: 'es-ES' });

  await page.getByLabel('Correo', { exact: true }).fill(email);
  await pressButton(page, 'Enviarme un código');
  const code = await waitForSignInCode(email);
  expect(listEmails().find(({ to }) => to === email).subject).toBe(
    `${code} es tu código de acceso a Liftgate`,
  );
  await page.getByLabel('Código de acceso').fill(code);

  await pressButton(page, '¿Adónde?');
  await page.getByLabel('Busca una dirección').fill('Flughafen');
  await getButton(page, /^Flughafen/)
    .first()
    .click();
  await expect(getShownText(page, '6,15 €')).toBeVisible();
});

test('the language of mail follows a phone that is already signed in', async ({
  community,
  openPhone,
}) => {
  const rider = await addRider(community);
  const details = getDevServices().database.collection('userDetails').doc(rider.id);

  const page = await openPhone(rider, { locale: 'es-MX' });

  await expect(getButton(page, '¿Adónde?')).toBeVisible();
  await expect.poll(async () => (await details.get()).data().language).toBe('es-MX');
});
