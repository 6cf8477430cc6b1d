import { useOverlays } from '../components/shared/overlay-provider';
import { useServices } from '../contexts/services-context';

/** Returns the function that opens this app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { links } = useServices();
  const { showError } = useOverlays();
  return () => void links.openSettings().catch(showError);
}
