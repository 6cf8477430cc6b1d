import { randomUUID } from 'node:crypto';

import type { Vehicle } from '@liftgate/domain/documents/user';
import { type ApiRouter, apiRouter } from '@liftgate/functions/src/api/router';
import { findOrCreateUser } from '@liftgate/functions/src/modules/auth/find-or-create-user';

import { getDevServices } from '../../functions/dev-services';

export interface Profile {
  name: string;
  /** Defaults to a new address, so that tests can repeat a name. */
  email?: string;
  unit: string;
  phone: string;
  vehicle?: Vehicle;
}

/** Calls the real procedures in this process. */
export type Api = ReturnType<ApiRouter['createCaller']>;

export interface Person extends Profile {
  id: string;
  email: string;
  api: Api;
}

export function createApi(userId: string): Api {
  return apiRouter.createCaller({ services: getDevServices(), userId });
}

/** Creates an account with no membership, as a first sign-in does. */
export async function createPerson(profile: Profile): Promise<Person> {
  const email = profile.email ?? `user-${randomUUID().slice(0, 8)}@example.com`;
  const id = await findOrCreateUser(getDevServices(), email, 'en-GB');
  return { ...profile, id, email, api: createApi(id) };
}
