import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/services-context';

/** Works offline too. The user's data leaves the phone when Auth reports the change. */
export function useSignOut() {
  const { auth, location } = useServices();
  return useMutation({
    async mutationFn() {
      await location.stopSharing();
      await auth.signOut();
    },
  });
}
