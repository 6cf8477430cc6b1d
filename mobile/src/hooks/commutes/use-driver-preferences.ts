import { DEFAULT_REQUEST_ALERT_MODE } from '@liftgate/domain/commutes';
import type { DriverPreferences } from '@liftgate/domain/documents/commute';

import { useUserId } from '../../contexts/session-context';
import { useLiveDocument } from '../data/use-live-document';

const DEFAULT_PREFERENCES: Pick<DriverPreferences, 'commutes' | 'requestAlerts'> = {
  commutes: [],
  requestAlerts: DEFAULT_REQUEST_ALERT_MODE,
};

/** The document does not exist until the first save, so the defaults apply. */
export function useDriverPreferences() {
  const result = useLiveDocument('driverPreferences', useUserId());
  return { ...result, data: result.data === null ? DEFAULT_PREFERENCES : result.data };
}
