import { API_VERSION } from '@liftgate/domain/api-version';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { z } from 'zod';

import { createMemoryStorage } from '../../tests/test-services';
import { API_TIMEOUT_MS, createApiClient } from './api-client';
import { createServerClock } from './clock';
import { createBackendServices } from './firebase-backend';
import { createPersistOptions, createQueryClient, PERSISTED_QUERY } from './query-cache';
import { createStoredFormat } from './stored-format';

jest.mock('firebase/app', () => ({}));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => jest.useRealTimers());

describe('the server clock', () => {
  test.each([
    ['a phone that is right, after a slow response', 996_000, 1_000_000],
    ['a phone that is behind', 1_600_000, 1_600_000],
    ['a phone that is ahead', 395_000, 400_000],
  ])('gives the server’s time on %s', (_name, serverTimeMs, expectedNowMs) => {
    const clock = createServerClock();

    clock.recordServerTime({ serverTimeMs, sentAtMs: 995_000, receivedAtMs: 1_000_000 });

    expect(clock.getNow()).toBe(expectedNowMs);
  });
});

describe('the API client', () => {
  function callApi(respond, getIdToken = async () => 'id-token') {
    const clock = createServerClock();
    globalThis.fetch = jest.fn(respond);
    const auth = { getIdToken };
    const api = createApiClient({ apiUrl: 'https://api.test', auth, clock });
    return { clock, result: api.status.getMinimumApiVersion.query() };
  }

  const respondWithTime = async () => ({
    headers: new Map([['x-server-time', '5000000']]),
    json: async () => ({ result: { data: 1 } }),
  });

  test('posts a query with the ID token', async () => {
    await callApi(respondWithTime).result;

    expect(fetch.mock.lastCall).toMatchObject([
      'https://api.test/trpc/status.getMinimumApiVersion',
      { method: 'POST', headers: { authorization: 'Bearer id-token' } },
    ]);
  });

  test('states the app’s API version', async () => {
    await callApi(respondWithTime).result;

    expect(fetch.mock.lastCall[1].headers).toMatchObject({ 'x-api-version': String(API_VERSION) });
  });

  test('sets the clock from the response', async () => {
    const { clock, result } = callApi(respondWithTime);

    await result;

    expect(clock.getNow()).toBe(5_000_000);
  });

  const rejectOnAbort = (signal) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });

  test.each([
    ['no ID token', { respond: respondWithTime, getIdToken: () => new Promise(() => {}) }],
    ['no response', { respond: (_url, { signal }) => rejectOnAbort(signal) }],
    [
      'no body',
      {
        respond: async (_url, { signal }) => ({
          headers: new Map(),
          json: () => rejectOnAbort(signal),
        }),
      },
    ],
  ])('rejects when %s arrives before the timeout', async (_name, { respond, getIdToken }) => {
    // Node's own `AbortSignal.timeout` ignores fake timers.
    jest.spyOn(AbortSignal, 'timeout').mockImplementationOnce((timeoutMs) => {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), timeoutMs);
      return controller.signal;
    });
    const assertion = expect(callApi(respond, getIdToken).result).rejects.toThrow('Aborted');

    await jest.advanceTimersByTimeAsync(API_TIMEOUT_MS);

    await assertion;
  });
});

describe('Firestore’s network', () => {
  function reportConnectivity(states) {
    jest.clearAllMocks();
    const connectivity = { onChange: (listener) => states.forEach(listener) };
    createBackendServices({ auth: {}, firestore: {} }, 'https://api.test', connectivity);
  }

  test('is not enabled again while the phone stays online', () => {
    reportConnectivity([true, true]);

    expect(enableNetwork).not.toHaveBeenCalled();
  });

  test('is disabled and enabled once for each loss of connection', () => {
    reportConnectivity([false, false, true, true]);

    expect(disableNetwork).toHaveBeenCalledTimes(1);
    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });
});

describe('a stored format', () => {
  const firstFormat = createStoredFormat(z.string(), []);
  const secondFormat = createStoredFormat(z.array(z.string()), [(text) => [text]]);
  const thirdFormat = createStoredFormat(z.object({ texts: z.array(z.string()) }), [
    (text) => [text],
    (texts) => ({ texts }),
  ]);

  test.each([
    ['first', firstFormat.serializeValue('Hello')],
    ['second', secondFormat.serializeValue(['Hello'])],
    ['latest', thirdFormat.serializeValue({ texts: ['Hello'] })],
  ])('reads a value of the %s version', (_name, text) => {
    expect(thirdFormat.parseValue(text)).toEqual({ texts: ['Hello'] });
  });

  test('refuses a value that a newer app wrote', () => {
    expect(() => firstFormat.parseValue(secondFormat.serializeValue([]))).toThrow(RangeError);
  });
});

describe('the persisted cache', () => {
  async function saveAndRestore(fillCache) {
    const storage = createMemoryStorage();
    const [saved, restored] = [createQueryClient(), createQueryClient()];
    saved.setQueryDefaults(['persisted'], { meta: PERSISTED_QUERY });
    fillCache(saved);
    await persistQueryClientSave({ queryClient: saved, ...createPersistOptions(saved, storage) });
    await persistQueryClientRestore({
      queryClient: restored,
      ...createPersistOptions(restored, storage),
    });
    return restored.getQueryCache().getAll();
  }

  test('omits queries that did not opt in, such as address searches', async () => {
    const queries = await saveAndRestore((cache) => cache.setQueryData(['search'], 'Clinic'));

    expect(queries).toEqual([]);
  });

  test('keeps the data of a query whose listener failed', async () => {
    const queries = await saveAndRestore((cache) => {
      cache.setQueryData(['persisted'], 'History');
      cache
        .getQueryCache()
        .getAll()[0]
        .setState({ status: 'error', error: new Error('Failed') });
    });

    expect(queries.map(({ state }) => state)).toMatchObject([{ data: 'History', error: null }]);
  });

  test('drops the least recently updated queries beyond its size limit', async () => {
    const queries = await saveAndRestore((cache) => {
      for (const updatedAt of [1, 3, 2]) {
        cache.setQueryData(['persisted', updatedAt], 'a'.repeat(400_000), { updatedAt });
      }
    });

    expect(queries.map(({ queryKey }) => queryKey[1])).toEqual([3, 2]);
  });
});
