import { addDriver } from '../seed/builders/communities';
import { createApi } from '../seed/builders/people';
import { getDevServices } from './dev-services';
import { readDevState, updateDevState } from './dev-state';

const NEIGHBOUR_PROFILE = {
  name: 'Sam Fischer',
  unit: '40',
  phone: '+49 171 3920060',
  vehicle: { make: 'VW', model: 'Touran', colour: 'Red', plate: 'NB SF 700', seats: 7 },
};

async function addNeighbour(communityId: string): Promise<string> {
  const { database } = getDevServices();
  const inviteCode = (await database.collection('inviteCodes').doc(communityId).get()).data();
  const admins = await database
    .collection('memberships')
    .where('communityId', '==', communityId)
    .where('role', '==', 'admin')
    .where('status', '==', 'approved')
    .limit(1)
    .get();
  const adminId = admins.docs[0]?.id;
  if (!inviteCode || !adminId) throw new Error(`Community ${communityId} is closed.`);

  const community = {
    id: communityId,
    inviteCode: inviteCode.code,
    admin: { api: createApi(adminId) },
  };
  const { id } = await addDriver(community, NEIGHBOUR_PROFILE);
  updateDevState({ neighbourIds: { ...readDevState().neighbourIds, [communityId]: id } });
  return id;
}

/** Offers on the rider's earliest open request, as a neighbour whom the autopilot then drives. */
export async function offerAsNeighbour(riderId: string): Promise<void> {
  const { docs } = await getDevServices()
    .database.collection('openRequests')
    .where('riderId', '==', riderId)
    .orderBy('scheduledAt')
    .limit(1)
    .get();
  const request = docs[0]?.data();
  if (!request) throw new Error('Request a ride first.');

  const { communityId } = request;
  const neighbourId = readDevState().neighbourIds[communityId] ?? (await addNeighbour(communityId));
  await createApi(neighbourId).offers.offerRide({ rideId: request.id });
}
