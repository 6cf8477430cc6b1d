import { expect, test } from 'vitest';

import { apiRouter } from './router';

// The Cloud Functions runtime parses the body first, and refuses JSON that is a bare value.
test('no procedure takes a bare string, number or boolean as its input', () => {
  const pathsWithBareInput = Object.entries(apiRouter._def.procedures)
    .filter(([, procedure]) =>
      procedure._def.inputs.some((schema) =>
        ['en', 1, true].some((value) => schema.safeParse(value).success),
      ),
    )
    .map(([path]) => path);

  expect(pathsWithBareInput).toEqual([]);
});
