import { once } from 'node:events';

import { API_VERSION_HEADER, MINIMUM_API_VERSION } from '@liftgate/domain/api-version';
import express from 'express';
import { AuthClientErrorCode, FirebaseAuthError } from 'firebase-admin/auth';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { createRideScenario, TRIP } from '../../../tests/support/rides';
import { MAX_REQUEST_SIZE_BYTES } from './create-context';
import { createHttpApp } from './create-http-app';

const OUTDATED_HEADERS = { [API_VERSION_HEADER]: String(MINIMUM_API_VERSION - 1) };

/** Serves the API to a signed-in rider, behind a parser that sets `rawBody` as the platform does. */
async function startServer() {
  const { backend, rider } = await createRideScenario();
  const auth = { verifyIdToken: async () => ({ uid: rider.id }) };
  const readBody = express.text({
    type: '*/*',
    limit: '32mb',
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  });
  const server = express()
    .use(readBody, createHttpApp({ ...backend, auth }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}`;
  async function callProcedure({ path = 'rides.getQuote', body = JSON.stringify(TRIP), headers }) {
    const response = await fetch(`${url}/trpc/${path}`, {
      method: 'POST',
      headers: { authorization: 'Bearer token', 'content-type': 'application/json', ...headers },
      body,
    });
    return [response.status, (await response.json()).error?.data.reason];
  }
  return { backend, auth, url, callProcedure };
}

test.each([
  ['malformed JSON', { body: '{"seats":' }, 400],
  ['an empty body', { body: '' }, 400],
  ['a JSON value that is no object', { body: '"ride"' }, 400],
  ['deeply nested JSON', { body: '['.repeat(100_000) + ']'.repeat(100_000) }, 400],
  ['a malformed form', { headers: { 'content-type': 'multipart/form-data' } }, 400],
  ['an unknown content type', { headers: { 'content-type': 'text/html' } }, 415],
  ['an unknown procedure', { path: 'rides.constructor' }, 404],
  ['a batch', { path: 'rides.getQuote,rides.getQuote?batch=1' }, 400],
])('refuses %s', async (_name, request, expectedStatus) => {
  const { callProcedure } = await startServer();

  expect(await callProcedure(request)).toEqual([expectedStatus, 'invalidInput']);
});

test('refuses a body over the size limit', async () => {
  const { callProcedure } = await startServer();
  const body = JSON.stringify(TRIP).padEnd(MAX_REQUEST_SIZE_BYTES + 1);

  expect(await callProcedure({ body })).toEqual([413, 'requestTooLarge']);
});

test.each(['/trpc/%E0', '/identity-documents/%E0'])(
  'refuses the malformed path %s',
  async (path) => {
    const { url } = await startServer();

    const response = await fetch(url + path);

    expect(response.status).toBe(400);
    expect(await response.text()).not.toContain('URIError');
  },
);

test('refuses an app below the minimum API version', async () => {
  const { callProcedure } = await startServer();

  expect(await callProcedure({ headers: OUTDATED_HEADERS })).toEqual([412, 'appOutdated']);
});

test('returns the minimum API version to an outdated app', async () => {
  const { callProcedure } = await startServer();
  const request = { path: 'status.getMinimumApiVersion', headers: OUTDATED_HEADERS };

  expect(await callProcedure(request)).toEqual([200, undefined]);
});

test.each([
  ['Firebase ID token has invalid signature.', [401, 'signedOut']],
  ['Error fetching public keys for Google certs: 503', [500, 'internal']],
  ['Error while making request: socket hang up', [500, 'internal']],
])('answers the token check’s error "%s" with %j', async (message, expectedResponse) => {
  const { auth, callProcedure } = await startServer();
  const error = new FirebaseAuthError(AuthClientErrorCode.INVALID_ARGUMENT, message);
  auth.verifyIdToken = () => Promise.reject(error);

  expect(await callProcedure({})).toEqual(expectedResponse);
});

test('does not blame the caller for a service’s unexpected response', async () => {
  const { backend, callProcedure } = await startServer();
  backend.routing.getRoute = async () => z.number().parse('no route');

  expect(await callProcedure({})).toEqual([500, 'internal']);
});
