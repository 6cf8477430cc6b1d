import { MINUTE_MS } from '@liftgate/domain/time';

import { createInstanceRateLimit } from '../rate-limits/instance-rate-limit';

export const MAX_LOOKUPS_PER_MINUTE = 180;

export const limitLookupRate = createInstanceRateLimit({
  maxCount: MAX_LOOKUPS_PER_MINUTE,
  windowMs: MINUTE_MS,
});
