import { addApplicant, addMember } from '../../dev/seed/builders/communities';
import { createPerson } from '../../dev/seed/builders/people';
import { PROFILES } from '../../dev/seed/profiles';
import {
  chooseFile,
  chooseGate,
  fillResidentFields,
  getField,
  SAMPLE_PDF,
} from '../e2e/support/communities';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getShownText } from '../e2e/support/locators';
import { pressButton } from '../e2e/support/user-actions';
import { capture } from './support/capture';

const SPECIMEN_CARD_HTML = `<body style="margin:0;padding:48px;background:#DDE7F5;font:28px sans-serif">
  <h2>SPECIMEN IDENTITY CARD</h2><p>Samir Aziz</p><p>Walter-Karbe-Weg 22</p></body>`;

async function createSpecimenPhoto(browser) {
  const page = await browser.newPage({ viewport: { width: 640, height: 400 }, isMobile: false });
  await page.setContent(SPECIMEN_CARD_HTML);
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'id.png', mimeType: 'image/png', buffer };
}

test('creating a community', async ({ openPhone }) => {
  const page = await openPhone(await createPerson(PROFILES.helga));
  await expect(getButton(page, 'Create a community')).toBeVisible();
  await capture(page, 'community-choice', { small: true });

  await pressButton(page, 'Create a community');
  await pressButton(page, 'Create community');
  await capture(page, 'community-create-errors');

  await getField(page, 'Community name').fill('Linden Park');
  await chooseGate(page);
  await fillResidentFields(page, PROFILES.helga);
  await getField(page, 'Community name').scrollIntoViewIfNeeded();
  await capture(page, 'community-create', { small: true });

  await pressButton(page, /^Currency/);
  await getField(page, 'Search currencies').fill('eu');
  await capture(page, 'community-currency');

  await page.getByRole('radio', { name: 'Euro, EUR' }).click();
  await pressButton(page, 'Create community');
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await capture(page, 'community-created', { small: true });
});

test('joining a community', async ({ browser, community, openPhone }) => {
  const page = await openPhone(await createPerson(PROFILES.samir), { path: 'join?code=ABCD2345' });
  await pressButton(page, 'Continue');
  await expect(getShownText(page, 'Code not recognised')).toBeVisible();
  await capture(page, 'community-join-unknown-code');

  await getField(page, 'Invite code').fill(community.inviteCode);
  await pressButton(page, 'Continue');
  await fillResidentFields(page, PROFILES.samir);
  await capture(page, 'community-apply', { small: true });

  await chooseFile(page, 'PDF file', { ...SAMPLE_PDF, buffer: Buffer.from('Shopping list') });
  await page.getByText(/isn’t a PDF, JPEG or PNG/).scrollIntoViewIfNeeded();
  await capture(page, 'community-apply-wrong-type');

  await page.route('**/identityDocuments.completeUpload', () => {}, { times: 1 });
  await chooseFile(page, 'PDF file', SAMPLE_PDF);
  await expect(page.getByText(/^Uploading · 50%/)).toBeVisible();
  await capture(page, 'community-apply-uploading');

  await pressButton(page, 'Remove this file');
  await chooseFile(page, 'Photos', await createSpecimenPhoto(browser));
  await expect(getButton(page, 'View photo.jpg')).toBeVisible();
  await page.getByRole('checkbox').click();
  await capture(page, 'community-apply-photo');

  await pressButton(page, 'View photo.jpg');
  await expect(page.getByRole('img', { name: 'Photo of the ID document' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture(page, 'document-image');
});

test('pending and rejected', async ({ community, openPhone }) => {
  const applicant = await addApplicant(community);
  const page = await openPhone(applicant);
  await expect(getShownText(page, 'Application sent')).toBeVisible();
  await capture(page, 'community-pending', { small: true });

  await community.admin.api.admin.rejectApplication({
    ...applicant.application,
    reason: 'Unit not found',
  });
  await expect(getShownText(page, 'Unit not found')).toBeVisible();
  await capture(page, 'community-rejected');
});

test('suspended', async ({ community, openPhone }) => {
  const member = await addMember(community);
  await community.admin.api.admin.suspendMember({ userId: member.id, reason: 'Moved out' });
  const page = await openPhone(member);
  await expect(getShownText(page, 'Moved out')).toBeVisible();
  await capture(page, 'community-suspended');
});
