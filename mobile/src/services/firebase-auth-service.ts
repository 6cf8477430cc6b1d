import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import type { AuthService } from './auth-service';

export function createFirebaseAuthService(auth: Auth): AuthService {
  async function getUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  return {
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    getUserId: async () => (await getUser())?.uid ?? null,
    getIdToken: async () => (await getUser())?.getIdToken() ?? null,
    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
  };
}
