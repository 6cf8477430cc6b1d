import type { ReadFault } from '../fakes/app/faulty-document-store';

export interface LaunchOptions {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
  /** A custom token to sign in with before the first render. */
  signInToken: string | null;
  isPanelVisible: boolean;
  readFault?: ReadFault;
}

declare global {
  /** Set by the browser tests before the bundle loads, so that one export serves any ports. */
  var liftgateLaunchOptions: LaunchOptions | undefined;
}

export const launchOptions: LaunchOptions = globalThis.liftgateLaunchOptions ?? {
  host: process.env.EXPO_PUBLIC_DEV_HOST ?? '127.0.0.1',
  authPort: Number(process.env.EXPO_PUBLIC_AUTH_PORT ?? 9099),
  firestorePort: Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT ?? 8080),
  functionsPort: Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT ?? 5001),
  signInToken: null,
  isPanelVisible: true,
};
