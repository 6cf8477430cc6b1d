import { uploadDocument } from './applications';
import { COMMUNITY_ID } from './members';

export function requireLicenceChecks({ database }, communityId = COMMUNITY_ID) {
  return database
    .doc(`communities/${communityId}`)
    .update({ 'safety.isLicenceCheckRequired': true });
}

/** Returns the reference that an admin decides on. */
export async function submitLicence(backend, driver, { expiryDate = '2030-05-31', bytes } = {}) {
  const { id: documentId } = await uploadDocument(driver, bytes, 'licence.pdf');
  await driver.api.licences.submitLicence({ documentId, expiryDate });
  return { userId: driver.id, submittedAt: backend.clock.getTime() };
}
