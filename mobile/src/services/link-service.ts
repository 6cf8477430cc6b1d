export interface LinkService {
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports deep links opened while the app runs. Returns the unsubscribe function. */
  onUrl(listener: (url: string) => void): () => void;
  /** Hands an https:, tel: or maps URL to another app. Rejects when no app accepts it. */
  openUrl(url: string): Promise<void>;
  /** This app's page in the phone's app store, or null when the build names none. */
  storeUrl: string | null;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
