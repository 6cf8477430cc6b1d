import type { Coordinates } from '@liftgate/domain/geography';

/**
 * `undetermined` means that a request will show the system prompt. `denied` (which includes
 * approximate location only) and `disabled` (off for the whole phone) need a change in Settings.
 */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'disabled';

/** The text of the notification that Android shows for as long as the location is shared. */
export interface SharingNotice {
  title: string;
  body: string;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt. Explain why to the user first. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when the permission is not granted or the phone has no fix. */
  getCurrentPosition(): Promise<Coordinates>;
  /** Writes a ping for the ride every 5 s, also in the background. Safe to call again. */
  startSharing(rideId: string, notice: SharingNotice): Promise<void>;
  /** Does nothing when no ride is being shared. */
  stopSharing(): Promise<void>;
}
