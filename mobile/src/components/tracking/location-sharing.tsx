import { useLocationSharing } from '../../hooks/tracking/use-location-sharing';

/** Mounted once for an approved member, so that sharing does not depend on the open screen. */
export function LocationSharing() {
  useLocationSharing();
  return null;
}
