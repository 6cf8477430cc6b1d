export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
