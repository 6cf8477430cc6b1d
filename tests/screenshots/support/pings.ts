import { Timestamp } from 'firebase-admin/firestore';

import { getDevServices } from '../../../dev/functions/dev-services';

export function writePing(ride, position, ageMs = 0) {
  const { lat, lng, heading = null } = position;
  const at = Timestamp.fromMillis(Date.now() - ageMs);
  const reference = getDevServices().database.collection('pings').doc(ride.id);
  return reference.set({ driverId: ride.driverId, lat, lng, heading, at });
}
