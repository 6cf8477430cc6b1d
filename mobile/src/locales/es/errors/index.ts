import type { ErrorReason } from '@liftgate/domain/error-reasons/error-reason';

import accounts from './accounts.json';
import common from './common.json';
import communities from './communities.json';
import device from './device.json';
import moderation from './moderation.json';
import payments from './payments.json';
import rides from './rides.json';
import routing from './routing.json';
import series from './series.json';

const messages = {
  ...common,
  ...accounts,
  ...communities,
  ...moderation,
  ...routing,
  ...rides,
  ...series,
  ...payments,
  ...device,
};

export const errors = messages satisfies Record<ErrorReason, string>;
