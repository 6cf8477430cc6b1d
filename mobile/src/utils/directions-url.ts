import type { Coordinates } from '@liftgate/domain/geography';
import { Platform } from 'react-native';

/** Android opens a `geo:` link in whichever maps app the driver prefers. */
export function createDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
}
