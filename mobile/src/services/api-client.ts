import { API_VERSION, API_VERSION_HEADER } from '@liftgate/domain/api-version';
import type { ApiRouter } from '@liftgate/functions/src/api/router';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';

import type { AuthService } from './auth-service';
import type { ServerClock } from './clock';

export type ApiClient = TRPCClient<ApiRouter>;

export const API_TIMEOUT_MS = 20_000;

interface ApiClientOptions {
  apiUrl: string;
  auth: Pick<AuthService, 'getIdToken'>;
  clock: ServerClock;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error('Aborted while waiting for the ID token.')),
    );
  });
}

export function createApiClient({ apiUrl, auth, clock }: ApiClientOptions): ApiClient {
  async function fetchWithTimeout(url: RequestInfo | URL, init?: RequestInit) {
    // Expo's `fetch` resolves on the headers, so the timeout must stay armed for the body.
    const signal = AbortSignal.timeout(API_TIMEOUT_MS);
    // Firebase Auth's own timeout for a token refresh is 60 s on React Native.
    const idToken = await Promise.race([auth.getIdToken(), rejectOnAbort(signal)]);
    const headers = { ...init?.headers, ...(idToken && { authorization: `Bearer ${idToken}` }) };

    const sentAtMs = Date.now();
    const response = await fetch(url, { ...init, headers, signal });
    const serverTimeMs = Number(response.headers.get('x-server-time'));
    if (serverTimeMs > 0) {
      clock.recordServerTime({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() });
    }
    return response;
  }

  return createTRPCClient<ApiRouter>({
    links: [
      httpLink({
        url: `${apiUrl}/trpc`,
        fetch: fetchWithTimeout,
        // A query in the URL would put addresses in the platform's request log.
        methodOverride: 'POST',
        headers: { [API_VERSION_HEADER]: String(API_VERSION) },
      }),
    ],
  });
}
