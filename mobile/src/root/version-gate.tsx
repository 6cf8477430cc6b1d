import { API_VERSION } from '@liftgate/domain/api-version';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApi } from '../contexts/api-context';
import { UpdateRequiredScreen } from '../screens/status/update-required-screen';

/**
 * Renders `children` without waiting for the answer. The call runs at launch, on reconnection and
 * on each return to the app, so it also sets the clock and warms the function before the first tap.
 */
export function VersionGate({ children }: { children: ReactNode }) {
  const { data: minimumVersion = 0 } = useQuery(
    useApi().status.getMinimumApiVersion.queryOptions(),
  );
  return API_VERSION < minimumVersion ? <UpdateRequiredScreen /> : children;
}
