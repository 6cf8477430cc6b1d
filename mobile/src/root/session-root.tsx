import { useEffect, useState } from 'react';

import { useOverlays } from '../components/shared/overlay-provider';
import { useServices } from '../contexts/services-context';
import { UserScopeContext } from '../contexts/session-context';
import { RootNavigator } from '../navigation/root-navigator';
import { watchUserScope, type UserScope } from '../services/user-scope';
import { DataProvider } from './data-provider';
import { SessionProvider } from './session-provider';
import { SignedInApp } from './signed-in-app';
import { VersionGate } from './version-gate';

export function SessionRoot() {
  const services = useServices();
  const [scope, setScope] = useState<UserScope | null>();
  useEffect(() => watchUserScope(services, setScope), [services]);

  // Dialogs are drawn above the session, and hold its names, addresses and actions.
  const { closeDialog } = useOverlays();
  useEffect(() => closeDialog, [closeDialog, scope]);

  // The splash screen is still showing.
  if (scope === undefined) return null;

  return (
    <DataProvider key={scope?.id} storage={scope?.storage ?? null}>
      <VersionGate>
        {scope ? (
          <UserScopeContext value={scope}>
            <SessionProvider>
              <SignedInApp />
            </SessionProvider>
          </UserScopeContext>
        ) : (
          <RootNavigator stackName="signedOut" />
        )}
      </VersionGate>
    </DataProvider>
  );
}
