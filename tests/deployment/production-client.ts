import { randomUUID } from 'node:crypto';

import type { ApiRouter } from '@liftgate/functions/src/api/router';
import { createTRPCClient, httpLink } from '@trpc/client';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { onTestFinished } from 'vitest';

import { listEmails } from '../../dev/functions/inbox';
import { getFunctionUrl, PROJECT_ID } from '../../dev/functions/project';
import { getStackSettings } from '../../dev/functions/stack-settings';

/** Reaches the production functions as a phone does: over HTTP, and through the security rules. */
function createClient() {
  const { ports } = getStackSettings();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  onTestFinished(() => deleteApp(app));
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, '127.0.0.1', ports.firestore);

  const link = httpLink({
    url: `${getFunctionUrl('127.0.0.1', ports.functions, 'handleApiRequest')}/trpc`,
    methodOverride: 'POST',
    headers: async () =>
      auth.currentUser ? { authorization: `Bearer ${await auth.currentUser.getIdToken()}` } : {},
  });
  return { auth, firestore, api: createTRPCClient<ApiRouter>({ links: [link] }) };
}

/** Signs a new user in with the code that the local SMTP server received. */
export async function signInByEmail() {
  const client = createClient();
  const email = `${randomUUID()}@example.com`;
  await client.api.auth.requestSignInCode.mutate({ email });
  const [code] = listEmails()
    .find(({ to }) => to === email)
    .subject.match(/\d{6}/);
  const { customToken } = await client.api.auth.verifySignInCode.mutate({ email, code });
  const { user } = await signInWithCustomToken(client.auth, customToken);
  return { ...client, id: user.uid, email, code };
}
