import { expect, test } from 'vitest';

import { createContext } from './create-context';
import { createHttpApp } from './create-http-app';

async function getNetworkAddress(forwardedFor) {
  const services = { config: {} };
  const request = Object.create(createHttpApp(services).request, {
    headers: { value: { 'x-forwarded-for': forwardedFor } },
    socket: { value: { remoteAddress: '127.0.0.1' } },
    url: { value: '/auth.requestSignInCode' },
  });
  return (await createContext(services, request)).networkAddress;
}

test('identifies a caller by the address that the front end appended', async () => {
  expect(await getNetworkAddress('198.51.100.7, 192.0.2.1')).toBe('192.0.2.1');
});

test.each([
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::7'],
  ['2001:db8::1', '2001:db8:0:0:1::'],
  ['2001:0:0:1::1', '2001::1:2:3:4:5'],
])('counts %s and %s, in one /64, as one caller', async (first, second) => {
  expect(await getNetworkAddress(first)).toBe(await getNetworkAddress(second));
});

test.each([
  ['2001:db8:1:2::1', '2001:db8:1:3::1'],
  ['2001::1:2:3:4:5', '2001::2:2:3:4:5'],
  ['192.0.2.1', '192.0.2.2'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('counts %s and %s as two callers', async (first, second) => {
  expect(await getNetworkAddress(first)).not.toBe(await getNetworkAddress(second));
});
