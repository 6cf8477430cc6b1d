import { SAMPLE_WAYPOINTS } from '../../fakes/server/sample-waypoints';
import { addMember, createCommunity, prepareToDrive, prepareToRide } from '../builders/communities';
import { TEST_LOGINS } from '../test-logins';

export type Residents = Awaited<ReturnType<typeof seedResidents>>;

export async function seedResidents() {
  const community = await createCommunity(TEST_LOGINS.helga);
  const helga = community.admin;
  const maya = await addMember(community, TEST_LOGINS.maya);
  const jonas = await addMember(community, TEST_LOGINS.jonas);
  const priya = await addMember(community, TEST_LOGINS.priya);
  const lena = await addMember(community, TEST_LOGINS.lena);

  for (const rider of [helga, maya, jonas, priya, lena]) await prepareToRide(rider);
  for (const driver of [maya, jonas, priya]) await prepareToDrive(driver);
  await maya.api.accounts.updateHome({ home: SAMPLE_WAYPOINTS.home });
  await helga.api.admin.updateSafetySettings({ gatehousePhone: '0171 3920099' });
  return { community, helga, maya, jonas, priya, lena };
}
