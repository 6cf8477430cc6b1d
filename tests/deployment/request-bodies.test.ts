import { MAX_REQUEST_SIZE_BYTES } from '@liftgate/functions/src/api/create-context';
import { expect, test } from 'vitest';

import { getFunctionUrl } from '../../dev/functions/project';
import { getStackSettings } from '../../dev/functions/stack-settings';

const VALID_BODY = JSON.stringify({ email: 'maya@example.com' });

// The Functions runtime parses a body before the API sees it.
test.each([
  ['malformed JSON', '{"email":', 400],
  ['a body over the size limit', VALID_BODY.padEnd(MAX_REQUEST_SIZE_BYTES + 1), 413],
])('the deployed function refuses %s', async (_name, body, expectedStatus) => {
  const url = getFunctionUrl('127.0.0.1', getStackSettings().ports.functions, 'handleApiRequest');

  const response = await fetch(`${url}/trpc/auth.requestSignInCode`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(response.status).toBe(expectedStatus);
});
