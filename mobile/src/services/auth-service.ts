export interface AuthService {
  /** Reports the user once the stored session is restored, then on each change. */
  onUserChange(listener: (userId: string | null) => void): () => void;
  /** Waits for the stored session to be restored. */
  getUserId(): Promise<string | null>;
  getIdToken(): Promise<string | null>;
  signInWithToken(customToken: string): Promise<void>;
  /** Screens call `useSignOut`, which first releases what the user holds on this phone. */
  signOut(): Promise<void>;
}
