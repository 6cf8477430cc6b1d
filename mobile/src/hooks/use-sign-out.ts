import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/services-context';

/** Works offline too. The user's data leaves the phone when Auth reports the change. */
export function useSignOut() {
  const { auth, location, push } = useServices();
  return useMutation({
    async mutationFn() {
      // A failure to release either must not keep the user signed in.
      await Promise.allSettled([location.stopSharing(), push.unregisterDevice()]);
      await auth.signOut();
    },
  });
}
