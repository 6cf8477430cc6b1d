import { Alerts, PickupReminders } from '../components/notifications/alert-tasks';
import { LocationSharing } from '../components/tracking/location-sharing';
import { useSession, type Session } from '../contexts/session-context';
import { useAdminCacheCleanup } from '../hooks/admin/use-admin-cache-cleanup';
import { RootNavigator } from '../navigation/root-navigator';
import type { StackName } from '../navigation/stacks';

function getStackName({ membership }: Session): StackName {
  if (!membership || membership.status === 'left') return 'noCommunity';
  return membership.status === 'approved' ? 'approved' : 'unapproved';
}

export function SignedInApp() {
  const stackName = getStackName(useSession());
  useAdminCacheCleanup();
  return (
    <>
      {stackName === 'approved' && <LocationSharing />}
      {stackName === 'approved' && <PickupReminders />}
      <RootNavigator key={stackName} stackName={stackName}>
        {stackName !== 'noCommunity' && <Alerts />}
      </RootNavigator>
    </>
  );
}
